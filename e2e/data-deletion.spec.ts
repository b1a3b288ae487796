import { randomUUID } from "node:crypto";

import { requireData } from "./support/api";
import { createClient, createProduct } from "./support/clients";
import type { TestCompany, TestUser } from "./support/company";
import { expect, test } from "./support/fixtures";
import { fillField, pressButton } from "./support/forms";
import { createOrder, fetchOrders } from "./support/orders";
import type { Phone } from "./support/phone";

const ERASED_MESSAGE = "Your account and personal data have been deleted.";

function createRequest(user: TestUser): Promise<{ id: string }> {
  const body = { id: randomUUID(), reason: "Leaving the company" };
  return requireData(user.api.POST("/deletion-requests", { body }));
}

async function eraseMember(admin: TestUser, user: TestUser): Promise<void> {
  const params = { path: { id: (await createRequest(user)).id } };
  await requireData(admin.api.POST("/deletion-requests/{id}/complete", { params }));
}

async function listMemberKeys({ page }: Phone): Promise<string[]> {
  const keys = await page.evaluate(() => window.previewPhone.adapters.storage.getAllKeys());
  return keys.filter((key) => key.includes("/members/"));
}

test("a completed deletion leaves the order totals unchanged", async ({ company, openPhone }) => {
  const { admin, rep } = company;
  const order = await createOrder(rep, await createClient(admin), await createProduct(admin));
  const repPhone = await openPhone(rep, { route: "/more" });
  await pressButton(repPhone.page, "Data Deletion Request");
  await fillField(repPhone.page, "Reason", "Leaving the company");
  await pressButton(repPhone.page, "Request deletion");

  const adminPhone = await openPhone(admin, { route: "/notifications" });
  const { page } = adminPhone;
  await pressButton(page, /asked to have their data deleted/);
  await pressButton(page, /^Complete the request/);
  await pressButton(page, "Delete for good");
  await expect(page.getByText("No requests waiting")).toBeVisible();
  await page.getByRole("tab", { name: "Completed" }).click();
  await expect(page.getByText(/Order totals were kept/)).toBeVisible({ timeout: 30_000 });

  const { id, subtotal, tax, total } = order;
  const keptOrders = await fetchOrders(admin);
  expect(keptOrders).toMatchObject([{ id, subtotal, tax, total }]);
  expect(keptOrders[0]?.memberId).not.toBe(rep.member.id);
  await adminPhone.restart("/all-orders");
  await expect(page.getByRole("button", { name: /Former member/ })).toContainText(total);
  await expect(repPhone.page.getByText(ERASED_MESSAGE)).toBeVisible();
});

test("a phone that was offline is wiped and signed out when it reconnects", async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.rep, { route: "/field-reports/new" });
  await fillField(phone.page, "What did you see?", "Prices went up");
  await phone.setAirplaneMode(true);
  await pressButton(phone.page, "File report");
  await expect.poll(async () => (await listMemberKeys(phone)).join()).toContain("/outbox/");

  await eraseMember(company.admin, company.rep);
  await phone.setAirplaneMode(false);

  await expect(phone.page.getByText(ERASED_MESSAGE)).toBeVisible();
  await expect.poll(() => listMemberKeys(phone)).toEqual([]);
});

test("a member reads why their request was refused", async ({ company, openPhone }) => {
  await createRequest(company.rep);
  const repPhone = await openPhone(company.rep, { route: "/data-deletion" });
  const { page } = await openPhone(company.admin, { route: "/deletion-requests" });

  await pressButton(page, /^Refuse the request/);
  await fillField(page, "Reason", "A claim is still open");
  await pressButton(page, "Refuse request");

  await expect(repPhone.page.getByText("A claim is still open", { exact: true })).toBeVisible();
});

test("the only member deletes the company with their account", async ({ company, openPhone }) => {
  const { admin } = company;
  await eraseMember(admin, company.rep);
  await eraseMember(admin, company.manager);
  const { page } = await openPhone(admin, { route: "/data-deletion" });

  await pressButton(page, "Delete company");
  await fillField(page, "Your password", admin.password);
  await pressButton(page, "Delete for good");

  await expect(page.getByText(ERASED_MESSAGE)).toBeVisible();
  expect((await admin.api.GET("/me")).error?.code).toBe("member_erased");
});

async function deactivateRep({ admin, rep }: TestCompany): Promise<void> {
  const params = { path: { id: rep.member.id } };
  await requireData(admin.api.POST("/members/{id}/deactivate", { params }));
}

test("a deactivated member's request from Sign-in reaches the admin", async ({
  company,
  openPhone,
}) => {
  await deactivateRep(company);
  const { page } = await openPhone();
  await fillField(page, "Email", company.rep.email);
  await fillField(page, "Password", company.rep.password);
  await pressButton(page, "Sign in");
  await pressButton(page, "Ask to delete my data");
  await fillField(page, "Reason", "I have left");
  await fillField(page, "Password", company.rep.password);
  await pressButton(page, "Request deletion");
  await expect(page.getByText("Request sent to your admin")).toBeVisible();

  const adminPhone = await openPhone(company.admin, { route: "/deletion-requests" });
  await expect(adminPhone.page.getByText("I have left")).toBeVisible();
});

test("an admin deletes a deactivated member's data from Team", async ({ company, openPhone }) => {
  await deactivateRep(company);
  const { page } = await openPhone(company.admin, { route: "/team" });
  await page.getByRole("radio", { name: "Deactivated 1" }).click();
  await pressButton(page, company.rep.name);
  await pressButton(page, "Delete their data");
  await pressButton(page, "Delete for good");

  await expect(page.getByText("Nobody is deactivated")).toBeVisible();
});
