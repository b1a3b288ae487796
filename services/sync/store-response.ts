import { findConflictNotices } from "@/services/outbox/conflict-notices";
import type { OutboxItem } from "@/services/outbox/outbox-item";
import {
  isCurrentVersion,
  listRecordsByEntity,
  type RecordStore,
} from "@/services/sync/record-store";
import type { Workspace } from "@/services/workspace";
import type { BaseRecord, RecordSet } from "@/types/entities";

function isOwnedByColleague(record: BaseRecord, memberId: string): boolean {
  const owners = record as { memberId?: string; assigneeId?: string };
  return (owners.assigneeId ?? owners.memberId ?? memberId) !== memberId;
}

/** Stores the `records` that the server returned for `item`, wherever screens read them. */
export async function storeResponse(
  { memberId, teamCache, downloader, notices }: Workspace,
  store: RecordStore,
  item: OutboxItem,
  records: RecordSet,
): Promise<void> {
  const updatedIds = new Set(item.changes.filter(({ op }) => op === "update").map(({ id }) => id));
  const deletions = item.changes.filter(({ op }) => op === "delete");

  downloader.markAcknowledged(records);
  // An update never adds a record to the store: that record is outside the scope, or has left it.
  await store.put(records, (record, stored) =>
    stored
      ? isCurrentVersion(record, stored)
      : !updatedIds.has(record.id) && !isOwnedByColleague(record, memberId),
  );
  await store.remove(deletions);
  await notices.change(() => ({ put: findConflictNotices(item, records) }));

  const recordsByEntity = new Map(listRecordsByEntity(records));
  const entities = [...new Set([item.entity, ...recordsByEntity.keys()])];
  const removedIds = deletions.map(({ id }) => id);
  for (const entity of entities) {
    await teamCache.storeRecords(entity, recordsByEntity.get(entity) ?? [], removedIds);
  }
  void teamCache.invalidate(entities);
}
