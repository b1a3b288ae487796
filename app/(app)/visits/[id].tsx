import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { VisitDetail } from "@/components/visits/detail/VisitDetail";
import { useRecord } from "@/hooks/records/use-record";

export default function VisitScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: visit, ...readState } = useRecord("visits", id);
  if (!visit) return <RecordPlaceholder title="Visit" subject="this visit" {...readState} />;
  return <VisitDetail visit={visit} onRefresh={readState.refresh} />;
}
