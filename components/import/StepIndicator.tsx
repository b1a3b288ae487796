import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui";
import { radius, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/theme/use-theme";

interface StepIndicatorProps {
  labels: readonly string[];
  /** The current step. `labels.length` means that all are complete. */
  index: number;
}

export function StepIndicator({ labels, index }: StepIndicatorProps): ReactElement {
  const styles = useStyles();
  const description =
    index < labels.length ? `Step ${index + 1} of ${labels.length}` : "All steps complete";
  return (
    <View accessible role="group" aria-label={description} style={styles.row}>
      {labels.map((label, stepIndex) => (
        <View key={label} style={styles.step}>
          <View style={[styles.bar, stepIndex <= index && styles.reachedBar]} />
          <AppText
            variant="chip"
            color={stepIndex === index ? "text" : "textSecondary"}
            maxFontSizeMultiplier={1.4}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", gap: spacing.sm },
  step: { flex: 1, gap: spacing.xs },
  bar: { height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.brand },
}));
