import { addDays, createCompanyTime } from "@/utils/company-time";

import { requireData } from "./support/api";
import { checkIn, checkOut, listAttendance } from "./support/attendance";
import { setPhoneTime } from "./support/clock";
import { expect, test } from "./support/fixtures";

const ALLOWED_LOCATION = { permission: "precise" } as const;

test("acceptance 3: with location denied, Check in offers settings and creates no record", async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.rep, { location: { promptAnswer: "denied" } });
  const { page } = phone;

  await page.getByRole("button", { name: "Check in", exact: true }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await expect(page.getByRole("dialog")).toContainText("Attendance needs your location");
  await page.getByRole("button", { name: "Open settings" }).click();

  expect((await phone.getLocationState()).openedSettings).toBe("app");
  await expect(page.getByText("Not checked in")).toBeVisible();
  expect(await listAttendance(company.rep)).toEqual([]);
});

test("acceptance 4: a day from 09:00 to 17:30 shows 8.50 hours", async ({ company, openPhone }) => {
  const companyTime = createCompanyTime(company.record.utcOffsets);
  const yesterday = addDays(companyTime.getDate(Date.now()), -1);
  const phone = await openPhone(undefined, { location: ALLOWED_LOCATION });
  await setPhoneTime(phone, companyTime.toInstant(yesterday, "09:00"));
  await phone.signIn(company.rep);
  await checkIn(phone);
  await expect(phone.page.getByText(/^Checked in at 0?9:00/)).toBeVisible();
  await expect.poll(() => listAttendance(company.rep)).toHaveLength(1);

  await setPhoneTime(phone, companyTime.toInstant(yesterday, "17:30"));
  await phone.restart();
  await checkOut(phone);

  await expect(phone.page.getByRole("group", { name: "Hours today" })).toContainText("8.50");
  await expect
    .poll(() => listAttendance(company.rep))
    .toMatchObject([{ date: yesterday, status: "closed", hoursWorked: 8.5 }]);
});

test("an offline check-in survives a restart and reaches the manager with its pings", async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.rep, { location: ALLOWED_LOCATION });
  const { page } = phone;
  await expect(page.getByText("Not checked in")).toBeVisible();
  await phone.setAirplaneMode(true);
  await checkIn(phone);

  await phone.restart();
  await expect(page.getByText("Sharing your location until you check out")).toBeVisible();
  await expect(page.getByText(/1 record waiting/)).toBeVisible();
  expect(await listAttendance(company.manager)).toEqual([]);

  await phone.setPosition({ lat: 40.7, lng: -73.99 });
  await phone.setAirplaneMode(false);
  await expect(page.getByText(/record waiting/)).toBeHidden();
  await expect
    .poll(async () => (await requireData(company.manager.api.GET("/live-positions"))).items)
    .toMatchObject([{ memberId: company.rep.member.id, lat: 40.7, lng: -73.99 }]);
});
