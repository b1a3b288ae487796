import { act, fireEvent, screen } from "expo-router/testing-library";

import { buildClient } from "@/__tests__/support/client-records";
import { buildMember } from "@/__tests__/support/records";
import { renderApp } from "@/__tests__/support/render-app";
import { pressButton } from "@/__tests__/support/user-actions";

const REP = buildMember({ name: "Amara Obi" });
const [CASA, ELM, OAK] = ["Casa Verde", "Elm Grocers", "Oak Pharmacy"].map((name) =>
  buildClient({ name, address: name, status: "pending", createdBy: REP.id }),
);

async function renderApprovals(clients = [CASA, ELM, OAK]) {
  const app = await renderApp({
    role: "manager",
    route: "/approvals?section=clients",
    records: { members: [REP], clients },
    handlers: { "POST /clients/review": {} },
  });
  const listReviews = () => app.server.listRequests("POST /clients/review").map(({ body }) => body);
  return { ...app, listReviews };
}

test("the tab badge counts the clients that wait", async () => {
  await renderApprovals();
  expect(screen.getByLabelText("3 waiting")).toBeOnTheScreen();
});

test("a client that another team added is not listed", async () => {
  await renderApprovals([{ ...CASA, createdBy: crypto.randomUUID() }]);
  expect(screen.getByText("No new clients to review")).toBeOnTheScreen();
});

test("Approve sends the decision on that client", async () => {
  const { listReviews } = await renderApprovals();
  await pressButton("Approve Elm Grocers");
  expect(listReviews()).toEqual([{ clientIds: [ELM.id], status: "approved" }]);
});

test("a client that is approved offline leaves the list at once", async () => {
  const { adapters } = await renderApprovals();
  act(() => adapters.network.setAirplaneMode(true));
  await pressButton("Approve Elm Grocers");
  expect(screen.getByRole("tab", { name: "New clients 2" })).toBeOnTheScreen();
});

test("Reject sends nothing before its confirmation", async () => {
  const { listReviews } = await renderApprovals();
  await pressButton("Reject Casa Verde");
  expect(listReviews()).toEqual([]);
  await pressButton("Reject and archive");
  expect(listReviews()).toEqual([{ clientIds: [CASA.id], status: "rejected" }]);
});

test("a selection is approved in one request", async () => {
  const { listReviews } = await renderApprovals();
  await pressButton("Select several");
  fireEvent.press(screen.getByRole("checkbox", { name: "Select Casa Verde" }));
  fireEvent.press(screen.getByRole("checkbox", { name: "Select Oak Pharmacy" }));
  await pressButton("Approve selected");
  expect(listReviews()).toEqual([{ clientIds: [CASA.id, OAK.id], status: "approved" }]);
});

test("selection mode ends when the selection is decided", async () => {
  const { adapters } = await renderApprovals();
  act(() => adapters.network.setAirplaneMode(true));
  await pressButton("Select several");
  fireEvent.press(screen.getByRole("checkbox", { name: "Select Casa Verde" }));
  await pressButton("Approve selected");
  expect(screen.queryByRole("checkbox")).toBeNull();
});

test("a likely duplicate is marked on its card", async () => {
  await renderApprovals([CASA, buildClient({ name: "Casa Verde Deli", lat: 40.7005 })]);
  expect(screen.getByText("Possible duplicate: Casa Verde Deli is 60 m away")).toBeOnTheScreen();
});
