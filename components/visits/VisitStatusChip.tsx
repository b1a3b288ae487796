import type { ReactElement } from "react";

import { StatusChip } from "@/components/ui";
import { VISIT_OUTCOMES, VISIT_STATUSES } from "@/constants/visits";
import type { Visit } from "@/types/entities";

/** A completed visit shows its outcome. */
export function VisitStatusChip({ visit }: { visit: Visit }): ReactElement {
  const { status, outcome } = visit;
  const { label, tone } =
    status === "completed" && outcome ? VISIT_OUTCOMES[outcome] : VISIT_STATUSES[status];
  return <StatusChip label={label} tone={tone} />;
}
