import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ExpenseDetail } from "@/components/expenses/ExpenseDetail";
import { ExpenseForm } from "@/components/expenses/form/ExpenseForm";
import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { useRecord } from "@/hooks/records/use-record";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { isDecided } from "@/utils/expenses";

export default function EditExpenseScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const member = useCurrentMember();
  const { record, ...readState } = useRecord("expenses", id);
  if (!record)
    return <RecordPlaceholder title="Edit expense" subject="this expense" {...readState} />;
  if (isDecided(record) || record.memberId !== member.id) {
    return <ExpenseDetail expense={record} onRefresh={readState.refresh} />;
  }
  return <ExpenseForm expense={record} />;
}
