import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from "@notifee/react-native";
import { Linking, Platform } from "react-native";

import type { Alert, AlertTarget, NotificationsAdapter } from "@/adapters/notifications";
import { escapeHtml } from "@/utils/html";

const TRACKING_NOTICE_ID = "tracking";
/** The drawable that expo-location's plugin generates. The launcher icon shows as a blank disc. */
const SMALL_ICON = "location_foreground_service_icon";

async function buildNotification({ id, title, body, target }: Alert): Promise<Notification> {
  if (Platform.OS === "ios") return { id, title, body, data: target, ios: { sound: "default" } };
  const channelId = await notifee.createChannel({
    id: "activity",
    name: "Tasks, plans and approvals",
    importance: AndroidImportance.HIGH,
    sound: "default",
  });
  // On Android, notifee renders text as HTML.
  const text = escapeHtml(body).replaceAll("\n", "<br>");
  return {
    id,
    title: escapeHtml(title),
    body: text,
    data: target,
    android: {
      channelId,
      smallIcon: SMALL_ICON,
      onlyAlertOnce: true,
      pressAction: { id: "default" },
      ...(text && { style: { type: AndroidStyle.BIGTEXT, text } }),
    },
  };
}

export const nativeNotifications: NotificationsAdapter = {
  async hasPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  openSettings: () => Linking.openSettings(),

  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  async showTrackingNotice({ title, body }) {
    if (Platform.OS === "ios") {
      await notifee.displayNotification({
        id: TRACKING_NOTICE_ID,
        title,
        body,
        // The notice is posted on each return to the foreground, so it must not show a banner.
        ios: { foregroundPresentationOptions: { list: true, banner: false, sound: false } },
      });
    }
  },

  hideTrackingNotice: () => notifee.cancelNotification(TRACKING_NOTICE_ID),

  async displayAlert(alert) {
    await notifee.displayNotification(await buildNotification(alert));
  },

  async scheduleAlert(alert, timestamp) {
    const notification = await buildNotification(alert);
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp,
    });
  },

  cancelAlerts: (ids) => notifee.cancelAllNotifications(ids),

  cancelAllAlerts: () => notifee.cancelAllNotifications(),

  definePressHandler(handler) {
    function handlePress(notification: Notification | undefined): void {
      if (notification?.data?.route) handler(notification.data as AlertTarget);
    }
    async function handleEvent({ type, detail }: Event): Promise<void> {
      if (type === EventType.PRESS) handlePress(detail.notification);
    }
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
    // iOS reports the press that launched the app as an event.
    if (Platform.OS === "android") {
      void notifee.getInitialNotification().then((initial) => handlePress(initial?.notification));
    }
  },
};
