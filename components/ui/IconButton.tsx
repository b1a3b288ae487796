import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { radius, sizes, type ColorName } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/theme/use-theme";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** "floating" is for buttons over a map or a photo. */
  variant?: "outlined" | "plain" | "floating";
  color?: ColorName;
  hasBadge?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "outlined",
  color,
  hasBadge = false,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} color={color} />
      {hasBadge && <View style={styles.badge} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  plain: {},
  floating: { backgroundColor: colors.card, boxShadow: shadows.floating },
  badge: {
    position: "absolute",
    top: 8,
    right: 9,
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.card,
    backgroundColor: colors.brandEnd,
  },
}));
