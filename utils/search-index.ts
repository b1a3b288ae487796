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

function createEntries<Item>(items: Item[], getFields: GetSearchFields<Item>): SearchEntry<Item>[] {
  const rawTexts = items.map((item) => getFields(item).join("\n").replaceAll(ITEM_SEPARATOR, ""));
  // One call for all items, because each `normalize` call on Hermes crosses into the platform.
  const texts = normalizeSearchText(rawTexts.join(ITEM_SEPARATOR)).split(ITEM_SEPARATOR);
  return items.map((item, index) => ({ item, text: texts[index] ?? "" }));
}

/** Builds an index in order of title. It reuses the entries of `previous` for identical items. */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getFields: GetSearchFields<Item>,
  previous: SearchIndex<Item> = [],
): SearchIndex<Item> {
  const newItems = new Set(items);
  const keptEntries = previous.filter((entry) => newItems.delete(entry.item));
  return keptEntries
    .concat(createEntries([...newItems], getFields))
    .sort((first, second) => (first.text < second.text ? -1 : 1));
}

/**
 * Returns the items that contain every word of `query`. Those with its first word in their title
 * come first, and each group keeps the order of `index`.
 */
export function searchIndex<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const [firstWord, ...otherWords] = splitSearchWords(query);
  if (firstWord === undefined) return index.map((entry) => entry.item);

  const titleMatches: Item[] = [];
  const otherMatches: Item[] = [];
  // Indexed loops: without a JIT, iterators and callbacks cost more than the comparisons.
  for (let entryIndex = 0; entryIndex < index.length; entryIndex++) {
    const { item, text } = index[entryIndex]!;
    const offset = text.indexOf(firstWord);
    let isMatch = offset >= 0;
    for (let wordIndex = 0; isMatch && wordIndex < otherWords.length; wordIndex++) {
      isMatch = text.includes(otherWords[wordIndex]!);
    }
    if (isMatch) (offset < text.indexOf("\n") ? titleMatches : otherMatches).push(item);
  }
  return titleMatches.concat(otherMatches);
}
