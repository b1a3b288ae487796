import { useState, type ReactElement } from "react";

import { ApprovalList } from "@/components/approvals/ApprovalList";
import { useOrderReview } from "@/hooks/orders/use-order-review";
import { useWaitingOrders } from "@/hooks/orders/use-orders";
import { useListState } from "@/hooks/records/use-list-state";
import type { Order } from "@/types/entities";

import { CancelOrdersSheet } from "./CancelOrdersSheet";
import { OrderApprovalCard } from "./OrderApprovalCard";

export function OrderApprovals(): ReactElement {
  const listState = useListState(useWaitingOrders());
  const reviewOrders = useOrderReview();
  const [ordersToCancel, setOrdersToCancel] = useState<readonly Order[]>([]);
  return (
    <>
      <ApprovalList
        {...listState}
        errorTitle="Couldn't load the orders"
        labels={{ approve: "Confirm", reject: "Cancel" }}
        renderCard={(order, controls) => <OrderApprovalCard order={order} controls={controls} />}
        onApprove={(orders) => void reviewOrders(orders, { status: "confirmed" })}
        onReject={setOrdersToCancel}

        empty={{
          title: "No orders to confirm",
          message: "Orders that your reps submit show up here.",
        }}
      />
      <CancelOrdersSheet orders={ordersToCancel} onClose={() => setOrdersToCancel([])} />
    </>
  );
}
