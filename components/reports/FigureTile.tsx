import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText, MetricTile, Touchable } from "@/components/ui";
import { FIGURES } from "@/constants/report-figures";
import { useFormatters } from "@/hooks/use-company-time";
import { formatFigureValue } from "@/utils/report-text";

import { ChangeText, type FigureProps } from "./ChangeText";
import { openFigure } from "./open-figure";

/** Opens the figure's definition and records. */
export function FigureTile(props: FigureProps): ReactElement {
  const { figureKey, summary, filters, isHero } = props;
  const formatters = useFormatters();
  const { title, icon, unit, getValue, describe } = FIGURES[figureKey];
  const value = getValue(summary.totals);
  return (
    <Touchable onPress={() => openFigure(figureKey, filters)} style={styles.tile}>
      <MetricTile
        label={title}
        icon={icon}
        value={formatFigureValue(unit, value, formatters)}
        variant={isHero ? "hero" : "card"}
      >
        {value === null ? (
          <AppText variant="caption">{describe?.(summary.totals, formatters)}</AppText>
        ) : (
          <ChangeText {...props} />
        )}
      </MetricTile>
    </Touchable>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexBasis: "40%" } });
