import { buildClient } from "@/__tests__/support/client-records";
import {
  DEFAULT_CLIENT_FILTERS,
  filterClients,
  getClientSearchFields,
  sortByDistance,
} from "@/utils/client-search";
import { createSearchIndex, searchIndex } from "@/utils/search-index";

function buildIndex(...clientFields) {
  return createSearchIndex(clientFields.map(buildClient), getClientSearchFields);
}

function searchNames(index, query = "") {
  return searchIndex(index, query).map(({ name }) => name);
}

test.each([
  ["Épicerie Étoile", "EPICERIE"],
  ["Epicerie Etoile", "étoile"],
  ["Sklep Łódź", "lodz"],
  ["Großmarkt", "grossmarkt"],
  ["Sal's Deli", "sal’s"],
  ["Sal's Deli", "sals"],
  ["北京超市 🛒", "超市"],
])("finds %s by %s", (name, query) => {
  expect(searchNames(buildIndex({ name }, { name: "Other" }), query)).toEqual([name]);
});

test.each([{ address: "7 Quarry Road" }, { code: "QUARRY-1" }, { contactName: "Ann Quarry" }])(
  "finds a client by %j",
  (fields) => {
    expect(searchNames(buildIndex({ name: "Elm", ...fields }, {}), "quarry")).toEqual(["Elm"]);
  },
);

test("requires every word, in any order and any field", () => {
  const index = buildIndex({ name: "Elm Deli" }, { name: "Elm Cafe", address: "2 Oak Road" });
  expect(searchNames(index, "maple elm")).toEqual(["Elm Deli"]);
});

test("treats regular expression characters as text", () => {
  expect(searchNames(buildIndex({ name: "A.*B" }, { name: "AxB" }), ".*")).toEqual(["A.*B"]);
});

test("orders by name regardless of case and accents", () => {
  const index = buildIndex({ name: "Zed" }, { name: "Étoile" }, { name: "acorn" });
  expect(searchNames(index)).toEqual(["acorn", "Étoile", "Zed"]);
});

test("lists matches in the name before matches in the address", () => {
  const index = buildIndex({ name: "Acorn" }, { name: "Maple Deli", address: "" });
  expect(searchNames(index, "maple")).toEqual(["Maple Deli", "Acorn"]);
});

test("an index built from an earlier one drops, replaces and adds clients", () => {
  const [kept, renamed, removed] = ["Kept", "Old", "Removed"].map((name) => buildClient({ name }));
  const previous = createSearchIndex([kept, renamed, removed], getClientSearchFields);
  const clients = [kept, { ...renamed, name: "Renamed" }, buildClient({ name: "Added" })];
  const index = createSearchIndex(clients, getClientSearchFields, previous);
  expect(searchNames(index)).toEqual(["Added", "Kept", "Renamed"]);
});

test("a NUL character in one name does not affect the other clients", () => {
  expect(searchNames(buildIndex({ name: "A\0B" }, { name: "Zed" }), "zed")).toEqual(["Zed"]);
});

test.each([
  [{}, ["Clinic", "Unassigned"]],
  [{ type: "clinic" }, ["Clinic"]],
  [{ territory: "north" }, ["Clinic"]],
  [{ territory: "none" }, ["Unassigned"]],
  [{ status: "archived" }, ["Archived"]],
])("the filters %j select %j", (filters, expectedNames) => {
  const index = buildIndex(
    { name: "Archived", archived: true },
    { name: "Clinic", type: "clinic", territoryId: "north" },
    { name: "Unassigned" },
  );
  const filtered = filterClients(index, { ...DEFAULT_CLIENT_FILTERS, ...filters });
  expect(searchNames(filtered)).toEqual(expectedNames);
});

test("orders by distance, with unpinned clients last", () => {
  const index = buildIndex(
    { name: "A unpinned", lat: null, lng: null },
    { name: "B 1.1 km north", lat: 60.01, lng: 10 },
    { name: "C 0.8 km east", lat: 60, lng: 10.015 },
  );
  const expectedNames = ["C 0.8 km east", "B 1.1 km north", "A unpinned"];
  expect(searchNames(sortByDistance(index, { lat: 60, lng: 10 }))).toEqual(expectedNames);
});

test("measures distance across the antimeridian", () => {
  const index = buildIndex(
    { name: "Far", lat: 0, lng: 178 },
    { name: "Near", lat: 0, lng: -179.9 },
  );
  expect(searchNames(sortByDistance(index, { lat: 0, lng: 179.9 }))).toEqual(["Near", "Far"]);
});
