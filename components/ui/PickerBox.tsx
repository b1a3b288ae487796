import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { Touchable } from "./Touchable";
import { useInputBoxStyles } from "./input-box-styles";

interface PickerBoxProps {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon: IconName;
  isInvalid: boolean;
  onPress: () => void;
  /** Adds a button that empties an optional field. */
  onClear?: () => void;
}

/** Looks like an input and opens a picker. Its accessible name is "label: value". */
export function PickerBox({
  label,
  valueText,
  placeholder,
  icon,
  isInvalid,
  onPress,
  onClear,
}: PickerBoxProps): ReactElement {
  const boxStyles = useInputBoxStyles();
  const canClear = onClear !== undefined && valueText !== undefined;
  return (
    <View style={[boxStyles.box, isInvalid && boxStyles.invalid]}>
      <Touchable
        aria-label={`${label}: ${valueText ?? placeholder}`}
        onPress={onPress}
        style={styles.button}
      >
        <AppText color={valueText ? "text" : "placeholder"} style={styles.text}>
          {valueText ?? placeholder}
        </AppText>
        {!canClear && <Icon name={icon} size={20} color="placeholder" />}
      </Touchable>
      {canClear && (
        <IconButton
          icon="close-circle"
          label={`Clear ${label}`}
          variant="plain"
          color="placeholder"
          onPress={onClear}
          style={boxStyles.endButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, minWidth: 0, fontSize: 16 },
});
