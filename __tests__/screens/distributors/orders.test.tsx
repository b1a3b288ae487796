import { screen } from "expo-router/testing-library";

import {
  buildSecondaryOrder,
  DISTRIBUTOR,
  OUTLET,
  renderDistributors,
} from "@/__tests__/support/render-distributors";
import { fillFields, pressButton } from "@/__tests__/support/user-actions";

const FORM_ROUTE = `/orders/new?clientId=${OUTLET.id}`;

function openOrder(order) {
  return renderDistributors({ route: `/orders/${order.id}`, records: { orders: [order] } });
}

test("the order form shows the stock of a distributor outside the rep's scope", async () => {
  const { id, name, summary } = DISTRIBUTOR;
  const suppliers = [{ id, name, revision: 1, stock: summary.stock }];
  await renderDistributors({ route: FORM_ROUTE, records: { clients: [OUTLET], suppliers } });

  expect(screen.getByText("Distributor has 120")).toBeOnTheScreen();
  expect(screen.getByText("Distributor: count needed")).toBeOnTheScreen();
});

test("a quantity above the stock warns and still submits", async () => {
  const { listBodies } = await renderDistributors({ route: FORM_ROUTE });
  await fillFields({ "Quantity of Cold brew": "121" });
  expect(screen.getByText("Distributor has only 120")).toBeOnTheScreen();

  await pressButton("Submit order");

  expect(listBodies("POST /orders")).toHaveLength(1);
});

test("an order names its channel and distributor", async () => {
  await openOrder(buildSecondaryOrder(4));

  expect(screen.getByText("Secondary order")).toBeOnTheScreen();
  expect(screen.getByText("Supplied by Northside Distributors")).toBeOnTheScreen();
});

test("the rep marks a confirmed order delivered", async () => {
  const order = buildSecondaryOrder(4);
  const { listBodies } = await openOrder(order);

  await pressButton("Mark delivered");
  await pressButton("Yes, delivered");

  expect(listBodies("POST /orders/deliver")).toEqual([{ orderIds: [order.id] }]);
  expect(screen.queryByRole("button", { name: "Mark delivered" })).toBeNull();
});

test("an unconfirmed order cannot be marked delivered", async () => {
  await openOrder(buildSecondaryOrder(4, { status: "submitted" }));

  expect(screen.getByText("Submitted")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Mark delivered" })).toBeNull();
});
