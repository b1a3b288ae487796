import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NewOrderForm } from "@/components/orders/form/NewOrderForm";
import type { NewOrderParams } from "@/components/orders/open-order-form";

export default function NewOrderScreen(): ReactElement {
  const { clientId, visitId, repeat, productIds } = useLocalSearchParams<NewOrderParams>();
  if (!clientId) return <Redirect href="/" />;
  return (
    <NewOrderForm
      clientId={clientId}
      visitId={visitId}
      isRepeat={repeat === "1"}
      productIds={productIds?.split(",") ?? []}
    />
  );
}
