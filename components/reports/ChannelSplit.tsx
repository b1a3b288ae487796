import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, ListRow, RowGroup } from "@/components/ui";
import { FIGURES } from "@/constants/report-figures";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-company-time";
import type { ReportSummary } from "@/types/entities";
import type { ReportFilters } from "@/utils/report-filters";
import { formatFigureValue } from "@/utils/report-text";

import { ChangeText } from "./ChangeText";
import { openFigure } from "./open-figure";

const FIGURE_KEYS = ["primary-sales", "secondary-sales", "direct-sales"] as const;

interface ChannelSplitProps {
  summary: ReportSummary;
  filters: ReportFilters;
}

/** Order value by channel. It is absent while every sale is direct. */
export function ChannelSplit({ summary, filters }: ChannelSplitProps): ReactElement | null {
  const formatters = useFormatters();
  const { totals } = summary;
  if (totals.directValue === totals.orderValue) return null;
  return (
    <RowGroup>
      <View style={styles.header}>
        <AppText role="heading" variant="rowTitle">
          Order value by channel
        </AppText>
        <AppText variant="caption">
          Goods sold through a distributor count twice: as a primary and as a secondary sale.
        </AppText>
      </View>
      {FIGURE_KEYS.map((figureKey) => (
        <ListRow
          key={figureKey}
          title={FIGURES[figureKey].title}
          trailing={
            <AppText variant="rowTitle" isNumeric>
              {formatFigureValue("money", FIGURES[figureKey].getValue(totals), formatters)}
            </AppText>
          }
          onPress={() => openFigure(figureKey, filters)}
        >
          <ChangeText figureKey={figureKey} summary={summary} filters={filters} />
        </ListRow>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ header: { gap: 2, paddingVertical: spacing.md } });
