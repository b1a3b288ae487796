import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { sizes, type ColorName } from "@/constants/theme";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  color = "accent",
  "aria-label": ariaLabel = label,
  style,
}: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={ariaLabel} onPress={onPress} style={[styles.button, style]}>
      <AppText variant="rowTitle" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  label: { fontSize: 14 },
});
