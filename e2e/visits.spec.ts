import { computeDestinationPoint } from "geolib";

import { INITIAL_POSITION } from "@/dev/preview/options";
import type { Schemas, Visit } from "@/types/entities";

import { requireData } from "./support/api";
import { checkIn } from "./support/attendance";
import { createClient } from "./support/clients";
import type { TestCompany } from "./support/company";
import { expect, test as baseTest } from "./support/fixtures";
import type { Phone } from "./support/phone";
import { addVisitPhoto, endVisit, fetchVisits, planVisit, startVisit } from "./support/visits";

const MEAN_EARTH_RADIUS_M = 6_371_000;
const CLIENT_NAME = "Maple Street Market";
const PIN = { lat: INITIAL_POSITION.lat, lng: INITIAL_POSITION.lng };

/** `phone` is the rep's: checked in, at the client's pin, and with `visit` on Today. */
const test = baseTest.extend<{ visit: Visit; phone: Phone }>({
  visit: async ({ company }, use) => {
    const client = await createClient(company.admin, { name: CLIENT_NAME, ...PIN });
    await use(await planVisit(company, client));
  },
  phone: async ({ company, visit, openPhone }, use) => {
    const phone = await openPhone(company.rep, { location: { permission: "precise" } });
    await expect(phone.page.getByText(visit.clientName)).toBeVisible();
    await checkIn(phone);
    await use(phone);
  },
});

function changePlan(
  { manager }: TestCompany,
  { id }: Visit,
  body: Schemas["VisitUpdate"],
): Promise<Visit> {
  return requireData(manager.api.PATCH("/visits/{id}", { params: { path: { id } }, body }));
}

async function workVisitOffline(phone: Phone): Promise<void> {
  await phone.setAirplaneMode(true);
  await startVisit(phone, CLIENT_NAME);
  await phone.page.getByRole("textbox", { name: "Notes" }).fill("Cooler moved");
  await addVisitPhoto(phone);
  await endVisit(phone, "No order");
}

const RECORDED_WORK = {
  notes: "Cooler moved",
  photoUrls: [expect.any(String)],
  outcome: "no_order",
};

test("acceptance 6: a visit started 500 m from the pin starts and is marked off-site", async ({
  company,
  phone,
}) => {
  const { latitude, longitude } = computeDestinationPoint(PIN, 500, 0, MEAN_EARTH_RADIUS_M);
  await phone.setPosition({ lat: latitude, lng: longitude });

  await startVisit(phone, CLIENT_NAME);

  await expect(phone.page.getByText(/^Started .* · 500 m away$/)).toBeVisible();
  await expect(phone.page.getByText("Off-site").last()).toBeVisible();
  await expect
    .poll(() => fetchVisits(company.manager))
    .toMatchObject([{ status: "in_progress", isOffSite: true, startDistanceM: 500 }]);
});

test("the manager opens the current visit from the Live Map", async ({
  company,
  phone,
  openPhone,
}) => {
  await startVisit(phone, CLIENT_NAME);
  await addVisitPhoto(phone);
  const { page } = await openPhone(company.manager);

  await page
    .getByRole("button", { name: new RegExp(company.rep.name) })
    .last()
    .click();
  await page.getByRole("button", { name: `At ${CLIENT_NAME}` }).click();

  await expect(page.getByText(`Retailer · ${company.rep.name}`)).toBeVisible();
  await expect(page.getByRole("button", { name: "View Photo" })).toBeVisible();
});

test("notes typed just before an app kill are sent with the visit", async ({ company, phone }) => {
  await startVisit(phone, CLIENT_NAME);
  await phone.page.getByRole("textbox", { name: "Notes" }).fill("Cooler moved");
  await expect(phone.page.getByText("Saved", { exact: true })).toBeVisible();

  await phone.restart();
  await phone.page.getByRole("button", { name: `Continue visit to ${CLIENT_NAME}` }).click();
  await endVisit(phone, "Closed");

  await expect.poll(() => fetchVisits(company.manager)).toMatchObject([{ notes: "Cooler moved" }]);
});

test("a cancellation wins over offline work, keeps it, and the rep is told", async ({
  company,
  visit,
  phone,
}) => {
  await workVisitOffline(phone);
  await changePlan(company, visit, { status: "cancelled" });

  await phone.setAirplaneMode(false);

  await expect
    .poll(() => fetchVisits(company.manager))
    .toMatchObject([{ status: "cancelled", ...RECORDED_WORK }]);
  await phone.navigate("/sync");
  await expect(phone.page.getByText(/Your manager marked this as cancelled/).first()).toBeVisible();
});

test("offline work on a reassigned visit becomes the rep's unplanned visit", async ({
  company,
  visit,
  phone,
}) => {
  await workVisitOffline(phone);
  await changePlan(company, visit, { memberId: company.manager.member.id });

  await phone.setAirplaneMode(false);

  await expect
    .poll(() => fetchVisits(company.rep))
    .toMatchObject([{ isUnplanned: true, status: "completed", ...RECORDED_WORK }]);
  await expect(phone.page.getByRole("button", { name: CLIENT_NAME })).toHaveText(/Unplanned/);
});
