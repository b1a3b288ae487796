import { randomUUID } from "node:crypto";

import type { Locator, Page } from "@playwright/test";

import { requireData } from "./support/api";
import { checkIn } from "./support/attendance";
import { createClient, createProduct } from "./support/clients";
import { expect, test } from "./support/fixtures";
import { fetchOrders } from "./support/orders";
import { planVisit, startVisit } from "./support/visits";

const FACINGS = [2, 2, 2, 2, 1, 1, 1, 1, 0, 0];
const NAMES = FACINGS.map((_, index) => `Drink ${index}`);

function getGroup(page: Page, name: string): Locator {
  return page.getByRole("group", { name, exact: true });
}

function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return scope.getByRole("button", { name, exact: true }).click();
}

async function countShelf(page: Page): Promise<void> {
  for (const [index, name] of NAMES.entries()) {
    const option = FACINGS[index] ? "In stock" : "Out";
    await getGroup(page, name).getByRole("radio", { name: option }).click();
    if (FACINGS[index] === 2) await pressButton(page, `More facings of ${name}`);
  }
  await page.getByLabel("Total facings").fill("48");
  await getGroup(page, "Is the poster up?").getByRole("radio", { name: "Yes" }).click();
  await pressButton(getGroup(page, "The cooler"), "Add photo");
  await pressButton(page, "Take photo");
  await expect(page.getByRole("button", { name: "View The cooler" })).toBeVisible();
}

test("an offline audit survives a restart and a template edit, and reaches the manager", async ({
  company,
  openPhone,
}) => {
  test.slow();
  const { admin, manager, rep } = company;
  const client = await createClient(admin);
  const products = await Promise.all(NAMES.map((name) => createProduct(admin, { name })));
  const body = {
    id: randomUUID(),
    clientType: "retailer" as const,
    productIds: products.map(({ id }) => id),
    questions: [
      { id: randomUUID(), text: "Is the poster up?", kind: "yesNo" as const },
      { id: randomUUID(), text: "The cooler", kind: "photo" as const },
    ],
  };
  await requireData(admin.api.POST("/audit-templates", { body }));
  const visit = await planVisit(company, client);
  const phone = await openPhone(rep, { location: { permission: "precise" } });
  const { page } = phone;

  await test.step("the rep audits the shelf offline, across a restart", async () => {
    await checkIn(phone);
    await startVisit(phone, client.name);
    await phone.setAirplaneMode(true);
    await pressButton(page, "Shelf audit");
    await countShelf(page);
    await phone.restart(`/visits/${visit.id}`);
    await pressButton(page, "Shelf audit");
    await pressButton(page, "Finish audit");
    await expect(getGroup(page, "Availability")).toContainText("80%");
    await expect(getGroup(page, "Share of shelf")).toContainText("25%");
    await pressButton(page, "Order 2 missing products");
    await pressButton(page, "Submit order");
  });

  await test.step("the admin edits the template before the phone reconnects", async () => {
    const adminPage = (await openPhone(admin, { route: "/audit-templates" })).page;
    await pressButton(adminPage, /Retailer/);
    await pressButton(adminPage, "Remove Drink 9");
    await pressButton(adminPage, "Remove question 1");
    await pressButton(adminPage, "Save template");
    await expect(adminPage.getByText("9 products · 1 question")).toBeVisible();
    await phone.setAirplaneMode(false);
    await expect
      .poll(() => fetchOrders(manager))
      .toMatchObject([{ visitId: visit.id, lines: [{ name: "Drink 8" }, { name: "Drink 9" }] }]);
    await expect
      .poll(async () => (await requireData(manager.api.GET("/audits"))).items)
      .toMatchObject([{ visitId: visit.id, availabilityPct: 80, shareOfShelfPct: 25 }]);
  });

  await test.step("the manager sees the audit as it was taken", async () => {
    const managerPage = (await openPhone(manager, { route: "/more" })).page;
    await pressButton(managerPage, /Shelf audits/);
    await expect(managerPage.getByText("Out in 1 of 1 audit")).toHaveCount(2);
    await pressButton(managerPage, /Corner Basket.*80% in stock/);
    await expect(managerPage.getByText("12 of 48 facings")).toBeVisible();
    await expect(managerPage.getByText("Is the poster up?")).toBeVisible();
    await expect(managerPage.getByRole("button", { name: "View The cooler" })).toBeVisible();
  });
});
