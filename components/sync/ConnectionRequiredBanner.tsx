import type { ReactElement } from "react";

import { Banner } from "@/components/ui";
import { useIsOnline } from "@/hooks/sync/use-sync-status";

/** For a step that bypasses the outbox. Renders nothing while the phone is online. */
export function ConnectionRequiredBanner({
  message = "This step needs a connection.",
}: {
  message?: string;
}): ReactElement | null {
  if (useIsOnline()) return null;
  return <Banner tone="warning" icon="cloud-off-outline" message={`You're offline. ${message}`} />;
}
