/** Returns the first characters of the first and last word of `name`, in upper case. */
export function getInitials(name: string): string {
  const [firstWord = "", ...otherWords] = name.trim().split(/\s+/);
  // Array.from splits by code point, which keeps surrogate pairs intact.
  return [firstWord, otherWords.at(-1) ?? ""]
    .map((word) => Array.from(word)[0] ?? "")
    .join("")
    .toUpperCase();
}
