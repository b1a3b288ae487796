import { act, screen } from "expo-router/testing-library";

import {
  ALDER,
  AMARA,
  BIRCH,
  CEDAR,
  DEV,
  listRemainingClients,
  renderManagerApp,
  visits,
} from "@/__tests__/support/planner";
import { advanceAppTime, renderApp } from "@/__tests__/support/render-app";
import { fillFields, pressButton, pressElement } from "@/__tests__/support/user-actions";
import { buildVisit } from "@/__tests__/support/visit-records";

/** Loads the week and then goes offline, so that every change stays in the outbox. */
async function openOfflinePlanner(records = {}) {
  const app = await renderManagerApp("/planner", records);
  await advanceAppTime(200);
  act(() => app.adapters.network.setAirplaneMode(true));
  return app;
}

async function pressRadio(name) {
  await pressElement(screen.getByRole("radio", { name }));
}

test("the planner opens on the first rep's day, with the route's length", async () => {
  await openOfflinePlanner();

  expect(screen.getByRole("button", { name: "Amara Obi" })).toBeOnTheScreen();
  expect(screen.getByText("About 3.3 km")).toBeOnTheScreen();
});

test("the week strip counts each day's visits without the cancelled ones", async () => {
  const tuesday = { plannedDate: "2027-03-02" };
  await openOfflinePlanner({
    visits: [
      buildVisit(AMARA, ALDER, tuesday),
      buildVisit(AMARA, BIRCH, { ...tuesday, status: "cancelled" }),
    ],
  });

  expect(screen.getByRole("radio", { name: /Tuesday.*, 1 visit$/ })).toBeOnTheScreen();
});

test("several clients are added with one request", async () => {
  const { adapters, server } = await openOfflinePlanner({ visits: [] });
  server.addRoute("POST /visits/plan", () => ({ status: 200, body: {} }));

  await pressButton("Add clients");
  await pressElement(screen.getByRole("checkbox", { name: /Cedar/ }));
  await pressElement(screen.getByRole("checkbox", { name: /Alder/ }));
  await pressButton("Add 2 clients");
  act(() => adapters.network.setAirplaneMode(false));
  await advanceAppTime(200);

  expect(server.listRequests("POST /visits/plan").map(({ body }) => body)).toMatchObject([
    { memberId: AMARA.id, visits: [{ clientId: CEDAR.id }, { clientId: ALDER.id }] },
  ]);
});

test("the 30-day filter hides a client that was visited lately", async () => {
  const visitOn = (plannedDate) => ({ summary: { lastVisit: { plannedDate } } });
  const clients = [
    { ...ALDER, ...visitOn("2027-01-31") },
    { ...BIRCH, ...visitOn("2027-01-30") },
    CEDAR,
  ];
  await openOfflinePlanner({ visits: [], clients });

  await pressButton("Add clients");
  await pressRadio("Not visited in 30 days");

  expect(screen.getAllByRole("checkbox")).toHaveLength(2);
  expect(screen.queryByText("Alder Market")).toBeNull();
});

test("a visit is reordered without a drag", async () => {
  await openOfflinePlanner();

  await pressButton("Cedar Grocers");
  await pressButton("Move to first");

  expect(listRemainingClients()).toEqual(["Cedar", "Alder", "Birch"]);
});

test("Shorten route reports the distance saved", async () => {
  await openOfflinePlanner();

  await pressElement(screen.getByRole("button", { name: "Shorten route" }));

  expect(screen.getByText("Route shortened by 1.1 km")).toBeOnTheScreen();
  expect(screen.getByText("About 2.2 km")).toBeOnTheScreen();
});

test("a plan time shows in the visit's row", async () => {
  await openOfflinePlanner();

  await pressButton("Alder Market");
  await pressButton("Set plan time");
  await fillFields({ "HH:mm": "10:30" });
  await pressButton("Done");

  expect(screen.getByText(/^10:30.*never visited/)).toBeOnTheScreen();
});

test("a visit with an unsent change is marked", async () => {
  await openOfflinePlanner();

  await pressButton("Alder Market");
  await pressButton("Set plan time");
  await pressButton("Done");

  expect(screen.getAllByRole("img", { name: "Not sent yet" })).toHaveLength(1);
});

test("a cancelled visit leaves the route", async () => {
  await openOfflinePlanner();

  await pressButton("Birch Pharmacy");
  await pressButton("Cancel visit");

  expect(listRemainingClients()).toEqual(["Alder", "Cedar"]);
});

test("a visit moves to another rep", async () => {
  await openOfflinePlanner();

  await pressButton("Birch Pharmacy");
  await pressButton("Move to another day or rep");
  await pressButton("Rep: Amara Obi");
  await pressRadio(DEV.name);
  await pressButton(/^Move to /);

  expect(screen.getByText(/1 visit moved to Dev Kapoor/)).toBeOnTheScreen();
  expect(listRemainingClients()).toEqual(["Alder", "Cedar"]);
});

test("undoing a move restores the visit's position", async () => {
  await openOfflinePlanner();
  await pressButton("Alder Market");
  await pressButton("Move to another day or rep");
  await pressButton(/^Move to /);

  await pressButton("Undo");

  expect(listRemainingClients()).toEqual(["Alder", "Birch", "Cedar"]);
});

test("a copy leaves out the clients that the other day has", async () => {
  const tuesdayVisit = buildVisit(AMARA, BIRCH, { plannedDate: "2027-03-02" });
  await openOfflinePlanner({ visits: [...visits, tuesdayVisit] });

  await pressButton("Day actions");
  await pressButton(/Copy day/);
  await pressButton(/^Copy to /);
  await pressRadio(/Tuesday/);

  expect(listRemainingClients()).toEqual(["Birch", "Alder", "Cedar"]);
});

test("a past day offers no way to add clients", async () => {
  await renderManagerApp("/planner?date=2027-02-26");

  expect(await screen.findByText("No visits planned")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add clients" })).toBeNull();
});

test("a week that was never loaded shows a failure offline, and no counts", async () => {
  await openOfflinePlanner();

  await pressElement(screen.getByRole("button", { name: "Next week" }));

  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(screen.queryByText("None")).toBeNull();
});

test("a rep has no Planner tab", async () => {
  await renderApp({ role: "rep" });

  expect(screen.queryByRole("tab", { name: "Planner" })).toBeNull();
});
