/** Returns the fields of `current` whose values are not identical to those of `original`. */
export function getChangedFields<Fields extends object>(
  original: NoInfer<Fields>,
  current: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(current).filter(
    ([field, value]) => original[field as keyof Fields] !== value,
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
