import type { ReactElement } from "react";

import { RowGroup } from "@/components/ui";
import { useOrderHistory } from "@/hooks/orders/use-order-history";
import type { Client } from "@/types/entities";

import { LastOrderRow } from "./LastOrderRow";
import { openOrderForm } from "./open-order-form";

export function ClientLastOrder({ client }: { client: Client }): ReactElement | null {
  const { lastOrder } = useOrderHistory(client.id);
  if (!lastOrder) return null;
  return (
    <RowGroup>
      <LastOrderRow
        lastOrder={lastOrder}
        onRepeat={
          client.archived ? undefined : () => openOrderForm({ clientId: client.id, repeat: "1" })
        }
      />
    </RowGroup>
  );
}
