import { usePagedQuery } from "@/hooks/records/use-paged-query";
import { usePendingChanges } from "@/hooks/records/use-pending-changes";
import type { ReadState } from "@/hooks/records/use-records";
import { useWorkspace } from "@/hooks/session/use-workspace";
import { applyChanges } from "@/services/outbox/apply-changes";
import { getListKey } from "@/services/sync/team-cache";
import type { EntityName, EntityRecord, Page } from "@/types/entities";

export type TeamRecordsOptions<E extends EntityName> = {
  entity: E;
  /** Identifies the list in the cache. It holds every value that `fetchPage` depends on. */
  filters: object;
  fetchPage(cursor: string | undefined): Promise<Page<EntityRecord<E>>>;
  /** The same filter as the server's, which places unsent and just-saved records. */
  matches(record: EntityRecord<E>): boolean;
  /** The same order as the server's. */
  compare(a: EntityRecord<E>, b: EntityRecord<E>): number;
  /** False sends no request. */
  isEnabled?: boolean;
};

export type TeamRecordsResult<T> = ReadState & {
  records: readonly T[];
  /** When the shown records were fetched, if the phone is offline or a refetch failed. */
  staleSince: number | null;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
};

/** A paged, cached list from the server, with this phone's unsent changes applied. */
export function useTeamRecords<E extends EntityName>(
  options: TeamRecordsOptions<E>,
): TeamRecordsResult<EntityRecord<E>> {
  const { entity, filters, fetchPage, matches, compare, isEnabled } = options;
  const { teamCache } = useWorkspace();
  const changes = usePendingChanges(entity);
  const list = usePagedQuery({ queryKey: getListKey(entity, filters), fetchPage, isEnabled });

  const fetched = new Map(list.records.map((record) => [record.id, record]));
  // An unsent change can move a record into this list from another one.
  for (const { id, op } of changes) {
    const record = op === "update" && !fetched.has(id) && teamCache.findRecord(entity, id);
    if (record) fetched.set(id, record);
  }
  const records = [...applyChanges(fetched, changes).values()].filter(matches).sort(compare);

  return { ...list, records, error: records.length > 0 ? null : list.error };
}
