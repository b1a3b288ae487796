import { router } from "expo-router";
import type { ReactElement } from "react";

import { LateArrivalNote } from "@/components/sync/LateArrivalNote";
import { ListRow, RowGroup } from "@/components/ui";
import { ORDER_STATUSES } from "@/constants/orders";
import { useRecords } from "@/hooks/records/use-records";
import { useOwnerName } from "@/hooks/team/use-owner-name";
import { useFormatters } from "@/hooks/use-company-time";
import type { Order } from "@/types/entities";

/** Who the order is for, who took it and who decided it. */
export function OrderFacts({ order }: { order: Order }): ReactElement {
  const { formatDateTime } = useFormatters();
  const client = useRecords("clients").recordsById.get(order.clientId);
  const memberName = useOwnerName(order);
  // A rep's phone holds no colleague, so it cannot name the manager.
  const decider = useRecords("members").recordsById.get(order.decisionBy ?? "");
  const { label, icon, tone } = ORDER_STATUSES[order.status];
  const { visitId } = order;
  return (
    <RowGroup>
      <ListRow
        icon="storefront-outline"
        title={order.clientName}
        subtitle={client?.address}
        onPress={client && (() => router.push(`/clients/${client.id}`))}
      />
      <ListRow
        icon="account-outline"
        tone="neutral"
        title={`Taken by ${memberName}`}
        subtitle={`${formatDateTime(order.orderedAt)}${visitId ? " · during a visit" : ""}`}
        onPress={visitId ? () => router.push(`/visits/${visitId}`) : undefined}
      >
        <LateArrivalNote enteredAt={order.orderedAt} receivedAt={order.submitReceivedAt} />
      </ListRow>
      {order.decidedAt && (
        <ListRow
          icon={icon}
          tone={tone}
          title={`${label} by ${decider?.name ?? "a manager"}`}
          subtitle={formatDateTime(order.decidedAt)}
        />
      )}
    </RowGroup>
  );
}
