import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useOutbox } from "@/hooks/session/use-workspace";
import { useAdapters } from "@/hooks/use-app-services";
import type { Fields } from "@/services/outbox/outbox-item";
import type { BaseRecord, EntityName } from "@/types/entities";
import { splitIntoBatches } from "@/utils/batches";

/** The API's limit on the records of one `POST /<entity>/review`. */
const MAX_REVIEW_BATCH_SIZE = 500;

interface Review<Item> {
  entity: EntityName;
  /** The default is `/<entity>/review`. */
  path?: string;
  records: readonly Item[];
  /** What the sync screen calls the decision. */
  title: string;
  /** Names one record, or counts several. */
  describeRecords(records: readonly Item[]): string;
  buildPayload(batch: readonly Item[]): unknown;
  /** What each record shows until the server has answered. */
  fields: Fields;
  successMessage: string;
}

/** Returns a function that queues a manager's decision, and resolves to whether it was saved. */
export function useReview<Item extends BaseRecord>(): (review: Review<Item>) => Promise<boolean> {
  const outbox = useOutbox();
  const { createUuid } = useAdapters();
  const reportSave = useSaveFeedback();

  async function queueReview(review: Review<Item>): Promise<void> {
    const { entity, path = `/${entity}/review`, title, fields } = review;
    for (const batch of splitIntoBatches(review.records, MAX_REVIEW_BATCH_SIZE)) {
      await outbox.runAction({
        entity,
        label: { title, detail: review.describeRecords(batch) },
        path,
        payload: review.buildPayload(batch),
        recordId: createUuid(),
        // `decisionBy` differs when another manager made the same decision first.
        watchedFields: ["status", "decisionBy"],
        changes: batch.map((record) => {
          const detail = review.describeRecords([record]);
          return { entity, id: record.id, op: "update", fields, detail };
        }),
      });
    }
  }

  return (review) => reportSave(queueReview(review), review.successMessage);
}
