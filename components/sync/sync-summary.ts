import type { IconName } from "@/components/ui";
import type { Role } from "@/constants/roles";
import type { Tone } from "@/constants/theme";
import type { SyncStatus } from "@/hooks/sync/use-sync-status";
import { formatCount } from "@/utils/formatters";

type SyncCounts = Pick<SyncStatus, "isOnline" | "pendingCount" | "failedCount" | "notices">;

interface SyncSummary {
  message: string;
  icon: IconName;
  tone: Tone;
}

/** Describes the most urgent part of the sync status. The tone is "success" when there is none. */
export function summarizeSync(
  { isOnline, pendingCount, failedCount, notices }: SyncCounts,
  role: Role,
): SyncSummary {
  if (failedCount > 0) {
    const waitingSuffix =
      pendingCount > failedCount ? `, ${pendingCount - failedCount} waiting` : "";
    return {
      message: `${formatCount(failedCount, "record")} couldn't be sent${waitingSuffix}`,
      icon: "cloud-alert-outline",
      tone: "danger",
    };
  }
  if (pendingCount > 0) {
    const message = `${formatCount(pendingCount, "record")} waiting to sync`;
    return isOnline
      ? { message, icon: "cloud-upload-outline", tone: "warning" }
      : { message: `Offline. ${message}`, icon: "cloud-off-outline", tone: "warning" };
  }
  if (notices.length > 0) {
    return {
      message:
        role === "rep"
          ? `Your manager changed ${formatCount(notices.length, "record")}`
          : `Someone else changed ${formatCount(notices.length, "record")} first`,
      icon: "account-edit-outline",
      tone: "info",
    };
  }
  if (!isOnline)
    return { message: "Offline. You can keep working", icon: "cloud-off-outline", tone: "neutral" };
  return { message: "Everything is synced", icon: "cloud-check-outline", tone: "success" };
}

/** Returns null when the latest download succeeded. */
export function summarizeDownload({
  syncedAt,
  downloadError,
}: Pick<SyncStatus, "syncedAt" | "downloadError">): SyncSummary | null {
  if (downloadError) {
    return {
      message: "Couldn't get the latest updates",
      icon: "cloud-alert-outline",
      tone: "warning",
    };
  }
  if (syncedAt !== null) return null;
  return { message: "Downloading your data", icon: "cloud-download-outline", tone: "info" };
}
