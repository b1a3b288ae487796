/** Returns the fields of `current` whose values differ, as JSON, from those of `original`. */
export function getChangedFields<Fields extends object>(
  original: NoInfer<Fields>,
  current: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(current).filter(
    ([field, value]) => JSON.stringify(original[field as keyof Fields]) !== JSON.stringify(value),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
