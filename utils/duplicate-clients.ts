import type { Client } from "@/types/entities";

import { hasPin } from "./client-search";
import { getDistanceM, type Coordinates } from "./distance";
import type { SearchIndex } from "./search-index";
import { normalizeSearchText } from "./search-text";

const NEARBY_DISTANCE_M = 200;
/** A little more than `NEARBY_DISTANCE_M`. It excludes most clients without trigonometry. */
const NEARBY_LAT_DELTA = 0.002;
const MIN_NAME_SIMILARITY = 0.75;
const MIN_NAME_LENGTH = 4;
/** Comparing the last digits ignores country codes and trunk prefixes. */
const COMPARED_PHONE_DIGITS = 8;

export interface DuplicateCandidate {
  /** Set for a stored client, which is not its own duplicate. */
  id?: string;
  name: string;
  address: string;
  phone: string | null;
  pin: Coordinates | null;
  /** Stands in for a missing `pin` when looking nearby. */
  phonePosition?: Coordinates | null;
}

export type LikelyDuplicate =
  | { client: Client; reason: "nearby"; distanceM: number }
  | { client: Client; reason: "samePhone" | "sameName" };

function compactText(text: string): string {
  return normalizeSearchText(text).replace(/[\s.,&-]/g, "");
}

function listBigrams(text: string): Set<string> {
  return new Set(Array.from({ length: text.length - 1 }, (_, i) => text.slice(i, i + 2)));
}

/** Compares by the share of the shorter name's letter pairs that the other name has too. */
function areNamesSimilar(first: string, second: string): boolean {
  if (Math.min(first.length, second.length) < MIN_NAME_LENGTH) return first === second;
  const [firstBigrams, secondBigrams] = [listBigrams(first), listBigrams(second)];
  const sharedCount = [...firstBigrams].filter((bigram) => secondBigrams.has(bigram)).length;
  return sharedCount / Math.min(firstBigrams.size, secondBigrams.size) >= MIN_NAME_SIMILARITY;
}

function getPhoneSuffix(phone: string | null): string {
  return (phone ?? "").replace(/\D/g, "").slice(-COMPARED_PHONE_DIGITS);
}

function isNearby(first: Coordinates, second: Coordinates): boolean {
  return (
    Math.abs(first.lat - second.lat) < NEARBY_LAT_DELTA &&
    getDistanceM(first, second) <= NEARBY_DISTANCE_M
  );
}

/**
 * Finds a client that is probably the same outlet: one nearby with a similar name or the same
 * address, one with the same phone number, or one with the same name when either has no pin.
 */
export function findLikelyDuplicate(
  index: SearchIndex<Client>,
  candidate: DuplicateCandidate,
): LikelyDuplicate | null {
  const origin = candidate.pin ?? candidate.phonePosition;
  const name = compactText(candidate.name);
  const address = compactText(candidate.address);
  const titleLine = `${normalizeSearchText(candidate.name.trim())}\n`;
  const phoneSuffix = getPhoneSuffix(candidate.phone);
  const hasPhone = phoneSuffix.length === COMPARED_PHONE_DIGITS;

  for (const { item: client, text } of index) {
    if (client.id === candidate.id) continue;
    if (origin && hasPin(client) && isNearby(origin, client)) {
      const isSameOutlet =
        areNamesSimilar(name, compactText(client.name)) ||
        (address !== "" && address === compactText(client.address));
      if (isSameOutlet)
        return { client, reason: "nearby", distanceM: getDistanceM(origin, client) };
    }
    if (text.startsWith(titleLine) && !(candidate.pin && hasPin(client))) {
      return { client, reason: "sameName" };
    }
    if (hasPhone && getPhoneSuffix(client.phone) === phoneSuffix) {
      return { client, reason: "samePhone" };
    }
  }
  return null;
}
