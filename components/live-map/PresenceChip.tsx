import type { ReactElement } from "react";

import { StatusChip } from "@/components/ui";
import { formatAge } from "@/utils/formatters";
import type { Presence } from "@/utils/live-team";

import { FRESHNESS_STYLES } from "./freshness-style";

export function PresenceChip({ presence }: { presence: Presence | null }): ReactElement {
  if (!presence) return <StatusChip label="Off duty" />;
  return (
    <StatusChip
      label={`Updated ${formatAge(presence.ageMs)}`}
      tone={FRESHNESS_STYLES[presence.freshness].tone}
    />
  );
}
