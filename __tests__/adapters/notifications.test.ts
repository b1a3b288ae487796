import notifee, { AuthorizationStatus } from "@notifee/react-native";
import { Platform } from "react-native";

import { nativeNotifications } from "@/adapters/native/notifications";

jest.mock("@notifee/react-native", () => require("@notifee/react-native/jest-mock"));

test.each([
  ["AUTHORIZED", true],
  ["PROVISIONAL", true],
  ["DENIED", false],
])("the authorization status %s resolves to %s", async (status, expected) => {
  notifee.requestPermission.mockResolvedValue({ authorizationStatus: AuthorizationStatus[status] });

  expect(await nativeNotifications.requestPermission()).toBe(expected);
});

test("the tracking notice is posted on iOS only, since Android's service posts its own", async () => {
  await nativeNotifications.showTrackingNotice({ title: "Title", body: "Body" });

  expect(notifee.displayNotification).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
});

test("hiding the tracking notice cancels that notification only", async () => {
  await nativeNotifications.hideTrackingNotice();

  expect(notifee.cancelNotification).toHaveBeenCalledWith("tracking");
});
