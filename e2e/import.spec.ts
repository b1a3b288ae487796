import { createClient } from "./support/clients";
import { expect, test } from "./support/fixtures";
import { chooseImportFile, previewImportFile } from "./support/import";

const SAMPLES = [
  { kind: "clients", sampleName: "clients-utf-16.txt", expectedRow: /Épicerie Étoile/ },
  { kind: "clients", sampleName: "clients.xlsx", expectedRow: /Épicerie Étoile/ },
  { kind: "products", sampleName: "products-windows-1252.csv", expectedRow: /Café crème.*4\.50/ },
  { kind: "products", sampleName: "products.xlsx", expectedRow: /Café crème.*4\.50/ },
];

for (const { kind, sampleName, expectedRow } of SAMPLES) {
  test(`an admin fills the empty list from ${sampleName}`, async ({ company, openPhone }) => {
    const route = kind === "clients" ? "/all-clients" : "/products";
    const { page } = await openPhone(company.admin, { route });

    await page.getByRole("button", { name: "Import a spreadsheet" }).click();
    await previewImportFile(page, { sampleName });
    await page.getByRole("button", { name: `Import 3 ${kind}` }).click();
    await page.getByRole("button", { name: `View ${kind}` }).click();

    await expect(page.getByRole("button").filter({ hasText: expectedRow })).toBeVisible();
  });
}

test("refused rows are listed and the others are imported", async ({ company, openPhone }) => {
  const { page } = await openPhone(company.admin, { route: "/import/products" });

  await previewImportFile(page, { sampleName: "products-refused.csv" });
  await expect(page.getByText("Price “1,234” can be read two ways")).toBeVisible();
  await expect(page.getByText("Row 3", { exact: true })).toBeVisible();
  await page.getByRole("button", { name: "Import 1 product" }).click();

  await expect(page.getByRole("heading", { name: "1 product imported" })).toBeVisible();
});

test("a column matched by hand reaches a rep's open list", async ({ company, openPhone }) => {
  const repPhone = await openPhone(company.rep, { route: "/clients" });
  const { page } = await openPhone(company.admin, { route: "/import/clients" });

  await chooseImportFile(page, { text: "Nr;Firma\n1;Bäckerei Roth" });
  await page.getByRole("button", { name: /^Name:/ }).click();
  await page.getByRole("radio", { name: "Firma" }).click();
  await page.getByRole("button", { name: "Preview import" }).click();
  await page.getByRole("button", { name: "Import 1 client" }).click();

  await expect(repPhone.page.getByRole("button", { name: "Bäckerei Roth" })).toBeVisible();
});

test("an export imports back unchanged", async ({ company, openPhone }) => {
  await createClient(company.admin, { name: "=Épicerie, Étoile", phone: "+1 718 555 0142" });
  const phone = await openPhone(company.admin, { route: "/all-clients" });
  const { page } = phone;
  await expect(page.getByText("1 client", { exact: true })).toBeVisible();

  await page.getByRole("button", { name: "Import or export" }).click();
  await page.getByRole("button", { name: "Export to CSV" }).click();
  const sharedText = await page.waitForFunction(
    () => window.previewPhone.adapters.sharing.state.getState().files[0]?.text,
  );
  await phone.navigate("/import/clients");
  await previewImportFile(page, { text: (await sharedText.jsonValue())! });

  await expect(page.getByRole("group", { name: "Unchanged: 1" })).toBeVisible();
  await expect(page.getByText("Your clients already match this file.")).toBeVisible();
});
