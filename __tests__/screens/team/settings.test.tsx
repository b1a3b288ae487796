import { screen } from "expo-router/testing-library";

import { buildCompany } from "@/__tests__/support/records";
import { advanceAppTime, renderApp } from "@/__tests__/support/render-app";
import { fillFields, pressButton } from "@/__tests__/support/user-actions";

const REGIONS = {
  currencies: [{ code: "USD", name: "US Dollar" }],
  timezones: [{ name: "UTC", offsetMinutes: 0 }],
};

async function renderCompanyDetails(isFixed) {
  const handlers = { "GET /regions": REGIONS, "GET /companies/*/currency-status": { isFixed } };
  const app = await renderApp({ route: "/settings/company", role: "admin", handlers });
  await advanceAppTime(100);
  return app;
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

test("a mileage rate accepts a decimal comma", async () => {
  const { server } = await renderApp({ route: "/settings/mileage", role: "admin" });
  await fillFields({ Car: "0,415" });
  await pressButton("Save rates");
  const [{ body }] = server.listRequests("PATCH /companies/*");
  expect(body.mileageRates).toContainEqual({ mode: "car", ratePerKm: "0.415" });
});

test("a cleared mileage rate is removed", async () => {
  const company = buildCompany({ mileageRates: [{ mode: "bicycle", ratePerKm: "0.1000" }] });
  const { server } = await renderApp({ route: "/settings/mileage", role: "admin", company });
  await fillFields({ Bicycle: "" });
  await pressButton("Save rates");
  expect(server.listRequests("PATCH /companies/*")[0].body).toEqual({ mileageRates: [] });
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
