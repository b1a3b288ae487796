import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ChartLegend } from "@/components/charts/ChartLegend";
import { ColumnChart } from "@/components/charts/ColumnChart";
import { AppText, Card, Divider, StatusChip, TextButton } from "@/components/ui";
import { FIGURES } from "@/constants/report-figures";
import { spacing } from "@/constants/theme";
import type { ReportSummary } from "@/types/entities";
import type { ReportChart } from "@/utils/report-charts";
import type { ReportFilters } from "@/utils/report-filters";

import { ChangeText } from "./ChangeText";
import { openFigure } from "./open-figure";

/** Below this, the value is always under the title, so that a drag never moves the chart. */
const MIN_INLINE_HEADER_WIDTH = 360;

interface ChartCardProps {
  chart: ReportChart;
  summary: ReportSummary;
  filters: ReportFilters;
}

/** Until it is touched, a chart shows its legend, or else the value of its highest column. */
export function ChartCard({ chart, summary, filters }: ChartCardProps): ReactElement {
  const { figureKey, title, kind, columns, legend, caption, emptyMessage } = chart;
  const { width, fontScale } = useWindowDimensions();
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const heights = columns.map(({ value, total }) => total ?? value);
  const isEmpty = heights.every((height) => height === 0);
  const selectedIndex = touchedIndex ?? (legend ? null : heights.indexOf(Math.max(...heights)));
  const selectedColumn = columns[selectedIndex ?? -1];
  const isInline = width / fontScale >= MIN_INLINE_HEADER_WIDTH;

  function renderKey(): ReactElement | undefined {
    if (!selectedColumn) return legend && <ChartLegend names={legend} />;
    const label = `${selectedColumn.label} · ${selectedColumn.valueText}`;
    return <StatusChip tone="accent" label={label} />;
  }

  return (
    <Card aria-label={`${FIGURES[figureKey].title} chart`} style={styles.card}>
      <View style={[styles.header, isInline && styles.row]}>
        <AppText role="heading" variant="rowTitle" style={isInline && styles.text}>
          {title}
        </AppText>
        {!isEmpty && renderKey()}
      </View>
      {isEmpty ? (
        <AppText color="textSecondary">{emptyMessage}</AppText>
      ) : (
        <ColumnChart
          title={title}
          kind={kind}
          columns={columns}
          selectedIndex={selectedIndex}
          onSelect={setTouchedIndex}
        />
      )}
      <Divider />
      <View style={[styles.row, styles.footer]}>
        <View style={styles.text}>
          {caption ? <AppText variant="label">{caption}</AppText> : null}
          <ChangeText figureKey={figureKey} summary={summary} filters={filters} />
        </View>
        <TextButton
          label="Details"
          aria-label={`${FIGURES[figureKey].title}: details`}
          onPress={() => openFigure(figureKey, filters)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  header: { gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flex: 1 },
  footer: { marginTop: -spacing.xs },
});
