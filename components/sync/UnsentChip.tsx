import type { ReactElement } from "react";

import { StatusChip } from "@/components/ui";
import { useRecordSyncState } from "@/hooks/sync/use-sync-status";

/** Marks a record with changes that the server does not have. Renders nothing for other records. */
export function UnsentChip({ id }: { id: string }): ReactElement | null {
  const syncState = useRecordSyncState(id);
  if (syncState === "synced") return null;
  if (syncState === "failed")
    return <StatusChip label="Couldn't send" tone="danger" icon="cloud-alert-outline" />;
  return <StatusChip label="Not sent yet" tone="warning" icon="cloud-upload-outline" />;
}
