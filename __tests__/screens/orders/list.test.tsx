import { act, screen } from "expo-router/testing-library";

import { buildOrder } from "@/__tests__/support/order-records";
import { buildClient } from "@/__tests__/support/client-records";
import { advanceAppTime } from "@/__tests__/support/render-app";
import { CLIENT, LINES, renderOrders, REP } from "@/__tests__/support/render-orders";
import { chooseOption, fillFields, pressButton } from "@/__tests__/support/user-actions";

const ORDER = buildOrder(REP, CLIENT, LINES, { number: 12, note: "<b>Back door</b>" });
const CANCELLED_ORDER = buildOrder(REP, buildClient({ name: "Épicerie Étoile" }), LINES, {
  number: 11,
  status: "cancelled",
  cancelReason: "Entered twice",
  orderedAt: "2027-02-20T10:00:00.000Z",
});

function renderList(route = "/orders") {
  return renderOrders({ route, records: { orders: [CANCELLED_ORDER, ORDER] } });
}

function listClientNames() {
  return screen.queryAllByText(/Market$|Étoile$/).map(({ props }) => props.children);
}

test("orders are listed newest first", async () => {
  await renderList();
  expect(listClientNames()).toEqual(["Maple Street Market", "Épicerie Étoile"]);
});

test.each(["epicerie", "#11"])("the search for %p finds its order", async (query) => {
  await renderList();
  await fillFields({ "Search client or number": query });
  await advanceAppTime(300);
  expect(listClientNames()).toEqual(["Épicerie Étoile"]);
});

test.each([
  ["Any status", "Cancelled"],
  ["Any date", "Last month"],
])("the filter %p narrows the list to %p", async (chip, option) => {
  await renderList();
  await pressButton(chip);
  await chooseOption(option);
  expect(listClientNames()).toEqual(["Épicerie Étoile"]);
});

test("a rep sees the reason for a cancellation", async () => {
  await renderList(`/orders/${CANCELLED_ORDER.id}`);
  expect(screen.getByText("Reason: Entered twice")).toBeOnTheScreen();
});

test("a rep cannot cancel a submitted order", async () => {
  await renderList(`/orders/${ORDER.id}`);
  expect(screen.getByRole("heading", { name: "Order #12" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Cancel order" })).toBeNull();
});

describe("the PDF", () => {
  async function sharePdfOffline() {
    const { adapters } = await renderList(`/orders/${ORDER.id}`);
    await act(async () => adapters.network.setAirplaneMode(true));
    await pressButton("Share as PDF");
    await advanceAppTime(100);
    return adapters.sharing.state.getState().files[0].text;
  }

  test("holds the number, the client, the lines and the total", async () => {
    expect(await sharePdfOffline()).toMatch(/Order #12.*Maple Street.*Cold brew.*\$472\.50/s);
  });

  test("keeps markup in a note as text", async () => {
    expect(await sharePdfOffline()).toContain("&#60;b&#62;Back door");
  });
});
