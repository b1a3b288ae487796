import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Circle, Path } from "react-native-svg";

import { sizes, spacing } from "@/constants/theme";
import { useLayout } from "@/hooks/theme/use-layout";
import { useTheme } from "@/hooks/theme/use-theme";

import { BrandHeading } from "./BrandHeading";
import { BACK_AREA_HEIGHT, StepHeading, type StepText } from "./StepHeading";

export const HERO_CARD_OVERLAP = 36;

/** The share of the window height that moves the card toward the middle of a tablet. */
const TABLET_OFFSET_RATIO = 0.15;
const ROUTE_HEIGHT = 180;
const ROUTE_ASPECT_RATIO = 220 / ROUTE_HEIGHT;

/** The navy header of the screens before the first tab. Without `step`, it shows the brand. */
export function AuthHero({ step }: { step?: StepText }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { isTablet } = useLayout();
  const topOffset = insets.top + (isTablet ? height * TABLET_OFFSET_RATIO : 0);
  const routeHeight = step ? BACK_AREA_HEIGHT : ROUTE_HEIGHT;
  return (
    <LinearGradient
      colors={[colors.hero, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ paddingTop: topOffset }}
    >
      <View aria-hidden style={[styles.route, { top: topOffset }]}>
        <Svg width={routeHeight * ROUTE_ASPECT_RATIO} height={routeHeight} viewBox="0 0 220 180">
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
      <View style={styles.content}>{step ? <StepHeading {...step} /> : <BrandHeading />}</View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  route: { position: "absolute", right: 0 },
  content: {
    width: "100%",
    maxWidth: sizes.formMaxWidth,
    alignSelf: "center",
    paddingHorizontal: spacing.xxl,
    paddingBottom: HERO_CARD_OVERLAP,
  },
});
