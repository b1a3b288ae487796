// On Hermes, each `localeCompare` call creates a collator in native code.
const collator = new Intl.Collator();

/** Orders names and other text that people read, by the phone's locale. */
export function compareText(first: string, second: string): number {
  return collator.compare(first, second);
}

/** Orders ISO dates, ISO instants of one format, and ids. */
export function compareAscii(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
