import { useRecords } from "@/hooks/records/use-records";
import { isPlaced, sumPlacedOrders } from "@/utils/orders";

/** The total of the member's own placed orders at a visit. Null when there are none. */
export function useVisitOrderTotal(visitId: string): string | null {
  const orders = useRecords("orders").records.filter((order) => order.visitId === visitId);
  return orders.some(isPlaced) ? sumPlacedOrders(orders) : null;
}
