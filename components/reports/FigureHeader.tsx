import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText, Card, Divider, HeroCard, ValueRow } from "@/components/ui";
import { EXPENSE_CATEGORIES } from "@/constants/expenses";
import { FIGURES, type FigureKey } from "@/constants/report-figures";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import type { ReportFigures, ReportSummary } from "@/types/entities";
import type { ReportFilters } from "@/utils/report-filters";
import { formatDateRange, formatFigureValue } from "@/utils/report-text";

import { ChangeText } from "./ChangeText";

interface FigureHeaderProps {
  figureKey: FigureKey;
  /** Without it, only the definition is shown. */
  summary: ReportSummary | undefined;
  filters: ReportFilters;
}

export function FigureHeader({ figureKey, summary, filters }: FigureHeaderProps): ReactElement {
  const { unit, definition, getValue, describe } = FIGURES[figureKey];
  const formatters = useFormatters();
  const today = useToday();

  function formatValue(figures: ReportFigures): string {
    return formatFigureValue(unit, getValue(figures), formatters, "exact");
  }

  return (
    <>
      {summary && (
        <HeroCard>
          <View>
            <AppText variant="display" color="onHero" maxFontSizeMultiplier={1.3}>
              {formatValue(summary.totals)}
            </AppText>
            {describe && (
              <AppText variant="rowTitle" color="onHero">
                {describe(summary.totals, formatters)}
              </AppText>
            )}
          </View>
          <View>
            <ChangeText figureKey={figureKey} summary={summary} filters={filters} isHero />
            {getValue(summary.previousTotals) !== null && (
              <AppText variant="caption" color="onHeroSecondary">
                {`Was ${formatValue(summary.previousTotals)} for ${formatDateRange(summary.previousTotals, today, formatters)}`}
              </AppText>
            )}
          </View>
        </HeroCard>
      )}
      <Card>
        <View>
          <AppText variant="label">How this is counted</AppText>
          <AppText variant="caption">{definition}</AppText>
        </View>
        {summary && figureKey === "expenses" && (
          <>
            <Divider />
            {summary.totals.expenses.map(({ category, amount }) => (
              <ValueRow
                key={category}
                variant="summary"
                label={EXPENSE_CATEGORIES[category].label}
                value={formatters.formatMoney(amount)}
                color="text"
              />
            ))}
          </>
        )}
      </Card>
    </>
  );
}
