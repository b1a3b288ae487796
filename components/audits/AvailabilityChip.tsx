import type { ReactElement } from "react";

import { StatusChip } from "@/components/ui";
import { getAvailabilityTone } from "@/utils/audits";

export function AvailabilityChip({ availabilityPct }: { availabilityPct: number }): ReactElement {
  return (
    <StatusChip
      label={`${availabilityPct}% in stock`}
      tone={getAvailabilityTone(availabilityPct)}
    />
  );
}
