import { act, screen } from "expo-router/testing-library";

import { listRowTexts } from "../../support/list-order";
import { buildMember } from "../../support/records";
import { advanceAppTime, renderApp } from "../../support/render-app";
import { buildSummary } from "../../support/report-records";
import { buildResult } from "../../support/target-records";
import { fillFields, pressButton, pressElement } from "../../support/user-actions";

const AMARA = buildMember({ name: "Amara Obi" });
const DEV = buildMember({ name: "Dev Kapoor" });
const AMARA_RESULT = buildResult(AMARA, {
  orderValue: "900.00",
  visitCount: 3,
  orderValueTarget: "3100.00",
});
const DEV_RESULT = buildResult(DEV, { orderValue: "400.00", visitCount: 8 });
const DAY = { date: "2027-03-02", orderValue: "900.00", orderCount: 2, visitCount: 3, workedMs: 0 };

async function renderLeaderboard({ items = [AMARA_RESULT, DEV_RESULT], ...options } = {}) {
  const app = await renderApp({
    role: "manager",
    route: "/leaderboard",
    now: "2027-03-11T09:00:00Z",
    records: { members: [AMARA, DEV] },
    handlers: {
      "GET /targets/leaderboard": { items, previousTargetMonth: "2027-02-01" },
      "GET /targets/scorecard": { result: AMARA_RESULT, earlierResults: [], days: [DAY] },
      "GET /reports/summary": buildSummary({ orderCount: 2, averageOrder: "450.00" }),
      "GET /timelines": { entries: [], workedMs: 0 },
      "GET /trails": { segments: [], distanceKm: 0 },
      "POST /targets/*": {},
    },
    ...options,
  });
  await advanceAppTime(100);
  const listBodies = (path) => app.server.listRequests(`POST ${path}`).map(({ body }) => body);
  return { ...app, listBodies };
}

test("the ranking follows the chosen figure", async () => {
  await renderLeaderboard();
  expect(listRowTexts(/Obi|Kapoor/)).toEqual(["Amara Obi", "Dev Kapoor"]);

  await pressElement(screen.getByText("Completed visits"));

  expect(listRowTexts(/Obi|Kapoor/)).toEqual(["Dev Kapoor", "Amara Obi"]);
});

test("team targets are sent for every rep in one request", async () => {
  const { listBodies } = await renderLeaderboard();

  await pressButton("Set team targets");
  await fillFields({ "Order value target": "5000,5" });
  await pressButton("Save targets");

  expect(listBodies("/targets/assign")).toEqual([
    { month: "2027-03-01", memberIds: [AMARA.id, DEV.id], orderValue: "5000.5", visitCount: null },
  ]);
});

test("an empty form is not sent", async () => {
  const { listBodies } = await renderLeaderboard();

  await pressButton("Set team targets");
  await pressButton("Save targets");

  expect(screen.getByText("Enter an order value, a number of visits, or both.")).toBeOnTheScreen();
  expect(listBodies("/targets/assign")).toEqual([]);
});

test("a save that fails offline keeps the input", async () => {
  const { adapters } = await renderLeaderboard();
  await pressButton("Set team targets");
  await fillFields({ "Visit target": "120" });
  await act(() => adapters.network.setAirplaneMode(true));

  await pressButton("Save targets");

  expect(screen.getByText(/Can't reach Fieldround/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Visit target")).toHaveDisplayValue("120");
});

test("a month without targets offers to copy the last", async () => {
  const { listBodies } = await renderLeaderboard({ items: [DEV_RESULT] });

  await pressButton("Copy targets of February 2027");

  expect(listBodies("/targets/copy")).toEqual([{ month: "2027-03-01" }]);
});

test("the targets of an ended month cannot be set", async () => {
  const items = [buildResult(DEV, { month: "2027-02-01" })];

  await renderLeaderboard({ items, route: "/leaderboard?month=2027-02-01" });

  expect(screen.getByText("Dev Kapoor")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /targets/ })).toBeNull();
});

test("a row opens the rep's scorecard, with rank and pace", async () => {
  await renderLeaderboard();

  await pressElement(screen.getByText("Amara Obi"));

  expect(screen.getByText("No. 1 of 2 by order value")).toBeOnTheScreen();
  expect(screen.getByText(/^29% · needs .*105 a day for 21 days$/)).toBeOnTheScreen();
});

test("the scorecard removes that rep's targets only", async () => {
  const { listBodies } = await renderLeaderboard({ route: `/scorecards/${AMARA.id}` });

  await pressButton("Set targets");
  await pressButton("Remove targets");

  expect(listBodies("/targets/assign")).toEqual([
    { month: "2027-03-01", memberIds: [AMARA.id], orderValue: null, visitCount: null },
  ]);
});

test("the scorecard of a member out of scope offers a way back", async () => {
  const refusal = { type: "refuse", status: 404, code: "not_found" };
  await renderLeaderboard({
    route: `/scorecards/${crypto.randomUUID()}`,
    prepare: ({ server }) => server.injectFault("GET /targets/scorecard", refusal),
  });

  expect(screen.getByRole("button", { name: "Go back" })).toBeOnTheScreen();
});

test("a day of the scorecard opens its timeline", async () => {
  await renderLeaderboard({ route: `/scorecards/${AMARA.id}` });

  await pressElement(screen.getByText("3 visits · 2 orders"));

  expect(screen).toHavePathnameWithParams(`/rep-day?memberId=${AMARA.id}&date=2027-03-02`);
});
