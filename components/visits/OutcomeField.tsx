import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { View } from "react-native";

import { AppText, FieldFrame, type FieldProps, Icon, TintedIcon, Touchable } from "@/components/ui";
import { radius, spacing } from "@/constants/theme";
import { VISIT_OUTCOMES } from "@/constants/visits";
import { useLayout } from "@/hooks/theme/use-layout";
import { createThemedStyles } from "@/hooks/theme/use-theme";
import { OUTCOMES } from "@/utils/visit-form";

export function OutcomeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Values, Output>): ReactElement {
  const styles = useStyles();
  const { isStacked } = useLayout();
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {OUTCOMES.map((outcome) => {
          const option = VISIT_OUTCOMES[outcome];
          const isSelected = outcome === field.value;
          return (
            <Touchable
              key={outcome}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => field.onChange(outcome)}
              style={[styles.option, isStacked && styles.stacked, isSelected && styles.selected]}
            >
              <TintedIcon name={option.icon} tone={option.tone} />
              <AppText variant="rowTitle">{option.label}</AppText>
              {isSelected && (
                <View style={styles.checkMark}>
                  <Icon name="check-circle" size={20} color="accent" />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  option: {
    flexBasis: "45%",
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: colors.border,
  },
  stacked: { flexBasis: "100%", flexDirection: "row" },
  selected: { borderColor: colors.accent },
  checkMark: { position: "absolute", top: spacing.sm, right: spacing.sm },
}));
