import type { ReactElement } from "react";

import { FigureTile } from "@/components/reports/FigureTile";
import { ReportErrorBanner } from "@/components/reports/ReportErrorBanner";
import { Skeleton, TileRow } from "@/components/ui";
import { radius } from "@/constants/theme";
import { useReportSummary } from "@/hooks/reports/use-report-data";
import { useToday } from "@/hooks/use-company-time";
import { getMonthFilters } from "@/utils/report-filters";

const FIGURE_KEYS = ["visits", "strike-rate", "average-order", "hours"] as const;

interface ScorecardFiguresProps {
  memberId: string;
  month: string;
}

/** The member's figures as Reports defines them. Each opens its records. */
export function ScorecardFigures({ memberId, month }: ScorecardFiguresProps): ReactElement {
  const filters = { ...getMonthFilters(month, useToday()), memberId };
  const report = useReportSummary(filters);
  const { data: summary } = report;
  if (report.error) return <ReportErrorBanner report={report} />;
  if (!summary) return <Skeleton height={228} borderRadius={radius.card} />;
  return (
    <TileRow>
      {FIGURE_KEYS.map((figureKey) => (
        <FigureTile key={figureKey} figureKey={figureKey} summary={summary} filters={filters} />
      ))}
    </TileRow>
  );
}
