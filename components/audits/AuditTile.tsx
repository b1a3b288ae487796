import { router } from "expo-router";
import type { ReactElement } from "react";

import { ActionTile } from "@/components/visits/detail/ActionTile";
import { useAudits } from "@/hooks/audits/use-audits";
import { useNewAudit } from "@/hooks/audits/use-new-audit";
import type { Visit } from "@/types/entities";

/** Opens the visit's audit, or starts one. Renders nothing when the client has no template. */
export function AuditTile({ visit }: { visit: Visit }): ReactElement | null {
  const [audit] = useAudits("phone", { visitId: visit.id }).records;
  const { newAudit } = useNewAudit(visit.clientId);
  if (!audit && !newAudit) return null;
  return (
    <ActionTile
      icon="clipboard-check-outline"
      label="Shelf audit"
      onPress={() => router.push(audit ? `/audits/${audit.id}` : `/audits/new?visitId=${visit.id}`)}
    />
  );
}
