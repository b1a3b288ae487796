import type { ReactElement } from "react";

import { Banner } from "@/components/ui";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useIsOnline } from "@/hooks/sync/use-sync-status";

/** Shown offline on another member's record, which is then a cached response. */
export function OfflineRecordBanner({ ownerId }: { ownerId: string | null }): ReactElement | null {
  const isOnline = useIsOnline();
  const isOwn = useCurrentMember().id === ownerId;
  if (isOnline || isOwn) return null;
  return (
    <Banner tone="neutral" icon="cloud-off-outline" message="Offline. This may be out of date" />
  );
}
