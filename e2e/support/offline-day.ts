import { expect } from "@playwright/test";

import { INITIAL_POSITION } from "@/dev/preview/options";
import type { Visit } from "@/types/entities";
import { addDays, createCompanyTime } from "@/utils/company-time";

import { checkIn, checkOut } from "./attendance";
import { createClient, createProduct } from "./clients";
import { setPhoneTime } from "./clock";
import type { TestCompany } from "./company";
import { runDayEnd } from "./day-end";
import type { Phone } from "./phone";
import { addVisitPhoto, endVisit, fetchVisits, planVisit, startVisit } from "./visits";

/** The rep works the first two, and never gets to the third. */
const CLIENT_NAMES = ["Harbor Pharmacy", "Maple Street Market", "Northside Depot"] as const;
const PRODUCT_NAME = "Cold brew";

export interface OfflineDay {
  company: TestCompany;
  /** Yesterday, in company time. */
  date: string;
  /** Returns the instant of `time`, "HH:mm", on `date`. */
  getInstant(time: string): string;
  /** What the server held after its day end, before the phone reconnected. */
  visitsAtDayEnd: Visit[];
}

async function submitOrder({ page }: Phone, quantity: number): Promise<void> {
  await page.getByRole("button", { name: "New order" }).click();
  await page.getByRole("textbox", { name: `Quantity of ${PRODUCT_NAME}` }).fill(String(quantity));
  await page.keyboard.press("Tab");
  await page.getByRole("button", { name: "Submit order" }).click();
  await expect(page.getByRole("button", { name: "End visit" })).toBeVisible();
}

async function recordWork(phone: Phone, clientName: string, quantity: number): Promise<void> {
  await startVisit(phone, clientName);
  await addVisitPhoto(phone);
  await submitOrder(phone, quantity);
  await phone.page.getByRole("textbox", { name: "Notes" }).fill(`Notes on ${clientName}`);
  await expect(phone.page.getByText("Saved", { exact: true })).toBeVisible();
}

async function planDay(company: TestCompany, enteredAt: string): Promise<void> {
  const { lat, lng } = INITIAL_POSITION;
  await createProduct(company.admin, { name: PRODUCT_NAME, unitPrice: "50.00", taxPct: "5" });
  for (const name of CLIENT_NAMES) {
    await planVisit(company, await createClient(company.admin, { name, lat, lng }), enteredAt);
  }
}

/**
 * Works yesterday from 09:00 to 17:30 with no network, and restarts the app during the second
 * visit. The server then ends that day, and the phone reconnects today. `phone` is signed out.
 */
export async function workOfflineDay(company: TestCompany, phone: Phone): Promise<OfflineDay> {
  const { page } = phone;
  const companyTime = createCompanyTime(company.record.utcOffsets);
  const date = addDays(companyTime.getDate(Date.now()), -1);
  const getInstant = (time: string): string => companyTime.toInstant(date, time);
  const setTime = (time: string): Promise<void> => setPhoneTime(phone, getInstant(time));
  await planDay(company, getInstant("08:00"));

  await setTime("09:00");
  await phone.signIn(company.rep);
  await expect(page.getByText(CLIENT_NAMES[0])).toBeVisible();
  await phone.setAirplaneMode(true);
  await checkIn(phone);

  await setTime("10:00");
  await recordWork(phone, CLIENT_NAMES[0], 10);
  await setTime("10:25");
  await endVisit(phone, "Ordered");

  await setTime("14:00");
  await recordWork(phone, CLIENT_NAMES[1], 4);
  await setTime("14:40");
  await phone.restart();
  await page.getByRole("button", { name: `Continue visit to ${CLIENT_NAMES[1]}` }).click();
  await endVisit(phone, "Ordered");

  await setTime("17:30");
  await checkOut(phone);
  await runDayEnd(company);
  const visitsAtDayEnd = await fetchVisits(company.manager);

  await setPhoneTime(phone, new Date().toISOString());
  await phone.restart();
  await expect(page.getByText(/5 records waiting/)).toBeVisible();
  await phone.setAirplaneMode(false);
  await expect(page.getByText(/waiting to sync|couldn't be sent/)).toBeHidden();
  return { company, date, getInstant, visitsAtDayEnd };
}
