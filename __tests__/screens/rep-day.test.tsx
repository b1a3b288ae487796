import { screen } from "expo-router/testing-library";

import { buildSession, renderAttendance } from "../support/attendance-board";
import { buildClient } from "../support/client-records";
import { AMARA, renderLiveMap } from "../support/live-map";
import { advanceAppTime, renderApp } from "../support/render-app";
import { COMPLETED } from "../support/render-visits";
import { pressButton, pressElement } from "../support/user-actions";
import { buildVisit } from "../support/visit-records";

const toInstant = (time) => `2027-03-01T${time}:00.000Z`;
const buildSpan = (start, end) => ({ at: toInstant(start), endAt: toInstant(end) });

const VISIT = buildVisit(AMARA, buildClient({ name: "Corner Basket" }), COMPLETED);
const ORDER = { kind: "order", at: toInstant("08:40"), clientName: "Corner Basket" };
const ENTRIES = [
  { kind: "check_in", at: toInstant("07:30"), attendanceId: "a", lat: 1, lng: 1, mocked: false },
  { kind: "travel", ...buildSpan("07:30", "07:45"), distanceKm: 2.4 },
  { kind: "gap", ...buildSpan("07:45", "08:30"), isOngoing: false },
  { kind: "visit", at: VISIT.startAt, visit: VISIT },
  { ...ORDER, orderId: "b", status: "submitted", total: "210.00" },
  { ...ORDER, orderId: "c", status: "cancelled", total: "900.00" },
];

function handleTimelineRequest({ query }) {
  const entries = query.get("date") === "2027-03-01" ? ENTRIES : [];
  return { status: 200, body: { entries, workedMs: 0 } };
}

async function renderRepDay() {
  const app = await renderApp({
    role: "manager",
    route: `/rep-day?memberId=${AMARA.id}`,
    records: { members: [AMARA] },
    handlers: {
      "GET /timelines": handleTimelineRequest,
      "GET /trails": { segments: [], distanceKm: 0 },
    },
  });
  await advanceAppTime(100);
  return app;
}

test("a gap in tracking is a row of its own, between travel and the visit", async () => {
  await renderRepDay();

  const rows = screen.getAllByText(/^(Travelled|No tracking|Corner Basket$)/);

  expect(rows).toHaveLength(3);
  expect(rows[0]).toHaveTextContent("Travelled 2.4 km · 15 min");
  expect(rows[1]).toHaveTextContent("No tracking for 45 min");
});

test("the day's order value leaves out a cancelled order", async () => {
  await renderRepDay();

  expect(screen.getByLabelText("Totals")).toHaveTextContent(/Orders\D*210$/);
});

test("a visit opens its record", async () => {
  await renderRepDay();

  await pressElement(screen.getByText("Corner Basket"));

  expect(screen).toHavePathname(`/visits/${VISIT.id}`);
});

test("a previous day without records shows the empty state", async () => {
  await renderRepDay();

  await pressButton("Previous day");

  expect(await screen.findByText("Nothing recorded on this day")).toBeOnTheScreen();
});

test("the Live Map's rep card opens today's timeline", async () => {
  const { server } = await renderLiveMap();
  server.addRoute("GET /timelines", handleTimelineRequest);
  await pressElement(screen.getByText("Amara Obi"));

  await pressButton("Timeline");

  expect(screen).toHavePathnameWithParams(`/rep-day?memberId=${AMARA.id}&date=2027-03-01`);
});

test("an attendance record opens the timeline of its day", async () => {
  const session = buildSession();
  const { server } = await renderAttendance(`/attendance/${session.id}`, [session]);
  server.addRoute("GET /timelines", handleTimelineRequest);

  await pressElement(screen.getByText("Day timeline"));

  const [{ query }] = server.listRequests("GET /timelines");
  expect(Object.fromEntries(query)).toEqual({ memberId: session.memberId, date: session.date });
});
