import { act, screen } from "expo-router/testing-library";

import { buildMember } from "@/__tests__/support/records";
import {
  buildSecondaryOrder,
  DISTRIBUTOR,
  renderDistributors,
} from "@/__tests__/support/render-distributors";
import { COLD_BREW } from "@/__tests__/support/render-orders";
import { pressButton, pressElement } from "@/__tests__/support/user-actions";

const ROUTE = `/distributors/${DISTRIBUTOR.id}`;
const FIGURES = {
  outletCount: 1,
  stock: [{ productId: COLD_BREW.id, qty: 120, outflowQty: 560, daysOfCover: 6 }],
  sales: [{ month: "2027-03-01", primary: "2500.00", secondary: "1500.00" }],
  awaitingOrderCount: 2,
  awaitingTotal: "630.00",
};
const ORDERS = [
  buildSecondaryOrder(4, { number: 1, note: "<b>Side door</b>" }),
  buildSecondaryOrder(8, { number: 2 }),
  buildSecondaryOrder(50, { number: 3, status: "submitted" }),
];

async function openTab(name, { handlers = {}, ...options } = {}) {
  const app = await renderDistributors({
    route: ROUTE,
    records: { orders: ORDERS },
    handlers: { [`GET ${ROUTE}`]: FIGURES, ...handlers },
    ...options,
  });
  await pressElement(screen.getByRole("tab", { name }));
  return app;
}

async function sharePickList({ adapters }, format) {
  await pressButton("Share pick list");
  await pressButton(new RegExp(`Share as ${format}`));
  return adapters.sharing.state.getState().files[0];
}

test("the overview compares primary with secondary sales", async () => {
  await openTab("Overview");

  expect(screen.getByLabelText(/2,500\.00 primary, .*1,500\.00 secondary/)).toBeOnTheScreen();
});

test("stock with under a week of cover is marked low", async () => {
  await openTab("Stock");

  expect(screen.getByText("6 days of cover")).toBeOnTheScreen();
  expect(screen.getByText("Low stock")).toBeOnTheScreen();
});

test("negative stock shows as count needed, without its number", async () => {
  await openTab("Stock");

  expect(screen.getByText("Count needed")).toBeOnTheScreen();
  expect(screen.queryByText(/^[-−]3$/)).toBeNull();
});

test("the stock shows when the figures fail to load", async () => {
  const body = { code: "internal_error", message: "", fields: {} };
  await openTab("Stock", { handlers: { [`GET ${ROUTE}`]: () => ({ status: 500, body }) } });

  expect(screen.getByText("120")).toBeOnTheScreen();
});

test("an outlet opens its client", async () => {
  await openTab("Outlets");

  await pressButton(/Maple Street Market/);

  expect(screen.getByText("Supplied by Northside Distributors")).toBeOnTheScreen();
});

test("offline deliveries reduce the stock", async () => {
  const { adapters } = await openTab("Deliveries");
  await act(async () => adapters.network.setAirplaneMode(true));

  await pressButton("Deliver all");
  await pressButton("Yes, delivered");
  await pressElement(screen.getByRole("tab", { name: "Stock" }));

  expect(screen.getByText("108")).toBeOnTheScreen();
});

test("the PDF, created offline, totals the confirmed orders by product", async () => {
  const app = await openTab("Deliveries");
  await act(async () => app.adapters.network.setAirplaneMode(true));

  const { text } = await sharePickList(app, "PDF");

  expect(text).toMatch(/Total for 2 orders[^]*?BEV-101[^]*?>12</);
});

test("the PDF keeps a note as text", async () => {
  const { text } = await sharePickList(await openTab("Deliveries"), "PDF");

  expect(text).toContain("&#60;b&#62;Side door");
});

test("a manager's PDF holds every page of orders", async () => {
  const fetchPage = ({ query }) => ({
    status: 200,
    body: query.get("cursor")
      ? { items: [ORDERS[1]], nextCursor: null }
      : { items: [ORDERS[0]], nextCursor: query.get("awaitingDistributorId") && "next" },
  });
  const member = buildMember({ role: "manager" });
  const app = await openTab("Deliveries", { member, handlers: { "GET /orders": fetchPage } });

  expect((await sharePickList(app, "PDF")).text).toContain("Total for 2 orders");
});

test("the CSV comes from the server", async () => {
  const app = await openTab("Deliveries", {
    handlers: { [`GET ${ROUTE}/pick-list`]: "Order,Date" },
  });

  const { name } = await sharePickList(app, "CSV");

  expect(name).toBe("Pick list 2027-03-01 Northside Distributors.csv");
});
