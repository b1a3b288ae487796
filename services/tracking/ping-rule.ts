import { MAX_PING_ACCURACY_M, PING_DISTANCE_M, PING_INTERVAL_MS } from "@/constants/tracking";
import type { Position } from "@/adapters/location";
import { getDistanceM } from "@/utils/distance";

function isPingDue(lastPing: Position | null, sample: Position): boolean {
  if (sample.accuracyM > MAX_PING_ACCURACY_M) {
    return false;
  }
  if (!lastPing) {
    return true;
  }
  const elapsedMs = sample.timestamp - lastPing.timestamp;
  const hasMoved = getDistanceM(lastPing, sample) >= PING_DISTANCE_M;
  return elapsedMs >= PING_INTERVAL_MS || (elapsedMs > 0 && hasMoved);
}

/** Returns the `samples` that become pings under the interval-or-distance rule, oldest first. */
export function selectPings(lastPing: Position | null, samples: Position[]): Position[] {
  const pings: Position[] = [];
  for (const sample of [...samples].sort((first, second) => first.timestamp - second.timestamp)) {
    if (isPingDue(pings.at(-1) ?? lastPing, sample)) {
      pings.push(sample);
    }
  }
  return pings;
}
