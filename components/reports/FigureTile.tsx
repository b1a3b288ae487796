import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { AppText, MetricTile, Touchable } from "@/components/ui";
import { FIGURES } from "@/constants/report-figures";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-company-time";
import { formatFigureValue } from "@/utils/report-text";

import { ChangeText, type FigureProps } from "./ChangeText";
import { openFigure } from "./open-figure";

/** An estimate at the value's font size. */
const CHARACTER_WIDTH = 15;
const MIN_CHARACTER_COUNT = 7;

/** Opens the figure's definition and records. It takes a line of its own if its value needs one. */
export function FigureTile(props: FigureProps): ReactElement {
  const { figureKey, summary, filters, isHero } = props;
  const formatters = useFormatters();
  const { title, icon, unit, getValue, describe } = FIGURES[figureKey];
  const value = getValue(summary.totals);
  const valueText = formatFigureValue(unit, value, formatters);
  const { width, fontScale } = useWindowDimensions();
  const valueWidth = Math.max(valueText.length, MIN_CHARACTER_COUNT) * CHARACTER_WIDTH * fontScale;
  const minWidth = Math.min(valueWidth + 2 * spacing.lg, width - 2 * spacing.lg);
  return (
    <Touchable
      onPress={() => openFigure(figureKey, filters)}
      style={{ flexGrow: 1, flexBasis: "40%", minWidth }}
    >
      <MetricTile label={title} icon={icon} value={valueText} variant={isHero ? "hero" : "card"}>
        {value === null ? (
          <AppText variant="caption">{describe?.(summary.totals, formatters)}</AppText>
        ) : (
          <ChangeText {...props} />
        )}
      </MetricTile>
    </Touchable>
  );
}
