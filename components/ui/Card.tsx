import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { radius, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/theme/use-theme";

import { Touchable } from "./Touchable";

interface CardProps {
  children: ReactNode;
  /** Set to false for content that reaches the edges, such as a map. */
  isPadded?: boolean;
  onPress?: () => void;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  isPadded = true,
  onPress,
  "aria-label": ariaLabel,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded ? styles.padded : styles.clipped, style];
  if (onPress) {
    return (
      <Touchable aria-label={ariaLabel} onPress={onPress} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return (
    <View role={ariaLabel ? "group" : undefined} aria-label={ariaLabel} style={cardStyle}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card, boxShadow: shadows.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: "hidden" },
}));
