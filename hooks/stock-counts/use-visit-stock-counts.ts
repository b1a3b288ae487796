import { useRecordList } from "@/hooks/records/use-record-list";
import type { TeamRecordsResult } from "@/hooks/records/use-team-records";
import { useApi } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
import type { StockCount } from "@/types/entities";

/** Newest first. */
export function useVisitStockCounts(
  visitId: string,
  isOwn: boolean,
): TeamRecordsResult<StockCount> {
  const api = useApi();
  return useRecordList(isOwn ? "phone" : "server", {
    entity: "stock-counts",
    filters: { visitId },
    fetchPage: (cursor) =>
      readData(api.GET("/stock-counts", { params: { query: { visitId, cursor } } })),
    matches: (count) => count.visitId === visitId,
    compare: (first, second) => Date.parse(second.enteredAt) - Date.parse(first.enteredAt),
  });
}
