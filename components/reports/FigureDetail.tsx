import { useState, type ReactElement } from "react";

import { DataList, SegmentedControl, StackScreen } from "@/components/ui";
import { FIGURES, type FigureKey } from "@/constants/report-figures";
import { useReportSummary } from "@/hooks/reports/use-report-data";
import { useReportScope } from "@/hooks/reports/use-report-scope";
import type { ReportFilters } from "@/utils/report-filters";

import { FigureGroupRow } from "./FigureGroupRow";
import { FigureHeader } from "./FigureHeader";
import { NO_RECORDS, ReportRecordList } from "./ReportRecordList";
import { StaleReportBanner } from "./StaleReportBanner";

interface FigureDetailProps {
  figureKey: FigureKey;
  filters: ReportFilters;
}

/** A figure's definition, its records, and its values as a table. */
export function FigureDetail({ figureKey, filters }: FigureDetailProps): ReactElement {
  const { title, recordKind, channel } = FIGURES[figureKey];
  const { query, description } = useReportScope(filters);
  const report = useReportSummary(filters);
  const { data: summary, refresh } = report;
  const [view, setView] = useState<"records" | "table">("records");
  const header = (
    <>
      <FigureHeader figureKey={figureKey} summary={summary} filters={filters} />
      {summary && (
        <SegmentedControl
          options={[
            { value: "records", label: "Records" },
            { value: "table", label: `By ${summary.grouping}` },
          ]}
          value={view}
          onChange={setView}
        />
      )}
    </>
  );
  return (
    <StackScreen title={title} subtitle={description} isScrollable={false}>
      {view === "table" && summary ? (
        <DataList
          items={[...summary.groups].reverse()}
          getKey={(group) => group.from}
          renderItem={(group) => <FigureGroupRow figureKey={figureKey} group={group} />}
          header={
            <>
              <StaleReportBanner report={report} />
              {header}
            </>
          }
          empty={NO_RECORDS}
          onRefresh={refresh}
        />
      ) : (
        <ReportRecordList kind={recordKind} query={{ ...query, channel }} header={header} />
      )}
    </StackScreen>
  );
}
