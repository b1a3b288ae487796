import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { AppText } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/theme/use-theme";
import { useFormatters } from "@/hooks/use-company-time";
import type { ChartColumn, ChartKind } from "@/types/charts";
import { formatAxisValue, getAxisMax, getColumnIndex } from "@/utils/chart-axes";

import { CHART_OVERHANG, ChartMarks, GRID_HEIGHT } from "./ChartMarks";
import { ColumnLabels, MAX_AXIS_FONT_SCALE } from "./ColumnLabels";

const PAN_THRESHOLD = 8;

interface ColumnChartProps {
  /** Starts the text alternative, which lists every column. */
  title: string;
  kind: ChartKind;
  columns: readonly ChartColumn[];
  selectedIndex: number | null;
  onSelect: (index: number) => void;
}

/** A tap or a sideways drag selects a column. Labels are native text, for any script and size. */
export function ColumnChart({
  title,
  kind,
  columns,
  selectedIndex,
  onSelect,
}: ColumnChartProps): ReactElement {
  const styles = useStyles();
  const formatters = useFormatters();
  const [width, setWidth] = useState(0);
  const axisMax = getAxisMax(
    Math.max(...columns.flatMap(({ value, total = 0 }) => [value, total])),
  );
  const ticks = [axisMax, axisMax / 2, 0];
  const columnWidth = width / columns.length;

  function selectColumn({ x }: { x: number }): void {
    onSelect(getColumnIndex(x, width, columns.length));
  }

  const gesture = Gesture.Race(
    Gesture.Tap().runOnJS(true).onStart(selectColumn).withTestId(`${title} tap`),
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
      .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
      .onUpdate(selectColumn),
  );
  const values = columns.map(({ label, valueText }) => `${label}: ${valueText}`);
  return (
    <View accessible role="img" aria-label={`${title}. ${values.join("; ")}`} style={styles.chart}>
      <View style={styles.valueAxis}>
        {ticks.map((tick) => (
          <AppText
            key={tick}
            variant="caption"
            maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
            style={styles.tick}
          >
            {formatAxisValue(tick, formatters)}
          </AppText>
        ))}
      </View>
      <GestureDetector gesture={gesture}>
        <View
          testID={`${title} plot`}
          collapsable={false}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.plot}
        >
          {selectedIndex !== null && kind !== "area" && (
            <View
              style={[styles.highlight, { left: selectedIndex * columnWidth, width: columnWidth }]}
            />
          )}
          <View style={styles.grid}>
            {ticks.map((tick) => (
              <View key={tick} style={styles.gridLine} />
            ))}
          </View>
          <View style={styles.marks}>
            {width > 0 && (
              <ChartMarks
                kind={kind}
                columns={columns}
                axisMax={axisMax}
                width={width}
                selectedIndex={selectedIndex}
              />
            )}
          </View>
          <ColumnLabels columns={columns} width={width} />
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: "row", gap: spacing.sm },
  valueAxis: { height: GRID_HEIGHT + 2 * CHART_OVERHANG, justifyContent: "space-between" },
  tick: { minWidth: spacing.xl, fontSize: 11, lineHeight: 2 * CHART_OVERHANG },
  plot: { flex: 1 },
  grid: {
    position: "absolute",
    top: CHART_OVERHANG,
    width: "100%",
    height: GRID_HEIGHT + 1,
    justifyContent: "space-between",
  },
  gridLine: { height: 1, backgroundColor: colors.border, opacity: 0.7 },
  marks: { height: GRID_HEIGHT + 2 * CHART_OVERHANG, pointerEvents: "none" },
  highlight: {
    position: "absolute",
    height: GRID_HEIGHT + CHART_OVERHANG,
    borderTopLeftRadius: spacing.sm,
    borderTopRightRadius: spacing.sm,
    backgroundColor: colors.accentTint,
  },
}));
