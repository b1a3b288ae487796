import type { Page } from "@playwright/test";

import type { Client, Product } from "@/types/entities";

import { requireData } from "./support/api";
import { checkIn } from "./support/attendance";
import { createClient, createProduct } from "./support/clients";
import { expect, test } from "./support/fixtures";
import { createOrder, fetchOrders } from "./support/orders";

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name }).click();
}

async function startOrder(page: Page, qtyText: string): Promise<void> {
  await expect(page.getByText("No orders yet")).toBeVisible();
  await pressButton(page, "New order");
  await page.getByRole("radio", { name: "Corner Basket" }).click();
  await page.getByLabel("Quantity of Cold brew").fill(qtyText);
}

let client: Client;
let product: Product;

test.beforeEach(async ({ company }) => {
  client = await createClient(company.admin);
  product = await createProduct(company.admin);
});

test("acceptance 7: 10 x 50.00 at 10% discount and 5% tax totals 472.50", async ({
  company,
  openPhone,
}) => {
  const { page } = await openPhone(company.rep, { route: "/orders" });
  await startOrder(page, "10");
  await pressButton(page, "Discount on Cold brew");
  await page.getByLabel("Other discount").fill("10");
  await pressButton(page, "Apply");
  await expect(page.getByRole("group", { name: "Totals" })).toContainText("472.50");

  await pressButton(page, "Submit order");

  await expect(page.getByRole("button", { name: /Corner Basket #1/ })).toContainText("472.50");
  expect(await fetchOrders(company.manager)).toMatchObject([
    { status: "submitted", subtotal: "450.00", tax: "22.50", total: "472.50" },
  ]);
});

test("an unsaved order survives an app kill", async ({ company, openPhone }) => {
  const phone = await openPhone(company.rep, { route: "/orders" });
  const { page } = phone;
  await startOrder(page, "7");
  // The banner on the screen underneath renders once the input is in storage.
  await expect(page.getByText("Finish your order for Corner Basket")).toBeAttached();

  await phone.restart("/orders");
  await pressButton(page, "Finish your order for Corner Basket");

  await expect(page.getByLabel("Quantity of Cold brew")).toHaveValue("7");
});

test("an offline order keeps its price, and the manager sees the catalog's", async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.rep, { route: "/orders" });
  await startOrder(phone.page, "2");
  await phone.setAirplaneMode(true);
  await pressButton(phone.page, "Submit order");
  await expect(phone.page.getByText("Not sent yet")).toBeVisible();
  const request = { params: { path: { id: product.id } }, body: { unitPrice: "60.00" } };
  await requireData(company.admin.api.PATCH("/products/{id}", request));
  await phone.setAirplaneMode(false);

  const { page } = await openPhone(company.manager, { route: "/approvals?section=orders" });
  await pressButton(page, "1 line differs from the catalog");

  await expect(page.getByText(/^2 × .*50\.00/)).toBeVisible();
  await expect(page.getByText(/^Catalog price .*60\.00/)).toBeVisible();
});

test("a manager confirms several orders at once, and the rep sees it", async ({
  company,
  openPhone,
}) => {
  await createOrder(company.rep, client, product);
  await createOrder(company.rep, client, product);
  const repPage = (await openPhone(company.rep, { route: "/orders" })).page;
  const { page } = await openPhone(company.manager, { route: "/approvals?section=orders" });

  await pressButton(page, "Select several");
  await pressButton(page, "Select all");
  await pressButton(page, "Confirm selected");

  await expect(page.getByText("No orders to confirm")).toBeVisible();
  await expect(repPage.getByText("Confirmed")).toHaveCount(2);
});

test("a manager cancels an order, and the rep reads the reason", async ({ company, openPhone }) => {
  const order = await createOrder(company.rep, client, product);
  const repPage = (await openPhone(company.rep, { route: `/orders/${order.id}` })).page;
  const { page } = await openPhone(company.manager, { route: "/approvals?section=orders" });

  await pressButton(page, "Cancel Order #1");
  await page.getByLabel("Reason").fill("Out of stock");
  await pressButton(page, "Cancel this order");

  await expect(repPage.getByText("Reason: Out of stock")).toBeVisible();
});

test("a colleague's order, repeated offline at a visit, counts on Today", async ({
  company,
  openPhone,
}) => {
  await createOrder(company.manager, client, product);
  const phone = await openPhone(company.rep, { location: { permission: "precise" } });
  const { page } = phone;
  await checkIn(phone);
  await phone.setAirplaneMode(true);
  await phone.navigate(`/clients/${client.id}`);
  await pressButton(page, /^Start/);
  await expect(page.getByRole("button", { name: "End visit" })).toBeVisible();

  await pressButton(page, "Repeat last order");
  await pressButton(page, "Submit order");
  await expect(page.getByText("Order submitted")).toBeVisible();
  await phone.restart("/today");

  await expect(page.getByRole("group", { name: /^Orders/ })).toContainText("210");
});
