import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { Statement } from "@/components/balances/Statement";
import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { useRecord } from "@/hooks/records/use-record";

export default function StatementScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, ...readState } = useRecord("clients", id);
  if (!record)
    return <RecordPlaceholder title="Statement" subject="the statement" {...readState} />;
  return <Statement client={record} />;
}
