import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius } from "@/constants/theme";
import { useTheme } from "@/hooks/theme/use-theme";

interface ProgressBarProps {
  /** From 0 to 1; values outside that range are clamped. */
  progress: number;
  /** The accessible name. */
  label: string;
  isOnHero?: boolean;
}

export function ProgressBar({ progress, label, isOnHero = false }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: isOnHero ? colors.heroInset : colors.border }]}
    >
      <LinearGradient
        colors={[colors.brand, colors.brandEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.bar, { width: `${percent}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill },
});
