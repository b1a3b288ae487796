import { screen } from "expo-router/testing-library";

import { buildOrder, buildOrderLine } from "@/__tests__/support/order-records";
import { buildMember } from "@/__tests__/support/records";
import {
  CLIENT,
  COLD_BREW,
  LINES,
  OAT_BAR,
  renderOrders,
  REP,
} from "@/__tests__/support/render-orders";
import { pressButton } from "@/__tests__/support/user-actions";
import { buildVisit } from "@/__tests__/support/visit-records";

const START = { startAt: "2027-03-01T07:50:00.000Z", startLat: 40.7, startLng: -73.95 };
const VISIT = buildVisit(REP, CLIENT, { ...START, status: "in_progress" });
const VISIT_ROUTE = `/visits/${VISIT.id}`;
const VISIT_ORDER = buildOrder(REP, CLIENT, LINES, { visitId: VISIT.id });
const LAST_ORDER = buildOrder(buildMember(), CLIENT, [...LINES, buildOrderLine(OAT_BAR)], {
  orderedAt: "2027-02-22T10:00:00.000Z",
});

function renderVisit(records = {}, route = VISIT_ROUTE) {
  const clients = [{ ...CLIENT, summary: { lastOrder: LAST_ORDER, boughtProductIds: [] } }];
  return renderOrders({ route, records: { clients, visits: [VISIT], ...records } });
}

test("two taps repeat the last order at today's prices", async () => {
  const products = [{ ...COLD_BREW, unitPrice: "55.00" }, OAT_BAR];
  const { listBodies } = await renderVisit({ products });
  await pressButton("Repeat last order");
  await pressButton("Submit order");
  const lines = [{ qty: 10, unitPrice: "55.00", discountPct: "10.00" }, { name: "Oat bar" }];
  expect(listBodies("POST /orders")).toMatchObject([
    { visitId: VISIT.id, status: "submitted", lines },
  ]);
});

test("repeating leaves out an archived product and names it", async () => {
  await renderVisit({ products: [COLD_BREW, { ...OAT_BAR, active: false }] });
  await pressButton("Repeat last order");
  expect(screen.getByText("No longer sold, so left out: Oat bar.")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "In this order · 1" })).toBeOnTheScreen();
});

test("an order from the New order tile appears on the visit", async () => {
  await renderVisit();
  await pressButton("New order");
  await pressButton("Add Cold brew");
  await pressButton("Submit order");
  expect(screen).toHavePathname(VISIT_ROUTE);
  expect(screen.getByText("Order #41")).toBeOnTheScreen();
});

test("an order from the client's screen joins the visit in progress", async () => {
  const { listBodies } = await renderVisit({}, `/clients/${CLIENT.id}`);
  await pressButton("New order");
  await pressButton("Add Cold brew");
  await pressButton("Submit order");
  expect(listBodies("POST /orders")).toMatchObject([{ visitId: VISIT.id }]);
});

test("the visit offers to finish an order that was left unsaved", async () => {
  await renderVisit();
  await pressButton("New order");
  await pressButton("Add Cold brew");
  await pressButton("Back");

  await pressButton("Finish your order for Maple Street Market");

  expect(screen.getByLabelText("Quantity of Cold brew")).toHaveDisplayValue("1");
});

test("a visit with an order ends as Ordered by default", async () => {
  await renderVisit({ orders: [VISIT_ORDER] });
  await pressButton("End visit");
  expect(screen.getByRole("radio", { name: "Ordered" })).toBeChecked();
});

test("Today shows a visit's amount without drafts and cancelled orders", async () => {
  const otherOrders = ["draft", "cancelled"].map((status) =>
    buildOrder(REP, CLIENT, LINES, { visitId: VISIT.id, status }),
  );
  await renderVisit({ orders: [VISIT_ORDER, ...otherOrders] }, "/today");
  expect(screen.getByText(/^Started .* · \$472\.50$/)).toBeOnTheScreen();
});

test("the client's timeline lists visits and orders, newest first", async () => {
  const earlierOrder = { ...LAST_ORDER, memberId: REP.id, number: 7 };
  await renderVisit({ orders: [earlierOrder, VISIT_ORDER] }, `/clients/${CLIENT.id}`);
  const titles = screen.getAllByText(/^(Visit|Order #\d+)$/).map(({ props }) => props.children);
  expect(titles).toEqual(["Order #1", "Visit", "Order #7"]);
});
