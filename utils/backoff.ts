const BASE_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Exponential delay after `failureCount` failures, with jitter so that phones do not retry together. */
export function computeBackoffMs(failureCount: number): number {
  const delayMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (1 + Math.random() / 2);
}
