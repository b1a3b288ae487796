import type { ReactElement } from "react";

import { RowGroup, ValueRow } from "@/components/ui";
import { EXPENSE_STATUSES } from "@/constants/expenses";
import { useRecords } from "@/hooks/records/use-records";
import { useFormatters } from "@/hooks/use-company-time";
import type { Expense } from "@/types/entities";

export function ExpenseFacts({ expense }: { expense: Expense }): ReactElement {
  const { formatDate, formatDateTime } = useFormatters();
  const { submittedAt, decidedAt } = expense;
  // A rep's phone holds no colleague, so the decider's name is known only to managers.
  const decider = useRecords("members").recordsById.get(expense.decisionBy ?? "");
  return (
    <RowGroup>
      <ValueRow label="Date" value={formatDate(expense.date, "withYear")} />
      {submittedAt !== null && (
        <ValueRow label="Submitted on" value={formatDateTime(submittedAt)} />
      )}
      {decidedAt !== null && (
        <ValueRow
          label={`${EXPENSE_STATUSES[expense.status].label} on`}
          value={formatDateTime(decidedAt)}
        />
      )}
      {decider && <ValueRow label="Decided by" value={decider.name} />}
      {expense.receiptUrl === null && <ValueRow label="Receipt" value="None" />}
    </RowGroup>
  );
}
