import type { ReactElement } from "react";

import { ConfirmSheet } from "@/components/ui";
import { useOrderDelivery } from "@/hooks/orders/use-order-delivery";
import type { Order } from "@/types/entities";
import { describeOrders } from "@/utils/orders";

interface DeliverOrdersSheetProps {
  /** All of one channel and distributor. The sheet is open while there are any. */
  orders: readonly Order[];
  onClose: () => void;
}

function describeEffect({ channel, clientName, distributorName }: Order): string {
  if (channel === "direct") return `${clientName} has received the products.`;
  const direction = channel === "primary" ? "goes up" : "goes down";
  return `The stock of ${distributorName} ${direction} by these products.`;
}

export function DeliverOrdersSheet({
  orders,
  onClose,
}: DeliverOrdersSheetProps): ReactElement | null {
  const deliverOrders = useOrderDelivery();
  const [firstOrder] = orders;
  if (!firstOrder) return null;
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={`${describeOrders(orders)} delivered?`}
      message={`${describeEffect(firstOrder)} This can't be undone.`}
      confirmLabel="Yes, delivered"
      onConfirm={() => {
        onClose();
        void deliverOrders(orders);
      }}
    />
  );
}
