import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AuditDetail } from "@/components/audits/AuditDetail";
import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { useRecord } from "@/hooks/records/use-record";

export default function AuditScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: audit, ...readState } = useRecord("audits", id);
  if (!audit) return <RecordPlaceholder title="Shelf audit" subject="this audit" {...readState} />;
  return <AuditDetail audit={audit} onRefresh={readState.refresh} />;
}
