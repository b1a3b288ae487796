import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ProgressBar } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/theme/use-theme";
import type { Pace } from "@/utils/targets";

interface PaceBarProps {
  pace: Pace;
  label: string;
  isOnHero?: boolean;
}

/** A progress bar with a tick at the value that is due by today. */
export function PaceBar({ pace, label, isOnHero = false }: PaceBarProps): ReactElement {
  const { colors } = useTheme();
  const hasTick = pace.status === "onPace" || pace.status === "behind";
  const backgroundColor = isOnHero ? colors.onHero : colors.text;
  return (
    <View style={styles.track}>
      <ProgressBar progress={pace.percentage / 100} label={label} isOnHero={isOnHero} />
      {hasTick && (
        <View style={[styles.tick, { start: `${pace.elapsedShare * 100}%`, backgroundColor }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { paddingVertical: spacing.xs },
  tick: { position: "absolute", top: 1, bottom: 1, width: 2, borderRadius: 1 },
});
