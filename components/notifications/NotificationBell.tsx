import { router } from "expo-router";
import type { ReactElement } from "react";

import { IconButton } from "@/components/ui";
import { useRecords } from "@/hooks/records/use-records";

export function NotificationBell({ variant }: { variant?: "plain" }): ReactElement {
  const unreadCount = useRecords("notifications").records.filter(({ isRead }) => !isRead).length;
  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : "Notifications"}
      variant={variant}
      hasBadge={unreadCount > 0}
      onPress={() => router.push("/notifications")}
    />
  );
}
