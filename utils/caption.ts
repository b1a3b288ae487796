/** Joins the parts that are present into one line that starts with a capital. */
export function joinCaption(parts: readonly (string | null | undefined | false)[]): string {
  const text = parts.filter(Boolean).join(" · ");
  return text.charAt(0).toUpperCase() + text.slice(1);
}
