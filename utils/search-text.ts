/** Letters that Unicode does not decompose into a base letter and a diacritic. */
const BASE_LETTERS: Record<string, string> = {
  æ: "ae",
  đ: "d",
  ı: "i",
  ł: "l",
  ø: "o",
  œ: "oe",
  ß: "ss",
  ς: "σ",
};

/** Lower-cases `text` and removes diacritics and apostrophes: "L’Épicerie" becomes "lepicerie". */
export function normalizeSearchText(text: string): string {
  // `normalize` widens Latin-1 text to two bytes a character, which slows the steps after it.
  return text
    .toLowerCase()
    .replace(/['’]/g, "")
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[æđıłøœßς]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

export function splitSearchWords(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Returns the items whose text contains every word of `query`. */
export function filterByQuery<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): readonly Item[] {
  const words = splitSearchWords(query);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = normalizeSearchText(getText(item));
    return words.every((word) => text.includes(word));
  });
}
