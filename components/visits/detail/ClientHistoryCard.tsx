import { router } from "expo-router";
import type { ReactElement } from "react";

import { BalanceRow } from "@/components/balances/BalanceRow";
import { DistributorRow } from "@/components/distributors/DistributorRow";
import { openOrderForm } from "@/components/orders/open-order-form";
import { LastOrderRow } from "@/components/orders/LastOrderRow";
import { useOrderHistory } from "@/hooks/orders/use-order-history";
import { ListRow, RowGroup } from "@/components/ui";
import { useBalance } from "@/hooks/balances/use-balance";
import { useMyVisits } from "@/hooks/visits/use-my-visits";
import type { Client, Visit } from "@/types/entities";
import { findPreviousVisit } from "@/utils/visits";

import { LastVisitRow } from "./LastVisitRow";

interface ClientHistoryCardProps {
  visit: Visit;
  client: Client;
  canOrder: boolean;
}

/** What is known about the client from before this visit. */
export function ClientHistoryCard({
  visit,
  client,
  canOrder,
}: ClientHistoryCardProps): ReactElement {
  const { visits } = useMyVisits();
  const lastVisit = findPreviousVisit(visit, visits, client.summary?.lastVisit);
  const { lastOrder } = useOrderHistory(client.id);
  const balance = useBalance(client.id);
  const isOrderEarlier = lastOrder && (!visit.startAt || lastOrder.orderedAt < visit.startAt);
  const repeatLastOrder = (): void =>
    openOrderForm({ clientId: client.id, visitId: visit.id, repeat: "1" });
  return (
    <RowGroup>
      {isOrderEarlier && (
        <LastOrderRow lastOrder={lastOrder} onRepeat={canOrder ? repeatLastOrder : undefined} />
      )}
      {balance && <BalanceRow balance={balance} clientId={client.id} />}
      {client.type === "distributor" && (
        <DistributorRow distributor={client} title="Stock and deliveries" />
      )}
      {lastVisit && <LastVisitRow lastVisit={lastVisit} />}
      <ListRow
        icon="storefront-outline"
        tone="neutral"
        title="Client details"
        subtitle={client.contactName ?? undefined}
        onPress={() => router.push(`/clients/${client.id}`)}
      />
    </RowGroup>
  );
}
