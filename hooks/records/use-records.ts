import { useEffect, useState, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import { useWorkspace } from "@/hooks/session/use-workspace";
import type { EntityName, EntityRecord } from "@/types/entities";

/** The loading state that local and team-wide reads share. */
export type ReadState = {
  /** True while there is nothing to show yet. */
  isLoading: boolean;
  /** Set when there is nothing to show because the read failed. */
  error: unknown;
  refresh(): Promise<unknown>;
};

type LocalRecordsResult<T> = ReadState & {
  records: readonly T[];
  recordsById: ReadonlyMap<string, T>;
};

/** The member's own scope of `entity`, from the phone's store, with unsent changes applied. */
export function useRecords<E extends EntityName>(entity: E): LocalRecordsResult<EntityRecord<E>> {
  const workspace = useWorkspace();
  const { records, recordsById, isLoaded } = useSyncExternalStore(
    (listener) => workspace.records.subscribe(entity, listener),
    () => workspace.records.getSnapshot(entity),
  );
  const { state } = workspace.downloader;
  const hasDownloaded = useStore(state, ({ syncedAt }) => syncedAt !== null);
  const downloadError = useStore(state, ({ syncedAt, error }) => (syncedAt ? null : error));
  const [loadError, setLoadError] = useState<unknown>(null);

  useEffect(() => {
    workspace.records.load(entity).catch(setLoadError);
  }, [workspace, entity]);

  async function refresh(): Promise<void> {
    await Promise.all([
      workspace.records.load(entity).catch(setLoadError),
      workspace.synchronize(),
    ]);
  }

  const isReady = isLoaded && (hasDownloaded || records.length > 0);
  const error = isReady ? null : (loadError ?? downloadError);
  return { records, recordsById, isLoading: !isReady && !error, error, refresh };
}
