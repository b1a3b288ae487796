import { useOrders } from "@/hooks/orders/use-orders";
import { useRecords } from "@/hooks/records/use-records";
import type { TeamRecordsResult } from "@/hooks/records/use-team-records";
import type { Order, Visit } from "@/types/entities";
import { isPlaced, sumPlacedOrders } from "@/utils/orders";

export function useVisitOrders(visit: Visit, isOwn: boolean): TeamRecordsResult<Order> {
  return useOrders(isOwn ? "phone" : "server", { visitId: visit.id });
}

/** The total of the member's own placed orders at a visit. Null when there are none. */
export function useVisitOrderTotal(visitId: string): string | null {
  const orders = useRecords("orders").records.filter((order) => order.visitId === visitId);
  return orders.some(isPlaced) ? sumPlacedOrders(orders) : null;
}
