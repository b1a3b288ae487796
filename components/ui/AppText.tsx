import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import { typography, type ColorName, type TextVariant } from "@/constants/theme";
import { useTheme } from "@/hooks/theme/use-theme";

const DEFAULT_MAX_FONT_SCALE = 2;

/** Large styles grow less than body text, as the system's do, so that an amount fits on a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.25,
  title: 1.4,
  heading: 1.5,
  section: 1.75,
};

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
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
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
