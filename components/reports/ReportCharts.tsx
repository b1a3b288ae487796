import { Fragment, type ReactElement } from "react";

import { useFormatters } from "@/hooks/use-company-time";
import type { ReportSummary } from "@/types/entities";
import { buildReportCharts } from "@/utils/report-charts";
import type { ReportFilters } from "@/utils/report-filters";

import { ChannelSplit } from "./ChannelSplit";
import { ChartCard } from "./ChartCard";

interface ReportChartsProps {
  summary: ReportSummary;
  filters: ReportFilters;
}

export function ReportCharts({ summary, filters }: ReportChartsProps): ReactElement {
  return (
    <>
      {buildReportCharts(summary, useFormatters()).map((chart) => (
        <Fragment key={chart.figureKey}>
          <ChartCard chart={chart} summary={summary} filters={filters} />
          {chart.figureKey === "order-value" && (
            <ChannelSplit summary={summary} filters={filters} />
          )}
        </Fragment>
      ))}
    </>
  );
}
