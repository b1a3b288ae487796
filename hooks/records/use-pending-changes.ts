import { useSyncExternalStore } from "react";

import { useWorkspace } from "@/hooks/session/use-workspace";
import type { RecordChange } from "@/services/outbox/outbox-item";
import type { EntityName } from "@/types/entities";

export function usePendingChanges(entity: EntityName): readonly RecordChange[] {
  const { queue, records } = useWorkspace();
  return useSyncExternalStore(queue.subscribe, () => records.getChanges(entity));
}
