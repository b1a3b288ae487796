import { act, screen } from "expo-router/testing-library";

import { advanceAppTime, renderApp } from "@/__tests__/support/render-app";
import { pressButton } from "@/__tests__/support/user-actions";

const POLL_INTERVAL_MS = 30_000;
const REFUSAL = { type: "refuse", status: 422, code: "validation_failed" };

async function saveRecord({ services }, label, fields = {}) {
  const record = { id: crypto.randomUUID(), ...fields };
  const { outbox } = services.session.workspace;
  await act(() => outbox.create({ entity: "territories", payload: record, record, label }));
  await advanceAppTime(100);
  return record;
}

async function renderWithUnsentRecord(route) {
  const app = await renderApp({ route });
  await act(async () => app.adapters.network.setAirplaneMode(true));
  await saveRecord(app, { title: "North" });
  return app;
}

async function renderWithRefusedRecord(label = { title: "North" }) {
  const app = await renderApp({ route: "/sync" });
  app.server.injectFault("POST /territories", REFUSAL, 1);
  return { ...app, record: await saveRecord(app, label) };
}

test("the banner counts unsent records and opens their list", async () => {
  await renderWithUnsentRecord("/today");
  await pressButton("Offline. 1 record waiting to sync");
  await advanceAppTime(100);
  expect(screen.getByText("North")).toBeOnTheScreen();
});

test("the list empties when the connection returns", async () => {
  const { adapters } = await renderWithUnsentRecord("/sync");
  await act(async () => adapters.network.setAirplaneMode(false));
  await advanceAppTime(100);
  expect(screen.getByText("Everything is synced")).toBeOnTheScreen();
});

test("a failed download is not reported as synced", async () => {
  const { server } = await renderApp({ route: "/sync" });
  server.injectFault("GET /sync", { type: "refuse", status: 500, code: "internal_error" });

  await pressButton("Sync now");

  expect(screen.getByText("Couldn't get the latest updates")).toBeOnTheScreen();
});

test("More reports a failed download", async () => {
  const { server } = await renderApp({ route: "/more" });
  server.injectFault("GET /sync", { type: "refuse", status: 500, code: "internal_error" });

  await advanceAppTime(POLL_INTERVAL_MS + 100);

  expect(screen.getByText("Couldn't get the latest updates")).toBeOnTheScreen();
});

test("signing out warns about unsent records first", async () => {
  await renderWithUnsentRecord("/more");
  await pressButton(/Sign out/);
  expect(screen.getByText(/1 record not sent yet/)).toBeOnTheScreen();
  await pressButton("Sign out anyway");
  expect(screen).toHavePathname("/sign-in");
});

test("a refused record says why in the user's words", async () => {
  await renderWithRefusedRecord();
  expect(screen.getByText(/Some details weren't accepted/)).toBeOnTheScreen();
});

test("Retry sends a refused record again", async () => {
  const { server, record } = await renderWithRefusedRecord();
  await pressButton("Retry");
  expect(server.records.get("territories", record.id)).toBeDefined();
});

test("the overview shows the offline state beside a refused record", async () => {
  const { adapters } = await renderWithRefusedRecord();
  await act(async () => adapters.network.setAirplaneMode(true));
  expect(screen.getByText(/^Offline · Last updated/)).toBeOnTheScreen();
});

test("Correct opens the refused record's form", async () => {
  await renderWithRefusedRecord({ title: "North", correctionRoute: "/my-attendance" });
  await pressButton("Correct");
  expect(screen).toHavePathname("/my-attendance");
});

test("a change to a locked record cannot be corrected", async () => {
  const app = await renderApp({ route: "/sync" });
  app.server.injectFault("POST /territories", { ...REFUSAL, code: "expense_locked" });
  await saveRecord(app, { title: "North", correctionRoute: "/my-attendance" });
  expect(screen.getByText(/already decided/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Correct" })).toBeNull();
});

test("Discard lists the dependent records, then removes them too", async () => {
  const app = await renderWithRefusedRecord();
  await saveRecord(app, { title: "North East" }, { parentId: app.record.id });
  await pressButton("Discard");
  expect(screen.getByLabelText("Discard this record?")).toHaveTextContent(/North East/);
  await pressButton("Discard all 2");
  expect(app.services.session.workspace.queue.items).toEqual([]);
});

test("a status that a manager overrode is reported until it is dismissed", async () => {
  const record = { id: crypto.randomUUID(), revision: 1 };
  const handlers = { "PATCH /territories/*": { ...record, revision: 9, status: "cancelled" } };
  const { services } = await renderApp({ route: "/sync", handlers });
  const change = { entity: "territories", record, payload: { status: "done" } };
  await act(() =>
    services.session.workspace.outbox.update({ ...change, label: { title: "North" } }),
  );
  await advanceAppTime(100);
  expect(screen.getByText(/Your manager marked this as cancelled/)).toBeOnTheScreen();
  await pressButton("Got it: North");
  expect(screen.queryByText(/Your manager marked/)).toBeNull();
});
