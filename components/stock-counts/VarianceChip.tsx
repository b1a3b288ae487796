import type { ReactElement } from "react";

import { StatusChip } from "@/components/ui";
import { useFormatters } from "@/hooks/use-company-time";

/** Renders nothing for a count that had no expected quantity. */
export function VarianceChip({ variance }: { variance: number | null }): ReactElement | null {
  const { formatNumber } = useFormatters();
  if (variance === null) return null;
  if (variance === 0) return <StatusChip label="As expected" tone="success" icon="check" />;
  const label = `Variance ${variance > 0 ? "+" : "−"}${formatNumber(Math.abs(variance))}`;
  return <StatusChip label={label} tone={variance > 0 ? "info" : "warning"} />;
}
