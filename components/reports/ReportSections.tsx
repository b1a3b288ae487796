import type { ReactElement } from "react";

import { AttentionSummary } from "@/components/attention/AttentionSummary";
import { LeaderboardSection } from "@/components/targets/LeaderboardSection";
import { TileRow } from "@/components/ui";
import { useReportSummary } from "@/hooks/reports/use-report-data";
import type { ReportFilters } from "@/utils/report-filters";

import { FigureTile } from "./FigureTile";
import { RankingSection } from "./RankingSection";
import { ReportCharts } from "./ReportCharts";
import { ReportPlaceholder } from "./ReportPlaceholder";
import { StaleReportBanner } from "./StaleReportBanner";

interface ReportSectionsProps {
  filters: ReportFilters;
  onChange: (filters: ReportFilters) => void;
}

/** The content of the Reports tab, in display order. */
export function ReportSections({ filters, onChange }: ReportSectionsProps): ReactElement {
  const report = useReportSummary(filters);
  const { data: summary } = report;
  return (
    <>
      <StaleReportBanner report={report} />
      <AttentionSummary />
      {summary?.hasRecords ? (
        <>
          <TileRow>
            <FigureTile figureKey="order-value" summary={summary} filters={filters} isHero />
            <FigureTile figureKey="visits" summary={summary} filters={filters} />
          </TileRow>
          <ReportCharts key={JSON.stringify(filters)} summary={summary} filters={filters} />
          <TileRow>
            <FigureTile figureKey="strike-rate" summary={summary} filters={filters} />
            <FigureTile figureKey="average-order" summary={summary} filters={filters} />
            <FigureTile figureKey="collections" summary={summary} filters={filters} />
            <FigureTile figureKey="availability" summary={summary} filters={filters} />
          </TileRow>
          <LeaderboardSection />
          {summary.totals.orderCount > 0 && (
            <>
              <RankingSection subject="products" filters={filters} />
              <RankingSection subject="clients" filters={filters} />
            </>
          )}
        </>
      ) : (
        <ReportPlaceholder report={report} filters={filters} onChange={onChange} />
      )}
    </>
  );
}
