import type { ReactElement } from "react";

import { Banner } from "@/components/ui";
import { useUnfinishedOrderClients } from "@/hooks/orders/use-unfinished-orders";
import type { Visit } from "@/types/entities";

import { openOrderForm } from "./open-order-form";

interface UnfinishedOrdersProps {
  /** Limits the banners to this visit's client, and links the order to the visit. */
  visit?: Visit;
}

export function UnfinishedOrders({ visit }: UnfinishedOrdersProps): ReactElement {
  const clients = useUnfinishedOrderClients().filter(({ id }) => !visit || id === visit.clientId);
  return (
    <>
      {clients.map(({ id, name }) => (
        <Banner
          key={id}
          icon="cart-outline"
          message={`Finish your order for ${name}`}
          onPress={() => openOrderForm({ clientId: id, visitId: visit?.id })}
        />
      ))}
    </>
  );
}
