import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius, spacing, tones, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/theme/use-theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface StatusChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusChip({ label, tone = "neutral", icon }: StatusChipProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    // The outer row keeps the pill at its content's width in any parent.
    <View style={styles.container}>
      <View style={[styles.chip, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <AppText variant="chip" color={foreground} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", maxWidth: "100%" },
  chip: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
  },
  label: { flexShrink: 1 },
});
