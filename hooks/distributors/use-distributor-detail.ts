import { useQuery } from "@tanstack/react-query";

import { useDistributorStock } from "@/hooks/distributors/use-distributor-stock";
import { useRecords } from "@/hooks/records/use-records";
import { useIsOnline } from "@/hooks/sync/use-sync-status";
import { useApi } from "@/hooks/use-app-services";
import { useNow } from "@/hooks/use-company-time";
import { readData } from "@/services/api/api-client";
import type { Schemas } from "@/types/entities";
import { formatAge } from "@/utils/formatters";
import { listProductStock, type ProductStock } from "@/utils/stock";

export interface DistributorDetail {
  /** From the server, or its cache. */
  figures: Schemas["DistributorDetail"] | undefined;
  error: unknown;
  /** The age of `figures`, if the phone is offline or a refetch failed. */
  offlineAge: string | null;
  /** From the phone's store. Only its days of cover need `figures`. */
  stock: readonly ProductStock[];
  isStockLoading: boolean;
  refresh(): Promise<unknown>;
}

export function useDistributorDetail(id: string): DistributorDetail {
  const api = useApi();
  const now = useNow();
  const isOnline = useIsOnline();
  const products = useRecords("products");
  const { levels, isLoading } = useDistributorStock(id);
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: ["distributors", id],
    queryFn: () => readData(api.GET("/distributors/{id}", { params: { path: { id } } })),
    meta: { entities: ["clients", "orders"] },
  });
  return {
    figures: data,
    error: data ? null : error,
    offlineAge: data && (error || !isOnline) ? formatAge(now - dataUpdatedAt) : null,
    stock: listProductStock(levels, products.recordsById, data?.stock ?? []),
    isStockLoading: isLoading || products.isLoading,
    refresh: () => Promise.all([refetch(), products.refresh()]),
  };
}
