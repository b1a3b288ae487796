import { requireData } from "./support/api";
import { createProduct } from "./support/clients";
import type { TestUser } from "./support/company";
import { expect, test } from "./support/fixtures";

async function fetchProducts(user: TestUser) {
  return (await requireData(user.api.GET("/products"))).items;
}

test("an admin adds a product with a decimal comma in its price", async ({
  company,
  openPhone,
}) => {
  const { page } = await openPhone(company.admin, { route: "/more" });

  await page.getByRole("button", { name: "Catalog" }).click();
  await page.getByRole("button", { name: "Add a product" }).click();
  await page.getByLabel("Name", { exact: true }).fill("Oat bar, box of 12");
  await page.getByLabel("SKU", { exact: true }).fill("0042");
  await page.getByLabel("Category").fill("Snacks");
  await page.getByLabel("Price before tax").fill("14,4");
  await page.getByLabel("Tax", { exact: true }).fill("5");
  await page.getByRole("button", { name: "Save product" }).click();

  await expect(page.getByRole("button", { name: "Oat bar, box of 12" })).toContainText("$14.40");
  await expect
    .poll(() => fetchProducts(company.rep))
    .toMatchObject([{ sku: "0042", category: "Snacks", unitPrice: "14.40", taxPct: "5.000" }]);
});

test("Undo restores a product that the server has archived", async ({ company, openPhone }) => {
  await createProduct(company.admin);
  const { page } = await openPhone(company.admin, { route: "/products" });

  await page.getByRole("button", { name: "Cold brew" }).click();
  await page.getByRole("button", { name: "Archive product" }).click();
  await expect.poll(() => fetchProducts(company.admin)).toMatchObject([{ active: false }]);
  await page.getByRole("button", { name: "Undo" }).click();

  await expect(page.getByRole("button", { name: "Cold brew" })).toBeVisible();
  await expect.poll(() => fetchProducts(company.admin)).toMatchObject([{ active: true }]);
});
