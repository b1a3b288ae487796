import { useRecords } from "@/hooks/records/use-records";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import type { Expense } from "@/types/entities";
import { canDecideExpense } from "@/utils/expenses";

export function useCanDecide(): (expense: Expense) => boolean {
  const member = useCurrentMember();
  const { records: members } = useRecords("members");
  return (expense) => canDecideExpense(expense, member, members);
}
