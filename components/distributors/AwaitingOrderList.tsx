import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { DeliverOrdersSheet } from "@/components/orders/DeliverOrdersSheet";
import { DataList, IconButton, ListRow, SectionHeader } from "@/components/ui";
import { useListState } from "@/hooks/records/use-list-state";
import type { TeamRecordsResult } from "@/hooks/records/use-team-records";
import { useFormatters } from "@/hooks/use-company-time";
import type { Order } from "@/types/entities";
import { getOrderTitle } from "@/utils/orders";

export function AwaitingOrderList({ orders }: { orders: TeamRecordsResult<Order> }): ReactElement {
  const { formatDate, formatMoney, formatQuantity } = useFormatters();
  const [ordersToDeliver, setOrdersToDeliver] = useState<readonly Order[]>([]);
  const { records, hasMore } = orders;
  const deliverAll = { label: "Deliver all", onPress: () => setOrdersToDeliver(records) };
  return (
    <>
      <DataList
        {...useListState(orders)}
        errorTitle="Couldn't load the orders"
        getKey={({ id }) => id}
        renderItem={(order) => (
          <ListRow
            title={order.clientName}
            subtitle={`#${order.number} · ${formatDate(order.date, "short")} · ${formatMoney(order.total)}`}
            onPress={() => router.push(`/orders/${order.id}`)}
            action={
              <IconButton
                icon="truck-check-outline"
                color="accent"
                label={`Mark ${getOrderTitle(order)} delivered`}
                onPress={() => setOrdersToDeliver([order])}
              />
            }
          />
        )}
        header={
          records.length > 0 && (
            <SectionHeader
              title={`${formatQuantity(records.length, "order")} waiting`}
              action={records.length > 1 && !hasMore ? deliverAll : undefined}
            />
          )
        }
        empty={{
          icon: "truck-check-outline",
          tone: "success",
          title: "Nothing to deliver",
          message: "Confirmed orders from this distributor's outlets wait here.",
        }}
      />
      <DeliverOrdersSheet orders={ordersToDeliver} onClose={() => setOrdersToDeliver([])} />
    </>
  );
}
