import type { ReactElement } from "react";

import { UnsentChip } from "@/components/sync/UnsentChip";
import { AppText, MetricTile, TileRow } from "@/components/ui";
import { useCompanyTime, useFormatters, useNow } from "@/hooks/use-company-time";
import type { Attendance } from "@/types/entities";
import { calculateHours, sumWorkedMs } from "@/utils/attendance";
import { formatDuration } from "@/utils/formatters";

export function SessionHours({ session }: { session: Attendance }): ReactElement {
  const { formatHours } = useFormatters();
  const now = useNow();
  const current = { now, today: useCompanyTime().getDate(now) };
  return (
    <TileRow>
      <MetricTile
        variant="hero"
        icon="clock-outline"
        label={session.checkOutAt ? "Hours worked" : "Hours so far"}
        value={formatHours(calculateHours([session], current))}
      >
        <AppText variant="caption" color="onHeroSecondary">
          {formatDuration(sumWorkedMs([session], current))}
        </AppText>
        <UnsentChip id={session.id} />
      </MetricTile>
    </TileRow>
  );
}
