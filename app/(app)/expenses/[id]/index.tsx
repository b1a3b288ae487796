import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ExpenseDetail } from "@/components/expenses/ExpenseDetail";
import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { useRecord } from "@/hooks/records/use-record";

export default function ExpenseScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, ...readState } = useRecord("expenses", id);
  if (!record) return <RecordPlaceholder title="Expense" subject="this expense" {...readState} />;
  return <ExpenseDetail expense={record} onRefresh={readState.refresh} />;
}
