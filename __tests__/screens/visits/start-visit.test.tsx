import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { START_POSITION } from "@/__tests__/support/attendance-routes";
import { buildClient } from "@/__tests__/support/client-records";
import { advanceAppTime } from "@/__tests__/support/render-app";
import { IN_PROGRESS, renderVisits, saveOutcome } from "@/__tests__/support/render-visits";
import { fillFields, pressButton, pressElement } from "@/__tests__/support/user-actions";

const STOPS = [{ name: "Shop A" }];

test("Start sends the geo-stamp and opens the visit", async () => {
  const { server, visits } = await renderVisits({ stops: STOPS });

  await pressButton("Start visit to Shop A");

  expect(server.listRequests("PATCH /visits/*")).toMatchObject([
    { body: { start: START_POSITION } },
  ]);
  expect(screen).toHavePathname(`/visits/${visits[0].id}`);
});

test("a double tap starts one visit", async () => {
  const { server } = await renderVisits({ stops: STOPS });

  fireEvent.press(screen.getByRole("button", { name: "Start visit to Shop A" }));
  await pressButton("Start visit to Shop A");

  expect(server.listRequests("(PATCH|POST) /visits*")).toHaveLength(1);
});

test("starting without attendance offers to check in, then starts", async () => {
  const { server } = await renderVisits({ stops: STOPS, isCheckedIn: false });

  await pressButton("Start visit to Shop A");
  await pressButton("Check in and start");

  expect(server.listRequests("POST /attendance")).toHaveLength(1);
  expect(screen.getByRole("button", { name: "End visit" })).toBeOnTheScreen();
});

test("a second visit is refused with the cause until the first has ended", async () => {
  const { listServerVisits } = await renderVisits({
    stops: [...STOPS, { name: "Shop B", visit: IN_PROGRESS }],
    isDetailOpen: true,
  });

  await pressButton("Start visit");
  expect(screen.getByText(/still in progress. End it to start Shop A/)).toBeOnTheScreen();
  await saveOutcome("Ordered");

  expect(listServerVisits().map(({ status }) => status)).toEqual(["in_progress", "completed"]);
});

test("an offline start 500 m from the pin is marked off-site at once", async () => {
  const { adapters } = await renderVisits({ stops: [{ name: "Shop A", distanceM: 500 }] });
  await act(() => adapters.network.setAirplaneMode(true));

  await pressButton("Start visit to Shop A");

  expect(screen.getByText(/^Started .* · 500 m away$/)).toBeOnTheScreen();
  expect(screen.getByText("Off-site")).toBeOnTheScreen();
});

test("a start that cannot be stored says so and leaves the visit planned", async () => {
  const { adapters } = await renderVisits({ stops: STOPS });
  adapters.storage.setWriteError(new Error("Disk full"));

  await pressButton("Start visit to Shop A");

  expect(screen.getByText(/^Couldn't save on this phone/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Start visit to Shop A" })).toBeEnabled();
});

test("choosing a client starts an unplanned visit", async () => {
  const client = buildClient({ name: "Kiosk" });
  const { listServerVisits } = await renderVisits({ clients: [client] });

  await pressButton("Unplanned visit");
  await pressElement(screen.getByText("Kiosk"));

  expect(listServerVisits()).toMatchObject([{ clientId: client.id, isUnplanned: true }]);
});

test("Start visit on a client of today's plan starts the planned visit", async () => {
  const { clients, visits, listServerVisits } = await renderVisits({ stops: STOPS });
  await act(() => router.push(`/clients/${clients[0].id}`));

  await pressButton("Start visit");

  expect(listServerVisits()).toMatchObject([{ id: visits[0].id, status: "in_progress" }]);
});

test("a rep with no clients can add one from Unplanned visit", async () => {
  await renderVisits();

  await pressButton("Unplanned visit");
  await pressButton("Add client");

  expect(screen).toHavePathname("/clients/new");
});

test("a visit started from a client ends on the screen before the client", async () => {
  const { clients } = await renderVisits({ stops: STOPS });
  await act(() => router.push(`/clients/${clients[0].id}`));
  await pressButton("Start visit");

  await pressButton("End visit");
  await saveOutcome("No order");

  expect(screen).toHavePathname("/today");
});

test("queued work on a visit that was reassigned lands on the substitute", async () => {
  const { adapters, server, visits } = await renderVisits({ stops: STOPS });
  await act(() => adapters.network.setAirplaneMode(true));
  await pressButton("Start visit to Shop A");
  await fillFields({ Notes: "Cooler moved" });
  await pressButton("End visit");
  await saveOutcome("Ordered");
  const substitute = { ...visits[0], ...IN_PROGRESS, id: crypto.randomUUID(), isUnplanned: true };
  server.records.remove("visits", visits[0].id);
  server.addRoute(`PATCH /visits/${visits[0].id}`, () => ({
    status: 200,
    body: server.records.put("visits", substitute),
  }));

  await act(() => adapters.network.setAirplaneMode(false));
  await advanceAppTime(200);

  expect(server.records.list("visits")).toMatchObject([
    { id: substitute.id, notes: "Cooler moved", outcome: "ordered" },
  ]);
  expect(screen.getByText("Unplanned")).toBeOnTheScreen();
});
