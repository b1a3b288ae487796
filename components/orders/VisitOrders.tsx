import type { ReactElement } from "react";

import { VisitRecords, type VisitSectionProps } from "@/components/visits/detail/VisitRecords";
import { useOrders } from "@/hooks/orders/use-orders";

import { OrderRow } from "./OrderRow";

export function VisitOrders({ visitId, source }: VisitSectionProps): ReactElement {
  const orders = useOrders(source, { visitId });
  return (
    <VisitRecords
      list={orders}
      name="orders"
      renderRow={(order) => <OrderRow order={order} context="visit" />}
    />
  );
}
