import { screen } from "expo-router/testing-library";

import { buildClient } from "@/__tests__/support/client-records";
import { buildExpense } from "@/__tests__/support/expense-records";
import { advanceAppTime } from "@/__tests__/support/render-app";
import { renderExpenses, REP } from "@/__tests__/support/render-expenses";
import { chooseOption, fillFields, pressButton } from "@/__tests__/support/user-actions";
import { buildVisit } from "@/__tests__/support/visit-records";
import { DAY_MS } from "@/utils/company-time";

const CREATE_ROUTE = "POST /expenses";
const REFUSAL = { type: "refuse", status: 422, code: "validation_failed" } as const;

async function openForm(category, records = {}) {
  const app = await renderExpenses({ route: "/expenses", records });
  await pressButton("New expense");
  await chooseOption(category);
  return app;
}

test.each([
  ["Submit", "submitted"],
  ["Save draft", "draft"],
])("%s sends the status %s", async (buttonName, status) => {
  const { listBodies } = await openForm("Food");
  await fillFields({ Amount: "12,5", Note: "Lunch" });
  await pressButton(buttonName);
  expect(listBodies(CREATE_ROUTE)).toMatchObject([
    { status, category: "food", amount: "12.50", date: "2027-03-01", note: "Lunch", mode: null },
  ]);
});

test("an amount of 0 is refused under its field", async () => {
  const { listBodies } = await openForm("Food");
  await fillFields({ Amount: "0" });
  await pressButton("Submit");
  expect(screen.getByText("Enter 0.01 or more.")).toBeOnTheScreen();
  expect(listBodies(CREATE_ROUTE)).toEqual([]);
});

test("the amount follows the distance at the company's rate", async () => {
  await openForm("Travel");
  await chooseOption("Car");
  await fillFields({ Distance: "12" });
  await fillFields({ Distance: "120" });
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("49.80");
});

test("the rate does not replace a typed amount", async () => {
  await openForm("Travel");
  await chooseOption("Car");
  await fillFields({ Amount: "55", Distance: "120" });
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("55");
});

test("one tap fills the route without its cancelled visit, as an estimate", async () => {
  const clients = [40, 40.1, 41].map((lat) => buildClient({ lat, lng: -74 }));
  const visits = clients.map((client, index) =>
    buildVisit(REP, client, { sequence: index + 1, status: index < 2 ? "completed" : "cancelled" }),
  );
  await openForm("Travel", { clients, visits });
  await pressButton(/^Use visit route/);
  expect(screen.getByLabelText("Distance")).toHaveDisplayValue("11.1");
  expect(screen.getByText(/^Estimate: straight lines between 2 visits/)).toBeOnTheScreen();
});

test("a receipt that fails to upload stays on the phone with its expense", async () => {
  const { server, listBodies } = await openForm("Food");
  server.injectFault("POST /media", { type: "refuse", status: 422, code: "image_invalid" });
  await fillFields({ Amount: "12.50" });
  await pressButton("Add receipt");
  await pressButton("Take photo");
  await advanceAppTime(500);
  await pressButton("Submit");
  await pressButton(/Couldn't send/);
  expect(screen.getByRole("button", { name: "View Receipt" })).toBeOnTheScreen();
  expect(listBodies(CREATE_ROUTE)).toEqual([]);
});

async function openCorrection(delayMs = 0) {
  const app = await openForm("Food");
  app.server.injectFault(CREATE_ROUTE, REFUSAL, 1);
  await fillFields({ Amount: "12.50" });
  await pressButton("Submit");
  jest.setSystemTime(Date.now() + delayMs);
  await advanceAppTime(15_000);
  await pressButton(/Couldn't send/);
  await pressButton("Correct expense");
  return app;
}

test("a refused expense is corrected under its id", async () => {
  const { listBodies } = await openCorrection();
  await fillFields({ Amount: "11" });
  await pressButton("Save changes");
  const [refused, corrected] = listBodies(CREATE_ROUTE);
  expect(corrected).toEqual({ ...refused, amount: "11.00" });
});

test("a correction judges the date at the original time of entry", async () => {
  const { listBodies } = await openCorrection(70 * DAY_MS);
  await pressButton("Save changes");
  expect(listBodies(CREATE_ROUTE)).toHaveLength(2);
});

test("submitting an unchanged draft sends only its status", async () => {
  const travel = { category: "travel", mode: "car", distanceKm: "39.00" } as const;
  const expenses = [buildExpense(REP, { ...travel, status: "draft" })];
  const { listBodies } = await renderExpenses({ route: "/expenses", records: { expenses } });
  await pressButton(/Travel · Car/);
  await pressButton("Submit");
  expect(listBodies("PATCH /expenses/*")).toEqual([{ status: "submitted" }]);
});

test("a deleted draft leaves the list", async () => {
  const expenses = [buildExpense(REP, { status: "draft" })];
  await renderExpenses({ route: "/expenses", records: { expenses } });
  await pressButton(/Lunch/);
  await pressButton("Delete draft");
  await pressButton("Delete");
  expect(screen.getByText("No expenses yet")).toBeOnTheScreen();
});
