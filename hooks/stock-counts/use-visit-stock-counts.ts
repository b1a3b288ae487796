import { type RecordSource, useRecordList } from "@/hooks/records/use-record-list";
import type { TeamRecordsResult } from "@/hooks/records/use-team-records";
import { useApi } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
import type { StockCount } from "@/types/entities";
import { compareNewestFirst } from "@/utils/team-filters";

/** Newest first. */
export function useVisitStockCounts(
  source: RecordSource,
  visitId: string,
): TeamRecordsResult<StockCount> {
  const api = useApi();
  return useRecordList(source, {
    entity: "stock-counts",
    filters: { visitId },
    fetchPage: (cursor) =>
      readData(api.GET("/stock-counts", { params: { query: { visitId, cursor } } })),
    matches: (count) => count.visitId === visitId,
    compare: compareNewestFirst,
  });
}
