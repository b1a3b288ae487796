import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { FieldReportForm } from "@/components/field-reports/FieldReportForm";
import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { useRecord } from "@/hooks/records/use-record";
import { useCurrentMember } from "@/hooks/session/use-workspace";

export default function EditFieldReportScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const member = useCurrentMember();
  const { record, ...readState } = useRecord("field-reports", id);
  if (!record)
    return <RecordPlaceholder title="Edit report" subject="this report" {...readState} />;
  if (record.memberId !== member.id) return <Redirect href={`/field-reports/${id}`} />;
  return <FieldReportForm report={record} />;
}
