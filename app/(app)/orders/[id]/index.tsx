import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { OrderDetail } from "@/components/orders/OrderDetail";
import { useRecord } from "@/hooks/records/use-record";

export default function OrderScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: order, ...readState } = useRecord("orders", id);
  if (!order) return <RecordPlaceholder title="Order" subject="this order" {...readState} />;
  return <OrderDetail order={order} onRefresh={readState.refresh} />;
}
