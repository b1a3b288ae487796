import { type ReadState, useRecords } from "@/hooks/records/use-records";
import type { Notification } from "@/types/entities";

interface Inbox extends ReadState {
  /** Newest first. */
  notifications: readonly Notification[];
  unreadIds: string[];
}

export function useInbox(): Inbox {
  const { records, isLoading, error, refresh } = useRecords("notifications");
  return {
    notifications: [...records].sort((a, b) => b.receivedAt.localeCompare(a.receivedAt)),
    unreadIds: records.filter(({ isRead }) => !isRead).map(({ id }) => id),
    isLoading,
    error,
    refresh,
  };
}
