import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/theme/use-theme";

/** Names the two bars of a "pairs" chart. */
export function ChartLegend({ names }: { names: readonly [string, string] }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      {names.map((name, index) => (
        <View key={name} style={styles.entry}>
          <View style={[styles.swatch, index > 0 && styles.primary]} />
          <AppText variant="caption">{name}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  legend: { flexDirection: "row", gap: spacing.md, paddingVertical: 3 },
  entry: { flexDirection: "row", alignItems: "center", gap: 6 },
  swatch: { width: 9, height: 9, borderRadius: 3, backgroundColor: colors.chartSecondary },
  primary: { backgroundColor: colors.chartPrimary },
}));
