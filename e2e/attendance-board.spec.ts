import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { INITIAL_POSITION } from "@/dev/preview/options";
import { addDays, createCompanyTime } from "@/utils/company-time";

import { requireData } from "./support/api";
import type { TestCompany } from "./support/company";
import { runDayEnd } from "./support/day-end";
import { expect, test } from "./support/fixtures";

/** Leaves the rep's session of yesterday open, with a check-in at 09:00 and a last ping at 16:45. */
async function createOpenSession({ record, rep }: TestCompany): Promise<void> {
  const { getDate, toInstant } = createCompanyTime(record.utcOffsets);
  const yesterday = addDays(getDate(Date.now()), -1);
  const { lat, lng, accuracyM } = INITIAL_POSITION;
  const checkInAt = toInstant(yesterday, "09:00");
  const { id: attendanceId } = await requireData(
    rep.api.POST("/attendance", {
      body: {
        id: randomUUID(),
        checkInAt,
        checkInLat: lat,
        checkInLng: lng,
        checkInAccuracyM: accuracyM,
      },
    }),
  );
  const pings = ["12:00", "16:45"].map((time) => ({
    ...INITIAL_POSITION,
    attendanceId,
    at: toInstant(yesterday, time),
  }));
  await requireData(rep.api.POST("/pings", { body: { pings } }));
}

async function openYesterday(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("button", { name: /Attendance Board/ }).click();
  await page.getByRole("radiogroup", { name: "Day" }).getByRole("radio").nth(-2).click();
}

async function pickTime(page: Page, label: string, time: string): Promise<void> {
  await page.getByRole("button", { name: new RegExp(`^${label}:`) }).click();
  await page.getByRole("textbox", { name: "HH:mm" }).fill(time);
  await page.getByRole("button", { name: "Done" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("acceptance 11: a session still open at day end is auto-closed at the last ping", async ({
  company,
  openPhone,
}) => {
  await createOpenSession(company);
  const { page } = await openPhone(company.manager);
  await openYesterday(page);
  const row = page.getByRole("button", { name: /Rita Okafor/ });
  await expect(row).toContainText("From 9:00 AM");

  await runDayEnd(company);

  await expect(row).toContainText("Auto-closed");
  await expect(row).toContainText("9:00 AM to 4:45 PM");
  await expect(row).toContainText("7.75 h");
});

test("a manager corrects a day with a reason, and the rep sees it", async ({
  company,
  openPhone,
}) => {
  await createOpenSession(company);
  await runDayEnd(company);
  const { page } = await openPhone(company.manager);
  await openYesterday(page);
  await page.getByRole("button", { name: /Rita Okafor/ }).click();
  await page.getByRole("button", { name: "Correct times" }).click();

  await pickTime(page, "Check-out", "17:30");
  await page.getByRole("button", { name: "Save correction" }).click();
  await expect(page.getByText("Enter a reason.")).toBeVisible();
  await page.getByRole("textbox", { name: "Reason" }).fill("Forgot to check out");
  await page.getByRole("button", { name: "Save correction" }).click();

  await expect(page.getByText("Corrected by Miguel Santos")).toBeVisible();
  const { page: repPage } = await openPhone(company.rep, { route: "/my-attendance" });
  await repPage.getByRole("button", { name: /8\.50 h/ }).click();
  await expect(repPage.getByText("Forgot to check out")).toBeVisible();
  await expect(repPage.getByText("Before: 9:00 AM to 4:45 PM")).toBeVisible();
});

test("a manager adds a forgotten day", async ({ company, openPhone }) => {
  const { page } = await openPhone(company.manager);
  await openYesterday(page);

  await page.getByRole("button", { name: "Add a day" }).click();
  await page.getByRole("button", { name: /^Rep:/ }).click();
  await page.getByRole("radio", { name: "Rita Okafor" }).click();
  await pickTime(page, "Check-in", "08:00");
  await pickTime(page, "Check-out", "12:15");
  await page.getByRole("textbox", { name: "Reason" }).fill("Phone was out of battery");
  await page.getByRole("button", { name: "Add day" }).click();

  await expect(page.getByRole("button", { name: /Rita Okafor/ })).toContainText("4.25 h");
  await expect
    .poll(async () => (await requireData(company.rep.api.GET("/attendance"))).items)
    .toMatchObject([{ status: "corrected", hoursWorked: 4.25 }]);
});
