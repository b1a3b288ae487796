import { screen } from "expo-router/testing-library";
import { useKeyboardState } from "react-native-keyboard-controller";

import {
  CLIENT,
  getTotals,
  NEW_ORDER_ROUTE,
  OAT_BAR,
  renderOrders,
} from "@/__tests__/support/render-orders";
import { chooseOption, fillFields, pressButton } from "@/__tests__/support/user-actions";

const SEARCH = "Search by product or SKU";

test("10 x 50.00 at 10% discount and 5% tax totals 472.50", async () => {
  await renderOrders({ route: NEW_ORDER_ROUTE });
  await fillFields({ "Quantity of Cold brew": "10" });
  await pressButton("Discount on Cold brew: none");
  await pressButton("10%");
  expect(getTotals().getByText(/472\.50/)).toBeOnTheScreen();
});

test("submitting sends the prices that were shown, and the note", async () => {
  const { listBodies } = await renderOrders({ route: NEW_ORDER_ROUTE });
  await pressButton("Add Oat bar");
  await pressButton("More Oat bar");
  await pressButton("Order note");
  await fillFields({ Note: " Side entrance " });
  await pressButton("Submit order");
  const line = { productId: OAT_BAR.id, qty: 2, unitPrice: "14.40", taxPct: "5.000" };
  expect(listBodies("POST /orders")).toMatchObject([
    { clientId: CLIENT.id, status: "submitted", note: "Side entrance", lines: [line] },
  ]);
});

test("the search finds a product by its SKU", async () => {
  await renderOrders({ route: NEW_ORDER_ROUTE });
  await fillFields({ [SEARCH]: "snk" });
  expect(screen.getByText("Oat bar")).toBeOnTheScreen();
  expect(screen.queryByText("Cold brew")).toBeNull();
});

test("the form opens on the products that the client bought before", async () => {
  const clients = [{ ...CLIENT, summary: { lastOrder: null, boughtProductIds: [OAT_BAR.id] } }];
  await renderOrders({ route: NEW_ORDER_ROUTE, records: { clients } });
  expect(screen.getByText("Oat bar")).toBeOnTheScreen();
  expect(screen.queryByText("Cold brew")).toBeNull();
});

test("a step below 1 removes the line", async () => {
  await renderOrders({ route: NEW_ORDER_ROUTE });
  await pressButton("Add Oat bar");
  await chooseOption("In this order · 1");
  await pressButton("Remove Oat bar");
  expect(screen.getByText("Nothing in this order yet")).toBeOnTheScreen();
});

test("an empty order is refused with the cause", async () => {
  const { listBodies } = await renderOrders({ route: NEW_ORDER_ROUTE });
  await pressButton("Submit order");
  expect(screen.getByText("Add at least one product before you submit.")).toBeOnTheScreen();
  expect(listBodies("POST /orders")).toEqual([]);
});

test("an invalid quantity that the search hides is shown again on submit", async () => {
  const { listBodies } = await renderOrders({ route: NEW_ORDER_ROUTE });
  await fillFields({ "Quantity of Cold brew": "100000", [SEARCH]: "oat" });
  await pressButton("Submit order");
  expect(screen.getByText(/^Enter 99.999 or less/)).toBeOnTheScreen();
  expect(listBodies("POST /orders")).toEqual([]);
});

describe("a typed discount", () => {
  async function applyDiscount(text) {
    await renderOrders({ route: NEW_ORDER_ROUTE });
    await pressButton("Add Cold brew");
    await pressButton("Discount on Cold brew: none");
    await fillFields({ "Other discount": text });
    await pressButton("Apply");
  }

  test("accepts a decimal comma", async () => {
    await applyDiscount("12,5");
    expect(screen.getByText("12.5% off")).toBeOnTheScreen();
  });

  test("is refused above 100", async () => {
    await applyDiscount("101");
    expect(screen.getByText("Enter 100 or less.")).toBeOnTheScreen();
  });
});

test("a failed save keeps the form open with its input", async () => {
  const { adapters } = await renderOrders({ route: NEW_ORDER_ROUTE });
  await fillFields({ "Quantity of Cold brew": "7" });
  adapters.storage.setWriteError(new Error("Disk full"));
  await pressButton("Submit order");
  expect(screen.getByText(/Couldn't save on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Quantity of Cold brew")).toHaveDisplayValue("7");
});

test("above the keyboard, the footer has only the total and Done", async () => {
  const visibility = jest.replaceProperty(useKeyboardState(), "isVisible", true);
  await renderOrders({ route: NEW_ORDER_ROUTE });
  visibility.restore();
  expect(screen.getByRole("button", { name: "Done" })).toBeOnTheScreen();
  expect(screen.queryByText("Subtotal")).toBeNull();
});

describe("an order that was left unsaved", () => {
  async function reopenOrder() {
    await renderOrders({ route: "/orders" });
    await pressButton("New order");
    await chooseOption(/Maple Street Market/);
    await fillFields({ "Quantity of Cold brew": "7" });
    await pressButton("Back");
    await pressButton("Finish your order for Maple Street Market");
  }

  test("reopens from Orders with its input", async () => {
    await reopenOrder();
    expect(screen.getByLabelText("Quantity of Cold brew")).toHaveDisplayValue("7");
  });

  test("is no longer offered once it is submitted", async () => {
    await reopenOrder();
    await pressButton("Submit order");
    expect(screen.queryByText(/^Finish your order/)).toBeNull();
  });

  test("is no longer offered after Discard", async () => {
    await reopenOrder();
    await pressButton("Discard");
    await pressButton("Back");
    expect(screen.queryByText(/^Finish your order/)).toBeNull();
  });
});
