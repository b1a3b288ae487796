import type { ReactElement } from "react";

import { StatusChip } from "@/components/ui";
import { useFormatters } from "@/hooks/use-company-time";

/** Renders nothing when `excess` is null. */
export function OverLimitChip({ excess }: { excess: string | null }): ReactElement | null {
  const { formatMoney } = useFormatters();
  if (excess === null) return null;
  return (
    <StatusChip tone="warning" icon="alert-outline" label={`${formatMoney(excess)} over limit`} />
  );
}
