import { router } from "expo-router";
import type { ReactElement } from "react";

import { LateArrivalNote } from "@/components/sync/LateArrivalNote";
import { RecordAuthorRow } from "@/components/sync/RecordAuthorRow";
import { ListRow, RowGroup } from "@/components/ui";
import { CHANNEL_LABELS, DELIVERED_STATUS, ORDER_STATUSES } from "@/constants/orders";
import { useRecords } from "@/hooks/records/use-records";
import { useFormatters } from "@/hooks/use-company-time";
import type { Order } from "@/types/entities";

function describeChannel({ channel, distributorName }: Order): string {
  if (channel === "secondary") return `Supplied by ${distributorName ?? "its distributor"}`;
  return channel === "primary" ? "Restocks this distributor" : "No distributor in between";
}

/** Who the order is for, who supplies it, who took it, and its decision and delivery. */
export function OrderFacts({ order }: { order: Order }): ReactElement {
  const { formatDateTime } = useFormatters();
  const clients = useRecords("clients").recordsById;
  const client = clients.get(order.clientId);
  const distributor = clients.get(order.distributorId ?? "");
  // A rep's phone holds no colleague, so it cannot name the manager.
  const decider = useRecords("members").recordsById.get(order.decisionBy ?? "");
  const { label, icon, tone } = ORDER_STATUSES[order.status];
  return (
    <RowGroup>
      <ListRow
        icon="storefront-outline"
        title={order.clientName}
        subtitle={client?.address}
        onPress={client && (() => router.push(`/clients/${client.id}`))}
      />
      <ListRow
        icon={order.channel === "direct" ? "truck-outline" : "warehouse"}
        tone="info"
        title={CHANNEL_LABELS[order.channel]}
        subtitle={describeChannel(order)}
        onPress={distributor && (() => router.push(`/distributors/${distributor.id}`))}
      />
      <RecordAuthorRow
        label="Taken by"
        record={{ ...order, enteredAt: order.orderedAt, receivedAt: order.submitReceivedAt }}
      />
      {order.decidedAt && (
        <ListRow
          icon={icon}
          tone={tone}
          title={`${label} by ${decider?.name ?? "a manager"}`}
          subtitle={formatDateTime(order.decidedAt)}
        />
      )}
      {order.status === "confirmed" && order.deliveredAt && (
        <ListRow
          icon={DELIVERED_STATUS.icon}
          tone={DELIVERED_STATUS.tone}
          title={DELIVERED_STATUS.label}
          subtitle={formatDateTime(order.deliveredAt)}
        >
          <LateArrivalNote enteredAt={order.deliveredAt} receivedAt={order.deliveryReceivedAt} />
        </ListRow>
      )}
    </RowGroup>
  );
}
