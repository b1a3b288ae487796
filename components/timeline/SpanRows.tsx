import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText, Icon, TintedIcon } from "@/components/ui";
import { radius, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/theme/use-theme";
import { useFormatters } from "@/hooks/use-company-time";
import type { Schemas } from "@/types/entities";
import { formatDuration } from "@/utils/formatters";
import { getDurationMs } from "@/utils/timeline";

import { MARKER_SIZE, TimelineRow, type RailPosition } from "./TimelineRow";

export function MovementRow({
  entry,
  ...position
}: RailPosition & { entry: Schemas["MovementEntry"] }): ReactElement {
  const { formatKilometers } = useFormatters();
  const isTravel = entry.kind === "travel";
  const activity = isTravel ? `Travelled ${formatKilometers(entry.distanceKm)}` : "Stopped";
  const icon = isTravel ? "navigation-variant-outline" : "pause-circle-outline";
  return (
    <TimelineRow {...position} marker={<Icon name={icon} size={20} color="placeholder" />}>
      <AppText variant="caption">
        {activity} · {formatDuration(getDurationMs(entry))}
      </AppText>
    </TimelineRow>
  );
}

export function GapRow({
  entry,
  ...position
}: RailPosition & { entry: Schemas["GapEntry"] }): ReactElement {
  const styles = useStyles();
  const { formatTime } = useFormatters();
  return (
    <TimelineRow
      {...position}
      isRailBroken
      marker={<TintedIcon name="signal-off" tone="warning" size={MARKER_SIZE} isRound />}
    >
      <View style={styles.gap}>
        <AppText variant="label" color="warning">
          No tracking for {formatDuration(getDurationMs(entry))}
        </AppText>
        <AppText variant="caption">
          {formatTime(entry.at)} to {entry.isOngoing ? "now" : formatTime(entry.endAt)}
        </AppText>
      </View>
    </TimelineRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  gap: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.warning,
    backgroundColor: colors.warningTint,
  },
}));
