import { useMemo } from "react";

import { useRecords } from "@/hooks/records/use-records";
import { getOrderHistory, type OrderHistory } from "@/utils/order-history";

const NO_HISTORY: OrderHistory = { lastOrder: null, boughtProductIds: [] };

/** What this phone knows of a client's orders, whichever colleague took them. */
export function useOrderHistory(clientId: string): OrderHistory & { isLoading: boolean } {
  const clients = useRecords("clients");
  const orders = useRecords("orders");
  const client = clients.recordsById.get(clientId);
  const history = useMemo(
    () => (client ? getOrderHistory(client, orders.records) : NO_HISTORY),
    [client, orders.records],
  );
  return { ...history, isLoading: clients.isLoading || orders.isLoading };
}
