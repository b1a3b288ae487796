import { randomUUID } from "node:crypto";

import { INITIAL_POSITION } from "@/dev/preview/options";
import type { Attendance } from "@/types/entities";
import { MINUTE_MS } from "@/utils/company-time";

import { requireData } from "./support/api";
import { createClient, createProduct } from "./support/clients";
import type { TestUser } from "./support/company";
import { expect, test } from "./support/fixtures";
import { fillField, pressButton } from "./support/forms";
import { createOrder, fetchOrders } from "./support/orders";
import { planVisit } from "./support/visits";

const { lat, lng } = INITIAL_POSITION;

function getInstant(nowMs: number, ageMinutes: number): string {
  return new Date(nowMs - ageMinutes * MINUTE_MS).toISOString();
}

function createCheckIn(rep: TestUser, checkInAt: string): Promise<Attendance> {
  const position = { checkInLat: lat, checkInLng: lng, checkInAccuracyM: 10, checkInMocked: false };
  const body = { id: randomUUID(), checkInAt, ...position };
  return requireData(rep.api.POST("/attendance", { body }));
}

test("a manager sets a target, and the rep's offline order counts on both phones", async ({
  company,
  openPhone,
}) => {
  await createClient(company.admin);
  await createProduct(company.admin);
  const { page: managerPage } = await openPhone(company.manager, { route: "/leaderboard" });
  await pressButton(managerPage, "Set team targets");
  await fillField(managerPage, "Order value target", "840");
  await pressButton(managerPage, "Save targets");
  await expect(managerPage.getByRole("button", { name: /Rita Okafor.*0% of/ })).toBeVisible();

  const repPhone = await openPhone(company.rep, { route: "/today" });
  const { page } = repPhone;
  const meter = page.getByRole("group", { name: "Order value" });
  await expect(meter).toContainText("840");
  await repPhone.setAirplaneMode(true);
  await page.getByRole("tab", { name: "Orders" }).click();
  await pressButton(page, "New order");
  await page.getByRole("radio", { name: "Corner Basket" }).click();
  await page.getByLabel("Quantity of Cold brew").fill("4");
  await pressButton(page, "Submit order");
  await page.getByRole("tab", { name: "Today" }).click();
  await expect(meter).toContainText("25%");

  await repPhone.setAirplaneMode(false);
  await expect.poll(() => fetchOrders(company.manager)).toHaveLength(1);
  await pressButton(managerPage, /Rita Okafor/);
  await expect(managerPage.getByRole("group", { name: "Order value", exact: true })).toContainText(
    "25%",
  );
});

test("a rep with a plan needs attention until they check in", async ({ company, openPhone }) => {
  await planVisit(company, await createClient(company.admin));
  const phone = await openPhone(company.manager, { route: "/reports" });
  const { page } = phone;

  await pressButton(page, /Needs attention/);
  await pressButton(page, /Rita Okafor.*1 visit planned today/);
  await expect(page.getByRole("tab", { name: "Planner", selected: true })).toBeVisible();
  await expect(page.getByRole("button", { name: /Corner Basket/ }).first()).toBeVisible();

  await createCheckIn(company.rep, new Date().toISOString());
  await phone.navigate("/attention");
  await expect(page.getByText("Nothing needs attention").filter({ visible: true })).toBeVisible();
});

test("a rep's day shows travel, a gap in tracking and an order", async ({ company, openPhone }) => {
  const { admin, rep } = company;
  const nowMs = Date.now();
  const session = await createCheckIn(rep, getInstant(nowMs, 60));
  const pings = [59, 55, 50, 5, 1].map((ageMinutes, index) => ({
    attendanceId: session.id,
    at: getInstant(nowMs, ageMinutes),
    lat: lat + index * 0.005,
    lng,
    accuracyM: 10,
    mocked: false,
  }));
  await requireData(rep.api.POST("/pings", { body: { pings } }));
  await createOrder(rep, await createClient(admin), await createProduct(admin));
  const { page } = await openPhone(company.manager, { route: "/live-map" });

  await pressButton(page, /^Pin of Rita Okafor/);
  await pressButton(page, "Timeline");

  await expect(page.getByRole("group", { name: "Timeline" })).toContainText(
    /Checked in.*Travelled 1\.1 km.*No tracking for 45 min.*Travelled 0\.6 km.*Order of \D*210\.00/,
  );
});
