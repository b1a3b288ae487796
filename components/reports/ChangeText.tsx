import type { ReactElement } from "react";

import { AppText } from "@/components/ui";
import { FIGURES, type FigureKey } from "@/constants/report-figures";
import { useFormatters } from "@/hooks/use-company-time";
import type { ReportSummary } from "@/types/entities";
import { REPORT_PERIODS, type ReportFilters } from "@/utils/report-filters";
import { calculateChange } from "@/utils/report-text";

const CARD_COLORS = { good: "success", bad: "danger", neutral: "textSecondary" } as const;
const HERO_COLORS = {
  good: "onHeroSuccess",
  bad: "onHeroDanger",
  neutral: "onHeroSecondary",
} as const;

export interface FigureProps {
  figureKey: FigureKey;
  summary: ReportSummary;
  filters: ReportFilters;
  isHero?: boolean;
}

/** A figure's change on the previous period: "+12% vs last month". */
export function ChangeText({ figureKey, summary, filters, isHero }: FigureProps): ReactElement {
  const change = calculateChange(FIGURES[figureKey], summary, useFormatters());
  const colors = isHero ? HERO_COLORS : CARD_COLORS;
  return (
    <AppText variant="caption" color={colors.neutral}>
      {change ? (
        <>
          <AppText variant="label" color={colors[change.sentiment]}>
            {change.text}
          </AppText>
          {` vs ${REPORT_PERIODS[filters.period].comparison}`}
        </>
      ) : (
        "Nothing to compare"
      )}
    </AppText>
  );
}
