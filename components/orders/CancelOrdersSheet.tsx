import type { ReactElement } from "react";

import { ReasonSheet } from "@/components/ui";
import { useOrderReview } from "@/hooks/orders/use-order-review";
import type { Order } from "@/types/entities";

interface CancelOrdersSheetProps {
  /** The sheet is closed while this is empty. */
  orders: readonly Order[];
  onClose: () => void;
}

export function CancelOrdersSheet({ orders, onClose }: CancelOrdersSheetProps): ReactElement {
  const reviewOrders = useOrderReview();
  const isSingle = orders.length === 1;

  async function cancelOrders(reason: string): Promise<void> {
    if (await reviewOrders(orders, { status: "cancelled", reason })) onClose();
  }

  return (
    <ReasonSheet
      isOpen={orders.length > 0}
      onClose={onClose}
      title={
        isSingle
          ? `Cancel the order for ${orders[0]?.clientName}?`
          : `Cancel ${orders.length} orders?`
      }
      message="The rep sees your reason. A cancelled order can't be restored."
      placeholder="For example, out of stock"
      requiredMessage="Enter a reason, so that the rep can tell the client."
      confirmLabel={isSingle ? "Cancel this order" : "Cancel these orders"}
      isDestructive
      onConfirm={cancelOrders}
    />
  );
}
