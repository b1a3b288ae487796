import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { buildOrder } from "@/__tests__/support/order-records";
import { advanceAppTime } from "@/__tests__/support/render-app";
import {
  CLIENT,
  LINES,
  NEW_ORDER_ROUTE,
  renderOrders,
  REP,
} from "@/__tests__/support/render-orders";
import { fillFields, pressButton } from "@/__tests__/support/user-actions";

const DRAFT = buildOrder(REP, CLIENT, LINES, { status: "draft", number: null });

async function openDraft() {
  const app = await renderOrders({ route: "/orders", records: { orders: [DRAFT] } });
  await pressButton(/Maple Street Market/);
  return app;
}

test("Save draft sends the order as a draft", async () => {
  const { listBodies } = await renderOrders({ route: NEW_ORDER_ROUTE });
  await pressButton("Add Cold brew");
  await pressButton("Save draft");
  expect(listBodies("POST /orders")).toMatchObject([{ status: "draft" }]);
});

test("submitting an unchanged draft sends only its status", async () => {
  const { listBodies } = await openDraft();
  await pressButton("Submit order");
  expect(listBodies("PATCH /orders/*")).toEqual([{ status: "submitted" }]);
});

test("the list shows an edited draft's new total while offline", async () => {
  const { adapters } = await openDraft();
  await act(async () => adapters.network.setAirplaneMode(true));
  await fillFields({ "Quantity of Cold brew": "20" });
  await pressButton("Save draft");
  expect(screen.getByText("$945.00")).toBeOnTheScreen();
});

test("a deleted draft leaves the list", async () => {
  await openDraft();
  await pressButton("Delete draft");
  await pressButton("Delete");
  expect(screen.getByText("No orders yet")).toBeOnTheScreen();
});

test("a link to the form of a submitted order opens its detail", async () => {
  const order = buildOrder(REP, CLIENT, LINES);
  await renderOrders({ route: `/orders/${order.id}/edit`, records: { orders: [order] } });
  expect(screen).toHavePathname(`/orders/${order.id}`);
});

test("a refused order is corrected under its own id and entry time", async () => {
  const { server } = await renderOrders({ route: NEW_ORDER_ROUTE });
  server.injectFault("POST /orders", { type: "refuse", status: 422, code: "validation_failed" }, 1);
  await pressButton("Add Cold brew");
  await pressButton("Submit order");
  await advanceAppTime(60_000);
  act(() => router.push("/sync"));
  await pressButton("Correct");
  await fillFields({ "Quantity of Cold brew": "3" });
  await pressButton("Submit order");

  const [refused, corrected] = server.listRequests("POST /orders");
  expect(corrected.body).toMatchObject({ id: refused.body.id, lines: [{ qty: 3 }] });
  expect(corrected.headers.get("x-changed-at")).toBe(refused.headers.get("x-changed-at"));
});
