import notifee, { AuthorizationStatus } from "@notifee/react-native";
import { Platform } from "react-native";

import type { NotificationsAdapter } from "@/adapters/notifications";

const TRACKING_NOTICE_ID = "tracking";

export const nativeNotifications: NotificationsAdapter = {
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
};
