import { screen } from "expo-router/testing-library";

import { buildProduct } from "@/__tests__/support/client-records";
import { listRowTexts } from "@/__tests__/support/list-order";
import { renderApp } from "@/__tests__/support/render-app";
import { chooseOption, fillFields, pressButton } from "@/__tests__/support/user-actions";

const COLD_BREW = buildProduct({ category: "Beverages" });
const PRODUCTS = [
  COLD_BREW,
  buildProduct({ name: "Oat bar", sku: "SNK-101", category: "Snacks" }),
  buildProduct({ name: "Truffles", sku: "CNF-107", active: false }),
];
const VALID_INPUT = { Name: "Mint gum", SKU: "0042", "Price before tax": "1,5", Tax: "8" };

function renderCatalog(route = "/products", role = "admin") {
  return renderApp({ role, route, records: { products: PRODUCTS } });
}

function listShownNames() {
  return listRowTexts(/^(Cold brew|Oat bar|Truffles)$/);
}

test("search finds a product by SKU", async () => {
  await renderCatalog();
  await fillFields({ "Search by name or SKU": "snk" });
  expect(listShownNames()).toEqual(["Oat bar"]);
});

test("the category filter hides the other categories", async () => {
  await renderCatalog();
  await pressButton("All categories");
  await chooseOption("Beverages");
  expect(listShownNames()).toEqual(["Cold brew"]);
});

test("an archived product is restored from the archived list", async () => {
  await renderCatalog();
  await chooseOption("Archived");
  await pressButton(/Truffles/);
  await pressButton("Restore product");
  await chooseOption("Archived");
  expect(listShownNames()).toEqual(["Cold brew", "Oat bar", "Truffles"]);
});

test("a new product is sent with decimal strings and a chosen category", async () => {
  const { server } = await renderCatalog("/products/new");
  await fillFields(VALID_INPUT);
  await chooseOption("Snacks");
  await pressButton("Save product");
  const expected = { sku: "0042", category: "Snacks", unitPrice: "1.50", taxPct: "8.000" };
  expect(server.listRequests("POST /products")[0].body).toMatchObject(expected);
});

test("a tax rate is sent with its third decimal", async () => {
  const { server } = await renderCatalog("/products/new");
  await fillFields({ ...VALID_INPUT, Tax: "8,875" });
  await pressButton("Save product");
  expect(server.listRequests("POST /products")[0].body).toMatchObject({ taxPct: "8.875" });
});

test.each([
  [{ SKU: "cnf-107" }, "Truffles (archived) has this SKU."],
  [{ "Price before tax": "-1" }, "Enter 0 or more."],
  [{ "Price before tax": "1,000" }, "Use at most 2 decimal places."],
  [{ Tax: "101" }, "Enter 100 or less."],
  [{ Tax: "8.8755" }, "Use at most 3 decimal places."],
])("%j is refused with its cause", async (input, message) => {
  await renderCatalog("/products/new");
  await fillFields({ ...VALID_INPUT, ...input });
  await pressButton("Save product");
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test("an edit sends only the changed field", async () => {
  const { server } = await renderCatalog(`/products/${COLD_BREW.id}`);
  await fillFields({ "Price before tax": "52" });
  await pressButton("Save product");
  expect(server.listRequests("PATCH /products/*")[0].body).toEqual({ unitPrice: "52.00" });
});

test("a rep cannot open the catalog", async () => {
  await renderCatalog("/products", "rep");
  expect(screen.queryByRole("heading", { name: "Catalog" })).toBeNull();
});
