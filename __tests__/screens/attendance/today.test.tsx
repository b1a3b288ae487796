import { act, fireEvent, screen, within } from "expo-router/testing-library";

import { advanceAppTime } from "@/__tests__/support/render-app";
import { renderWithAttendance } from "@/__tests__/support/render-attendance";
import { pressButton } from "@/__tests__/support/user-actions";

const OPEN_SESSION = { checkInAt: "2027-03-01T09:00:00Z" };

test("checking in shows the time and starts sharing the location", async () => {
  const { listServerSessions } = await renderWithAttendance();

  await pressButton("Check in");

  expect(screen.getByText(/^Checked in at 0?9:00/)).toBeOnTheScreen();
  expect(screen.getByText("Sharing your location until you check out")).toBeOnTheScreen();
  expect(listServerSessions()).toHaveLength(1);
});

test("a double tap creates one record", async () => {
  const { server } = await renderWithAttendance();

  fireEvent.press(screen.getByRole("button", { name: "Check in" }));
  await pressButton("Check in");

  expect(server.listRequests("POST /attendance")).toHaveLength(1);
});

test("a check-in that cannot be stored says so and leaves the rep checked out", async () => {
  const { adapters } = await renderWithAttendance();
  adapters.storage.setWriteError(new Error("Disk full"));

  await pressButton("Check in");

  expect(screen.getByText(/Couldn't save on this phone/)).toBeOnTheScreen();
  expect(screen.getByText("Not checked in")).toBeOnTheScreen();
});

test("the elapsed time advances", async () => {
  await renderWithAttendance({ sessions: [OPEN_SESSION], now: "2027-03-01T11:41:00Z" });

  await advanceAppTime(60_000);

  expect(screen.getByText("2 h 42 min")).toBeOnTheScreen();
});

test("checking out at 17:30 after 09:00 shows 8.50", async () => {
  await renderWithAttendance({ sessions: [OPEN_SESSION], now: "2027-03-01T17:30:00Z" });

  await pressButton("Check out");
  const sheet = within(screen.getByLabelText("Check out now?"));
  fireEvent.press(sheet.getByRole("button", { name: "Check out" }));
  await advanceAppTime(10);

  expect(screen.getByText(/^Checked out at/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Hours today: 8.50")).toBeOnTheScreen();
});

test("declining the confirmation keeps the session open", async () => {
  const { listServerSessions } = await renderWithAttendance({ sessions: [OPEN_SESSION] });

  await pressButton("Check out");
  await pressButton("Stay checked in");

  expect(listServerSessions()).toMatchObject([{ status: "open" }]);
});

test("today's hours add up over several sessions", async () => {
  const sessions = [
    { checkInAt: "2027-03-01T08:00:00Z", checkOutAt: "2027-03-01T12:00:00Z" },
    { checkInAt: "2027-03-01T13:00:00Z" },
  ];

  await renderWithAttendance({ sessions, now: "2027-03-01T15:15:00Z" });

  expect(screen.getByLabelText("Hours today: 6.25")).toBeOnTheScreen();
});

test("offline, the distance is shown with the time that it dates from", async () => {
  const { adapters } = await renderWithAttendance({ sessions: [OPEN_SESSION], distanceKm: 11.4 });
  await advanceAppTime(10);
  expect(screen.getByLabelText("Travelled: 11.4 km")).toBeOnTheScreen();

  await act(async () => adapters.network.setAirplaneMode(true));

  expect(screen.getByLabelText(/^Travelled by 0?9:00.*: 11.4 km$/)).toBeOnTheScreen();
});

test("yesterday's open record does not block a check-in", async () => {
  const now = "2027-03-02T08:00:00Z";
  const { listServerSessions } = await renderWithAttendance({ sessions: [OPEN_SESSION], now });

  await pressButton("Check in");

  expect(listServerSessions().map(({ date }) => date)).toEqual(["2027-03-01", "2027-03-02"]);
});

test("the last 7 days leave out older sessions", async () => {
  const sessions = ["2027-02-22", "2027-02-23", "2027-02-26"].map((date) => ({
    checkInAt: `${date}T09:00:00Z`,
    checkOutAt: `${date}T17:30:00Z`,
  }));

  await renderWithAttendance({ sessions });

  expect(screen.getByText("17.00 h")).toBeOnTheScreen();
});

test("a manager checks in from My day", async () => {
  const { listServerSessions } = await renderWithAttendance({ role: "manager", route: "/my-day" });

  await pressButton("Check in");

  expect(listServerSessions()).toHaveLength(1);
});
