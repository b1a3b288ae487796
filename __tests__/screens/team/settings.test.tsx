import { screen } from "expo-router/testing-library";

import { buildClient } from "@/__tests__/support/client-records";
import { buildCompany, buildTerritory } from "@/__tests__/support/records";
import { advanceAppTime, renderApp } from "@/__tests__/support/render-app";
import { fillFields, pressButton } from "@/__tests__/support/user-actions";

const REGIONS = {
  currencies: [{ code: "USD", name: "US Dollar" }],
  timezones: [{ name: "UTC", offsetMinutes: 0 }],
};
const territory = buildTerritory({ name: "Évry" });

async function renderCompanyDetails(isFixed) {
  const handlers = { "GET /regions": REGIONS, "GET /companies/*/currency-status": { isFixed } };
  const app = await renderApp({ route: "/settings/company", role: "admin", handlers });
  await advanceAppTime(100);
  return app;
}

function renderTerritories(clients = []) {
  const records = { territories: [territory], clients };
  return renderApp({ route: "/territories", role: "admin", records });
}

test("only the changed company details are sent", async () => {
  const { server } = await renderCompanyDetails(false);
  await fillFields({ "Company name": "Southside Supply" });
  await pressButton("Save");
  expect(server.listRequests("PATCH /companies/*")[0].body).toEqual({ name: "Southside Supply" });
});

test("a fixed currency has no picker", async () => {
  await renderCompanyDetails(true);
  expect(screen.getByText(/Fixed, because amounts have been recorded/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Currency/ })).toBeNull();
});

test("a mileage rate accepts a decimal comma, and a cleared one is removed", async () => {
  const company = buildCompany({ mileageRates: [{ mode: "bicycle", ratePerKm: "0.1000" }] });
  const { server } = await renderApp({ route: "/settings/mileage", role: "admin", company });
  await fillFields({ Car: "0,415", Bicycle: "" });
  await pressButton("Save rates");
  const [{ body }] = server.listRequests("PATCH /companies/*");
  expect(body).toEqual({ mileageRates: [{ mode: "car", ratePerKm: "0.415" }] });
});

test("a mileage rate with five decimals is refused under its field", async () => {
  await renderApp({ route: "/settings/mileage", role: "admin" });
  await fillFields({ Car: "0.41555" });
  await pressButton("Save rates");
  expect(screen.getByText("Use at most 4 decimal places.")).toBeOnTheScreen();
});

test("the replaced invite code is shown", async () => {
  const { server, company } = await renderApp({ route: "/settings", role: "admin" });
  server.addRoute("POST /companies/*/invite-code", () => ({
    status: 200,
    body: server.records.put("companies", { ...company, inviteCode: "NEWC2345" }),
  }));
  await pressButton(/Replace invite code/);
  await pressButton("Replace code");
  expect(await screen.findByText("NEWC2345")).toBeOnTheScreen();
});

test("a new territory appears in the list", async () => {
  await renderTerritories();
  await pressButton("Add territory");
  await fillFields({ Name: "Harbour" });
  await pressButton("Save territory");
  expect(screen.getByRole("button", { name: /Harbour/ })).toBeOnTheScreen();
});

test("a territory name that differs only in case and accents is refused", async () => {
  await renderTerritories();
  await pressButton("Add territory");
  await fillFields({ Name: "EVRY" });
  await pressButton("Save territory");
  expect(screen.getByText("Another territory has this name.")).toBeOnTheScreen();
});

test("an unused territory is deleted", async () => {
  const { server } = await renderTerritories();
  await pressButton(/Évry/);
  await pressButton("Delete territory");
  expect(server.records.list("territories")).toEqual([]);
});

test("a territory with a client offers no deletion", async () => {
  await renderTerritories([buildClient({ territoryId: territory.id })]);
  await pressButton(/Évry/);
  expect(screen.getByText(/To delete it, first move/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Delete territory" })).toBeNull();
});
