import { randomUUID } from "node:crypto";

import { INITIAL_POSITION } from "@/dev/preview/options";
import type { Client, Order, Product } from "@/types/entities";

import { requireData } from "./support/api";
import { checkIn } from "./support/attendance";
import { createClient, createProduct } from "./support/clients";
import type { TestCompany } from "./support/company";
import { expect, test } from "./support/fixtures";
import { pressButton } from "./support/forms";
import { planVisit, startVisit } from "./support/visits";

let distributor: Client;
let outlet: Client;
let product: Product;

async function createConfirmedOrder(
  { rep, manager }: TestCompany,
  client: Client,
  qty: number,
): Promise<Order> {
  const { id: productId, name, unitPrice, taxPct } = product;
  const lines = [{ productId, name, unitPrice, taxPct, qty }];
  const body = { id: randomUUID(), clientId: client.id, status: "submitted" as const, lines };
  const order = await requireData(rep.api.POST("/orders", { body }));
  const review = { orderIds: [order.id], status: "confirmed" as const };
  await requireData(manager.api.POST("/orders/review", { body: review }));
  return order;
}

test.beforeEach(async ({ company: { admin, manager } }) => {
  const { lat, lng } = INITIAL_POSITION;
  distributor = await createClient(admin, { name: "Depot", type: "distributor", lat, lng });
  outlet = await createClient(admin, { distributorId: distributor.id });
  product = await createProduct(admin);
  const lines = [{ productId: product.id, qty: 100 }];
  const body = { id: randomUUID(), clientId: distributor.id, lines };
  const headers = { "X-Changed-At": new Date(Date.now() - 60_000).toISOString() };
  await requireData(manager.api.POST("/stock-counts", { body, headers }));
});

test("100, plus 50 and minus 30 delivered offline, counted as 115 is a variance of -5", async ({
  company,
  openPhone,
}) => {
  await createConfirmedOrder(company, distributor, 50);
  await createConfirmedOrder(company, outlet, 30);
  await planVisit(company, distributor);
  const phone = await openPhone(company.rep, { location: { permission: "precise" } });
  const { page } = phone;
  await expect(page.getByText("Depot")).toBeVisible();
  await checkIn(phone);
  await phone.setAirplaneMode(true);

  await page.getByRole("tab", { name: "Orders" }).click();
  for (const name of [/Depot #1/, /Corner Basket #2/]) {
    await page.getByRole("button", { name }).click();
    await pressButton(page, "Mark delivered");
    await pressButton(page, "Yes, delivered");
    await expect(page.getByRole("button", { name: "Mark delivered" })).toBeHidden();
    await pressButton(page, "Back");
  }
  await page.getByRole("tab", { name: "Today" }).click();
  await startVisit(phone, "Depot");
  await pressButton(page, "Stock count");
  await page.getByLabel("Count of Cold brew").fill("115");
  await expect(page.getByRole("group", { name: "Cold brew" })).toContainText("Expected 120");
  await pressButton(page, "Save count");
  await expect(page.getByRole("button", { name: /1 variance/ })).toContainText("Not sent yet");
  await phone.setAirplaneMode(false);

  const managerPage = (await openPhone(company.manager, { route: "/distributors" })).page;
  await managerPage.getByRole("button", { name: /^Depot/ }).click();
  await managerPage.getByRole("tab", { name: "Stock" }).click();
  await expect(managerPage.getByText("115", { exact: true })).toBeVisible();
  await expect(managerPage.getByText("Variance −5")).toBeVisible();
  await expect(managerPage.getByText("107 days of cover")).toBeVisible();
});

test("an unsaved count survives an app kill while offline", async ({ company, openPhone }) => {
  const visit = await planVisit(company, distributor);
  const phone = await openPhone(company.rep, { location: { permission: "precise" } });
  const { page } = phone;
  await checkIn(phone);
  await startVisit(phone, "Depot");
  await phone.setAirplaneMode(true);
  await pressButton(page, "Stock count");
  await page.getByLabel("Count of Cold brew").fill("97");
  await expect(page.getByText("Variance −3")).toBeVisible();

  await phone.restart(`/visits/${visit.id}`);
  await pressButton(page, "Stock count");

  await expect(page.getByLabel("Count of Cold brew")).toHaveValue("97");
});

test("a manager shares the waiting orders as a CSV pick list", async ({ company, openPhone }) => {
  await createConfirmedOrder(company, outlet, 30);
  const { page } = await openPhone(company.manager, { route: `/distributors/${distributor.id}` });

  await page.getByRole("tab", { name: "Deliveries" }).click();
  await pressButton(page, "Share pick list");
  await page.getByRole("button", { name: "Share as CSV" }).click();

  await expect
    .poll(() =>
      page.evaluate(() => window.previewPhone.adapters.sharing.state.getState().files[0]?.text),
    )
    .toContain(`Corner Basket,18 Maple Street,${product.sku},Cold brew,30`);
});

test("the order form shows the stock of another territory's distributor offline", async ({
  company: { admin, rep },
  openPhone,
}) => {
  const [repTerritoryId, otherTerritoryId] = [randomUUID(), randomUUID()];
  for (const id of [repTerritoryId, otherTerritoryId]) {
    await requireData(admin.api.POST("/territories", { body: { id, name: id } }));
  }
  await requireData(
    admin.api.PATCH("/members/{id}", {
      params: { path: { id: rep.member.id } },
      body: { territoryId: repTerritoryId },
    }),
  );
  await requireData(
    admin.api.PATCH("/clients/{id}", {
      params: { path: { id: distributor.id } },
      body: { territoryId: otherTerritoryId },
    }),
  );
  const phone = await openPhone(rep, { route: `/clients/${outlet.id}` });
  await expect(phone.page.getByText("Supplied by Depot")).toBeVisible();
  await phone.setAirplaneMode(true);

  await pressButton(phone.page, "New order");

  await expect(phone.page.getByText("Distributor has 100")).toBeVisible();
});
