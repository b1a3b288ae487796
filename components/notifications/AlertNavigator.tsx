import { type Href, router } from "expo-router";
import { useEffect } from "react";
import { useStore } from "zustand";

import { useMarkAsRead } from "@/hooks/notifications/use-mark-as-read";
import { useAppServices } from "@/hooks/use-app-services";

/** Opens the record of a pressed alert, also of one that launched the app. */
export function AlertNavigator(): null {
  const { pressedAlert } = useAppServices();
  const target = useStore(pressedAlert);
  const markAsRead = useMarkAsRead();
  useEffect(() => {
    if (!target) return;
    pressedAlert.setState(null, true);
    if (target.notificationId) markAsRead([target.notificationId]);
    router.navigate(target.route as Href);
  }, [target, pressedAlert, markAsRead]);
  return null;
}
