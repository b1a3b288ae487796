import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { FieldReportDetail } from "@/components/field-reports/FieldReportDetail";
import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { useRecord } from "@/hooks/records/use-record";

export default function FieldReportScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, ...readState } = useRecord("field-reports", id);
  if (!record)
    return <RecordPlaceholder title="Field report" subject="this report" {...readState} />;
  return <FieldReportDetail report={record} onRefresh={readState.refresh} />;
}
