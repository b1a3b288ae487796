import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { TeamAudits } from "@/components/audits/team/TeamAudits";

export default function AuditsScreen(): ReactElement {
  const { clientId } = useLocalSearchParams<{ clientId?: string }>();
  return <TeamAudits initialClientId={clientId} />;
}
