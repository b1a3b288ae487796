import type { Locator, Page } from "@playwright/test";

import { addDays, createCompanyTime } from "@/utils/company-time";

import { createClient } from "./support/clients";
import type { TestCompany } from "./support/company";
import { expect, test } from "./support/fixtures";
import { fetchVisits } from "./support/visits";

const CLIENT_NAMES = ["Alder Market", "Birch Pharmacy", "Cedar Grocers"];
const CLIENT_NAME_PATTERN = new RegExp(`^(${CLIENT_NAMES.join("|")})$`);

test.beforeEach(async ({ company }) => {
  for (const [index, name] of CLIENT_NAMES.entries()) {
    await createClient(company.admin, { name, lat: 40.7 + index / 100, lng: -73.95 });
  }
});

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name }).click();
}

async function addAllClients(page: Page): Promise<void> {
  await pressButton(page, "Add clients");
  await pressButton(page, "Select all 3");
  await pressButton(page, "Add 3 clients");
  await expect(page.getByRole("dialog")).toBeHidden();
}

async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const box = await locator.boundingBox();
  if (!box) throw new Error("The locator has no bounding box");
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Drags the row of `name` by its handle onto the row of `targetName`. */
async function dragRow(page: Page, name: string, targetName: string): Promise<void> {
  const handle = page.getByRole("img", { name: `Drag ${name}` });
  const targetHandle = page.getByRole("img", { name: `Drag ${targetName}` });
  await handle.hover();
  const start = await getCenter(handle);
  const target = await getCenter(targetHandle);
  await page.mouse.down();
  // The row is picked up on an animation frame, and then follows the pointer.
  await expect.poll(() => getCenter(handle)).not.toEqual(start);
  await page.mouse.move(target.x, target.y, { steps: 20 });
  await expect.poll(async () => (await getCenter(targetHandle)).y).toBeGreaterThan(target.y + 20);
  await page.mouse.up();
}

async function fetchRoute({ rep }: TestCompany, date?: string): Promise<string[]> {
  const visits = await fetchVisits(rep);
  return visits
    .filter(
      (visit) => visit.status === "planned" && visit.plannedDate === (date ?? visit.plannedDate),
    )
    .map((visit) => visit.clientName);
}

function getDateAfter({ record }: TestCompany, dayCount: number): string {
  return addDays(createCompanyTime(record.utcOffsets).getDate(Date.now()), dayCount);
}

test("acceptance 5: a manager plans 3 visits and drags them into an order that the rep's Today shows", async ({
  company,
  openPhone,
}) => {
  const repPhone = await openPhone(company.rep);
  const { page } = await openPhone(company.manager);

  await page.getByRole("tab", { name: "Planner" }).click();
  await addAllClients(page);
  await expect(repPhone.page.getByText(CLIENT_NAME_PATTERN)).toHaveText(CLIENT_NAMES);
  await dragRow(page, "Cedar Grocers", "Alder Market");

  await expect(repPhone.page.getByText(CLIENT_NAME_PATTERN)).toHaveText([
    "Cedar Grocers",
    "Alder Market",
    "Birch Pharmacy",
  ]);
});

test("a day that is planned, reordered and copied offline reaches the server", async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.manager, { route: "/planner" });
  const { page } = phone;
  await expect(page.getByText("No visits planned")).toBeVisible();

  await phone.setAirplaneMode(true);
  await addAllClients(page);
  await pressButton(page, /Alder Market/);
  await pressButton(page, "Move to last");
  await expect(page.getByText("3 of 3")).toBeVisible();
  await pressButton(page, "Close");
  await pressButton(page, "Day actions");
  await pressButton(page, /Copy day/);
  await pressButton(page, /^Copy to/);
  await expect(page.getByText(/3 visits copied/)).toBeVisible();
  await phone.setAirplaneMode(false);

  const expectedRoute = ["Birch Pharmacy", "Cedar Grocers", "Alder Market"];
  await expect.poll(() => fetchRoute(company)).toEqual([...expectedRoute, ...expectedRoute]);
});

test("a saved schedule plans the coming weeks, and an edit changes them", async ({
  company,
  openPhone,
}) => {
  const { page } = await openPhone(company.manager, { route: "/planner" });
  const nextWeekDate = getDateAfter(company, 7);
  const weekday = new Date(nextWeekDate).toLocaleDateString("en-US", {
    weekday: "short",
    timeZone: "UTC",
  });

  await pressButton(page, "Schedules");
  await pressButton(page, "New schedule");
  await page.getByLabel("Name", { exact: true }).fill("North loop");
  await page.getByRole("checkbox", { name: weekday }).click();
  await addAllClients(page);
  await pressButton(page, "Save schedule");
  await expect.poll(() => fetchRoute(company, getDateAfter(company, 28))).toEqual(CLIENT_NAMES);

  await pressButton(page, /North loop/);
  await pressButton(page, /Birch Pharmacy/);
  await pressButton(page, "Remove from schedule");
  await pressButton(page, "Save schedule");
  await pressButton(page, "Back");
  await pressButton(page, "Next week");

  await expect(
    page.getByRole("group", { name: "Remaining visits" }).getByText(CLIENT_NAME_PATTERN),
  ).toHaveText(["Alder Market", "Cedar Grocers"]);
});
