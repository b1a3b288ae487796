import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

import type { Client, Visit } from "@/types/entities";
import { createCompanyTime } from "@/utils/company-time";

import { requireData } from "./api";
import type { TestCompany, TestUser } from "./company";
import type { Phone } from "./phone";

/** Has the manager plan a visit for the rep, entered at `enteredAt` and for that date. */
export function planVisit(
  { record, manager, rep }: TestCompany,
  client: Client,
  enteredAt = new Date().toISOString(),
): Promise<Visit> {
  const plannedDate = createCompanyTime(record.utcOffsets).getDate(enteredAt);
  const body = { id: randomUUID(), memberId: rep.member.id, clientId: client.id, plannedDate };
  return requireData(manager.api.POST("/visits", { body, headers: { "X-Changed-At": enteredAt } }));
}

/** Returns the visits in the user's scope, in order of date and sequence. */
export async function fetchVisits(user: TestUser): Promise<Visit[]> {
  return (await requireData(user.api.GET("/visits"))).items.reverse();
}

/** Starts the next visit from Today, on a phone that is checked in. */
export async function startVisit({ page }: Phone, clientName: string): Promise<void> {
  await page.getByRole("button", { name: `Start visit to ${clientName}` }).click();
  await expect(page.getByRole("button", { name: "End visit" })).toBeVisible();
}

export async function addVisitPhoto({ page }: Phone): Promise<void> {
  await page.getByRole("button", { name: "Add photo" }).click();
  await page.getByRole("button", { name: "Take photo" }).click();
  await expect(page.getByRole("button", { name: "View Photo" })).toBeVisible();
}

export async function endVisit({ page }: Phone, outcome: string): Promise<void> {
  await page.getByRole("button", { name: "End visit" }).click();
  await page.getByRole("radio", { name: outcome }).click();
  await page.getByRole("button", { name: "Save outcome" }).click();
  await expect(page.getByRole("heading", { name: "Today", exact: true })).toBeVisible();
}
