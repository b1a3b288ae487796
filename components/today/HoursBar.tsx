import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/theme/use-theme";
import { useFormatters } from "@/hooks/use-company-time";

const TRACK_HEIGHT = 88;
const MAX_FONT_SCALE = 1.15;

interface HoursBarProps {
  date: string;
  hours: number;
  /** The hours of a full bar. */
  maxHours: number;
  isToday: boolean;
}

export function HoursBar({ date, hours, maxHours, isToday }: HoursBarProps): ReactElement {
  const styles = useStyles();
  const { formatDate, formatNumber } = useFormatters();
  const color = isToday ? "accent" : "textSecondary";
  const label = `${formatDate(date, "full")}: ${formatNumber(hours, 2)} hours`;
  return (
    <View accessible role="img" aria-label={label} style={styles.column}>
      <AppText variant="chip" color={color} isNumeric maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {hours > 0 ? formatNumber(hours, 1) : "–"}
      </AppText>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            isToday && styles.todayBar,
            { height: `${(hours / maxHours) * 100}%` },
          ]}
        />
      </View>
      <AppText
        variant="chip"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDate(date, "weekday")}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { flex: 1, alignItems: "center", gap: spacing.sm },
  track: {
    width: 24,
    height: TRACK_HEIGHT,
    justifyContent: "flex-end",
    overflow: "hidden",
    borderRadius: spacing.sm,
    backgroundColor: colors.inset,
  },
  bar: { borderRadius: spacing.sm, backgroundColor: colors.chartSecondary },
  todayBar: { backgroundColor: colors.chartPrimary },
}));
