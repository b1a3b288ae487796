import { act, screen } from "expo-router/testing-library";

import { buildMember } from "../support/records";
import { advanceAppTime, renderApp } from "../support/render-app";
import { renderReports } from "../support/render-reports";
import { pressButton, pressElement } from "../support/user-actions";

const REP = buildMember({ name: "Amara Obi" });
const RECORD_ID = crypto.randomUUID();
const AT = "2027-03-01T08:15:00.000Z";

function buildItem(entity, fields = {}) {
  const emptyFields = { subject: null, date: null, at: null, visitCount: null, distanceM: null };
  return { entity, recordId: RECORD_ID, memberId: REP.id, ...emptyFields, ...fields };
}

const CLIENT_GROUP = {
  kind: "unvisited_client",
  count: 250,
  items: ["A", "B", "C", "D"].map((letter) =>
    buildItem("clients", { recordId: letter, memberId: null, subject: `Shop ${letter}` }),
  ),
};

async function renderAttention(groups) {
  const app = await renderApp({
    role: "manager",
    route: "/attention",
    records: { members: [REP] },
    handlers: { "GET /attention": { groups } },
  });
  await advanceAppTime(100);
  return app;
}

test.each([
  ["no_update", "attendance", { at: AT }, /^Last position 45 min ago$/],
  ["mocked_location", "attendance", { at: AT }, /^Checked in .*8:15/],
  ["off_site", "visits", { subject: "Shop", date: "2027-03-01", distanceM: 420 }, /420 m away/],
  ["missed_visit", "visits", { subject: "Shop", date: "2027-02-26" }, /^Amara Obi · Fri/],
  ["auto_closed", "attendance", { date: "2027-02-26" }, /^No check-out on Fri/],
  ["overdue_task", "tasks", { subject: "Call back", at: AT }, /^Amara Obi · Due 45 min ago$/],
  ["unvisited_client", "clients", { subject: "Shop", memberId: null }, /^Never visited$/],
])("a row of %s opens its record in %s", async (kind, entity, fields, text) => {
  await renderAttention([{ kind, count: 1, items: [buildItem(entity, fields)] }]);

  await pressElement(screen.getByText(text));

  expect(screen).toHavePathname(`/${entity}/${RECORD_ID}`);
});

test("a rep who has not checked in opens today's plan", async () => {
  const item = buildItem("members", { recordId: REP.id, visitCount: 6 });
  await renderAttention([{ kind: "not_checked_in", count: 1, items: [item] }]);

  await pressElement(screen.getByText("6 visits planned today"));

  expect(screen).toHavePathnameWithParams(`/planner?memberId=${REP.id}&date=2027-03-01`);
});

test("a long group shows three rows until it is opened, and then states its limit", async () => {
  await renderAttention([CLIENT_GROUP]);
  expect(screen.queryByText("Shop D")).toBeNull();

  await pressButton(/^Show all 250/);

  expect(screen.getByText("Shop D")).toBeOnTheScreen();
  expect(screen.getByText(/Showing the first 4 of 250/)).toBeOnTheScreen();
});

test("offline, the last list stays with its age", async () => {
  const { adapters } = await renderAttention([CLIENT_GROUP]);
  await act(() => adapters.network.setAirplaneMode(true));

  await pressElement(screen.getByText("Shop A"));
  await pressButton("Back");
  await advanceAppTime(100);

  expect(screen.getByText("Offline. Updated just now")).toBeOnTheScreen();
  expect(screen.getByText("Shop A")).toBeOnTheScreen();
});

test("Reports names the most urgent group and opens the list", async () => {
  await renderReports({ handlers: { "GET /attention": { groups: [CLIENT_GROUP] } } });

  await pressElement(screen.getByText("250 clients are due a visit"));

  expect(screen).toHavePathname("/attention");
});
