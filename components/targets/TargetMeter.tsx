import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, StatusChip } from "@/components/ui";
import { METRIC_LABELS, PACE_STATUSES } from "@/constants/targets";
import { spacing } from "@/constants/theme";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import { describePace, formatMetric } from "@/utils/target-text";
import { calculatePace, type Measurement, type TargetMetric } from "@/utils/targets";

import { PaceBar } from "./PaceBar";

interface TargetMeterProps {
  metric: TargetMetric;
  month: string;
  measurement: Measurement;
  label?: string;
  isOnHero?: boolean;
}

/** A figure against its target, with the pace that reaches it. */
export function TargetMeter({
  metric,
  month,
  measurement: { actual, target },
  label = METRIC_LABELS[metric],
  isOnHero = false,
}: TargetMeterProps): ReactElement {
  const formatters = useFormatters();
  const today = useToday();
  const pace = target === null ? null : calculatePace(actual, target, month, today);
  const secondaryColor = isOnHero ? "onHeroSecondary" : "textSecondary";
  return (
    <View role="group" aria-label={label} style={styles.meter}>
      <View style={styles.header}>
        <AppText variant="label" color={secondaryColor}>
          {label}
        </AppText>
        {pace && <StatusChip {...PACE_STATUSES[pace.status]} />}
      </View>
      <View style={styles.values}>
        <AppText
          variant={isOnHero ? "title" : "heading"}
          color={isOnHero ? "onHero" : "text"}
          isNumeric
          maxFontSizeMultiplier={1.3}
        >
          {formatMetric(metric, actual, formatters)}
        </AppText>
        <AppText color={secondaryColor}>
          {target === null ? "No target" : `of ${formatMetric(metric, target, formatters)}`}
        </AppText>
      </View>
      {pace && (
        <>
          <PaceBar pace={pace} label={`${label} progress`} isOnHero={isOnHero} />
          <AppText variant="caption" color={secondaryColor}>
            {describePace(metric, pace, formatters)}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.xs },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  values: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.sm },
});
