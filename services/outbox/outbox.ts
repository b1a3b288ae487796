import {
  type Fields,
  isRefused,
  type ItemLabel,
  type OutboxItem,
  type RecordChange,
} from "@/services/outbox/outbox-item";
import type { ItemContent, OutboxQueue } from "@/services/outbox/outbox-queue";
import { listQueuedPhotoIds } from "@/services/outbox/upload-items";
import type {
  BaseRecord,
  CreatePayload,
  EntityName,
  EntityRecord,
  UpdatePayload,
} from "@/types/entities";

type WriteOptions<E extends EntityName> = {
  entity: E;
  label: ItemLabel;
  /** The result of `getEntryTime`, when the payload holds that time too. */
  enteredAt?: string;
  /** Ids of other records whose earlier changes must reach the server first. */
  dependsOn?: string[];
  /** Fields whose value, when the server keeps another, is reported. The default is `status`. */
  watchedFields?: string[];
};

type CreateOptions<E extends EntityName> = WriteOptions<E> & {
  payload: CreatePayload<E>;
  /** The record that screens show until the server has answered. */
  record: Omit<EntityRecord<E>, "revision">;
};

type UpdateOptions<E extends EntityName> = WriteOptions<E> & {
  /** The record as the user saw it. */
  record: BaseRecord;
  /** Only the changed fields. */
  payload: UpdatePayload<E>;
  /** Fields that the server derives from the payload, to show until it has answered. */
  derivedFields?: Partial<EntityRecord<E>>;
  /** Set by edit forms: if the server refused this record, the edit corrects the refused item. */
  isCorrection?: boolean;
};

type ActionOptions<E extends EntityName> = WriteOptions<E> & {
  /** The path of a `POST` that returns a `RecordSet`. */
  path: string;
  payload: unknown;
  /** The record that the action is about, or a key for a group of them, such as one day's plan. */
  recordId: string;
  changes: RecordChange[];
};

function createContent(
  {
    entity,
    label,
    enteredAt,
    dependsOn = [],
    watchedFields = ["status"],
  }: WriteOptions<EntityName>,
  request: Pick<ItemContent, "op" | "recordId" | "path" | "payload" | "baseRevision" | "changes">,
): ItemContent {
  return { entity, label, enteredAt, dependsOn, watchedFields, ...request };
}

function mergeFields(item: OutboxItem, payload: Fields, fields: Fields): OutboxItem {
  return {
    ...item,
    payload: { ...(item.payload as Fields), ...payload },
    changes: item.changes.map((change) => ({ ...change, fields: { ...change.fields, ...fields } })),
  };
}

/** The writes that screens make. Each resolves when its item is in storage, and not before. */
export class Outbox {
  constructor(private readonly queue: OutboxQueue) {}

  getEntryTime(): string {
    return this.queue.getEntryTime();
  }

  /** Creating a record again, after the server refused it or its photo, corrects its item. */
  create<E extends EntityName>(options: CreateOptions<E>): Promise<void> {
    const { entity, payload } = options;
    const fields = { ...options.record, revision: 0 } as unknown as BaseRecord;
    const content = createContent(options, {
      op: "create",
      recordId: fields.id,
      path: `/${entity}`,
      payload,
      changes: [{ entity, id: fields.id, op: "create", fields }],
    });
    const items = this.queue.items.filter((item) => item.recordId === fields.id);
    const refused = items.some(isRefused) && items.find((item) => item.op === "create");
    if (!refused) return this.queue.append(content);
    return this.queue.replace([{ ...refused, ...content, enteredAt: refused.enteredAt }]);
  }

  update<E extends EntityName>(options: UpdateOptions<E>): Promise<void> {
    const { entity, record, label } = options;
    const payload = options.payload as Fields;
    const fields = { ...payload, ...options.derivedFields };
    const refused = options.isCorrection ? this.findRefusedItem(record.id) : undefined;
    if (refused) return this.correctItem({ ...refused, label }, payload, fields);
    return this.queue.append(
      createContent(options, {
        op: "update",
        recordId: record.id,
        path: `/${entity}/${record.id}`,
        payload,
        baseRevision: record.revision,
        changes: [{ entity, id: record.id, op: "update", fields }],
      }),
    );
  }

  /** Deleting a record whose creation the server refused discards the refused item. */
  delete<E extends EntityName>(options: WriteOptions<E> & { record: BaseRecord }): Promise<void> {
    const { entity, record } = options;
    const refused = this.findRefusedItem(record.id);
    if (refused?.op === "create") return this.queue.discard(refused);
    return this.queue.append(
      createContent(options, {
        op: "delete",
        recordId: record.id,
        path: `/${entity}/${record.id}`,
        baseRevision: record.revision,
        changes: [{ entity, id: record.id, op: "delete" }],
      }),
    );
  }

  runAction<E extends EntityName>(options: ActionOptions<E>): Promise<void> {
    const { recordId, path, payload, changes } = options;
    return this.queue.append(
      createContent(options, { op: "action", recordId, path, payload, changes }),
    );
  }

  /** An item whose photo was refused counts as refused. It has not been sent, so it can change. */
  private findRefusedItem(recordId: string): OutboxItem | undefined {
    const { items } = this.queue;
    const refusedPhotoIds = listQueuedPhotoIds(items.filter(isRefused));
    return items
      .filter((item) => item.recordId === recordId && ["create", "update"].includes(item.op))
      .find((it) => isRefused(it) || it.referencedIds.some((id) => refusedPhotoIds.includes(id)));
  }

  /** Later edits were held back, so they are unsent. They must not bring back the old values. */
  private correctItem(refused: OutboxItem, payload: Fields, fields: Fields): Promise<void> {
    const laterEdits = this.queue.items
      .filter((item) => item.recordId === refused.recordId && item.sequence > refused.sequence)
      .filter((item) => item.op === "update")
      .map((item) => {
        const sharedEntries = Object.entries(payload).filter(
          ([field]) => field in (item.payload as Fields),
        );
        return mergeFields(item, Object.fromEntries(sharedEntries), fields);
      });
    return this.queue.replace([mergeFields(refused, payload, fields), ...laterEdits]);
  }
}
