import type { ReactElement } from "react";

import { Banner } from "@/components/ui";
import { useUnfinishedOrderClients } from "@/hooks/orders/use-unfinished-orders";

import { openOrderForm } from "./open-order-form";

export function UnfinishedOrders(): ReactElement {
  return (
    <>
      {useUnfinishedOrderClients().map(({ id, name }) => (
        <Banner
          key={id}
          icon="cart-outline"
          message={`Finish your order for ${name}`}
          onPress={() => openOrderForm({ clientId: id })}
        />
      ))}
    </>
  );
}
