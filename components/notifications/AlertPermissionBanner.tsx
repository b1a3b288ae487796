import type { ReactElement } from "react";

import { Banner } from "@/components/ui";
import { useAlertPermission } from "@/hooks/notifications/use-alert-permission";
import { useAdapters } from "@/hooks/use-app-services";

/** Offers the system prompt and, once that is refused, the phone's settings. */
export function AlertPermissionBanner(): ReactElement | null {
  const { notifications } = useAdapters();
  const { isGranted, isRefused, requestPermission } = useAlertPermission();
  if (isGranted !== false) return null;
  return (
    <Banner
      tone="info"
      icon="bell-off-outline"
      message="Alerts are off on this phone"
      action={
        isRefused
          ? { label: "Settings", onPress: () => void notifications.openSettings() }
          : { label: "Turn on", onPress: requestPermission }
      }
    />
  );
}
