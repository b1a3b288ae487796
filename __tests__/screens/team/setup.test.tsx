import { screen } from "expo-router/testing-library";

import { buildClient, buildProduct } from "@/__tests__/support/client-records";
import { advanceAppTime, renderApp } from "@/__tests__/support/render-app";
import { buildInvitation } from "@/__tests__/support/team";
import { fillFields, pressButton } from "@/__tests__/support/user-actions";

test("a new company's empty map leads its admin to the checklist", async () => {
  await renderApp({ role: "admin", handlers: { "GET /live-positions": { items: [] } } });
  await advanceAppTime(100);
  await pressButton("Set up your company");
  expect(screen.getByText("0 of 3 steps done")).toBeOnTheScreen();
});

test("the clients step leads to the import", async () => {
  await renderApp({ route: "/setup", role: "admin", records: { products: [buildProduct()] } });
  await pressButton("Import a file");
  expect(screen).toHavePathname("/import/clients");
});

test("sending an invitation completes the team step", async () => {
  await renderApp({ route: "/setup", role: "admin" });
  await pressButton("Invite someone");
  await fillFields({ Email: "nadia@example.com" });
  await pressButton("Send invitation");
  expect(screen.getByText("Done · 1 person invited")).toBeOnTheScreen();
});

test("More shows the progress while a step is open", async () => {
  await renderApp({ route: "/more", role: "admin", records: { clients: [buildClient()] } });
  expect(screen.getByText("1 of 3 steps done")).toBeOnTheScreen();
});

test("More hides the checklist when every step is done", async () => {
  const records = {
    clients: [buildClient()],
    products: [buildProduct()],
    invitations: [buildInvitation()],
  };
  await renderApp({ route: "/more", role: "admin", records });
  expect(screen.queryByText("Set up your company")).toBeNull();
});

test("the checklist leads to the territories", async () => {
  await renderApp({ route: "/setup", role: "admin" });
  await pressButton(/Territories/);
  expect(screen).toHavePathname("/territories");
});
