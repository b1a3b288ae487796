import { Circle, LinearGradient, vec } from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import { Area, Bar, BarGroup, CartesianChart, Line } from "victory-native";

import { useTheme } from "@/hooks/theme/use-theme";
import type { ChartColumn, ChartKind } from "@/types/charts";

export const GRID_HEIGHT = 100;
/** Room above and below the grid for the line's width and its point. */
export const CHART_OVERHANG = 10;

const MAX_BAR_WIDTH = 28;
const BAR_RADIUS = 4;
/** In a narrower column, a pair's value is drawn over its total. */
const MIN_PAIR_WIDTH = 16;

interface ChartMarksProps {
  kind: ChartKind;
  columns: readonly ChartColumn[];
  axisMax: number;
  width: number;
  selectedIndex: number | null;
}

/** The bars or the line, on Skia. Columns share the width equally. */
export function ChartMarks({
  kind,
  columns,
  axisMax,
  width,
  selectedIndex,
}: ChartMarksProps): ReactElement {
  const { colors } = useTheme();
  // In points, which keeps the domain round. The library would extend any other.
  const data = columns.map(({ value, total = 0 }, index) => ({
    index,
    value: (value / axisMax) * GRID_HEIGHT,
    total: (total / axisMax) * GRID_HEIGHT,
  }));
  const columnWidth = width / columns.length;
  const isSideBySide = kind === "pairs" && columnWidth >= MIN_PAIR_WIDTH;
  const barWidth = Math.min(columnWidth * (isSideBySide ? 0.33 : 0.6), MAX_BAR_WIDTH);
  const cornerRadius = Math.min(BAR_RADIUS, barWidth / 2);
  const roundedCorners = { topLeft: cornerRadius, topRight: cornerRadius };
  return (
    <CartesianChart
      data={data}
      xKey="index"
      yKeys={["value", "total"]}
      domain={{
        x: [-0.5, columns.length - 0.5],
        y: [-CHART_OVERHANG, GRID_HEIGHT + CHART_OVERHANG],
      }}
      xAxis={{ lineWidth: 0, labelOffset: 0 }}
      yAxis={[{ lineWidth: 0, labelOffset: 0 }]}
      frame={{ lineWidth: 0 }}
    >
      {({ points, chartBounds, yScale }) => {
        if (isSideBySide) {
          return (
            <BarGroup
              chartBounds={chartBounds}
              barWidth={barWidth}
              betweenGroupPadding={1 - (barWidth * 2.15) / columnWidth}
              roundedCorners={roundedCorners}
            >
              <BarGroup.Bar points={points.total} color={colors.chartSecondary} />
              <BarGroup.Bar points={points.value} color={colors.chartPrimary} />
            </BarGroup>
          );
        }
        if (kind !== "area") {
          const barProps = { chartBounds, barWidth, roundedCorners };
          return (
            <>
              <Bar {...barProps} points={points.total} color={colors.chartSecondary} />
              <Bar {...barProps} points={points.value} color={colors.chartPrimary} />
            </>
          );
        }
        const point = points.value[selectedIndex ?? -1];
        return (
          <>
            <Area points={points.value} y0={yScale(0)} opacity={0.3}>
              <LinearGradient
                start={vec(0, yScale(GRID_HEIGHT))}
                end={vec(0, yScale(0))}
                colors={[colors.chartPrimary, colors.card]}
              />
            </Area>
            <Line
              points={points.value}
              color={colors.chartPrimary}
              strokeWidth={2.5}
              strokeJoin="round"
              strokeCap="round"
            />
            {point && <Circle cx={point.x} cy={point.y ?? 0} r={7} color={colors.card} />}
            {point && <Circle cx={point.x} cy={point.y ?? 0} r={5} color={colors.chartPrimary} />}
          </>
        );
      }}
    </CartesianChart>
  );
}
