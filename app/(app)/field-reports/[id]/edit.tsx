import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { FieldReportForm } from "@/components/field-reports/FieldReportForm";
import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { useRecord } from "@/hooks/records/use-record";

export default function EditFieldReportScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, ...readState } = useRecord("field-reports", id);
  if (!record) return <RecordPlaceholder title="Edit report" {...readState} />;
  return <FieldReportForm report={record} />;
}
