import { useRecords } from "@/hooks/records/use-records";
import { useToday } from "@/hooks/use-company-time";
import type { MonthResult } from "@/types/entities";
import { getMonthStart } from "@/utils/periods";

/** The results whose targets can be set: those of active reps, in a month that has not ended. */
export function useEditableResults(results: readonly MonthResult[]): MonthResult[] {
  const currentMonth = getMonthStart(useToday());
  const { recordsById } = useRecords("members");
  return results.filter(({ memberId, month }) => {
    const member = recordsById.get(memberId);
    return month >= currentMonth && member?.role === "rep" && member.active;
  });
}
