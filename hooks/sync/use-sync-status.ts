import { useSyncExternalStore } from "react";
import { useStore } from "zustand";

import { useWorkspace } from "@/hooks/session/use-workspace";
import { useAppServices } from "@/hooks/use-app-services";
import type { ConflictNotice } from "@/services/outbox/conflict-notices";
import { countRecords, type OutboxItem } from "@/services/outbox/outbox-item";
import { isUpload } from "@/services/outbox/upload-items";

export type SyncStatus = {
  isOnline: boolean;
  /** When the phone's store last matched the server. */
  syncedAt: number | null;
  /** Why the latest download failed, if it did. */
  downloadError: unknown;
  /** A waiting upload is left out, because its record's item stands for it. */
  items: readonly OutboxItem[];
  /** Records with an unsent change, the failed ones included. */
  pendingCount: number;
  failedCount: number;
  notices: readonly ConflictNotice[];
};

export function useIsOnline(): boolean {
  return useStore(useAppServices().deviceStatus, ({ isOnline }) => isOnline);
}

export function useSyncStatus(): SyncStatus {
  const { queue, downloader, notices } = useWorkspace();
  const items = useSyncExternalStore(queue.subscribe, () => queue.items);
  const noticesById = useStore(notices.state, ({ values }) => values);
  return {
    isOnline: useIsOnline(),
    syncedAt: useStore(downloader.state, ({ syncedAt }) => syncedAt),
    downloadError: useStore(downloader.state, ({ error }) => error),
    items: items.filter((item) => !isUpload(item) || item.isFailed),
    pendingCount: countRecords(items),
    failedCount: countRecords(items.filter((item) => item.isFailed)),
    notices: [...noticesById.values()],
  };
}

/** Whether the server has every change that this phone made to a record. */
export function useRecordSyncState(recordId: string): "synced" | "waiting" | "failed" {
  const { queue } = useWorkspace();
  return useSyncExternalStore(queue.subscribe, () => {
    const items = queue.items.filter((item) =>
      isUpload(item) ? item.recordId === recordId : item.changes.some(({ id }) => id === recordId),
    );
    if (items.length === 0) return "synced";
    return items.some((item) => item.isFailed) ? "failed" : "waiting";
  });
}
