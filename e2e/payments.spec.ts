import { randomUUID } from "node:crypto";

import type { Client } from "@/types/entities";

import { requireData } from "./support/api";
import { checkIn } from "./support/attendance";
import { createClient, createProduct } from "./support/clients";
import { expect, test } from "./support/fixtures";
import { fillField, pressButton } from "./support/forms";
import { planVisit, startVisit } from "./support/visits";

let client: Client;

test.beforeEach(async ({ company }) => {
  client = await createClient(company.admin, { openingBalance: "310.00", creditLimit: "500.00" });
});

test("a cheque entered offline in a visit reaches the manager's collections", async ({
  company,
  openPhone,
}) => {
  await planVisit(company, client);
  const phone = await openPhone(company.rep, { location: { permission: "precise" } });
  await checkIn(phone);
  await startVisit(phone, client.name);
  await phone.setAirplaneMode(true);
  await pressButton(phone.page, /^Payment$/);
  await fillField(phone.page, "Amount", "200");
  await phone.page.getByRole("radio", { name: "Cheque" }).click();
  await fillField(phone.page, "Cheque number", "004512");
  await pressButton(phone.page, "Add photo");
  await pressButton(phone.page, "Take photo");
  await expect(phone.page.getByRole("button", { name: /^View Photo/ })).toBeVisible();
  await pressButton(phone.page, "Record payment");
  await pressButton(phone.page, "Confirm payment");
  await expect(phone.page.getByRole("button", { name: "Share receipt" })).toBeVisible();
  await expect(phone.page.getByRole("button", { name: /^Balance due \D*110\.00/ })).toBeVisible();

  await phone.setAirplaneMode(false);

  const { page } = await openPhone(company.manager, { route: "/collections" });
  await page.getByRole("button", { name: /1 payment · no cash.*200\.00/ }).click();
  await page.getByRole("button", { name: /Corner Basket.*Cheque 004512/ }).click();
  await expect(page.getByRole("button", { name: /during a visit/ })).toBeVisible();
  await expect(page.getByRole("button", { name: "View Photo" })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Balance due \D*110\.00/ })).toBeVisible();
});

test("an unsaved payment survives an app kill", async ({ company, openPhone }) => {
  const route = `/payments/new?clientId=${client.id}`;
  const phone = await openPhone(company.rep, { route });
  await fillField(phone.page, "Amount", "75");
  await expect(phone.page.getByText(/235\.00 will still be due/)).toBeVisible();

  await phone.restart(route);

  await expect(phone.page.getByLabel("Amount")).toHaveValue("75");
});

test("a manager's void restores the balance on the rep's statement", async ({
  company,
  openPhone,
}) => {
  const body = { id: randomUUID(), clientId: client.id, amount: "400", method: "cash" as const };
  await requireData(company.rep.api.POST("/payments", { body: { ...body, reference: "" } }));
  const repPhone = await openPhone(company.rep, { route: `/clients/${client.id}/statement` });
  await expect(repPhone.page.getByRole("group", { name: /^In credit: \D*90\.00/ })).toBeVisible();

  const { page } = await openPhone(company.manager, { route: `/payments/${body.id}` });
  await pressButton(page, "Void payment");
  await fillField(page, "Reason", "Entered twice");
  await page.getByRole("button", { name: /^Void \D*400\.00/ }).click();

  await expect(repPhone.page.getByRole("group", { name: /^Balance due: \D*310/ })).toBeVisible();
  await expect(repPhone.page.getByRole("button", { name: /^Voided payment/ })).toBeVisible();
});

test("the credit limit warns the rep and the manager, and blocks neither", async ({
  company,
  openPhone,
}) => {
  const warning = /With this order, \D*20\.00 over the \D*500\.00 credit limit/;
  await createProduct(company.admin);
  const repPhone = await openPhone(company.rep, { route: `/clients/${client.id}` });
  await pressButton(repPhone.page, "New order");
  await repPhone.page.getByLabel("Quantity of Cold brew").fill("4");
  await expect(repPhone.page.getByText(warning)).toBeVisible();
  await pressButton(repPhone.page, "Submit order");

  const { page } = await openPhone(company.manager, { route: "/approvals?section=orders" });
  await expect(page.getByText(warning)).toBeVisible();
  await page.getByRole("button", { name: /^Confirm / }).click();

  await expect(repPhone.page.getByRole("button", { name: /^Balance due \D*520/ })).toBeVisible();
});
