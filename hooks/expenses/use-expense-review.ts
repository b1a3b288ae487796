import { useReview } from "@/hooks/approvals/use-review";
import { useRecords } from "@/hooks/records/use-records";
import { useCurrentMember, useOutbox } from "@/hooks/session/use-workspace";
import { useFormatters } from "@/hooks/use-company-time";
import type { Expense, Schemas } from "@/types/entities";
import { formatCount } from "@/utils/formatters";

type Decision = Pick<Schemas["ExpenseReview"], "status" | "reason">;

/** Queues a decision on `expenses`. Resolves to whether it was saved. */
type ReviewExpenses = (expenses: readonly Expense[], decision: Decision) => Promise<boolean>;

export function useExpenseReview(): ReviewExpenses {
  const outbox = useOutbox();
  const member = useCurrentMember();
  const membersById = useRecords("members").recordsById;
  const { formatMoney } = useFormatters();
  const review = useReview<Expense>();

  function describeRecords(expenses: readonly Expense[]): string {
    const [expense] = expenses;
    if (!expense || expenses.length > 1) return formatCount(expenses.length, "expense");
    const owner = membersById.get(expense.memberId);
    return [owner?.name, formatMoney(expense.amount)].filter(Boolean).join(" · ");
  }

  return (expenses, decision) =>
    review({
      entity: "expenses",
      records: expenses,
      title: "Expense decision",
      describeRecords,
      buildPayload: (batch): Schemas["ExpenseReview"] => ({
        ...decision,
        expenses: batch.map(({ id, amount }) => ({ id, amount })),
      }),
      fields: {
        status: decision.status,
        rejectReason: decision.reason ?? null,
        decisionBy: member.id,
        decidedAt: outbox.getEntryTime(),
      },
      successMessage: `${formatCount(expenses.length, "expense")} ${decision.status}`,
    });
}
