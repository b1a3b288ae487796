export type Freshness = "fresh" | "stale" | "old";

const FRESH_LIMIT_MS = 5 * 60_000;
const STALE_LIMIT_MS = 30 * 60_000;

/** A position is fresh under 5 minutes, stale up to 30 minutes, and old after that. */
export function getFreshness(ageMs: number): Freshness {
  if (ageMs < FRESH_LIMIT_MS) return "fresh";
  return ageMs <= STALE_LIMIT_MS ? "stale" : "old";
}
