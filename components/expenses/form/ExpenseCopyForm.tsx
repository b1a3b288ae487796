import type { ReactElement } from "react";

import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { useRecord } from "@/hooks/records/use-record";

import { ExpenseForm } from "./ExpenseForm";

export function ExpenseCopyForm({ expenseId }: { expenseId: string }): ReactElement {
  const { record, ...readState } = useRecord("expenses", expenseId);
  if (!record)
    return <RecordPlaceholder title="New expense" subject="this expense" {...readState} />;
  return <ExpenseForm copiedExpense={record} />;
}
