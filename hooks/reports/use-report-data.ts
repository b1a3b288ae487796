import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import type { ReadState } from "@/hooks/records/use-records";
import { useReportScope } from "@/hooks/reports/use-report-scope";
import { useIsOnline } from "@/hooks/sync/use-sync-status";
import { useApi } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
import type { ReportSummary, Schemas } from "@/types/entities";
import { MINUTE_MS } from "@/utils/company-time";
import { getPreviousRange, type ReportFilters } from "@/utils/report-filters";

/** The first element of the key of every query that pull to refresh reloads on Reports. */
export const REPORTS_KEY = "reports";

export interface ReportData<Data> extends ReadState {
  data: Data | undefined;
  /** When `data` was fetched, if the phone is offline or fetching it again failed. */
  staleSince: number | null;
}

/**
 * Fetches when its screen gains focus, and every minute while it has it. It ignores `changed`
 * events, of which a large team sends several a second.
 */
export function useReportData<Data>(
  key: unknown[],
  fetchData: () => Promise<Data>,
): ReportData<Data> {
  const isOnline = useIsOnline();
  const { data, dataUpdatedAt, error, isPending, refetch } = useQuery({
    queryKey: [REPORTS_KEY, ...key],
    queryFn: fetchData,
    enabled: useIsFocused(),
    refetchInterval: MINUTE_MS,
  });
  return {
    data,
    isLoading: isPending,
    error: data ? null : error,
    staleSince: data && (error || !isOnline) ? dataUpdatedAt : null,
    refresh: refetch,
  };
}

export function useReportSummary(filters: ReportFilters): ReportData<ReportSummary> {
  const api = useApi();
  const scope = useReportScope(filters);
  const { from: previousFrom, to: previousTo } = getPreviousRange(filters.period, scope.query);
  const query = { ...scope.query, previousFrom, previousTo };
  return useReportData(["summary", query], () =>
    readData(api.GET("/reports/summary", { params: { query } })),
  );
}

export function useRanking(
  subject: "products" | "clients",
  filters: ReportFilters,
): ReportData<Schemas["Ranking"]> {
  const api = useApi();
  const { query } = useReportScope(filters);
  return useReportData([subject, query], () =>
    readData(api.GET(`/reports/top-${subject}`, { params: { query } })),
  );
}
