import { act, screen } from "expo-router/testing-library";

import { buildDeletionRequest } from "@/__tests__/support/deletion-records";
import { DEFAULT_TIME } from "@/__tests__/support/records";
import { advanceAppTime, renderApp } from "@/__tests__/support/render-app";
import { buildTeam } from "@/__tests__/support/team";
import { fillFields, pressButton } from "@/__tests__/support/user-actions";

const { admin, manager, rep } = buildTeam();
const route = "/data-deletion";

function renderRequest(fields = {}) {
  const records = { "deletion-requests": [buildDeletionRequest(rep, fields)] };
  return renderApp({ route, member: rep, records });
}

async function setAirplaneMode({ network }, isEnabled) {
  act(() => network.setAirplaneMode(isEnabled));
  await advanceAppTime(1000);
}

async function submitCompanyDeletion() {
  await pressButton("Delete company");
  await fillFields({ "Your password": "a password" });
  await pressButton("Delete for good");
}

test.each([rep, manager, admin])("More leads the role $role to the request", async (member) => {
  await renderApp({ route: "/more", member, records: { members: [rep] } });
  await pressButton(/Data Deletion Request/);
  expect(screen.getByText("Kept without your name")).toBeOnTheScreen();
});

test("a blank reason is refused", async () => {
  await renderApp({ route });
  await fillFields({ Reason: "  " });
  await pressButton("Request deletion");
  expect(screen.getByText("Tell your admin why.")).toBeOnTheScreen();
});

async function requestOffline() {
  const { server, adapters } = await renderApp({ route, member: rep });
  server.addRoute("POST /deletion-requests", ({ body }) => ({
    status: 201,
    body: server.records.put("deletion-requests", buildDeletionRequest(rep, body)),
  }));
  await setAirplaneMode(adapters, true);
  await fillFields({ Reason: "Moving abroad" });
  await pressButton("Request deletion");
  return { server, adapters };
}

test("a request made offline shows as unsent", async () => {
  await requestOffline();
  expect(screen.getByText("Not sent yet")).toBeOnTheScreen();
});

test("a request made offline is sent on reconnection", async () => {
  const { server, adapters } = await requestOffline();
  await setAirplaneMode(adapters, false);
  expect(server.records.list("deletion-requests")).toMatchObject([{ reason: "Moving abroad" }]);
});

test("a withdrawn request is replaced by the form", async () => {
  await renderRequest();
  await pressButton("Withdraw request");
  expect(screen.getByRole("button", { name: "Request deletion" })).toBeOnTheScreen();
});

test("a sent request stays pending when it is withdrawn offline", async () => {
  const { adapters } = await renderRequest();
  await setAirplaneMode(adapters, true);
  await pressButton("Withdraw request");
  expect(screen.getByText(/Can't reach Fieldround/)).toBeOnTheScreen();
  expect(screen.getByText("Waiting")).toBeOnTheScreen();
});

test("a refused request shows the admin's reason above a new form", async () => {
  await renderRequest({ status: "refused", refusalReason: "Open claims", decidedAt: DEFAULT_TIME });
  expect(screen.getByText("Open claims")).toBeOnTheScreen();
  expect(screen.getByLabelText("Reason for a new request")).toBeOnTheScreen();
});

test("the last admin is told to appoint another", async () => {
  await renderApp({ route, member: admin, records: { members: [rep] } });
  expect(screen.getByText(/You're the only admin/)).toBeOnTheScreen();
});

test("the only member deletes the company, which wipes the phone", async () => {
  const handlers = { "POST /me/erasure": () => ({ status: 204 }) };
  const { adapters } = await renderApp({ route, member: admin, handlers });
  await submitCompanyDeletion();
  expect(await screen.findByText(/personal data have been deleted/)).toBeOnTheScreen();
  expect((await adapters.storage.getAllKeys()).join()).not.toContain(admin.id);
});

test("a wrong password keeps the company", async () => {
  const { server } = await renderApp({ route, member: admin });
  const refusal = { status: 422, code: "password_incorrect", fields: { password: "Incorrect" } };
  server.injectFault("POST /me/erasure", { type: "refuse", ...refusal });
  await submitCompanyDeletion();
  expect(screen.getByText("This isn't your current password.")).toBeOnTheScreen();
});

test("an account without a company can be deleted", async () => {
  const handlers = { "POST /me/erasure": () => ({ status: 204 }) };
  await renderApp({ hasCompany: false, handlers });
  await pressButton("Delete my account");
  await fillFields({ "Your password": "a password" });
  await pressButton("Delete for good");
  expect(await screen.findByText(/personal data have been deleted/)).toBeOnTheScreen();
});
