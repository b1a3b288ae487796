import { pressButton } from "./screenshots/actions";
import { createClient } from "./support/clients";
import { expect, test } from "./support/fixtures";

test("a rep's report with a photo and a client reaches the manager's feed", async ({
  company,
  openPhone,
}) => {
  await createClient(company.admin);
  const managerPhone = await openPhone(company.manager, { route: "/field-reports" });
  const phone = await openPhone(company.rep, { route: "/more" });
  const { page } = phone;

  await pressButton(phone, /My Reports/);
  await pressButton(phone, "New report");
  await page.getByRole("radio", { name: "Competitor" }).click();
  await page.getByLabel("What did you see?").fill("Two for one on cold brew ☕");
  await pressButton(phone, "Add photo");
  await pressButton(phone, "Take photo");
  await expect(page.getByRole("button", { name: "View Photo" })).toBeVisible();
  await pressButton(phone, /^Client/);
  await page.getByRole("radio", { name: "Corner Basket" }).click();
  await pressButton(phone, "File report");

  await pressButton(managerPhone, /Two for one on cold brew ☕/);
  await expect(managerPhone.page.getByText("Competitor report")).toBeVisible();
  await expect(managerPhone.page.getByRole("button", { name: "View Photo" })).toBeVisible();
  await expect(managerPhone.page.getByRole("button", { name: /^Corner Basket/ })).toBeVisible();
});
