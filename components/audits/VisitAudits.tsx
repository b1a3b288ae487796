import type { ReactElement } from "react";

import { VisitRecords, type VisitSectionProps } from "@/components/visits/detail/VisitRecords";
import { useAudits } from "@/hooks/audits/use-audits";

import { AuditRow } from "./AuditRow";

export function VisitAudits({ visitId, source }: VisitSectionProps): ReactElement {
  const audits = useAudits(source, { visitId });
  return (
    <VisitRecords
      list={audits}
      name="shelf audit"
      renderRow={(audit) => <AuditRow audit={audit} context="visit" />}
    />
  );
}
