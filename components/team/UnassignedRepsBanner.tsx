import type { ReactElement } from "react";

import { Banner } from "@/components/ui";
import { useTeam } from "@/hooks/team/use-team";
import { formatCount } from "@/utils/formatters";
import { isUnassignedRep } from "@/utils/team";

/** Reps who join with the company's code have no manager until an admin assigns one. */
export function UnassignedRepsBanner({ onPress }: { onPress: () => void }): ReactElement | null {
  const repCount = useTeam().members.filter(isUnassignedRep).length;
  if (repCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="account-alert-outline"
      message={`${formatCount(repCount, "rep has", "reps have")} no manager. Only admins see their work.`}
      onPress={onPress}
    />
  );
}
