import { useMemo } from "react";

import { useSearchIndex } from "@/hooks/search/use-search-index";
import { getClientSearchFields } from "@/utils/client-search";
import {
  findLikelyDuplicate,
  type DuplicateCandidate,
  type LikelyDuplicate,
} from "@/utils/duplicate-clients";

/** Scans the stored clients again only when a value of `candidate` changes. */
export function useLikelyDuplicate(candidate: DuplicateCandidate): LikelyDuplicate | null {
  const { index } = useSearchIndex("clients", getClientSearchFields);
  const { id, name, address, phone, phonePosition } = candidate;
  const { lat, lng } = candidate.pin ?? {};
  return useMemo(() => {
    const pin = lat === undefined || lng === undefined ? null : { lat, lng };
    return findLikelyDuplicate(index, { id, name, address, phone, pin, phonePosition });
  }, [index, id, name, address, phone, lat, lng, phonePosition]);
}
