import { act, screen } from "expo-router/testing-library";

import { advanceAppTime } from "@/__tests__/support/render-app";
import { pressButton } from "@/__tests__/support/user-actions";
import {
  COMPLETED,
  IN_PROGRESS,
  renderVisits,
  saveOutcome,
} from "@/__tests__/support/render-visits";

const ZIGZAG_STOPS = [
  { name: "Shop Far", distanceM: 3000 },
  { name: "Shop Near", distanceM: 1000 },
  { name: "Shop Middle", distanceM: 2000 },
];

function listShownNames() {
  return screen.getAllByText(/^Shop \w+$/).map((element) => element.props.children);
}

test("a day with no plan says so and offers an unplanned visit", async () => {
  await renderVisits();

  expect(screen.getByText("No visits planned for today")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Unplanned visit" })).toBeOnTheScreen();
});

test("only the next visit has a Start button", async () => {
  await renderVisits({ stops: [{ name: "Shop A", visit: COMPLETED }, ...ZIGZAG_STOPS] });

  expect(screen.getByRole("button", { name: /^Start visit/ })).toHaveAccessibleName(
    "Start visit to Shop Far",
  );
});

test("a remaining visit shows its plan time, address and distance", async () => {
  await renderVisits({
    stops: [
      { name: "Shop B" },
      { name: "Shop A", distanceM: 140, visit: { plannedTime: "11:45" } },
    ],
  });

  expect(screen.getByText(/^11:45.* · 140 m · 18 Maple Street$/)).toBeOnTheScreen();
});

test("progress leaves out cancelled visits and counts unplanned ones beside it", async () => {
  await renderVisits({
    stops: [
      { name: "Shop A", visit: COMPLETED },
      { name: "Shop B", visit: { ...COMPLETED, isUnplanned: true } },
      { name: "Shop C", visit: { status: "cancelled" } },
      { name: "Shop D" },
    ],
  });

  expect(screen.getByLabelText("Visits +1 unplanned: 1 of 2")).toBeOnTheScreen();
});

test("a long day shows the visits around the next one, and links to all", async () => {
  const stops = Array.from({ length: 35 }, (_, index) => ({
    name: `Shop ${index + 1}`,
    visit: index < 20 ? COMPLETED : {},
  }));
  await renderVisits({ stops });

  expect(listShownNames()).toEqual(["Shop 20", "Shop 21", "Shop 22", "Shop 23", "Shop 24"]);
  expect(screen.getByRole("button", { name: "See all 35 visits" })).toBeOnTheScreen();
});

test("My route opens at the next visit of a long day", async () => {
  const stops = Array.from({ length: 60 }, (_, index) => ({
    name: `Shop ${index + 1}`,
    visit: index < 45 ? COMPLETED : {},
  }));

  await renderVisits({ stops, route: "/my-route" });
  await advanceAppTime(500);

  expect(screen.getByRole("button", { name: "Start visit to Shop 46" })).toBeOnTheScreen();
});

test("Shorten route reorders the visits while offline", async () => {
  const { adapters } = await renderVisits({ stops: ZIGZAG_STOPS });
  await act(() => adapters.network.setAirplaneMode(true));

  await pressButton("Shorten route");

  expect(listShownNames()).toEqual(["Shop Near", "Shop Middle", "Shop Far"]);
});

test("Shorten route names the distance saved", async () => {
  await renderVisits({ stops: ZIGZAG_STOPS });

  await pressButton("Shorten route");

  expect(screen.getByText("Route shortened by 3.0 km")).toBeOnTheScreen();
});

test("Shorten route leaves a visit with a plan time at its position", async () => {
  const [far, ...others] = ZIGZAG_STOPS;
  await renderVisits({ stops: [{ ...far, visit: { plannedTime: "09:30" } }, ...others] });

  await pressButton("Shorten route");

  expect(listShownNames()).toEqual(["Shop Far", "Shop Middle", "Shop Near"]);
});

test("Undo restores the previous order", async () => {
  await renderVisits({ stops: ZIGZAG_STOPS });
  await pressButton("Shorten route");

  await pressButton("Undo");

  expect(listShownNames()).toEqual(["Shop Far", "Shop Near", "Shop Middle"]);
});

test("a route that cannot be shortened is not written", async () => {
  const { server } = await renderVisits({ stops: ZIGZAG_STOPS.slice(1) });

  await pressButton("Shorten route");

  expect(screen.getByText("This is already the shortest route")).toBeOnTheScreen();
  expect(server.listRequests("POST /visits/reorder")).toEqual([]);
});

test("a coming day opens its route", async () => {
  await renderVisits({ stops: [{ name: "Shop A", visit: { plannedDate: "2027-03-02" } }] });

  await pressButton(/Tomorrow/);

  expect(screen).toHavePathnameWithParams("/my-route?date=2027-03-02");
  expect(screen.getByLabelText("Stop 1: Shop A")).toBeOnTheScreen();
});

test("check-out asks to end the visit in progress first", async () => {
  const { listServerVisits } = await renderVisits({
    stops: [{ name: "Shop A", visit: IN_PROGRESS }],
  });

  await pressButton("Check out");
  await saveOutcome("No order");

  expect(listServerVisits()).toMatchObject([{ status: "completed", outcome: "no_order" }]);
  expect(screen.getByText("Check out now?")).toBeOnTheScreen();
});

test("check-out counts the planned visits that are left", async () => {
  await renderVisits({ stops: [{ name: "Shop A", visit: COMPLETED }, ...ZIGZAG_STOPS] });

  await pressButton("Check out");

  expect(screen.getByText(/^3 planned visits left/)).toBeOnTheScreen();
});

describe("a visit left overnight", () => {
  async function endOvernightVisit() {
    const stops = [{ name: "Shop A", visit: IN_PROGRESS }];
    const app = await renderVisits({ stops, now: "2027-03-02T08:00:00Z" });
    await pressButton("Choose outcome");
    await saveOutcome("Closed");
    return app;
  }

  test("leaves Today once it has an outcome", async () => {
    await endOvernightVisit();

    expect(screen.queryByText("How did Shop A go?")).not.toBeOnTheScreen();
  });

  test("does not count the night in its duration", async () => {
    const { listServerVisits } = await endOvernightVisit();

    expect(listServerVisits()).toMatchObject([{ outcome: "closed", endAt: IN_PROGRESS.startAt }]);
  });
});
