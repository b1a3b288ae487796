import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { EditOrderForm } from "@/components/orders/form/EditOrderForm";
import { useRecord } from "@/hooks/records/use-record";

export default function EditOrderScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: order, ...readState } = useRecord("orders", id);
  if (!order) return <RecordPlaceholder title="Order" subject="this order" {...readState} />;
  return <EditOrderForm order={order} />;
}
