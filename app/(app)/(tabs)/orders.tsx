import type { ReactElement } from "react";

import { OrderDirectory } from "@/components/orders/OrderDirectory";

export default function OrdersScreen(): ReactElement {
  return <OrderDirectory />;
}
