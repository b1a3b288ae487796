import { MANAGER_ROLES } from "@/constants/roles";
import { useOrders } from "@/hooks/orders/use-orders";
import { useRecordList } from "@/hooks/records/use-record-list";
import type { ReadState } from "@/hooks/records/use-records";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useApi } from "@/hooks/use-app-services";
import { useToday } from "@/hooks/use-company-time";
import { readData } from "@/services/api/api-client";
import { buildTimeline, isPastVisit, type TimelineEntry } from "@/utils/client-timeline";
import { compareAscii } from "@/utils/compare";

interface ClientTimeline extends ReadState {
  entries: readonly TimelineEntry[];
  hasMore: boolean;
  loadMore(): void;
}

/** A rep's own visits and orders at a client, or for a manager those of their team. */
export function useClientTimeline(clientId: string): ClientTimeline {
  const api = useApi();
  const source = MANAGER_ROLES.includes(useCurrentMember().role) ? "server" : "phone";
  const filters = { clientId, to: useToday() };
  const orders = useOrders(source, { clientId });
  const visits = useRecordList(source, {
    entity: "visits",
    filters,
    fetchPage: (cursor) =>
      readData(api.GET("/visits", { params: { query: { ...filters, cursor } } })),
    matches: (visit) => visit.clientId === clientId && isPastVisit(visit),
    compare: (first, second) => compareAscii(second.plannedDate, first.plannedDate),
  });
  return {
    entries: buildTimeline(visits.records, orders.records),
    isLoading: orders.isLoading || visits.isLoading,
    error: orders.error ?? visits.error,
    refresh: () => Promise.all([orders.refresh(), visits.refresh()]),
    hasMore: orders.hasMore || visits.hasMore,
    loadMore: () => {
      orders.loadMore();
      visits.loadMore();
    },
  };
}
