import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui";
import type { ChartColumn } from "@/types/charts";
import { listLabelIndexes } from "@/utils/chart-axes";

export const MAX_AXIS_FONT_SCALE = 1.3;

const LINE_HEIGHT = 16;
/** Estimates at the labels' font size. */
const CHARACTER_WIDTH = 7;
const LABEL_GAP = 6;

interface ColumnLabelsProps {
  columns: readonly ChartColumn[];
  width: number;
}

/** Labels as many columns as fit in `width`. */
export function ColumnLabels({ columns, width }: ColumnLabelsProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_AXIS_FONT_SCALE);
  const maxLength = Math.max(...columns.map(({ axisLabel }) => axisLabel.length));
  const minLabelWidth = maxLength * CHARACTER_WIDTH * fontScale + LABEL_GAP;
  const columnWidth = width / columns.length;
  return (
    <View style={{ height: LINE_HEIGHT * fontScale }}>
      {listLabelIndexes(columns.length, Math.floor(width / minLabelWidth)).map((index) => (
        <AppText
          key={index}
          variant="caption"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
          style={[
            styles.label,
            { left: (index + 0.5) * columnWidth - minLabelWidth, width: 2 * minLabelWidth },
          ]}
        >
          {columns[index]?.axisLabel}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: "absolute", fontSize: 11, lineHeight: LINE_HEIGHT },
});
