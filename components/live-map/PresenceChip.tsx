import type { ReactElement } from "react";

import { StatusChip } from "@/components/ui";
import { formatAge } from "@/utils/formatters";
import type { Presence } from "@/utils/live-team";

import { FRESHNESS_STYLES } from "./freshness-style";

interface PresenceChipProps {
  presence: Presence | null;
  /** Replaces the word "Updated" with an icon, for rows. */
  isCompact?: boolean;
}

export function PresenceChip({ presence, isCompact = false }: PresenceChipProps): ReactElement {
  if (!presence) return <StatusChip label="Off duty" />;
  const age = formatAge(presence.ageMs);
  return (
    <StatusChip
      label={isCompact ? age : `Updated ${age}`}
      icon={isCompact ? "access-point" : undefined}
      tone={FRESHNESS_STYLES[presence.freshness].tone}
    />
  );
}
