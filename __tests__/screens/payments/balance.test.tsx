import { act, screen } from "expo-router/testing-library";

import { buildOrder } from "@/__tests__/support/order-records";
import { buildPayment, buildStatementEntry } from "@/__tests__/support/payment-records";
import { COLD_BREW, LINES } from "@/__tests__/support/render-orders";
import { CLIENT, MANAGER, renderPayments, REP } from "@/__tests__/support/render-payments";
import { fillFields, pressButton } from "@/__tests__/support/user-actions";

const STATEMENT_REQUEST = "GET /clients/*/statement";
const LIMITED_CLIENT = { ...CLIENT, creditLimit: "500.00" };

async function openStatement(entries) {
  const handlers = { [STATEMENT_REQUEST]: { items: entries, nextCursor: null } };
  const app = await renderPayments({ route: `/clients/${CLIENT.id}`, handlers });
  await pressButton(/Balance due \$310\.00/);
  return app;
}

test("the balance row opens the statement with its running balance", async () => {
  await openStatement([buildStatementEntry()]);
  expect(screen.getByText("$310.00 due")).toBeOnTheScreen();
});

test("a colleague's entry cannot be opened", async () => {
  await openStatement([buildStatementEntry()]);
  expect(screen.getByText("Order #12")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Order #12/ })).toBeNull();
});

test("the statement shows its age as soon as the phone is offline", async () => {
  const { adapters } = await openStatement([buildStatementEntry()]);
  await act(async () => adapters.network.setAirplaneMode(true));
  expect(screen.getByText("Offline. Updated just now")).toBeOnTheScreen();
});

test("a statement that fails to load still lists the rep's own payments", async () => {
  const records = { payments: [buildPayment(REP, CLIENT)] };
  const { server } = await renderPayments({ route: `/clients/${CLIENT.id}`, records });
  server.injectFault(STATEMENT_REQUEST, { type: "dropRequest" });
  await pressButton(/Balance due/);
  expect(screen.getByText("-$100.00")).toBeOnTheScreen();
});

test("the order form warns once the order exceeds the credit limit", async () => {
  const records = { clients: [LIMITED_CLIENT], products: [COLD_BREW] };
  await renderPayments({ route: `/orders/new?clientId=${CLIENT.id}`, records });
  await fillFields({ "Quantity of Cold brew": "3" });
  expect(screen.queryByText(/credit limit/)).toBeNull();
  await fillFields({ "Quantity of Cold brew": "4" });
  expect(screen.getByText(/\$20\.00 over the \$500\.00 credit limit/)).toBeOnTheScreen();
});

test("the approval card warns about the credit limit", async () => {
  const records = { clients: [LIMITED_CLIENT], orders: [buildOrder(REP, CLIENT, LINES)] };
  await renderPayments({ member: MANAGER, route: "/approvals?section=orders", records });
  expect(screen.getByText(/\$282\.50 over the \$500\.00 credit limit/)).toBeOnTheScreen();
});

test("a manager's edit sends only the changed credit limit", async () => {
  const { listBodies } = await renderPayments({ member: MANAGER, route: `/clients/${CLIENT.id}` });
  await pressButton("Edit client");
  await fillFields({ "Credit limit": "1500" });
  await pressButton("Save client");
  expect(listBodies("PATCH /clients/*")).toEqual([{ creditLimit: "1500.00" }]);
});

test("a rep's client form has no opening balance or credit limit", async () => {
  await renderPayments({ route: "/clients/new" });
  expect(screen.getByLabelText("Name")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Opening balance|Credit limit/)).toBeNull();
});
