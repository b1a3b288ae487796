import { useReview } from "@/hooks/approvals/use-review";
import { useOutbox } from "@/hooks/session/use-workspace";
import type { Order } from "@/types/entities";
import { describeOrders } from "@/utils/orders";

/** Returns a function that queues the delivery of orders, and resolves to whether it was saved. */
export function useOrderDelivery(): (orders: readonly Order[]) => Promise<boolean> {
  const outbox = useOutbox();
  const review = useReview<Order>();
  return (orders) =>
    review({
      entity: "orders",
      path: "/orders/deliver",
      records: orders,
      title: "Delivery",
      describeRecords: describeOrders,
      buildPayload: (batch) => ({ orderIds: batch.map(({ id }) => id) }),
      // With `status`, a cancellation that reached the server first is reported.
      fields: { status: "confirmed", deliveredAt: outbox.getEntryTime() },
      successMessage: `${describeOrders(orders)} delivered`,
    });
}
