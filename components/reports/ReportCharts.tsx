import type { ReactElement } from "react";

import { useFormatters } from "@/hooks/use-company-time";
import type { ReportSummary } from "@/types/entities";
import { buildReportCharts } from "@/utils/report-charts";
import type { ReportFilters } from "@/utils/report-filters";

import { ChartCard } from "./ChartCard";

interface ReportChartsProps {
  summary: ReportSummary;
  filters: ReportFilters;
}

export function ReportCharts({ summary, filters }: ReportChartsProps): ReactElement {
  return (
    <>
      {buildReportCharts(summary, useFormatters()).map((chart) => (
        <ChartCard key={chart.figureKey} chart={chart} summary={summary} filters={filters} />
      ))}
    </>
  );
}
