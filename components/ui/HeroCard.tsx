import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { radius, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/theme/use-theme";

interface HeroCardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The navy card. Its text uses the `onHero` colours and its buttons the "onHero" variant. */
export function HeroCard({ children, style }: HeroCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.hero, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: spacing.lg, gap: spacing.md },
});
