import { act, screen } from "expo-router/testing-library";

import { buildDeletionRequest } from "@/__tests__/support/deletion-records";
import { DEFAULT_TIME } from "@/__tests__/support/records";
import { advanceAppTime, renderApp } from "@/__tests__/support/render-app";
import { buildTeam } from "@/__tests__/support/team";
import { fillFields, pressButton, pressElement } from "@/__tests__/support/user-actions";

const { admin, manager, rep } = buildTeam();
const route = "/deletion-requests";

async function renderQueue(request = buildDeletionRequest(rep)) {
  const records = { members: [manager, rep], "deletion-requests": [request] };
  const app = await renderApp({ route, member: admin, records });
  await advanceAppTime(200);
  const decideRequest = (fields) => ({
    status: 200,
    body: app.server.records.put("deletion-requests", {
      ...request,
      ...fields,
      decidedAt: DEFAULT_TIME,
    }),
  });
  app.server.addRoute("POST /deletion-requests/*/complete", () => {
    app.server.records.remove("members", rep.id);
    return decideRequest({ status: "done", reason: "" });
  });
  app.server.addRoute("POST /deletion-requests/*/refuse", ({ body }) =>
    decideRequest({ status: "refused", refusalReason: body.reason }),
  );
  return app;
}

function openTab(name) {
  return pressElement(screen.getByRole("tab", { name }));
}

function confirmDeletion() {
  return pressElement(screen.getByRole("button", { name: "Delete for good" }));
}

test("a manager cannot open the queue", async () => {
  await renderApp({ route, role: "manager" });
  expect(screen).not.toHavePathname(route);
});

test("nothing is deleted before the confirmation", async () => {
  const { server } = await renderQueue();
  await pressButton(/^Complete/);
  expect(screen.getByText(`Delete the data of ${rep.name}?`)).toBeOnTheScreen();
  expect(server.listRequests("POST /deletion-requests/*/complete")).toEqual([]);
});

test("a completed request moves to Completed without the member's name", async () => {
  await renderQueue();
  await pressButton(/^Complete/);
  await confirmDeletion();
  expect(screen.getByText("No requests waiting")).toBeOnTheScreen();
  await openTab("Completed");
  expect(screen.getByText("Former member")).toBeOnTheScreen();
});

test("a completion attempted offline is not queued", async () => {
  const { server, adapters } = await renderQueue();
  act(() => adapters.network.setAirplaneMode(true));
  await pressButton(/^Complete/);
  await confirmDeletion();
  expect(screen.getByText(/Can't reach Fieldround/)).toBeOnTheScreen();

  act(() => adapters.network.setAirplaneMode(false));
  await advanceAppTime(5000);
  expect(server.records.list("deletion-requests")).toMatchObject([{ status: "pending" }]);
});

test("the refusal sheet warns that it needs a connection", async () => {
  const { adapters } = await renderQueue();
  act(() => adapters.network.setAirplaneMode(true));
  await pressButton(/^Refuse the request/);
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});

test("a refused request moves to Refused with its reason", async () => {
  await renderQueue();
  await pressButton(/^Refuse the request/);
  await fillFields({ Reason: "Open claims" });
  await pressButton("Refuse request");
  await openTab("Refused");
  expect(screen.getByText("Open claims")).toBeOnTheScreen();
});

test("the second admin to decide is told", async () => {
  const { server } = await renderQueue();
  const refusal = { type: "refuse", status: 409, code: "deletion_request_decided" };
  server.injectFault("POST /deletion-requests/*/complete", refusal);
  await pressButton(/^Complete/);
  await confirmDeletion();
  expect(screen.getByText("An admin has already decided this request.")).toBeOnTheScreen();
});

test("the last admin cannot complete their own request", async () => {
  await renderQueue(buildDeletionRequest(admin));
  expect(screen.getByText(/Make a colleague an admin/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Complete/ })).toBeNull();
});
