import { type ConflictNotice, findConflictNotices } from "@/services/outbox/conflict-notices";
import type { OutboxItem } from "@/services/outbox/outbox-item";
import type { StoredCollection } from "@/services/storage/stored-collection";
import type { Downloader } from "@/services/sync/downloader";
import {
  isCurrentVersion,
  listRecordsByEntity,
  type RecordStore,
} from "@/services/sync/record-store";
import type { TeamCache } from "@/services/sync/team-cache";
import type { BaseRecord, RecordSet } from "@/types/entities";

type ResponseTargets = {
  memberId: string;
  store: RecordStore;
  teamCache: TeamCache;
  downloader: Downloader;
  notices: StoredCollection<ConflictNotice>;
};

function isOwnedByColleague(record: BaseRecord, memberId: string): boolean {
  const owners = record as { memberId?: string; assigneeId?: string };
  return (owners.assigneeId ?? owners.memberId ?? memberId) !== memberId;
}

/** Stores the `records` that the server returned for `item`, wherever screens read them. */
export async function storeResponse(
  { memberId, store, teamCache, downloader, notices }: ResponseTargets,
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
