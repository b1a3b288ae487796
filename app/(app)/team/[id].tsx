import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { MemberDetail } from "@/components/team/MemberDetail";
import { useRecord } from "@/hooks/records/use-record";

export default function MemberScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: member, ...readState } = useRecord("members", id);
  if (!member)
    return <RecordPlaceholder title="Team member" subject="this member" {...readState} />;
  return <MemberDetail member={member} />;
}
