import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { requireData } from "./support/api";
import { createClient } from "./support/clients";
import type { TestCompany } from "./support/company";
import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/phone";
import { planVisit } from "./support/visits";

const POSITION = { lat: 40.7, lng: -73.95, accuracyM: 10 };

/** Plans four visits for the rep, who completes three. A colleague has one more planned. */
async function recordVisits(company: TestCompany): Promise<void> {
  const { api } = company.rep;
  const client = await createClient(company.admin, { name: "Épicerie Étoile" });
  const colleague = await company.addMember("Lena Meyer", { managerId: company.manager.member.id });
  await planVisit({ ...company, rep: colleague }, client);
  await planVisit(company, client);
  const checkIn = { checkInLat: POSITION.lat, checkInLng: POSITION.lng, checkInMocked: false };
  const checkInAt = new Date().toISOString();
  await requireData(api.POST("/attendance", { body: { id: randomUUID(), checkInAt, ...checkIn } }));
  for (let index = 0; index < 3; index += 1) {
    const params = { path: { id: (await planVisit(company, client)).id } };
    const at = new Date().toISOString();
    const start = { at, ...POSITION, mocked: false };
    await requireData(api.PATCH("/visits/{id}", { params, body: { start } }));
    const body = { endAt: at, outcome: "no_order" } as const;
    await requireData(api.POST("/visits/{id}/end", { params, body }));
  }
}

async function chooseRep(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name: "All reps" }).click();
  await page.getByRole("radio", { name }).click();
}

function listStorageKeys({ page }: Phone): Promise<readonly string[]> {
  return page.evaluate(() => window.previewPhone.adapters.storage.getAllKeys());
}

test.beforeEach(({ company }) => recordVisits(company));

test("acceptance 12: 4 planned and 3 completed visits of a selected rep show 75% completion", async ({
  company,
  openPhone,
}) => {
  const { page } = await openPhone(company.manager);
  await page.getByRole("tab", { name: "Reports" }).click();
  const chart = page.getByRole("group", { name: "Visits done chart" });
  await expect(chart).toContainText("Visits: 3 of 5");

  await chooseRep(page, company.rep.name);

  await expect(chart).toContainText("Visits: 3 of 4");
  await expect(chart).toContainText("75% done");
  await expect(chart.getByRole("img")).toHaveAccessibleName(/: 3 of 4$/);
  await expect(chart.locator("canvas")).toBeVisible();
});

test("a touch on a chart shows that day's value", async ({ company, openPhone }) => {
  const { page } = await openPhone(company.manager, { route: "/reports" });
  const plot = page.getByTestId("Visits: 3 of 5 plot");
  const { width } = (await plot.boundingBox())!;

  await plot.click({ position: { x: width - 10, y: 50 } });

  await expect(page.getByText(/^\w{3} · 3 of 5$/)).toBeVisible();
});

test("a figure opens its records, and a record its visit", async ({ company, openPhone }) => {
  const { page } = await openPhone(company.manager, { route: "/reports" });
  await chooseRep(page, company.rep.name);

  await page.getByRole("button", { name: "Visits done: details" }).click();

  const rows = page.getByRole("button", { name: /Épicerie Étoile/ });
  await expect(rows).toHaveCount(4);
  await rows.first().click();
  await expect(page).toHaveURL(/\/visits\/[0-9a-f-]{36}/);
});

test("an export holds the selected rep's visits", async ({ company, openPhone }) => {
  const { page } = await openPhone(company.manager, { route: "/reports" });
  await chooseRep(page, company.rep.name);

  await page.getByRole("button", { name: "Export", exact: true }).click();
  await page.getByRole("button", { name: "Export visits" }).click();

  const sharedText = await page.waitForFunction(
    () => window.previewPhone.adapters.sharing.state.getState().files[0]?.text,
  );
  const [, ...lines] = (await sharedText.jsonValue())!.trim().split("\r\n");
  expect(lines.map((line) => line.split(",").slice(1, 5))).toEqual(
    ["planned", "completed", "completed", "completed"].map((status) => [
      company.rep.name,
      "Épicerie Étoile",
      "yes",
      status,
    ]),
  );
});

test("a report opens offline after a restart, with its age", async ({ company, openPhone }) => {
  const phone = await openPhone(company.manager, { route: "/reports" });
  await expect
    .poll(() => listStorageKeys(phone))
    .toContainEqual(expect.stringContaining('"summary"'));

  await phone.setAirplaneMode(true);
  await phone.restart("/reports");

  await expect(phone.page.getByText("Offline. Updated just now")).toBeVisible();
  await expect(phone.page.getByText("Visits: 3 of 5")).toBeVisible();
});
