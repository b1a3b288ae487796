import { act, screen } from "expo-router/testing-library";

import { buildClient } from "@/__tests__/support/client-records";
import { listRowTexts } from "@/__tests__/support/list-order";
import { renderApp } from "@/__tests__/support/render-app";
import { chooseOption, fillFields, pressButton } from "@/__tests__/support/user-actions";

const CLIENTS = [
  buildClient({ name: "Acorn Deli", lat: 40.75, lng: -73.9745 }),
  buildClient({ name: "Épicerie Étoile", lat: 40.688, lng: -73.9745 }),
  buildClient({ name: "Lakeview Clinic", type: "clinic", lat: null, lng: null }),
  buildClient({ name: "Old Mill", archived: true }),
];

function renderClients(options = {}) {
  return renderApp({ route: "/clients", records: { clients: CLIENTS }, ...options });
}

function listShownNames() {
  return listRowTexts(/^(Acorn|Épicerie|Lakeview|Old) /);
}

function grantLocation({ adapters }) {
  adapters.location.state.setState({ permission: "precise" });
}

test("lists the active clients by name while no position is known", async () => {
  await renderClients();
  expect(listShownNames()).toEqual(["Acorn Deli", "Épicerie Étoile", "Lakeview Clinic"]);
});

test("lists the nearest first when location access is granted", async () => {
  await renderClients({ prepare: grantLocation });
  expect(listShownNames()).toEqual(["Épicerie Étoile", "Acorn Deli", "Lakeview Clinic"]);
});

test("Nearest asks for location access when it is missing", async () => {
  await renderClients();
  await chooseOption("Nearest");
  await pressButton("Continue");
  expect(screen.getByText("90 m")).toBeOnTheScreen();
});

test("search works offline", async () => {
  const { adapters } = await renderClients();
  act(() => adapters.network.setAirplaneMode(true));
  await fillFields({ "Search clients": "epicerie" });
  expect(listShownNames()).toEqual(["Épicerie Étoile"]);
});

test("the type filter hides the other types", async () => {
  await renderClients();
  await pressButton("All types");
  await chooseOption("Clinic");
  expect(listShownNames()).toEqual(["Lakeview Clinic"]);
});

test("the archived filter lists only archived clients", async () => {
  await renderClients();
  await chooseOption("Archived");
  expect(listShownNames()).toEqual(["Old Mill"]);
});

test("a search with no match names the query", async () => {
  await renderClients();
  await fillFields({ "Search clients": "zebra" });
  expect(screen.getByText("There are no active clients matching “zebra”.")).toBeOnTheScreen();
});

test("Clear filters brings the list back", async () => {
  await renderClients();
  await fillFields({ "Search clients": "zebra" });
  await pressButton("Clear filters");
  expect(listShownNames()).toHaveLength(3);
});

test("the map says how many clients have no pin", async () => {
  await renderClients();
  await pressButton("Show on map");
  expect(screen.getByText("Not shown: 1 client with no pin")).toBeOnTheScreen();
});

test("a failed first download offers Retry", async () => {
  await renderClients({
    prepare: ({ server }) => server.injectFault("GET /sync", { type: "dropRequest" }),
  });
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});
