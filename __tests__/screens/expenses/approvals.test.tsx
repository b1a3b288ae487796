import { act, screen } from "expo-router/testing-library";

import { buildExpense } from "@/__tests__/support/expense-records";
import { buildMember } from "@/__tests__/support/records";
import { renderExpenses, REP } from "@/__tests__/support/render-expenses";
import { chooseOption, fillFields, pressButton } from "@/__tests__/support/user-actions";

const MANAGER = buildMember({ role: "manager", name: "Manu Rao" });
const LUNCH = buildExpense(REP);
const TRIP = buildExpense(REP, {
  category: "travel",
  mode: "car",
  amount: "37.35",
  note: "Depot run",
  date: "2027-02-26",
  distanceKm: "90.00",
  trackedDistanceKm: 41.6,
});
const REVIEW_ROUTE = "POST /expenses/review";

function renderApprovals(expenses = [LUNCH, TRIP], options = {}) {
  const records = { members: [REP], expenses };
  return renderExpenses({ member: MANAGER, route: "/approvals", records, ...options });
}

test("the header counts and totals the waiting expenses, without the manager's own", async () => {
  await renderApprovals([LUNCH, TRIP, buildExpense(MANAGER)]);
  expect(screen.getByText("2 expenses waiting · $49.85")).toBeOnTheScreen();
});

test("the header takes the server's totals when the list has more pages", async () => {
  const handlers = {
    "GET /expenses": ({ query }) => ({
      status: 200,
      body: { items: [LUNCH], nextCursor: `${query.get("cursor")}+` },
    }),
    "GET /expenses/queue-summary": { count: 120, total: "900.00" },
  };
  await renderApprovals([], { handlers });
  expect(await screen.findByText("120 expenses waiting · $900.00")).toBeOnTheScreen();
});

test("a travel claim shows the tracked distance beside the claimed one", async () => {
  await renderApprovals();
  expect(screen.getByText("90 km claimed, 41.6 km tracked")).toBeOnTheScreen();
});

test("a likely duplicate is marked", async () => {
  await renderApprovals([TRIP, buildExpense(REP, { duplicateId: LUNCH.id })]);
  expect(screen.getAllByText("Likely duplicate")).toHaveLength(1);
});

test("an approved expense leaves the list at once, also offline", async () => {
  const { adapters } = await renderApprovals();
  await act(async () => adapters.network.setAirplaneMode(true));
  await pressButton("Approve $12.50 for Amara Obi");
  expect(screen.getByText("1 expense waiting · $37.35")).toBeOnTheScreen();
});

test("several expenses are approved in one request, with the amounts shown", async () => {
  const { listBodies } = await renderApprovals();
  await pressButton("Select several");
  await pressButton("Select all");
  await pressButton("Approve selected");
  const expenses = [LUNCH, TRIP].map(({ id, amount }) => ({ id, amount }));
  expect(listBodies(REVIEW_ROUTE)).toEqual([{ status: "approved", expenses }]);
});

test("a blank rejection reason is blocked with a prompt", async () => {
  const { listBodies } = await renderApprovals([LUNCH]);
  await pressButton(/^Reject \$12.50/);
  await fillFields({ Reason: "  " });
  await pressButton("Reject expense");
  expect(screen.getByText(/^Enter a reason/)).toBeOnTheScreen();
  expect(listBodies(REVIEW_ROUTE)).toEqual([]);
});

test("a rejected expense is in the history with its reason", async () => {
  await renderApprovals();
  await pressButton(/^Reject \$12.50/);
  await fillFields({ Reason: "Over the limit" });
  await pressButton("Reject expense");
  await pressButton("History");
  expect(await screen.findByText("Over the limit")).toBeOnTheScreen();
});

test("the category filter hides the other expenses", async () => {
  await renderApprovals();
  await pressButton("Filter");
  await pressButton("Any category");
  await chooseOption("Travel");
  expect(await screen.findByText("Depot run")).toBeOnTheScreen();
  expect(screen.queryByText("Lunch")).toBeNull();
});

test.each([
  [
    "another manager's approval",
    { status: "approved" },
    /^Another manager marked this as approved/,
  ],
  [
    "another manager's rejection",
    { status: "rejected" },
    /^Another manager marked this as rejected/,
  ],
  ["a changed amount", { amount: "95.00" }, /^The amount changed/],
])("a manager whose approval meets %s is told", async (_cause, fields, expectedText) => {
  const { server } = await renderApprovals([LUNCH]);
  server.addRoute(REVIEW_ROUTE, () => ({
    status: 200,
    body: { expenses: [server.records.put("expenses", { id: LUNCH.id, ...fields })] },
  }));
  await pressButton(/^Approve \$12.50/);
  await pressButton("Someone else changed 1 record first");
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
