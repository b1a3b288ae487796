import type { Trail } from "@/hooks/attendance/use-trail";
import { useReportData, type ReportData } from "@/hooks/reports/use-report-data";
import { useApi } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
import type { Schemas } from "@/types/entities";

export type RepDayData = Schemas["Timeline"] & { trail: Trail };

/** The timeline and the trail load together, so that both show the same moment. */
export function useRepDay(memberId: string, date: string): ReportData<RepDayData> {
  const api = useApi();
  const options = { params: { query: { memberId, date } } };
  return useReportData(["rep-day", memberId, date], async () => {
    const [timeline, trail] = await Promise.all([
      readData(api.GET("/timelines", options)),
      readData(api.GET("/trails", options)),
    ]);
    return { ...timeline, trail };
  });
}
