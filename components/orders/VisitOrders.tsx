import type { ReactElement } from "react";

import { Banner, RowGroup } from "@/components/ui";
import { useVisitOrders } from "@/hooks/orders/use-visit-orders";
import type { Visit } from "@/types/entities";

import { OrderRow } from "./OrderRow";

/** The orders taken at a visit. Renders nothing while there are none. */
export function VisitOrders({
  visit,
  isOwn,
}: {
  visit: Visit;
  isOwn: boolean;
}): ReactElement | null {
  const { records, error, refresh } = useVisitOrders(visit, isOwn);
  if (error) {
    const action = { label: "Retry", onPress: () => void refresh() };
    return <Banner tone="warning" message="Couldn't load this visit's orders." action={action} />;
  }
  if (records.length === 0) return null;
  return (
    <RowGroup>
      {records.map((order) => (
        <OrderRow key={order.id} order={order} context="visit" />
      ))}
    </RowGroup>
  );
}
