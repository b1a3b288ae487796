import { useReview } from "@/hooks/approvals/use-review";
import { useCurrentMember, useOutbox } from "@/hooks/session/use-workspace";
import type { Order, Schemas } from "@/types/entities";
import { describeOrders } from "@/utils/orders";

type Decision = Pick<Schemas["OrderReview"], "status" | "reason">;

/** Queues a decision on `orders`, which all have one status. Resolves to whether it was saved. */
type ReviewOrders = (orders: readonly Order[], decision: Decision) => Promise<boolean>;

export function useOrderReview(): ReviewOrders {
  const outbox = useOutbox();
  const member = useCurrentMember();
  const review = useReview<Order>();
  return (orders, decision) =>
    review({
      entity: "orders",
      records: orders,
      title: "Order decision",
      describeRecords: describeOrders,
      buildPayload: (batch) => ({
        ...decision,
        orderIds: batch.map(({ id }) => id),
        expectedStatus: batch[0]?.status,
      }),
      fields: {
        status: decision.status,
        cancelReason: decision.reason ?? null,
        decisionBy: member.id,
        decidedAt: outbox.getEntryTime(),
      },
      successMessage: `${describeOrders(orders)} ${decision.status}`,
    });
}
