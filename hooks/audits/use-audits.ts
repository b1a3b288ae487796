import { type RecordSource, useRecordList } from "@/hooks/records/use-record-list";
import type { TeamRecordsResult } from "@/hooks/records/use-team-records";
import { type ReportData, useReportData } from "@/hooks/reports/use-report-data";
import { useApi } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
import type { Audit, Schemas } from "@/types/entities";
import { compareNewestFirst, matchesTeamFilters, type TeamFilters } from "@/utils/team-filters";

export interface AuditFilters extends TeamFilters {
  clientId?: string;
  visitId?: string;
}

export function useAudits(source: RecordSource, filters: AuditFilters): TeamRecordsResult<Audit> {
  const api = useApi();
  const { clientId, visitId } = filters;
  return useRecordList(source, {
    entity: "audits",
    filters,
    fetchPage: (cursor) =>
      readData(api.GET("/audits", { params: { query: { ...filters, cursor } } })),
    matches: (audit) =>
      matchesTeamFilters(audit, filters) &&
      (!clientId || audit.clientId === clientId) &&
      (!visitId || audit.visitId === visitId),
    compare: compareNewestFirst,
  });
}

export function useAuditOverview(query: AuditFilters): ReportData<Schemas["AuditOverview"]> {
  const api = useApi();
  return useReportData(["audits", query], () =>
    readData(api.GET("/audits/overview", { params: { query } })),
  );
}
