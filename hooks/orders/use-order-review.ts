import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useCurrentMember, useOutbox } from "@/hooks/session/use-workspace";
import { useAdapters } from "@/hooks/use-app-services";
import type { Order, Schemas } from "@/types/entities";
import { splitIntoBatches } from "@/utils/batches";
import { formatCount } from "@/utils/formatters";
import { getOrderTitle } from "@/utils/orders";

/** The API's limit on `orderIds`. */
const MAX_REVIEW_BATCH_SIZE = 500;

type Decision = Pick<Schemas["OrderReview"], "status" | "reason">;

/** Queues a decision on `orders`, which all have one status. Resolves to whether it was saved. */
type ReviewOrders = (orders: readonly Order[], decision: Decision) => Promise<boolean>;

function describeOrders(orders: readonly Order[]): string {
  const [order] = orders;
  return order && orders.length === 1 ? getOrderTitle(order) : formatCount(orders.length, "order");
}

export function useOrderReview(): ReviewOrders {
  const outbox = useOutbox();
  const member = useCurrentMember();
  const { createUuid } = useAdapters();
  const reportSave = useSaveFeedback();

  async function queueReview(orders: readonly Order[], decision: Decision): Promise<void> {
    const fields = {
      status: decision.status,
      cancelReason: decision.reason ?? null,
      decisionBy: member.id,
      decidedAt: outbox.getEntryTime(),
    };
    for (const batch of splitIntoBatches(orders, MAX_REVIEW_BATCH_SIZE)) {
      const orderIds = batch.map(({ id }) => id);
      await outbox.runAction({
        entity: "orders",
        label: { title: "Order decision", detail: describeOrders(batch) },
        path: "/orders/review",
        payload: { ...decision, orderIds, expectedStatus: batch[0]?.status },
        recordId: createUuid(),
        changes: orderIds.map((id) => ({ entity: "orders", id, op: "update", fields })),
      });
    }
  }

  return (orders, decision) =>
    reportSave(queueReview(orders, decision), `${describeOrders(orders)} ${decision.status}`);
}
