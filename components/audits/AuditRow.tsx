import { router } from "expo-router";
import type { ReactElement } from "react";

import { UnsentChip } from "@/components/sync/UnsentChip";
import { ListRow } from "@/components/ui";
import { useOwnerName } from "@/hooks/team/use-owner-name";
import type { Audit } from "@/types/entities";
import { describeShareOfShelf } from "@/utils/audits";

import { AvailabilityChip } from "./AvailabilityChip";

interface AuditRowProps {
  audit: Audit;
  /** "visit" leaves out the client and the rep, whom that screen names already. */
  context?: "team" | "visit";
}

export function AuditRow({ audit, context = "team" }: AuditRowProps): ReactElement {
  const ownerName = useOwnerName(audit);
  const shareText = describeShareOfShelf(audit.shareOfShelfPct);
  const isInVisit = context === "visit";
  return (
    <ListRow
      icon={isInVisit ? "clipboard-check-outline" : undefined}
      title={isInVisit ? "Audit result" : audit.clientName}
      subtitle={isInVisit ? shareText : `${ownerName} · ${shareText}`}
      trailing={<AvailabilityChip availabilityPct={audit.availabilityPct} />}
      onPress={() => router.push(`/audits/${audit.id}`)}
    >
      <UnsentChip id={audit.id} />
    </ListRow>
  );
}
