import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AuditDetail } from "@/components/audits/AuditDetail";
import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { useRecord } from "@/hooks/records/use-record";

export default function AuditScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: audit, ...readState } = useRecord("audits", id);
  return audit ? (
    <AuditDetail audit={audit} />
  ) : (
    <RecordPlaceholder title="Shelf audit" {...readState} />
  );
}
