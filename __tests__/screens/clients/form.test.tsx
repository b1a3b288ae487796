import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { buildClient } from "@/__tests__/support/client-records";
import { advanceAppTime, renderApp } from "@/__tests__/support/render-app";
import { fillFields, pressButton } from "@/__tests__/support/user-actions";

const DEBOUNCE_MS = 400;

async function renderEditForm(client, otherClients = []) {
  const records = { clients: [client, ...otherClients] };
  return renderApp({ role: "manager", route: `/clients/${client.id}/edit`, records });
}

test("a client that is added offline opens at once, marked as unsent", async () => {
  const { adapters } = await renderApp({ route: "/clients/new" });
  act(() => adapters.network.setAirplaneMode(true));
  await fillFields({ Name: "Casa Verde" });
  await pressButton("Save client");
  expect(screen.getByRole("heading", { name: "Casa Verde" })).toBeOnTheScreen();
  expect(screen.getByText("Not sent yet")).toBeOnTheScreen();
});

test("a blank name is refused under its field", async () => {
  await renderApp({ route: "/clients/new" });
  await fillFields({ Name: "  " });
  await pressButton("Save client");
  expect(screen.getByText("Enter the client's name.")).toBeOnTheScreen();
});

test("a failed save keeps the input and says why", async () => {
  const { adapters } = await renderApp({ route: "/clients/new" });
  await fillFields({ Name: "Casa Verde" });
  adapters.storage.setWriteError(new Error("Disk full"));
  await pressButton("Save client");
  expect(screen.getByText(/Couldn't save on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Casa Verde");
});

async function reopenWithDraft() {
  await renderApp({ route: "/clients/new" });
  await fillFields({ Name: "Casa Verde" });
  await pressButton("Back");
  act(() => router.push("/clients/new"));
  await advanceAppTime();
}

test("the input is back when the form opens again", async () => {
  await reopenWithDraft();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Casa Verde");
});

test("Discard empties a restored draft", async () => {
  await reopenWithDraft();
  await pressButton("Discard");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
});

test("a stored client's address is suggested offline", async () => {
  const { adapters } = await renderApp({
    route: "/clients/new",
    records: { clients: [buildClient()] },
  });
  act(() => adapters.network.setAirplaneMode(true));
  await fillFields({ Address: "maple" });
  expect(screen.getByRole("button", { name: "Use 18 Maple Street" })).toBeOnTheScreen();
});

test("a similar name near the phone is pointed out", async () => {
  await renderApp({
    route: "/clients/new",
    records: { clients: [buildClient({ lat: 40.688, lng: -73.9745 })] },
    prepare: ({ adapters }) => adapters.location.state.setState({ permission: "precise" }),
  });
  await fillFields({ Name: "The Corner Basket" });
  await advanceAppTime(DEBOUNCE_MS);
  expect(screen.getByText("Possible duplicate: Corner Basket is 90 m away")).toBeOnTheScreen();
});

test("choosing the server's suggestion fills the address", async () => {
  const handlers = { "GET /clients/search": { items: [buildClient()], nextCursor: null } };
  await renderApp({ route: "/clients/new", handlers });
  await fillFields({ Address: "maple" });
  await advanceAppTime(DEBOUNCE_MS);
  fireEvent.press(await screen.findByRole("button", { name: "Use 18 Maple Street" }));
  await advanceAppTime();
  expect(screen.getByLabelText("Address")).toHaveDisplayValue("18 Maple Street");
});

test("an edit sends only the changed field", async () => {
  const { server } = await renderEditForm(buildClient());
  await fillFields({ Phone: "0142" });
  await pressButton("Save client");
  const bodies = server.listRequests("PATCH /clients/*").map(({ body }) => body);
  expect(bodies).toEqual([{ phone: "0142" }]);
});

test("a pin that moves along one axis is sent with both coordinates", async () => {
  const { server } = await renderEditForm(buildClient());
  await pressButton("Move pin");
  await fillFields({ "Coordinates or a maps link": "40.8, -73.95" });
  await pressButton("Use this pin");
  await pressButton("Save client");
  expect(server.listRequests("PATCH /clients/*")[0].body).toEqual({ lat: 40.8, lng: -73.95 });
});

test("a code in use is refused with its owner's name", async () => {
  await renderEditForm(buildClient(), [buildClient({ name: "Elm Grocers", code: "C-1" })]);
  await fillFields({ Code: "c-1" });
  await pressButton("Save client");
  expect(screen.getByText("Elm Grocers has this code.")).toBeOnTheScreen();
});
