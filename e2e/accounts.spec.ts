import type { Page } from "@playwright/test";

import type { Credentials } from "@/dev/preview/phone";

import { getApiUrl } from "./support/api";
import { createAccount, createCredentials } from "./support/company";
import { expect, test } from "./support/fixtures";
import { fillField, pressButton } from "./support/forms";

/** The empty state that each list shows to the admin of a new company. */
const EMPTY_TITLES_BY_ROUTE = {
  "/live-map": "No reps yet",
  "/planner": "No clients to visit yet",
  "/schedules": "No schedules yet",
  "/attendance": "No reps yet",
  "/attention": "Nothing needs attention",
  "/leaderboard": "No reps yet",
  "/rep-day": "Nothing recorded on this day",
  "/my-attendance": "No attendance yet",
  "/all-clients": "No clients yet",
  "/audits": "No recent audits",
  "/distributors": "No distributors yet",
  "/products": "No products yet",
  "/tasks": "No tasks to do",
  "/notifications": "No notifications yet",
  "/reports": "No activity in this period",
  "/all-orders": "No orders yet",
  "/my-expenses": "No expenses yet",
  "/expense-history": "No decided expenses yet",
  "/my-payments": "No payments yet",
  "/collections": "No payments this month",
  "/collections?view=owed": "No client owes anything",
  "/my-reports": "No reports yet",
  "/field-reports": "No field reports yet",
  "/approvals?section=expenses": "No expenses to approve",
  "/approvals?section=orders": "No orders to confirm",
  "/approvals?section=clients": "No new clients to review",
  "/team": "It's just you so far",
  "/deletion-requests": "No requests waiting",
  "/territories": "No territories yet",
  "/setup": "0 of 3 steps done",
};

async function submitSignIn(page: Page, { email, password }: Credentials): Promise<void> {
  await fillField(page, "Email", email);
  await fillField(page, "Password", password);
  await pressButton(page, "Sign in");
}

test("acceptance 1: a new user creates a company, becomes its admin and has empty lists", async ({
  openPhone,
}) => {
  test.slow();
  const phone = await openPhone();
  const { page } = phone;
  const { email, password } = createCredentials();

  await pressButton(page, "Create an account");
  await fillField(page, "Full name", "Noor Haddad");
  await fillField(page, "Email", email);
  await fillField(page, "Password", password);
  await pressButton(page, "Create account");
  await pressButton(page, "Create a company");
  await fillField(page, "Company name", "Épicerie Étoile");
  await pressButton(page, "Currency");
  await page.getByRole("searchbox").fill("euro");
  await page.getByRole("radio", { name: "Euro (EUR)" }).click();
  await expect(page.getByRole("button", { name: "Currency: Euro (EUR)" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Timezone: America/New York" })).toBeVisible();
  await pressButton(page, "Create company");

  await expect(page.getByRole("tab", { name: "Live Map", selected: true })).toBeVisible();
  await page.getByRole("tab", { name: "More" }).click();
  await expect(page.getByText("Épicerie Étoile")).toBeVisible();
  await expect(page.getByText("Admin", { exact: true })).toBeVisible();
  for (const [route, title] of Object.entries(EMPTY_TITLES_BY_ROUTE)) {
    await phone.restart(route);
    await expect(page.getByText(title).filter({ visible: true }), route).toBeVisible();
  }
});

test("a new user joins as a rep with the code on the admin's More screen", async ({
  company,
  openPhone,
}) => {
  const adminPhone = await openPhone(company.admin, { route: "/more" });
  const inviteCode = await adminPhone.page.getByTestId("invite-code").innerText();
  const { page } = await openPhone(await createAccount("Tomas Silva"));

  await pressButton(page, "Join a company");
  await fillField(page, "Invite code", ` ${inviteCode.toLowerCase()} `);
  await pressButton(page, "Join");

  await expect(page.getByRole("tab", { name: "Today", selected: true })).toBeVisible();
});

test("an unknown invite code is refused under its field", async ({ openPhone }) => {
  const { page } = await openPhone(await createAccount("Tomas Silva"));

  await pressButton(page, "Join a company");
  await fillField(page, "Invite code", "00000000");
  await pressButton(page, "Join");

  await expect(page.getByRole("alert")).toContainText("No company has this code");
  await expect(page.getByLabel("Invite code")).toBeFocused();
});

test("a rep who signed in is still signed in after a restart", async ({ company, openPhone }) => {
  const phone = await openPhone();
  const todayTab = phone.page.getByRole("tab", { name: "Today", selected: true });
  await submitSignIn(phone.page, company.rep);
  await expect(todayTab).toBeVisible();

  await phone.restart();

  await expect(todayTab).toBeVisible();
});

test("a manager signs in on the phone where a rep signed out", async ({ company, openPhone }) => {
  const { page } = await openPhone(company.rep, { route: "/more" });

  await pressButton(page, "Sign out");
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await submitSignIn(page, company.manager);

  await expect(page.getByRole("tab", { name: "Live Map", selected: true })).toBeVisible();
});

test("a rep sets a new password with the mailed code", async ({ company, openPhone, request }) => {
  const { page } = await openPhone();
  const { email } = company.rep;

  await fillField(page, "Email", email);
  await pressButton(page, "Forgot password?");
  await pressButton(page, "Send code");
  await expect(page.getByText("Check your email")).toBeVisible();
  const mailbox = await request.get(`${getApiUrl()}/dev/mail`, { params: { to: email } });
  const [{ body }] = await mailbox.json();
  await fillField(page, "Code", body.match(/\d{6}/)[0]);
  await fillField(page, "New password", createCredentials().password);
  await pressButton(page, "Save and sign in");

  await expect(page.getByRole("tab", { name: "Today", selected: true })).toBeVisible();
});

test("Back leaves a stack screen that was opened by a link", async ({ company, openPhone }) => {
  const phone = await openPhone(company.rep);
  await phone.restart("/sync");

  await pressButton(phone.page, "Back");

  await expect(phone.page.getByRole("tab", { name: "Today", selected: true })).toBeVisible();
});
