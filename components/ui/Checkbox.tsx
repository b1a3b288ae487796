import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/constants/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  description?: string;
  /** Shows the box alone, with `label` as its accessible name. */
  isLabelHidden?: boolean;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  description,
  isLabelHidden = false,
}: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
        size={26}
        color={isChecked ? "accent" : "placeholder"}
      />
      {!isLabelHidden && (
        <View style={styles.text}>
          <AppText variant="rowTitle">{label}</AppText>
          {description ? <AppText variant="caption">{description}</AppText> : null}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
  text: { flex: 1, gap: 2, paddingVertical: spacing.md },
});
