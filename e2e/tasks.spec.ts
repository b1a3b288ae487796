import { randomUUID } from "node:crypto";

import type { Locator } from "@playwright/test";

import type { Task, UpdatePayload } from "@/types/entities";
import { addDays, createCompanyTime, DAY_MS } from "@/utils/company-time";

import { requireData } from "./support/api";
import type { TestCompany } from "./support/company";
import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/phone";

const TITLE = "Collect the contract";

function getButton({ page }: Phone, name: string | RegExp): Locator {
  return page.getByRole("button", { name });
}

function getText({ page }: Phone, text: string): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

function createTask({ manager, rep }: TestCompany): Promise<Task> {
  const due = new Date(Date.now() + DAY_MS).toISOString();
  const body = { id: randomUUID(), title: TITLE, assigneeId: rep.member.id, due };
  return requireData(manager.api.POST("/tasks", { body }));
}

function updateTask(
  { manager }: TestCompany,
  { id }: Task,
  body: UpdatePayload<"tasks">,
): Promise<Task> {
  return requireData(manager.api.PATCH("/tasks/{id}", { params: { path: { id } }, body }));
}

function fetchTask({ manager }: TestCompany, { id }: Task): Promise<Task> {
  return requireData(manager.api.GET("/tasks/{id}", { params: { path: { id } } }));
}

async function sendComment(phone: Phone, text: string): Promise<void> {
  const input = phone.page.getByRole("textbox", { name: "Comment" });
  await input.fill(text);
  await getButton(phone, "Send comment").click();
  await expect(input).toHaveValue("");
}

async function openTaskOffline(phone: Phone): Promise<Phone> {
  await getButton(phone, TITLE).click();
  await expect(phone.page.getByRole("heading", { name: TITLE })).toBeVisible();
  await phone.setAirplaneMode(true);
  return phone;
}

test("acceptance 10: an open task that was due yesterday is overdue for both users", async ({
  company,
  openPhone,
}) => {
  const yesterday = addDays(createCompanyTime(company.record.utcOffsets).getDate(Date.now()), -1);
  const repPhone = await openPhone(company.rep, { route: "/today" });
  const managerPhone = await openPhone(company.manager, { route: "/tasks" });
  const { page } = managerPhone;

  await getButton(managerPhone, "New task").click();
  await page.getByRole("textbox", { name: "Title" }).fill(TITLE);
  await getButton(managerPhone, /^Assign to/).click();
  await page.getByRole("radio", { name: company.rep.name }).click();
  await getButton(managerPhone, /^Due date/).click();
  await page.getByLabel("YYYY-MM-DD").fill(yesterday);
  await getButton(managerPhone, /^Done$/).click();
  await getButton(managerPhone, "Assign task").click();

  for (const phone of [managerPhone, repPhone]) {
    await expect(getButton(phone, TITLE)).toContainText("Due yesterday");
    await expect(getButton(phone, TITLE)).toContainText("Overdue");
  }
});

test("comments written offline by two people both survive", async ({ company, openPhone }) => {
  await createTask(company);
  const repPhone = await openTaskOffline(await openPhone(company.rep, { route: "/tasks" }));
  const managerPhone = await openTaskOffline(await openPhone(company.manager, { route: "/tasks" }));
  await getButton(repPhone, "Add photo").click();
  await getButton(repPhone, "Take photo").click();
  await expect(getButton(repPhone, "View New photo")).toBeVisible();
  await sendComment(repPhone, "The shop is closed");
  await sendComment(managerPhone, "Ask for Dana");

  await managerPhone.setAirplaneMode(false);
  await repPhone.setAirplaneMode(false);

  for (const phone of [repPhone, managerPhone]) {
    await expect(getText(phone, "The shop is closed")).toBeVisible();
    await expect(getText(phone, "Ask for Dana")).toBeVisible();
    await expect(getButton(phone, "View Photo")).toBeVisible();
    await expect(getText(phone, "Waiting to send")).toHaveCount(0);
  }
});

test("a cancellation beats an offline done, and the rep is told", async ({
  company,
  openPhone,
}) => {
  const task = await createTask(company);
  const phone = await openTaskOffline(await openPhone(company.rep, { route: "/tasks" }));
  await updateTask(company, task, { status: "cancelled" });
  await getButton(phone, "Mark as done").click();
  await expect(getText(phone, "Done")).toBeVisible();

  await phone.setAirplaneMode(false);

  await expect(phone.page.getByText(/Your manager marked this as cancelled/).last()).toBeVisible();
  await expect(getText(phone, "Cancelled")).toBeVisible();
  expect((await fetchTask(company, task)).status).toBe("cancelled");
});

test("an offline comment reaches a task that was reassigned meanwhile", async ({
  company,
  openPhone,
}) => {
  const task = await createTask(company);
  const phone = await openTaskOffline(await openPhone(company.rep, { route: "/tasks" }));
  await updateTask(company, task, { assigneeId: company.manager.member.id });
  await getButton(phone, "Start task").click();
  await sendComment(phone, "Dana signs on Friday");

  await phone.setAirplaneMode(false);

  await expect
    .poll(async () => (await fetchTask(company, task)).comments.map(({ text }) => text))
    .toEqual(["Dana signs on Friday"]);
});

test("a new task raises an alert, whose press opens the task and clears the bell", async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.rep, { route: "/today" });
  await getButton(phone, "Notifications").click();
  await getButton(phone, "Turn on").click();
  await getButton(phone, "Back").click();

  await createTask(company);

  await expect(getButton(phone, "Notifications, 1 unread")).toBeVisible();
  await phone.page.waitForFunction(
    () => window.previewPhone.adapters.notifications.state.getState().alerts.length === 1,
  );
  await phone.page.evaluate(() => {
    const { notifications } = window.previewPhone.adapters;
    notifications.state.getState().alerts.forEach(notifications.pressAlert);
  });
  await expect(phone.page.getByRole("heading", { name: TITLE })).toBeVisible();
  await getButton(phone, "Back").click();
  await expect(getButton(phone, /^Notifications$/)).toBeVisible();
});

test("deactivating a rep hands their open task to the chosen colleague", async ({
  company,
  openPhone,
}) => {
  const task = await createTask(company);
  const phone = await openPhone(company.admin, { route: `/team/${company.rep.member.id}` });

  await getButton(phone, /^Deactivate/).click();
  await getButton(phone, /^Hand their work to/).click();
  await phone.page.getByRole("radio", { name: company.manager.name }).click();
  await getButton(phone, /^Deactivate$/)
    .last()
    .click();

  await expect(getText(phone, `${company.rep.name} deactivated`)).toBeVisible();
  expect((await fetchTask(company, task)).assigneeId).toBe(company.manager.member.id);
});
