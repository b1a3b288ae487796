import type { Fields, ItemLabel, OutboxItem } from "@/services/outbox/outbox-item";
import type { EntityName, RecordSet } from "@/types/entities";

/** Tells the user that the server kept someone else's decision in place of theirs. */
export type ConflictNotice = {
  id: string;
  entity: EntityName;
  recordId: string;
  label: ItemLabel;
  /** The record's status on the server. */
  status: string;
};

export function findConflictNotices(item: OutboxItem, records: RecordSet): ConflictNotice[] {
  return item.changes.flatMap(({ entity, id, op, fields = {}, detail = item.label.detail }) => {
    const record = (records[entity] as Fields[] | undefined)?.find((it) => it.id === id);
    const isOverridden = (field: string): boolean =>
      field in fields && fields[field] !== record?.[field];
    if (op !== "update" || !record || !item.watchedFields.some(isOverridden)) return [];
    const status = String(record.status);
    const label = { ...item.label, detail };
    // One id per record, so a visit's overridden start and end give one notice.
    return [{ id: `${entity}/${id}`, entity, recordId: id, label, status }];
  });
}
