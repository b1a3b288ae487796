import { screen } from "expo-router/testing-library";

import { buildExpense } from "@/__tests__/support/expense-records";
import { renderExpenses, REP } from "@/__tests__/support/render-expenses";
import { chooseOption, pressButton } from "@/__tests__/support/user-actions";

const REJECTED = buildExpense(REP, {
  status: "rejected",
  amount: "80.00",
  note: "Dinner",
  rejectReason: "Over the limit",
});
const EXPENSES = [
  REJECTED,
  buildExpense(REP, { amount: "0.10" }),
  buildExpense(REP, { status: "approved", amount: "0.20" }),
  buildExpense(REP, { status: "draft", amount: "7.00" }),
  buildExpense(REP, { status: "approved", amount: "5.00", date: "2027-02-28" }),
];

function renderList(route = "/expenses") {
  return renderExpenses({ route, records: { expenses: EXPENSES } });
}

test("the month's total has its submitted and approved expenses only", async () => {
  await renderList();
  expect(screen.getByLabelText("Claimed this month: $0.30")).toBeOnTheScreen();
});

test("an earlier month has its own total", async () => {
  await renderList();
  expect(screen.getByText("February 2027 · $5.00")).toBeOnTheScreen();
});

test("a rejected expense shows its reason in the list", async () => {
  await renderList();
  expect(screen.getByText("Over the limit")).toBeOnTheScreen();
});

test("a status chip hides the other expenses", async () => {
  await renderList();
  await chooseOption("Rejected");
  expect(screen.queryByText(/Lunch/)).toBeNull();
});

test("the edit route shows a decided expense without inputs", async () => {
  await renderList(`/expenses/${REJECTED.id}/edit`);
  expect(screen.getByText("Rejected: Over the limit")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Amount")).toBeNull();
});

test("a rejected expense is copied into a new draft", async () => {
  const { listBodies } = await renderList();
  await pressButton(/Dinner/);
  await pressButton("Copy to a new draft");
  await pressButton("Save draft");
  const [copy] = listBodies("POST /expenses");
  expect(copy).toMatchObject({ status: "draft", amount: "80.00", note: "Dinner" });
  expect(copy.id).not.toBe(REJECTED.id);
  expect(screen).toHavePathname("/expenses");
});

test("a claim that the server has not received does not report missing tracking", async () => {
  const travel = { category: "travel", mode: "car", distanceKm: "39.00" } as const;
  const expenses = [buildExpense(REP, { ...travel, submitReceivedAt: null })];
  await renderExpenses({ route: "/expenses", records: { expenses } });
  await pressButton(/Travel · Car/);
  expect(screen.getByText("39 km claimed")).toBeOnTheScreen();
});
