import { act, screen } from "expo-router/testing-library";

import { START_POSITION } from "@/__tests__/support/attendance-routes";
import { advanceAppTime } from "@/__tests__/support/render-app";
import { renderWithAttendance } from "@/__tests__/support/render-attendance";
import { pressButton } from "@/__tests__/support/user-actions";

async function attemptCheckIn(location) {
  const app = await renderWithAttendance({ location });
  await pressButton("Check in");
  return app;
}

test("the disclosure comes before the system prompt", async () => {
  const { adapters } = await attemptCheckIn({ permission: "undetermined" });

  expect(screen.getByText("How your location is used")).toBeOnTheScreen();
  expect(await adapters.location.getPermission()).toBe("undetermined");
});

test("accepting the disclosure and the prompt checks in", async () => {
  const { listServerSessions } = await attemptCheckIn({ permission: "undetermined" });

  await pressButton("Continue");

  expect(listServerSessions()).toHaveLength(1);
});

test("a declined disclosure is shown again on the next attempt", async () => {
  await attemptCheckIn({ permission: "undetermined" });
  await pressButton("Not now");
  expect(screen.queryByText("How your location is used")).toBeNull();

  await pressButton("Check in");

  expect(screen.getByText("How your location is used")).toBeOnTheScreen();
});

test.each([
  ["Allow location access", { permission: "denied" }, "app"],
  ["Turn on precise location", { permission: "approximate" }, "app"],
  ["Turn on location services", { hasServicesEnabled: false }, "services"],
])("'%s' blocks the check-in and opens settings", async (title, location, expectedSettings) => {
  const { adapters, listServerSessions } = await attemptCheckIn(location);

  await pressButton("Open settings");

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(adapters.location.state.getState().openedSettings).toBe(expectedSettings);
  expect(listServerSessions()).toEqual([]);
});

test("the check-in continues on return from settings with location allowed", async () => {
  const app = await attemptCheckIn({ permission: "denied" });

  await act(async () => app.adapters.lifecycle.setForeground(false));
  app.setLocationState({ permission: "precise" });
  await act(async () => app.adapters.lifecycle.setForeground(true));
  await advanceAppTime(10);

  expect(app.listServerSessions()).toHaveLength(1);
});

test("trying again without a fix says that there is still no signal", async () => {
  await attemptCheckIn({ permission: "precise", position: null });

  await pressButton("Try again");

  expect(screen.getByText("There's still no GPS signal.")).toBeOnTheScreen();
});

test("trying again once there is a fix checks in", async () => {
  const app = await attemptCheckIn({ permission: "precise", position: null });
  app.setLocationState({ position: START_POSITION });

  await pressButton("Try again");

  expect(app.listServerSessions()).toHaveLength(1);
});

test("a refused notification permission does not prevent the check-in", async () => {
  const { adapters, listServerSessions } = await renderWithAttendance();
  adapters.notifications.state.setState({ promptAnswer: "denied" });

  await pressButton("Check in");

  expect(listServerSessions()).toHaveLength(1);
});

test("Resume restores tracking after the permission was withdrawn", async () => {
  await renderWithAttendance({
    sessions: [{ checkInAt: "2027-03-01T08:00:00Z" }],
    location: { permission: "undetermined" },
  });
  expect(screen.getByText(/Location sharing has stopped/)).toBeOnTheScreen();

  await pressButton("Resume location sharing");
  await pressButton("Continue");

  expect(screen.getByText("Sharing your location until you check out")).toBeOnTheScreen();
});
