import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Circle, Path } from "react-native-svg";

import { AppText, BrandMark } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/theme/use-theme";

export const HERO_CARD_OVERLAP = 36;

export function AuthHero(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[colors.hero, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ paddingTop: insets.top }}
    >
      <View aria-hidden style={[styles.route, { top: insets.top }]}>
        <Svg width={220} height={180} viewBox="0 0 220 180">
          <Path
            d="M20 26C70 8 150 14 150 62c0 34-30 48-22 72 8 26 56 30 92 26"
            fill="none"
            stroke={colors.brand}
            strokeOpacity={0.6}
            strokeWidth={2}
            strokeDasharray="3 7"
            strokeLinecap="round"
          />
          <Circle cx={20} cy={26} r={5} fill={colors.brand} />
          <Circle cx={139} cy={96} r={16} fill={colors.brand} fillOpacity={0.22} />
          <Circle cx={139} cy={96} r={6} fill={colors.brand} />
        </Svg>
      </View>
      <View style={styles.content}>
        <BrandMark size={64} style={styles.mark} />
        <AppText variant="display" color="onHero" maxFontSizeMultiplier={1.3}>
          Fieldround
        </AppText>
        <AppText color="onHeroSecondary">Your team’s day in the field, in one place.</AppText>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  route: { position: "absolute", right: 0 },
  content: {
    width: "100%",
    maxWidth: sizes.formMaxWidth,
    alignSelf: "center",
    gap: 2,
    paddingHorizontal: spacing.xxl,
    paddingTop: 60,
    paddingBottom: 48 + HERO_CARD_OVERLAP,
  },
  mark: { marginBottom: spacing.md },
});
