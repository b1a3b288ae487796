import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useOutbox } from "@/hooks/session/use-workspace";
import { useAdapters } from "@/hooks/use-app-services";
import type { Client, Schemas } from "@/types/entities";
import { splitIntoBatches } from "@/utils/batches";
import { formatCount } from "@/utils/formatters";

/** The API's limit on `clientIds`. */
const MAX_REVIEW_BATCH_SIZE = 500;

type Decision = Schemas["ClientReview"]["status"];

/** Returns a function that queues a decision on one or many clients, and confirms it. */
export function useClientReview(): (clients: readonly Client[], status: Decision) => void {
  const outbox = useOutbox();
  const { createUuid } = useAdapters();
  const reportSave = useSaveFeedback();

  async function queueReview(clients: readonly Client[], status: Decision): Promise<void> {
    const fields = { status, archived: status === "rejected" };
    for (const batch of splitIntoBatches(clients, MAX_REVIEW_BATCH_SIZE)) {
      const detail = batch.length === 1 ? batch[0]?.name : formatCount(batch.length, "client");
      await outbox.runAction({
        entity: "clients",
        label: { title: "Client review", detail },
        path: "/clients/review",
        payload: { clientIds: batch.map(({ id }) => id), status },
        recordId: createUuid(),
        changes: batch.map(({ id }) => ({ entity: "clients", id, op: "update", fields })),
      });
    }
  }

  return (clients, status) =>
    void reportSave(
      queueReview(clients, status),
      `${formatCount(clients.length, "client")} ${status}`,
    );
}
