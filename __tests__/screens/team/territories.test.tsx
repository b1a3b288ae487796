import { screen } from "expo-router/testing-library";

import { buildClient } from "@/__tests__/support/client-records";
import { buildTerritory } from "@/__tests__/support/records";
import { renderApp } from "@/__tests__/support/render-app";
import { fillFields, pressButton } from "@/__tests__/support/user-actions";

const territory = buildTerritory({ name: "Évry" });

function renderTerritories(clients = []) {
  const records = { territories: [territory], clients };
  return renderApp({ route: "/territories", role: "admin", records });
}

test("a new territory appears in the list", async () => {
  await renderTerritories();
  await pressButton("Add territory");
  await fillFields({ Name: "Harbour" });
  await pressButton("Save territory");
  expect(screen.getByRole("button", { name: /Harbour/ })).toBeOnTheScreen();
});

test("a territory name that differs only in case and accents is refused", async () => {
  await renderTerritories();
  await pressButton("Add territory");
  await fillFields({ Name: "EVRY" });
  await pressButton("Save territory");
  expect(screen.getByText("Another territory has this name.")).toBeOnTheScreen();
});

test("an unused territory is deleted", async () => {
  const { server } = await renderTerritories();
  await pressButton(/Évry/);
  await pressButton("Delete territory");
  expect(server.records.list("territories")).toEqual([]);
});

test("a territory with a client offers no deletion", async () => {
  await renderTerritories([buildClient({ territoryId: territory.id })]);
  await pressButton(/Évry/);
  expect(screen.getByText(/To delete it, first move/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Delete territory" })).toBeNull();
});

test("checked clients move to the territory", async () => {
  const { server } = await renderTerritories([buildClient(), buildClient({ name: "Elm Grocers" })]);
  await pressButton(/Évry/);
  await pressButton("Add clients");
  await pressButton("Select all 2");
  await pressButton("Add 2 clients");
  const territoryIds = server.records.list("clients").map(({ territoryId }) => territoryId);
  expect(territoryIds).toEqual([territory.id, territory.id]);
});
