import { screen } from "expo-router/testing-library";

import { renderWithAttendance } from "@/__tests__/support/render-attendance";
import { pressButton } from "@/__tests__/support/user-actions";

const route = "/my-attendance";
const FRIDAY = {
  id: "00000000-0000-4000-8000-0000000000a1",
  checkInAt: "2027-02-26T09:00:00Z",
  checkOutAt: "2027-02-26T17:30:00Z",
};

test("a session is listed under its month with its hours and status", async () => {
  await renderWithAttendance({ route, sessions: [{ ...FRIDAY, status: "auto_closed" }] });

  expect(screen.getByText("February 2027")).toBeOnTheScreen();
  expect(screen.getByText("8.50 h")).toBeOnTheScreen();
  expect(screen.getByText("Auto-closed")).toBeOnTheScreen();
});

test("a session left open on an earlier day shows no hours", async () => {
  await renderWithAttendance({ route, sessions: [{ checkInAt: FRIDAY.checkInAt }] });

  expect(screen.getByText("No check-out")).toBeOnTheScreen();
});

test("a row opens the session's detail screen", async () => {
  await renderWithAttendance({ route, sessions: [FRIDAY] });

  await pressButton(/Feb 26/);

  expect(screen).toHavePathname(`/attendance/${FRIDAY.id}`);
});

test("the empty state leads to the check-in", async () => {
  await renderWithAttendance({ route });

  await pressButton("Go to check-in");

  expect(screen).toHavePathname("/today");
});
