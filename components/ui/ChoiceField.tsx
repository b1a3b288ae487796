import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";

import { FieldFrame, type FieldProps } from "./FieldFrame";
import { FilterChip } from "./FilterChip";
import type { Option } from "./option";

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option[];
}

/** One choice among a few options, all visible as chips. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref: registerField, ...field },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame
      registerField={registerField}
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <FilterChip
            key={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
