import notifee, { AuthorizationStatus, EventType, TriggerType } from "@notifee/react-native";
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

const ALERT = { id: "1", title: "Title", body: "a <b> c", target: { route: "/tasks/1" } };

test("an alert's text is escaped on Android only, where notifee renders HTML", async () => {
  await nativeNotifications.displayAlert(ALERT);

  const [{ body }] = notifee.displayNotification.mock.lastCall;
  expect(body).toBe(Platform.OS === "android" ? "a &#60;b&#62; c" : ALERT.body);
});

test("an alert on Android has the tracking notice's icon", async () => {
  await nativeNotifications.displayAlert(ALERT);

  const [{ android }] = notifee.displayNotification.mock.lastCall;
  const expected = Platform.OS === "android" ? "location_foreground_service_icon" : undefined;
  expect(android?.smallIcon).toBe(expected);
});

test("a scheduled alert uses no exact alarm", async () => {
  await nativeNotifications.scheduleAlert(ALERT, 1_000);

  const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(trigger).toEqual({ type: TriggerType.TIMESTAMP, timestamp: 1_000 });
});

test.each(["onForegroundEvent", "onBackgroundEvent"])("%s reports presses only", async (method) => {
  notifee.getInitialNotification.mockResolvedValue(null);
  const handler = jest.fn();
  nativeNotifications.definePressHandler(handler);
  const [emitEvent] = notifee[method].mock.lastCall;
  const detail = { notification: { data: ALERT.target } };

  await emitEvent({ type: EventType.DISMISSED, detail });
  await emitEvent({ type: EventType.PRESS, detail });

  expect(handler.mock.calls).toEqual([[ALERT.target]]);
});
