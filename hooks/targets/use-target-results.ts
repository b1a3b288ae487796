import { useReportData, type ReportData } from "@/hooks/reports/use-report-data";
import { useApi } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
import type { Schemas } from "@/types/entities";

/** The second element of the key of every query that a change of targets reloads. */
export const TARGETS_KEY = "targets";

export function useLeaderboard(month: string): ReportData<Schemas["Leaderboard"]> {
  const api = useApi();
  return useReportData([TARGETS_KEY, "leaderboard", month], () =>
    readData(api.GET("/targets/leaderboard", { params: { query: { month } } })),
  );
}

export function useScorecard(memberId: string, month: string): ReportData<Schemas["Scorecard"]> {
  const api = useApi();
  return useReportData([TARGETS_KEY, "scorecard", memberId, month], () =>
    readData(api.GET("/targets/scorecard", { params: { query: { memberId, month } } })),
  );
}
