import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import { typography, type ColorName, type TextVariant } from "@/constants/theme";
import { useTheme } from "@/hooks/theme/use-theme";

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for captions and to `text` for the other variants. */
  color?: ColorName;
  align?: "left" | "center" | "right";
  /** Uses tabular digits, for amounts in a column and for values that tick. */
  isNumeric?: boolean;
}

export function AppText({
  variant = "body",
  color = variant === "caption" ? "textSecondary" : "text",
  align,
  isNumeric = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isNumeric && { fontVariant: ["tabular-nums"] },
        style,
      ]}
    />
  );
}
