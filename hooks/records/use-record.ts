import { useQuery } from "@tanstack/react-query";

import { usePendingChanges } from "@/hooks/records/use-pending-changes";
import { type ReadState, useRecords } from "@/hooks/records/use-records";
import { useWorkspace } from "@/hooks/session/use-workspace";
import { ApiError } from "@/services/api/errors";
import { applyChanges } from "@/services/outbox/apply-changes";
import { getDetailKey } from "@/services/sync/team-cache";
import type { EntityName, EntityRecord } from "@/types/entities";

/**
 * One record with its unsent changes: from the phone's store, or else from the server, for a
 * colleague's record or an old one.
 */
export function useRecord<E extends EntityName>(
  entity: E,
  recordId: string,
): ReadState & { record: EntityRecord<E> | undefined } {
  const { queue, teamCache, transport } = useWorkspace();
  const local = useRecords(entity);
  const changes = usePendingChanges(entity);
  const id = queue.resolveRecordId(recordId);
  const localRecord = local.recordsById.get(id);
  const query = useQuery({
    queryKey: getDetailKey(entity, id),
    queryFn: async () => {
      const path = `/${entity}/${encodeURIComponent(id)}`;
      return JSON.parse(await transport({ method: "GET", path })) as EntityRecord<E>;
    },
    initialData: () => (localRecord ? undefined : teamCache.findRecord(entity, id)),
    initialDataUpdatedAt: 0,
    enabled: !localRecord && !local.isLoading,
  });
  if (localRecord) {
    return { record: localRecord, isLoading: false, error: null, refresh: local.refresh };
  }

  const isGone = query.error instanceof ApiError && query.error.code === "not_found";
  const fetched = isGone ? undefined : (query.data as EntityRecord<E> | undefined);
  const record = fetched && applyChanges(new Map([[id, fetched]]), changes).get(id);
  const error = record ? null : query.error;
  return { record, isLoading: !record && !error, error, refresh: query.refetch };
}
