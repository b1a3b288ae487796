import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { usePagedQuery } from "@/hooks/records/use-paged-query";
import type { TeamRecordsResult } from "@/hooks/records/use-team-records";
import { useApi } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
import type { Schemas } from "@/types/entities";
import type { CollectionTotals } from "@/utils/payments";
import type { TeamFilters } from "@/utils/team-filters";

export type DailyCollection = Schemas["DailyCollection"];

/** One item per rep and day, newest first. */
export function useDailyCollections(filters: TeamFilters): TeamRecordsResult<DailyCollection> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ["payments", "collections", filters],
    fetchPage: (cursor) =>
      readData(api.GET("/payments/collections", { params: { query: { ...filters, cursor } } })),
  });
}

export function useCollectionTotals(filters: TeamFilters): UseQueryResult<CollectionTotals> {
  const api = useApi();
  return useQuery({
    queryKey: ["payments", "collection-totals", filters],
    queryFn: () => readData(api.GET("/payments/collection-totals", { params: { query: filters } })),
  });
}
