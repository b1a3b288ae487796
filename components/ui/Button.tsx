import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { radius, sizes, spacing, type ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/theme/use-theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { background: "accentFill", border: "accentFill", foreground: "onFill" },
  secondary: { background: "card", border: "inputBorder", foreground: "text" },
  tinted: { background: "accentTint", border: "accentTint", foreground: "accent" },
  danger: { background: "dangerFill", border: "dangerFill", foreground: "onFill" },
  onHero: { background: "heroInset", border: "heroInset", foreground: "onHero" },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** "compact" is 44 high, for rows and cards. "regular" is 52 high. */
  size?: "regular" | "compact";
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isLoading = false,
  isDisabled = false,
  "aria-label": ariaLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, border, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant="button" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
  },
  regular: { minHeight: sizes.control, borderRadius: radius.button },
  compact: { minHeight: sizes.touchTarget, borderRadius: radius.input },
  label: { flexShrink: 1 },
});
