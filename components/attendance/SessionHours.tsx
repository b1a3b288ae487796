import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { UnsentChip } from "@/components/sync/UnsentChip";
import { AppText, MetricTile, TileRow } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useCompanyTime, useFormatters, useNow } from "@/hooks/use-company-time";
import type { Attendance } from "@/types/entities";
import { calculateHours, sumWorkedMs } from "@/utils/attendance";
import { formatDuration } from "@/utils/formatters";

import { AttendanceStatusChip } from "./AttendanceStatusChip";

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
        <View style={styles.details}>
          <AppText variant="caption" color="onHeroSecondary" style={styles.duration}>
            {formatDuration(sumWorkedMs([session], current))}
          </AppText>
          <UnsentChip id={session.id} />
          <AttendanceStatusChip status={session.status} />
        </View>
      </MetricTile>
    </TileRow>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  duration: { flexGrow: 1 },
});
