import { normalizeSearchText, splitSearchWords } from "./search-text";

export interface SearchEntry<Item> {
  item: Item;
  /** The item's normalized fields, one a line. The first line is its title. */
  text: string;
}

/** An array, so that `filter` and `sort` derive an index without normalizing again. */
export type SearchIndex<Item> = readonly SearchEntry<Item>[];

/** Returns an item's title, followed by its other searchable fields. */
export type GetSearchFields<Item> = (item: Item) => readonly (string | null)[];

const ITEM_SEPARATOR = "\0";

/** Builds an index in order of title. */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getFields: GetSearchFields<Item>,
): SearchIndex<Item> {
  const rawTexts = items.map((item) => getFields(item).join("\n").replaceAll(ITEM_SEPARATOR, ""));
  // One call for all items, because each `normalize` call on Hermes crosses into the platform.
  const texts = normalizeSearchText(rawTexts.join(ITEM_SEPARATOR)).split(ITEM_SEPARATOR);
  return items
    .map((item, index) => ({ item, text: texts[index] ?? "" }))
    .sort((first, second) => (first.text < second.text ? -1 : +(first.text > second.text)));
}

/**
 * Returns the items that contain every word of `query`. Those with its first word in their title
 * come first, and each group keeps the order of `index`.
 */
export function searchIndex<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const [firstWord, ...otherWords] = splitSearchWords(query);
  if (firstWord === undefined) return index.map((entry) => entry.item);

  let candidates = index;
  for (const word of otherWords) {
    candidates = candidates.filter((entry) => entry.text.includes(word));
  }
  const titleMatches: Item[] = [];
  const otherMatches: Item[] = [];
  candidates.forEach(({ item, text }) => {
    const offset = text.indexOf(firstWord);
    if (offset < 0) return;
    if (offset < text.indexOf("\n")) titleMatches.push(item);
    else otherMatches.push(item);
  });
  return titleMatches.concat(otherMatches);
}
