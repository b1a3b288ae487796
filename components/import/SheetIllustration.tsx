import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui";
import { radius, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/theme/use-theme";

/** A small table for a HeroCard. The first row is the header. */
export function SheetIllustration({
  rows,
}: {
  rows: readonly (readonly string[])[];
}): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.table}>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {cells.map((text) => (
            <AppText
              key={text}
              variant={rowIndex === 0 ? "chip" : "caption"}
              color={rowIndex === 0 ? "onHero" : "onHeroSecondary"}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.cell}
            >
              {text}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  table: { gap: 2, borderRadius: radius.tile, overflow: "hidden" },
  row: { flexDirection: "row", gap: 2 },
  cell: { flex: 1, padding: spacing.sm, backgroundColor: colors.heroInset },
}));
