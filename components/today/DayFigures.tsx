import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { OrderValueFigure } from "@/components/orders/OrderValueFigure";
import { HeroFigure } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useMyAttendance } from "@/hooks/attendance/use-my-attendance";
import { useTrail } from "@/hooks/attendance/use-trail";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useIsOnline } from "@/hooks/sync/use-sync-status";
import { useFormatters } from "@/hooks/use-company-time";
import { useMyVisits } from "@/hooks/visits/use-my-visits";
import { calculateHours } from "@/utils/attendance";
import { calculateDayProgress, type DayProgress } from "@/utils/visits";

function describeProgress(progress: DayProgress): { label: string; value: string } {
  const { completedCount, plannedCount, unplannedCount } = progress;
  if (plannedCount === 0) return { label: "Visits", value: String(unplannedCount) };
  return {
    label: unplannedCount > 0 ? `Visits +${unplannedCount} unplanned` : "Visits",
    value: `${completedCount} of ${plannedCount}`,
  };
}

/** The hero card's row of today's totals. The distance is the server's, as on the Live Map. */
export function DayFigures(): ReactElement {
  const { todaySessions, current } = useMyAttendance();
  const { trail, fetchedAt } = useTrail(useCurrentMember().id, current.today);
  const { formatNumber, formatTime } = useFormatters();
  const isOnline = useIsOnline();
  const progress = calculateDayProgress(useMyVisits().dayVisits);
  // Until the first check-out, the card's headline already is the day's total.
  const hasCheckedOut = todaySessions.some((session) => session.checkOutAt !== null);
  return (
    <View style={styles.row}>
      <HeroFigure {...describeProgress(progress)} />
      <OrderValueFigure date={current.today} />
      {hasCheckedOut && (
        <HeroFigure
          label="Hours today"
          value={formatNumber(calculateHours(todaySessions, current), 2)}
        />
      )}
      <HeroFigure
        label={trail && !isOnline ? `Travelled by ${formatTime(fetchedAt)}` : "Travelled"}
        value={trail ? `${formatNumber(trail.distanceKm, 1)} km` : "–"}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.lg, rowGap: spacing.md },
});
