import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, IconButton } from "@/components/ui";
import { spacing } from "@/constants/theme";

interface PeriodStepperProps {
  unit: "day" | "month";
  label: string;
  hasNext: boolean;
  onStep: (step: -1 | 1) => void;
}

export function PeriodStepper({ unit, label, hasNext, onStep }: PeriodStepperProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton icon="chevron-left" label={`Previous ${unit}`} onPress={() => onStep(-1)} />
      <AppText variant="rowTitle" align="center" aria-live="polite" style={styles.label}>
        {label}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={`Next ${unit}`}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { flex: 1 },
});
