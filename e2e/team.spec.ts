import type { Page } from "@playwright/test";

import { getApiUrl, requireData } from "./support/api";
import { createAccount, createCredentials } from "./support/company";
import { expect, test } from "./support/fixtures";
import { fillField, pressButton } from "./support/forms";

function confirmSheet(page: Page, name: string): Promise<void> {
  return page.getByRole("dialog").getByRole("button", { name }).click();
}

test("a manager who is invited by mail joins with the role and territory", async ({
  company,
  openPhone,
  request,
}) => {
  const territory = { id: crypto.randomUUID(), name: "Harbour" };
  await requireData(company.admin.api.POST("/territories", { body: territory }));
  const invitee = await createAccount("Nadia Rahman");
  const { page: adminPage } = await openPhone(company.admin, { route: "/team" });

  await pressButton(adminPage, /^Invite$/);
  await fillField(adminPage, "Email", invitee.email);
  await adminPage.getByRole("radiogroup", { name: "Role" }).getByText("Manager").click();
  await pressButton(adminPage, /^Territory/);
  await adminPage.getByRole("radio", { name: "Harbour" }).click();
  await pressButton(adminPage, "Send invitation");
  const invitationRow = adminPage.getByRole("button", { name: /Valid until/ });
  await expect(invitationRow).toContainText(invitee.email);

  const mailbox = await request.get(`${getApiUrl()}/dev/mail`, { params: { to: invitee.email } });
  const [{ body }] = await mailbox.json();
  const { page } = await openPhone(invitee);
  await pressButton(page, "Join a company");
  await fillField(page, "Invite code", body.match(/Your code is (\S+)/)[1]);
  await pressButton(page, "Join");

  await expect(page.getByRole("tab", { name: "Live Map", selected: true })).toBeVisible();
  await expect(adminPage.getByRole("button", { name: "Nadia Rahman" })).toContainText(
    "Harbour · Reports to Ada Whitlock",
  );
  await expect(invitationRow).toBeHidden();
});

test("deactivating a member signs out their open app", async ({ company, openPhone }) => {
  const { page: repPage } = await openPhone(company.rep);
  await expect(repPage.getByRole("tab", { name: "Today", selected: true })).toBeVisible();
  const { page } = await openPhone(company.admin, { route: "/team" });

  await pressButton(page, "Rita Okafor");
  await pressButton(page, "Deactivate member");
  await confirmSheet(page, "Deactivate");

  await expect(repPage.getByText("Your account has been deactivated")).toBeVisible();
  await expect(page.getByRole("button", { name: "Reactivate member" })).toBeVisible();
});

test("an admin gives a manager to a rep who joined by code", async ({ company, openPhone }) => {
  await company.addMember("Tomas Silva");
  const { page } = await openPhone(company.admin, { route: "/more" });

  await pressButton(page, "1 rep has no manager");
  await pressButton(page, "Assign a manager to Tomas Silva");
  await page.getByRole("radio", { name: "Miguel Santos" }).click();

  await expect(page.getByText("Every rep has a manager")).toBeVisible();
});

test("changing the password signs out the member's other phone", async ({ company, openPhone }) => {
  const { page: otherPage } = await openPhone(company.rep);
  const { page } = await openPhone(company.rep);

  await pressButton(page, "Your profile");
  await pressButton(page, "Change password");
  await fillField(page, "Current password", company.rep.password);
  await fillField(page, "New password", createCredentials().password);
  await pressButton(page, "Save password");

  await expect(otherPage.getByText("You were signed out")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Profile" })).toBeVisible();
});
