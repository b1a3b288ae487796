import { useQueryClient } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";

import { TabScreen } from "@/components/ui";
import { REPORTS_KEY } from "@/hooks/reports/use-report-data";
import { useReportScope } from "@/hooks/reports/use-report-scope";
import { DEFAULT_REPORT_FILTERS } from "@/utils/report-filters";

import { ExportButton } from "./ExportButton";
import { ReportFilterChips } from "./ReportFilterChips";
import { ReportSections } from "./ReportSections";

export function Reports(): ReactElement {
  const queryClient = useQueryClient();
  const [filters, setFilters] = useState(DEFAULT_REPORT_FILTERS);
  return (
    <TabScreen
      title="Reports"
      eyebrow={useReportScope(filters).rangeText}
      actions={<ExportButton filters={filters} />}
      toolbar={<ReportFilterChips filters={filters} onChange={setFilters} />}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: [REPORTS_KEY] })}
    >
      <ReportSections filters={filters} onChange={setFilters} />
    </TabScreen>
  );
}
