import { expect } from "@playwright/test";

import type { Attendance } from "@/types/entities";

import { requireData } from "./api";
import type { TestUser } from "./company";
import type { Phone } from "./phone";

/** Checks in from Today on a phone that already allows precise location. */
export async function checkIn({ page }: Phone): Promise<void> {
  await page.getByRole("button", { name: "Check in", exact: true }).click();
  await expect(page.getByText(/^Checked in at/)).toBeVisible();
}

export async function checkOut({ page }: Phone): Promise<void> {
  await page.getByRole("button", { name: "Check out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Check out" }).click();
  await expect(page.getByText(/^Checked out at/)).toBeVisible();
}

export async function listAttendance(user: TestUser): Promise<Attendance[]> {
  return (await requireData(user.api.GET("/attendance"))).items;
}
