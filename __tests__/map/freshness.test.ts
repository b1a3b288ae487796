import { getFreshness } from "@/utils/freshness";

const MINUTE_MS = 60_000;

test.each([
  [-MINUTE_MS, "fresh"],
  [5 * MINUTE_MS - 1, "fresh"],
  [5 * MINUTE_MS, "stale"],
  [30 * MINUTE_MS, "stale"],
  [30 * MINUTE_MS + 1, "old"],
])("a position aged %i ms is %s", (ageMs, expected) => {
  expect(getFreshness(ageMs)).toBe(expected);
});
