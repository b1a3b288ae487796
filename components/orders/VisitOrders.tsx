import type { ReactElement } from "react";

import { VisitRecords } from "@/components/visits/detail/VisitRecords";
import { useVisitOrders } from "@/hooks/orders/use-visit-orders";
import type { Visit } from "@/types/entities";

import { OrderRow } from "./OrderRow";

/** The orders taken at a visit. Renders nothing while there are none. */
export function VisitOrders({ visit, isOwn }: { visit: Visit; isOwn: boolean }): ReactElement {
  const orders = useVisitOrders(visit, isOwn);
  return (
    <VisitRecords
      list={orders}
      name="orders"
      renderRow={(order) => <OrderRow order={order} context="visit" />}
    />
  );
}
