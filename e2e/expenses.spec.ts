import { randomUUID } from "node:crypto";

import type { Company, Expense } from "@/types/entities";
import { createCompanyTime } from "@/utils/company-time";

import { pressButton } from "./screenshots/actions";
import { requireData } from "./support/api";
import type { TestUser } from "./support/company";
import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/phone";

function createExpense(company: Company, user: TestUser): Promise<Expense> {
  const date = createCompanyTime(company.utcOffsets).getDate(Date.now());
  const fields = { status: "submitted", category: "food", amount: "18.40", note: "Lunch" } as const;
  return requireData(user.api.POST("/expenses", { body: { id: randomUUID(), date, ...fields } }));
}

async function fetchExpenses(user: TestUser): Promise<Expense[]> {
  return (await requireData(user.api.GET("/expenses"))).items;
}

async function fillMealWithReceipt(phone: Phone): Promise<void> {
  const { page } = phone;
  await pressButton(phone, "New expense");
  await page.getByRole("radio", { name: "Food" }).click();
  await page.getByLabel("Amount").fill("18,40");
  await pressButton(phone, "Add receipt");
  await pressButton(phone, "Take photo");
  await expect(page.getByRole("button", { name: "View Receipt" })).toBeVisible();
}

test("acceptance 8: an offline expense with a receipt counts 1, then reaches Approvals", async ({
  company,
  openPhone,
}) => {
  const managerPage = (await openPhone(company.manager, { route: "/approvals" })).page;
  const phone = await openPhone(company.rep, { route: "/expenses" });
  await expect(phone.page.getByText("No expenses yet")).toBeVisible();
  await phone.setAirplaneMode(true);

  await fillMealWithReceipt(phone);
  await pressButton(phone, "Submit");
  const syncBanner = phone.page.getByRole("button", { name: /waiting to sync/ });
  await expect(syncBanner).toHaveAccessibleName("Offline. 1 record waiting to sync");
  await expect(managerPage.getByText("No expenses to approve")).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect(managerPage.getByText(/^1 expense waiting · .*18\.40$/)).toBeVisible();
  await expect(syncBanner).toBeHidden();
  const receipt = managerPage.getByRole("button", { name: "View Receipt" });
  await expect(receipt.locator("img")).toBeAttached();
  await expect(receipt.locator("img")).not.toHaveJSProperty("naturalWidth", 0);
});

test("acceptance 9: a rejection with no reason is blocked with a prompt", async ({
  company,
  openPhone,
}) => {
  await createExpense(company.record, company.rep);
  const phone = await openPhone(company.manager, { route: "/approvals" });

  await pressButton(phone, /^Reject .*18\.40/);
  await pressButton(phone, "Reject expense");

  await expect(phone.page.getByText(/^Enter a reason/)).toBeVisible();
  expect(await fetchExpenses(company.manager)).toMatchObject([{ status: "submitted" }]);
});

test("the rep sees the reason for a rejection", async ({ company, openPhone }) => {
  await createExpense(company.record, company.rep);
  const repPhone = await openPhone(company.rep, { route: "/expenses" });
  const phone = await openPhone(company.manager, { route: "/approvals" });

  await pressButton(phone, /^Reject .*18\.40/);
  await phone.page.getByLabel("Reason").fill("Over the daily limit");
  await pressButton(phone, "Reject expense");

  await expect(repPhone.page.getByRole("button", { name: /Lunch.*Rejected/ })).toContainText(
    "Over the daily limit",
  );
});

test("the second of two managers who approve is told", async ({ company, openPhone }) => {
  const { id, amount } = await createExpense(company.record, company.rep);
  const phone = await openPhone(company.manager, { route: "/approvals" });
  await expect(phone.page.getByText("Lunch")).toBeVisible();
  await phone.setAirplaneMode(true);
  await pressButton(phone, /^Approve .*18\.40/);
  const body = { status: "approved" as const, expenses: [{ id, amount }] };
  await requireData(company.admin.api.POST("/expenses/review", { body }));

  await phone.setAirplaneMode(false);

  await pressButton(phone, "Someone else changed 1 record first");
  await expect(phone.page.getByText(/^Another manager marked this as approved/)).toBeVisible();
});

test("an unsaved expense and its receipt survive an app kill", async ({ company, openPhone }) => {
  const phone = await openPhone(company.rep, { route: "/expenses" });
  await expect(phone.page.getByText("No expenses yet")).toBeVisible();
  await fillMealWithReceipt(phone);

  await phone.restart("/expenses");
  await pressButton(phone, "New expense");
  await pressButton(phone, "Submit");

  await expect
    .poll(() => fetchExpenses(company.manager))
    .toMatchObject([{ category: "food", amount: "18.40", receiptUrl: expect.any(String) }]);
});
