import { screen } from "expo-router/testing-library";
import { Linking, Platform } from "react-native";

import { buildClient } from "@/__tests__/support/client-records";
import { buildMember } from "@/__tests__/support/records";
import { renderApp } from "@/__tests__/support/render-app";
import { fillFields, pressButton } from "@/__tests__/support/user-actions";

const DIRECTIONS_PREFIX = Platform.select({
  ios: "https://maps.apple.com/?daddr=",
  android: "geo:0,0?q=",
});

async function renderClient(fields, options = {}) {
  const client = buildClient(fields);
  const route = `/clients/${client.id}`;
  const { server } = await renderApp({ route, records: { clients: [client] }, ...options });
  return { getStoredClient: () => server.records.get("clients", client.id) };
}

beforeEach(() => {
  jest.spyOn(Linking, "openURL").mockReset().mockResolvedValue(true);
});

test("Call dials the client's number", async () => {
  await renderClient({ phone: "+1 (718) 555-0142" });
  await pressButton("Call Corner Basket");
  expect(Linking.openURL).toHaveBeenCalledWith("tel:+17185550142");
});

test("Directions opens the pin in the phone's maps app", async () => {
  await renderClient({});
  await pressButton("Directions to Corner Basket");
  expect(Linking.openURL).toHaveBeenCalledWith(`${DIRECTIONS_PREFIX}40.7%2C-73.95`);
});

test("Directions uses the address of a client with no pin", async () => {
  await renderClient({ lat: null, lng: null, address: "4 A&B Road" });
  await pressButton("Directions to Corner Basket");
  expect(Linking.openURL).toHaveBeenCalledWith(`${DIRECTIONS_PREFIX}4%20A%26B%20Road`);
});

test("a rep sets a missing pin from pasted coordinates", async () => {
  const { getStoredClient } = await renderClient({ lat: null, lng: null });
  await pressButton("Set pin");
  await fillFields({ "Coordinates or a maps link": "40,5; -73,25" });
  await pressButton("Use this pin");
  expect(getStoredClient()).toMatchObject({ lat: 40.5, lng: -73.25 });
});

test("a link without coordinates is refused with the cause", async () => {
  await renderClient({ lat: null, lng: null });
  await pressButton("Set pin");
  await fillFields({ "Coordinates or a maps link": "https://maps.app.goo.gl/AbCd" });
  expect(screen.getByText(/This link has no coordinates/)).toBeOnTheScreen();
});

test("a rep can neither edit nor archive an approved client", async () => {
  await renderClient({});
  expect(screen.queryByRole("button", { name: /Edit client|Archive client/ })).toBeNull();
});

test("a rep can edit their own client while it is in review", async () => {
  const member = buildMember();
  await renderClient({ status: "pending", createdBy: member.id }, { member });
  expect(screen.getByRole("button", { name: "Edit client" })).toBeOnTheScreen();
});

test("a manager archives a client", async () => {
  const { getStoredClient } = await renderClient({}, { role: "manager" });
  await pressButton("Archive client");
  expect(getStoredClient().archived).toBe(true);
});

test("Undo restores an archived client", async () => {
  const { getStoredClient } = await renderClient({}, { role: "manager" });
  await pressButton("Archive client");
  await pressButton("Undo");
  expect(getStoredClient().archived).toBe(false);
});

test("a client out of scope says that it is not available", async () => {
  await renderApp({ route: `/clients/${crypto.randomUUID()}` });
  expect(screen.getByText(/no longer have access/)).toBeOnTheScreen();
});

test("a client out of scope offers a way back", async () => {
  await renderApp({ route: `/clients/${crypto.randomUUID()}` });
  await pressButton("Go back");
  expect(screen).toHavePathname("/today");
});
