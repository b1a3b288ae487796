import { screen } from "expo-router/testing-library";

import { buildProduct } from "@/__tests__/support/client-records";
import { renderApp } from "@/__tests__/support/render-app";
import { pressButton } from "@/__tests__/support/user-actions";

test.each([
  ["/all-clients", "Import clients"],
  ["/products", "Import products"],
])("the empty list at %s leads to %s", async (route, title) => {
  await renderApp({ role: "admin", route });

  await pressButton("Import a spreadsheet");

  expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
});

test("the catalog's export is handed to the share sheet", async () => {
  const { adapters } = await renderApp({
    role: "admin",
    route: "/products",
    records: { products: [buildProduct()] },
    handlers: { "GET /exports/products": "SKU,Name" },
  });

  await pressButton("Import or export");
  await pressButton(/Export to CSV/);

  expect(adapters.sharing.state.getState().files).toMatchObject([{ name: "Catalog.csv" }]);
});

test("the template is handed to the share sheet", async () => {
  const { adapters } = await renderApp({
    role: "admin",
    route: "/import/clients",
    handlers: { "GET /imports/clients/template": "Name,Code" },
  });

  await pressButton("Get the template");

  expect(adapters.sharing.state.getState().files).toMatchObject([{ name: "Clients template.csv" }]);
});

test("a manager's client list has no import or export", async () => {
  await renderApp({ role: "manager", route: "/all-clients" });

  expect(screen.getByText("No clients yet")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Import/ })).toBeNull();
});

test("a manager cannot open the import by a link", async () => {
  await renderApp({ role: "manager", route: "/import/clients" });

  expect(screen.queryByText("Import clients")).toBeNull();
});
