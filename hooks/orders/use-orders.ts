import { type RecordSource, useRecordList } from "@/hooks/records/use-record-list";
import type { TeamRecordsResult } from "@/hooks/records/use-team-records";
import { useApi } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
import type { Order } from "@/types/entities";
import { compareOrders, matchesOrderFilters, type OrderFilters } from "@/utils/orders";

const PAGE_SIZE = 100;

/** Newest first. */
export function useOrders(source: RecordSource, filters: OrderFilters): TeamRecordsResult<Order> {
  const api = useApi();
  return useRecordList(source, {
    entity: "orders",
    filters,
    fetchPage: (cursor) =>
      readData(api.GET("/orders", { params: { query: { ...filters, cursor, limit: PAGE_SIZE } } })),
    matches: (order) => matchesOrderFilters(order, filters),
    compare: compareOrders,
  });
}

export function useWaitingOrders(): TeamRecordsResult<Order> {
  return useOrders("server", { status: "submitted" });
}
