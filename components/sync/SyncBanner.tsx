import { router } from "expo-router";
import type { ReactElement } from "react";

import { Banner } from "@/components/ui";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useSyncStatus } from "@/hooks/sync/use-sync-status";

import { summarizeSync } from "./sync-summary";

interface SyncBannerProps {
  /** Omits the plain offline message, which would repeat the screen's DataAgeBanner. */
  isDataAgeShown?: boolean;
}

/** Opens the sync screen. Hidden while the phone is online with nothing to send or report. */
export function SyncBanner({ isDataAgeShown = false }: SyncBannerProps): ReactElement | null {
  const summary = summarizeSync(useSyncStatus(), useCurrentMember().role);
  if (summary.tone === "success") return null;
  if (summary.tone === "neutral" && isDataAgeShown) return null;
  return <Banner {...summary} onPress={() => router.push("/sync")} />;
}
