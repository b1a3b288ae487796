import { INITIAL_POSITION } from "@/dev/preview/options";

import { createClient, fetchClients } from "./support/clients";
import { expect, test } from "./support/fixtures";

const { lat, lng } = INITIAL_POSITION;

test("a rep finds a client offline after a restart, ignoring case and accents", async ({
  company,
  openPhone,
}) => {
  await createClient(company.admin, { name: "Épicerie Étoile" });
  await createClient(company.admin, { name: "Corner Basket" });
  const phone = await openPhone(company.rep, { route: "/clients" });
  const { page } = phone;
  await expect(page.getByText("2 clients")).toBeVisible();

  await phone.setAirplaneMode(true);
  await phone.restart("/clients");
  await page.getByRole("searchbox").fill("EPICERIE eto");

  await expect(page.getByText("1 client", { exact: true })).toBeVisible();
  await page.getByRole("button", { name: "Épicerie Étoile" }).click();
  await expect(page.getByRole("heading", { name: "Épicerie Étoile" })).toBeVisible();
});

test("a client that a rep adds offline reaches the manager, who approves it", async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.rep, {
    route: "/clients",
    location: { permission: "precise" },
  });
  const { page } = phone;
  await expect(page.getByText("No clients yet")).toBeVisible();
  await phone.setAirplaneMode(true);

  await page.getByRole("button", { name: "Add a client" }).click();
  await page.getByLabel("Name", { exact: true }).fill("Casa Verde");
  await page.getByRole("button", { name: "I'm here" }).click();
  await expect(page.getByRole("button", { name: "Move pin", exact: true })).toBeVisible();
  await page.getByRole("button", { name: "Save client" }).click();
  await expect(page.getByRole("heading", { name: "Casa Verde" })).toBeVisible();
  await expect(page.getByText("Not sent yet").filter({ visible: true })).toBeVisible();
  await phone.setAirplaneMode(false);

  const managerPage = (await openPhone(company.manager)).page;
  await expect(managerPage.getByRole("img", { name: "1 waiting" })).toBeVisible();
  await managerPage.getByRole("tab", { name: "Approvals" }).click();
  await managerPage.getByRole("tab", { name: "New clients" }).click();
  await managerPage.getByRole("button", { name: "Approve Casa Verde" }).click();

  await expect(managerPage.getByText("No new clients to review")).toBeVisible();
  await expect(page.getByText("Waiting for a manager's review")).toBeHidden();
  expect(await fetchClients(company.rep)).toMatchObject([{ status: "approved", lat, lng }]);
});

test("a manager rejects several new clients at once", async ({ company, openPhone }) => {
  await createClient(company.rep, { name: "Casa Verde" });
  await createClient(company.rep, { name: "Elm Grocers" });
  const { page } = await openPhone(company.manager, { route: "/approvals?section=clients" });

  await page.getByRole("button", { name: "Select several" }).click();
  await page.getByRole("button", { name: "Select all" }).click();
  await page.getByRole("button", { name: "Reject selected" }).click();
  await page.getByRole("button", { name: "Reject and archive" }).click();

  const rejected = { status: "rejected", archived: true };
  await expect.poll(() => fetchClients(company.admin)).toMatchObject([rejected, rejected]);
});

test("the address field suggests a stored address", async ({ company, openPhone }) => {
  await createClient(company.admin, { address: "12 Rue de l'Église" });
  const { page } = await openPhone(company.manager, { route: "/clients/new" });

  await page.getByLabel("Address").fill("eglise");
  await page.getByRole("button", { name: "Use 12 Rue de l'Église" }).click();

  await expect(page.getByLabel("Address")).toHaveValue("12 Rue de l'Église");
});

test("a rep sets a missing pin by tapping the map", async ({ company, openPhone }) => {
  const client = await createClient(company.admin);
  const { page } = await openPhone(company.rep, {
    route: `/clients/${client.id}`,
    location: { permission: "precise" },
  });

  await page.getByRole("button", { name: "Set pin" }).click();
  await page.getByRole("dialog").click();
  await page.getByRole("button", { name: "Use this pin" }).click();

  await expect
    .poll(() => fetchClients(company.admin))
    .toMatchObject([{ lat: expect.closeTo(lat, 2), lng: expect.closeTo(lng, 2) }]);
});

test("a client's marker on the map opens the client", async ({ company, openPhone }) => {
  await createClient(company.admin, { name: "Elm Grocers", address: "4 Elm Street", lat, lng });
  const { page } = await openPhone(company.manager, { route: "/all-clients" });

  await page.getByRole("button", { name: "Show on map" }).click();
  await page.getByRole("button", { name: "Elm Grocers", exact: true }).click();
  await page.getByText("4 Elm Street").click();

  await expect(page.getByRole("heading", { name: "Elm Grocers" })).toBeVisible();
});
