import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EditAuditForm } from "@/components/audits/form/EditAuditForm";
import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { useRecord } from "@/hooks/records/use-record";

export default function EditAuditScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: audit, ...readState } = useRecord("audits", id);
  if (!audit) return <RecordPlaceholder title="Edit audit" subject="this audit" {...readState} />;
  return <EditAuditForm audit={audit} />;
}
