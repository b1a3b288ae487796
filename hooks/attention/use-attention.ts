import { useReportData, type ReportData } from "@/hooks/reports/use-report-data";
import { useApi } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
import type { Schemas } from "@/types/entities";

export function useAttention(): ReportData<Schemas["AttentionList"]> {
  const api = useApi();
  return useReportData(["attention"], () => readData(api.GET("/attention")));
}
