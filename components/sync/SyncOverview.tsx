import type { ReactElement } from "react";

import { ListRow, RowGroup } from "@/components/ui";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useSyncStatus } from "@/hooks/sync/use-sync-status";
import { useNow } from "@/hooks/use-company-time";
import { joinCaption } from "@/utils/caption";
import { formatAge } from "@/utils/formatters";

import { summarizeDownload, summarizeSync } from "./sync-summary";

export function SyncOverview(): ReactElement {
  const status = useSyncStatus();
  const now = useNow();
  const summary = summarizeSync(status, useCurrentMember().role);
  const { message, icon, tone } =
    (summary.tone === "success" && summarizeDownload(status)) || summary;
  const age =
    status.syncedAt === null
      ? "Not updated yet"
      : `Last updated ${formatAge(now - status.syncedAt)}`;
  // The message for failed records omits the connection state.
  const subtitle = joinCaption([!status.isOnline && status.failedCount > 0 && "Offline", age]);
  return (
    <RowGroup>
      <ListRow title={message} subtitle={subtitle} icon={icon} tone={tone} />
    </RowGroup>
  );
}
