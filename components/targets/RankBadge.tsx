import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui";
import { radius, tones, type ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/theme/use-theme";

const LAST_HIGHLIGHTED_RANK = 3;

function getRankColors(rank: number | null): { foreground: ColorName; background: ColorName } {
  if (rank === 1) return { foreground: "onFill", background: "accentFill" };
  return rank !== null && rank <= LAST_HIGHLIGHTED_RANK ? tones.accent : tones.neutral;
}

export function RankBadge({ rank }: { rank: number | null }): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = getRankColors(rank);
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="button" color={foreground} isNumeric maxFontSizeMultiplier={1.2}>
        {rank ?? "–"}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.tile,
  },
});
