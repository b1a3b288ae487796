import { useWorkspace } from "@/hooks/session/use-workspace";
import { findDependentItems } from "@/services/outbox/dependencies";
import type { OutboxItem } from "@/services/outbox/outbox-item";

type SyncActions = {
  /** Queues every failed item again, then sends and downloads. */
  retryAll(): Promise<void>;
  retryItem(item: OutboxItem): Promise<void>;
  /** The items that `discardItem` would remove with `item`. */
  listDependents(item: OutboxItem): OutboxItem[];
  discardItem(item: OutboxItem): Promise<void>;
  dismissNotice(noticeId: string): Promise<void>;
};

export function useSyncActions(): SyncActions {
  const workspace = useWorkspace();
  const { queue, notices } = workspace;
  return {
    retryAll: () => queue.retry(() => true).then(() => workspace.synchronize()),
    retryItem: (item) =>
      queue.retry(({ id }) => id === item.id).then(() => workspace.synchronize()),
    listDependents: (item) => findDependentItems(queue.items, item),
    discardItem: (item) => queue.discard(item),
    dismissNotice: (noticeId) => notices.change(() => ({ remove: [noticeId] })),
  };
}
