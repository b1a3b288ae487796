import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { VarianceChip } from "@/components/stock-counts/VarianceChip";
import { AppText, ListRow, StatusChip } from "@/components/ui";
import { STOCK_STATES } from "@/constants/distributors";
import { spacing } from "@/constants/theme";
import { useLastCountText } from "@/hooks/distributors/use-last-count-text";
import { useFormatters } from "@/hooks/use-company-time";
import type { ProductStock } from "@/utils/stock";

export function StockRow({ stock }: { stock: ProductStock }): ReactElement {
  const { product, qty, daysOfCover, state, variance } = stock;
  const { formatNumber, formatQuantity } = useFormatters();
  const lastCountText = useLastCountText([stock]);
  const coverText =
    daysOfCover === null || qty === 0
      ? null
      : `${daysOfCover === 0 ? "Under a day" : formatQuantity(daysOfCover, "day")} of cover`;
  return (
    <ListRow
      title={product.name}
      subtitle={coverText ?? lastCountText}
      trailing={
        state !== "countNeeded" && (
          <AppText variant="section" isNumeric>
            {formatNumber(qty)}
          </AppText>
        )
      }
    >
      {(state !== "sufficient" || Boolean(variance)) && (
        <View style={styles.chips}>
          {state !== "sufficient" && <StatusChip {...STOCK_STATES[state]} />}
          {variance !== 0 && <VarianceChip variance={variance} />}
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, paddingTop: spacing.xs },
});
