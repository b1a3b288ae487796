import { useSyncExternalStore } from "react";

import { useWorkspace } from "@/hooks/session/use-workspace";
import { describeErrorCode } from "@/services/api/error-messages";
import { isCorrectable, isRefused } from "@/services/outbox/outbox-item";

/** Why the server refused this phone's change to a record, in the user's words, or null. */
export function useRefusal(recordId: string): string | null {
  const { queue } = useWorkspace();
  return useSyncExternalStore(queue.subscribe, () => {
    const item = queue.items.find((it) => it.recordId === recordId && isRefused(it));
    return item?.lastError ? describeErrorCode(item.lastError) : null;
  });
}

/** Whether the server refused this phone's change to a record, and would take a correction. */
export function useIsCorrectable(recordId: string): boolean {
  const { queue } = useWorkspace();
  return useSyncExternalStore(queue.subscribe, () =>
    queue.items.some((item) => item.recordId === recordId && isCorrectable(item)),
  );
}
