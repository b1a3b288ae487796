import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AuditTemplateForm } from "@/components/audits/templates/AuditTemplateForm";
import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { CLIENT_TYPE_OPTIONS } from "@/constants/clients";
import { useRecords } from "@/hooks/records/use-records";

export default function AuditTemplateScreen(): ReactElement {
  const { type } = useLocalSearchParams<{ type: string }>();
  const { records, ...readState } = useRecords("audit-templates");
  const clientType = CLIENT_TYPE_OPTIONS.find(({ value }) => value === type)?.value;
  if (!clientType) return <Redirect href="/audit-templates" />;
  if (readState.isLoading || readState.error) {
    return <RecordPlaceholder title="Audit template" subject="this template" {...readState} />;
  }
  const template = records.find((record) => record.clientType === clientType);
  return <AuditTemplateForm clientType={clientType} template={template} />;
}
