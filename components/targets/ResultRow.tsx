import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Touchable } from "@/components/ui";
import { PACE_STATUSES } from "@/constants/targets";
import { sizes, spacing, tones } from "@/constants/theme";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import type { MonthResult } from "@/types/entities";
import { formatMetric } from "@/utils/target-text";
import { calculatePace, getMeasurement, type TargetMetric } from "@/utils/targets";

import { PaceBar } from "./PaceBar";

interface ResultRowProps {
  title: string;
  result: MonthResult;
  metric: TargetMetric;
  leading?: ReactNode;
  onPress: () => void;
}

/** The list form of a TargetMeter. All bars in a list have one width, so they can be compared. */
export function ResultRow({
  title,
  result,
  metric,
  leading,
  onPress,
}: ResultRowProps): ReactElement {
  const formatters = useFormatters();
  const today = useToday();
  const { actual, target } = getMeasurement(result, metric);
  const pace = target === null ? null : calculatePace(actual, target, result.month, today);
  const status = pace && PACE_STATUSES[pace.status];
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {leading}
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText variant="rowTitle" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="button" isNumeric>
            {formatMetric(metric, actual, formatters)}
          </AppText>
        </View>
        {pace && target && status ? (
          <>
            <View aria-hidden>
              <PaceBar pace={pace} label={title} />
            </View>
            <View style={styles.line}>
              <AppText variant="caption">
                {pace.percentage}% of {formatMetric(metric, target, formatters)}
              </AppText>
              <AppText variant="label" color={tones[status.tone].foreground}>
                {status.label}
              </AppText>
            </View>
          </>
        ) : (
          <AppText variant="caption">No target</AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, gap: 2 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
