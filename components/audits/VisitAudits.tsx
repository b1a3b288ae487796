import type { ReactElement } from "react";

import { Banner, RowGroup } from "@/components/ui";
import { useAudits } from "@/hooks/audits/use-audits";

import { AuditRow } from "./AuditRow";

interface VisitAuditsProps {
  visitId: string;
  isOwn: boolean;
}

export function VisitAudits({ visitId, isOwn }: VisitAuditsProps): ReactElement | null {
  const audits = useAudits(isOwn ? "phone" : "server", { visitId });
  if (audits.error) {
    return (
      <Banner
        tone="warning"
        message="Couldn't load this visit's shelf audit."
        action={{ label: "Retry", onPress: () => void audits.refresh() }}
      />
    );
  }
  if (audits.records.length === 0) return null;
  return (
    <RowGroup>
      {audits.records.map((audit) => (
        <AuditRow key={audit.id} audit={audit} context="visit" />
      ))}
    </RowGroup>
  );
}
