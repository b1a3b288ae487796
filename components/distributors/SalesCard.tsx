import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ChartLegend } from "@/components/charts/ChartLegend";
import { ColumnChart } from "@/components/charts/ColumnChart";
import { AppText, Card, MetricTile, TileRow } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-company-time";
import type { Schemas } from "@/types/entities";

interface SalesCardProps {
  title: string;
  sales: readonly Schemas["MonthlySales"][];
}

/** Primary against secondary sales by month. A touch chooses the month of the two figures. */
export function SalesCard({ title, sales }: SalesCardProps): ReactElement {
  const { formatDate, formatMoney } = useFormatters();
  const [selectedIndex, setSelectedIndex] = useState(sales.length - 1);
  const selected = sales[selectedIndex];
  const columns = sales.map(({ month, primary, secondary }) => ({
    axisLabel: formatDate(month, "shortMonth"),
    label: formatDate(month, "month"),
    valueText: `${formatMoney(primary)} primary, ${formatMoney(secondary)} secondary`,
    total: Number(primary),
    value: Number(secondary),
  }));

  if (!selected || columns.every(({ total, value }) => total === 0 && value === 0)) {
    return (
      <Card>
        <AppText role="heading" variant="rowTitle">
          {title}
        </AppText>
        <AppText color="textSecondary">
          {`No orders from this distributor or its outlets in the last ${sales.length} months.`}
        </AppText>
      </Card>
    );
  }
  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="rowTitle">
          {`${title} in ${formatDate(selected.month, "shortMonth")}`}
        </AppText>
        <ChartLegend names={["Primary", "Secondary"]} />
      </View>
      <ColumnChart
        title={title}
        kind="pairs"
        columns={columns}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <TileRow>
        <MetricTile variant="inset" label="Primary" value={formatMoney(selected.primary, 0)}>
          <AppText variant="caption">bought from you</AppText>
        </MetricTile>
        <MetricTile variant="inset" label="Secondary" value={formatMoney(selected.secondary, 0)}>
          <AppText variant="caption">sold to outlets</AppText>
        </MetricTile>
      </TileRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
