import { useMemo } from "react";

import type { ReadState } from "@/hooks/records/use-records";
import { useSearchIndex } from "@/hooks/search/use-search-index";
import type { Client } from "@/types/entities";
import {
  DEFAULT_CLIENT_FILTERS,
  filterClients,
  getClientSearchFields,
  sortByDistance,
  type ClientFilters,
} from "@/utils/client-search";
import type { Coordinates } from "@/utils/distance";
import { searchIndex } from "@/utils/search-index";

interface ClientSearchOptions {
  query: string;
  filters?: ClientFilters;
  /** Orders the result nearest first. Without it, the order is by name. */
  origin?: Coordinates | null;
  /** A further condition. Keep its identity stable between keystrokes. */
  isIncluded?: (client: Client) => boolean;
}

export interface ClientSearch extends ReadState {
  clients: readonly Client[];
  /** The number of stored clients, whatever the query and the filters. */
  totalCount: number;
}

/** Searches the clients on the phone. A keystroke repeats only the last step. */
export function useClientSearch({
  query,
  filters = DEFAULT_CLIENT_FILTERS,
  origin,
  isIncluded,
}: ClientSearchOptions): ClientSearch {
  const { index, ...readState } = useSearchIndex("clients", getClientSearchFields);
  const sorted = useMemo(() => (origin ? sortByDistance(index, origin) : index), [index, origin]);
  const filtered = useMemo(() => {
    const entries = filterClients(sorted, filters);
    return isIncluded ? entries.filter(({ item }) => isIncluded(item)) : entries;
  }, [sorted, filters, isIncluded]);
  const clients = useMemo(() => searchIndex(filtered, query), [filtered, query]);
  return { ...readState, clients, totalCount: index.length };
}
