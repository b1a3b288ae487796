import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { buildOrder, buildOrderLine } from "@/__tests__/support/order-records";
import { buildMember } from "@/__tests__/support/records";
import { CLIENT, COLD_BREW, LINES, renderOrders, REP } from "@/__tests__/support/render-orders";
import { fillFields, pressButton, pressElement } from "@/__tests__/support/user-actions";

const MANAGER = buildMember({ role: "manager", name: "Manu Rao" });
const FIRST = buildOrder(REP, CLIENT, LINES, { number: 1 });
const SECOND = buildOrder(REP, CLIENT, LINES, { number: 2 });
const REVIEW_ROUTE = "POST /orders/review";

function renderAsManager(orders = [FIRST, SECOND], route = "/approvals?section=orders") {
  return renderOrders({ member: MANAGER, route, records: { members: [REP], orders } });
}

test("the header counts and totals the waiting orders", async () => {
  await renderAsManager();
  expect(screen.getByText("2 orders waiting · $945.00")).toBeOnTheScreen();
});

test("a rep's order says offline that it may be out of date", async () => {
  const { adapters } = await renderAsManager([FIRST], `/orders/${FIRST.id}`);
  await act(async () => adapters.network.setAirplaneMode(true));

  expect(screen.getByText("Offline. This may be out of date")).toBeOnTheScreen();
});

test("the badge takes the server's count when the list has more pages", async () => {
  const handlers = {
    "GET /orders/queue-summary": { count: 140, total: "66150.00" },
    "GET /orders": { items: [FIRST], nextCursor: "next" },
  };
  await renderOrders({ member: MANAGER, route: "/more", handlers });

  expect(await screen.findByLabelText("140 waiting")).toBeOnTheScreen();
});

test("Approvals opens on the first section that has something to decide", async () => {
  await renderAsManager([FIRST], "/approvals");

  expect(await screen.findByRole("tab", { name: "Orders 1" })).toBeSelected();
});

test("an order that arrives while another tab is open is shown on return", async () => {
  const { server, services } = await renderAsManager([], "/approvals");
  await pressElement(screen.getByRole("tab", { name: "More" }));
  server.records.put("orders", FIRST);
  act(() => void services.session.workspace.teamCache.invalidate(["orders"]));
  await screen.findByLabelText("1 waiting");
  await pressElement(screen.getByRole("tab", { name: /Approvals/ }));

  expect(screen.getByRole("tab", { name: "Orders 1" })).toBeSelected();
});

test("the section stays open after its last decision", async () => {
  await renderAsManager([FIRST], "/approvals");
  await screen.findByText(/^1 order waiting/);
  await pressButton(/^Confirm Order #1/);

  expect(screen.getByText("No orders to confirm")).toBeOnTheScreen();
});

test("a confirmed order leaves the list at once, also offline", async () => {
  const { adapters } = await renderAsManager();
  await act(async () => adapters.network.setAirplaneMode(true));
  await pressButton(/^Confirm Order #1/);
  expect(screen.getByText("1 order waiting · $472.50")).toBeOnTheScreen();
});

test("several orders are cancelled in one request with one reason", async () => {
  const { listBodies } = await renderAsManager();
  await pressButton("Select several");
  await pressButton("Select all");
  await pressButton("Cancel selected");
  await fillFields({ Reason: "No stock" });
  await pressButton("Cancel these orders");
  expect(listBodies(REVIEW_ROUTE)).toMatchObject([
    { orderIds: [FIRST.id, SECOND.id], status: "cancelled", reason: "No stock" },
  ]);
});

test("a cancellation without a reason is blocked with a prompt", async () => {
  const { listBodies } = await renderAsManager();
  await pressButton(/^Cancel Order #1/);
  await pressButton("Cancel this order");
  expect(screen.getByText(/^Enter a reason/)).toBeOnTheScreen();
  expect(listBodies(REVIEW_ROUTE)).toEqual([]);
});

test("a manager is told when an earlier decision stands", async () => {
  const { server } = await renderAsManager([FIRST]);
  server.addRoute(REVIEW_ROUTE, () => ({
    status: 200,
    body: { orders: [server.records.put("orders", { id: FIRST.id, status: "cancelled" })] },
  }));
  await pressButton(/^Confirm Order #1/);
  act(() => router.push("/sync"));
  expect(screen.getByText(/^Another manager marked this as cancelled/)).toBeOnTheScreen();
});

test("the card leads to each difference from the catalog", async () => {
  const catalogEntry = { name: "Cold brew", unitPrice: "60.00", taxPct: "5.000", active: false };
  await renderAsManager([buildOrder(REP, CLIENT, [buildOrderLine(COLD_BREW, { catalogEntry })])]);
  await pressButton(/1 line differs from the catalog/);
  expect(screen.getByText("Catalog price $60.00")).toBeOnTheScreen();
  expect(screen.getByText("No longer sold")).toBeOnTheScreen();
});

test("an order that arrived over an hour late shows both times", async () => {
  await renderAsManager([{ ...FIRST, orderedAt: "2027-02-28T16:00:00.000Z" }]);
  expect(screen.getByText(/^Entered .*, received /)).toBeOnTheScreen();
});

test("cancelling a confirmed order states the status that the manager saw", async () => {
  const orders = [{ ...FIRST, status: "confirmed" }];
  const { listBodies } = await renderAsManager(orders, `/orders/${FIRST.id}`);
  await pressButton("Cancel order");
  await fillFields({ Reason: "Returned" });
  await pressButton("Cancel this order");
  expect(listBodies(REVIEW_ROUTE)).toMatchObject([{ expectedStatus: "confirmed" }]);
});

test("the team's list names the rep of each order", async () => {
  await renderAsManager([FIRST], "/all-orders");
  expect(screen.getByText(/^#1 · .* · Amara Obi$/)).toBeOnTheScreen();
});
