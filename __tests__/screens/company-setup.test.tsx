import { screen } from "expo-router/testing-library";

import { buildCompany, buildMember } from "@/__tests__/support/records";
import { advanceAppTime, renderApp } from "@/__tests__/support/render-app";
import { fillFields, pressButton } from "@/__tests__/support/user-actions";

jest.mock("expo-localization", () => ({
  useLocales: () => [{ languageTag: "en-IN" }],
  useCalendars: () => [{ timeZone: "Asia/Kolkata", uses24hourClock: true }],
}));

const REGIONS = {
  currencies: [
    { code: "EUR", name: "Euro" },
    { code: "INR", name: "Indian Rupee" },
  ],
  timezones: [{ name: "Asia/Kolkata", offsetMinutes: 330 }],
};

async function renderWithoutCompany(role) {
  const member = buildMember({ role });
  const me = { account: { id: "account", email: member.email }, member, company: buildCompany() };
  const handlers = { "GET /regions": REGIONS, "POST /companies": me, "POST /companies/join": me };
  const prepare = ({ adapters }) => jest.spyOn(adapters, "getCurrencyCode").mockReturnValue("INR");
  return renderApp({ hasCompany: false, member, handlers, prepare });
}

async function createCompany() {
  const app = await renderWithoutCompany("admin");
  await pressButton(/Create a company/);
  await advanceAppTime(100);
  await fillFields({ "Company name": " Spice Route " });
  await pressButton("Create company");
  return app;
}

test("a company is created with the phone's currency and timezone", async () => {
  const { server } = await createCompany();
  const [{ body }] = server.listRequests("POST /companies");
  expect(body).toEqual({ name: "Spice Route", currency: "INR", timezone: "Asia/Kolkata" });
});

test("the owner of a new company lands on the Live Map", async () => {
  await createCompany();
  expect(screen).toHavePathname("/live-map");
});

test("Retry loads the currencies after a lost request", async () => {
  const { server } = await renderWithoutCompany("admin");
  server.injectFault("GET /regions", { type: "dropRequest" }, 1);
  await pressButton(/Create a company/);
  await advanceAppTime(100);
  await pressButton("Retry");
  await advanceAppTime(100);
  expect(screen.getByText("Indian Rupee (INR)")).toBeOnTheScreen();
});

test("joining with a code lands on Today", async () => {
  await renderWithoutCompany("rep");
  await pressButton(/Join a company/);
  await fillFields({ "Invite code": "ABCD2345" });
  await pressButton("Join");
  expect(screen).toHavePathname("/today");
});

test("an account without a company can sign out", async () => {
  await renderWithoutCompany("rep");
  await pressButton("Sign out");
  expect(screen).toHavePathname("/sign-in");
});

test("leaving a company form with a typed name asks first", async () => {
  await renderWithoutCompany("admin");
  await pressButton(/Create a company/);
  await advanceAppTime(100);
  await fillFields({ "Company name": "Spice Route" });
  await pressButton("Back");
  expect(screen.getByText("Discard what you entered?")).toBeOnTheScreen();
});
