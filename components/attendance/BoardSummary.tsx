import type { ReactElement } from "react";

import { MetricTile, TileRow } from "@/components/ui";
import { useFormatters } from "@/hooks/use-company-time";
import type { MemberDay } from "@/utils/attendance-board";

export function BoardSummary({ days }: { days: readonly MemberDay[] }): ReactElement {
  const { formatHours } = useFormatters();
  const presentCount = days.filter(({ status }) => status !== null).length;
  const totalHours = days.reduce((sum, { hours }) => sum + hours, 0);
  return (
    <TileRow>
      <MetricTile
        variant="hero"
        icon="account-check-outline"
        label="Present"
        value={`${presentCount} of ${days.length}`}
      />
      <MetricTile icon="clock-outline" label="Hours" value={formatHours(totalHours)} />
    </TileRow>
  );
}
