import { type RecordSource, useRecordList } from "@/hooks/records/use-record-list";
import type { TeamRecordsResult } from "@/hooks/records/use-team-records";
import { useApi } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
import type { FieldReport } from "@/types/entities";
import { compareNewestFirst, matchesTeamFilters, type TeamFilters } from "@/utils/team-filters";

interface FieldReportFilters extends TeamFilters {
  type?: FieldReport["type"];
  clientId?: string;
}

export function useFieldReports(
  source: RecordSource,
  filters: FieldReportFilters,
): TeamRecordsResult<FieldReport> {
  const api = useApi();
  const { type, clientId } = filters;
  return useRecordList(source, {
    entity: "field-reports",
    filters,
    fetchPage: (cursor) =>
      readData(api.GET("/field-reports", { params: { query: { ...filters, cursor } } })),
    matches: (report) =>
      matchesTeamFilters(report, filters) &&
      (!type || report.type === type) &&
      (!clientId || report.clientId === clientId),
    compare: compareNewestFirst,
  });
}
