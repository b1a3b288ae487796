import { expect, test } from "./support/fixtures";

test("a restart keeps the session", async ({ company, openPhone }) => {
  const phone = await openPhone(company.rep, { route: "/more" });
  await expect(phone.page.getByText(company.rep.name)).toBeVisible();

  await phone.restart("/more");

  await expect(phone.page.getByText(company.rep.name)).toBeVisible();
});

test("a restart keeps the phone's location settings", async ({ openPhone }) => {
  const phone = await openPhone(undefined, { location: { permission: "denied" } });
  await phone.setPosition({ lat: 51.5 });

  await phone.restart();

  expect(await phone.getLocationState()).toMatchObject({
    permission: "denied",
    position: { lat: 51.5 },
  });
});

test("the preview's storage keeps 10 MB across a restart", async ({ openPhone }) => {
  const keys = Array.from({ length: 10 }, (_, index) => `chunk-${index}`);
  const phone = await openPhone();
  await phone.page.evaluate(async (chunkKeys) => {
    const { storage } = window.previewPhone.adapters;
    await Promise.all(chunkKeys.map((key) => storage.setItem(key, "x".repeat(1_000_000))));
  }, keys);

  await phone.restart();

  const storedLength = await phone.page.evaluate(async (chunkKeys) => {
    const entries = await window.previewPhone.adapters.storage.multiGet(chunkKeys);
    return entries.map(([, value]) => value).join("").length;
  }, keys);
  expect(storedLength).toBe(10_000_000);
});

test("a narrow window has the controls behind a handle", async ({ page }) => {
  await page.goto("/");

  await page.locator("summary").click();
  await page.getByLabel("Airplane mode").check();

  const network = await page.evaluate(() => window.previewPhone.adapters.network.state.getState());
  expect(network.isOnline).toBe(false);
});

test("each phone of a wide window keeps its own position", async ({ page }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.goto("/");
  const firstPanel = page.getByRole("complementary", { name: "Phone 1" });
  const secondPanel = page.getByRole("complementary", { name: "Phone 2" });

  await firstPanel.getByRole("button", { name: "North" }).click();
  await page.getByRole("button", { name: "Add a second phone" }).click();

  await expect(firstPanel.getByLabel("Latitude")).toHaveValue(/^40\.688/);
  await expect(secondPanel.getByLabel("Latitude")).toHaveValue("40.6872");
});
