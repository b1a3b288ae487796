import { AppState } from "react-native";

import { appLifecycle } from "@/adapters/native/lifecycle";

test("reports a headless start as the background", () => {
  AppState.currentState = "background";
  const listener = jest.fn();

  appLifecycle.subscribeToForeground(listener);

  expect(listener.mock.calls).toEqual([[false]]);
});

test("reports a return to the foreground", () => {
  const listener = jest.fn();
  appLifecycle.subscribeToForeground(listener);

  jest.mocked(AppState.addEventListener).mock.calls[0][1]("active");

  expect(listener).toHaveBeenLastCalledWith(true);
});
