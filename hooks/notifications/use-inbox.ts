import { type ReadState, useRecords } from "@/hooks/records/use-records";
import type { Notification } from "@/types/entities";
import { compareAscii } from "@/utils/compare";

interface Inbox extends ReadState {
  /** Newest first. */
  notifications: readonly Notification[];
  unreadIds: string[];
}

export function useInbox(): Inbox {
  const { records, isLoading, error, refresh } = useRecords("notifications");
  return {
    notifications: [...records].sort((a, b) => compareAscii(b.receivedAt, a.receivedAt)),
    unreadIds: records.filter(({ isRead }) => !isRead).map(({ id }) => id),
    isLoading,
    error,
    refresh,
  };
}
