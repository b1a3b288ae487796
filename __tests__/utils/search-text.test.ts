import { filterByQuery } from "@/utils/search-text";

const NAMES = ["Épicerie Étoile", "Maple Street Market", "東京商店"];

test.each([
  ["ignores case and diacritics", "EPICERIE", ["Épicerie Étoile"]],
  ["matches words in any order", "market maple", ["Maple Street Market"]],
  ["matches other scripts", "東京", ["東京商店"]],
  ["keeps every item for a blank query", "  ", NAMES],
])("filterByQuery %s", (_title, query, expected) => {
  expect(filterByQuery(NAMES, query, (name) => name)).toEqual(expected);
});
