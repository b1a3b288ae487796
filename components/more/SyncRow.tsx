import { router } from "expo-router";
import type { ReactElement } from "react";

import { summarizeDownload, summarizeSync } from "@/components/sync/sync-summary";
import { ListRow } from "@/components/ui";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useSyncStatus } from "@/hooks/sync/use-sync-status";

export function SyncRow(): ReactElement {
  const status = useSyncStatus();
  const summary = summarizeSync(status, useCurrentMember().role);
  const { message, icon, tone } =
    (summary.tone === "success" && summarizeDownload(status)) || summary;
  return (
    <ListRow
      title="Sync"
      subtitle={message}
      icon={icon}
      tone={tone}
      onPress={() => router.push("/sync")}
    />
  );
}
