import type { ReactElement } from "react";

import { VisitRecords } from "@/components/visits/detail/VisitRecords";
import { useAudits } from "@/hooks/audits/use-audits";

import { AuditRow } from "./AuditRow";

interface VisitAuditsProps {
  visitId: string;
  isOwn: boolean;
}

export function VisitAudits({ visitId, isOwn }: VisitAuditsProps): ReactElement {
  const audits = useAudits(isOwn ? "phone" : "server", { visitId });
  return (
    <VisitRecords
      list={audits}
      name="shelf audit"
      renderRow={(audit) => <AuditRow audit={audit} context="visit" />}
    />
  );
}
