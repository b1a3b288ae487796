import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { useClientSearch } from "@/hooks/clients/use-client-search";
import { useDebouncedValue } from "@/hooks/search/use-debounced-value";
import { useWorkspace } from "@/hooks/session/use-workspace";
import { readData } from "@/services/api/api-client";
import { filterByQuery } from "@/utils/search-text";

const DEBOUNCE_MS = 250;
const MIN_QUERY_LENGTH = 3;
/** The API's limit on `q`. */
const MAX_QUERY_LENGTH = 100;
const FETCHED_CLIENT_COUNT = 20;
/** Bounds the work of one keystroke when a short text matches thousands of clients. */
const MAX_STORED_CLIENT_COUNT = 200;
const MAX_SUGGESTION_COUNT = 4;

function useServerAddresses(text: string): readonly string[] {
  const { api } = useWorkspace();
  const q = useDebouncedValue(text.slice(0, MAX_QUERY_LENGTH), DEBOUNCE_MS);
  const { data } = useQuery({
    queryKey: ["address-suggestions", q],
    queryFn: async () => {
      const params = { query: { q, limit: FETCHED_CLIENT_COUNT } };
      const { items } = await readData(api.GET("/clients/search", { params }));
      return items.map(({ address }) => address);
    },
    enabled: q.length >= MIN_QUERY_LENGTH,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data ?? [];
}

/** Returns the matching addresses of the phone's clients at once, followed by the server's. */
export function useAddressSuggestions(text: string): readonly string[] {
  const query = text.trim();
  const { clients } = useClientSearch({ query });
  const serverAddresses = useServerAddresses(query);
  if (query.length < MIN_QUERY_LENGTH) return [];
  // Matches in the name are listed first, so those in the address are at the end.
  const storedAddresses = clients.slice(-MAX_STORED_CLIENT_COUNT).map(({ address }) => address);
  const addresses = [...new Set([...storedAddresses, ...serverAddresses])];
  // Both searches also match names, and the server's result can be an earlier keystroke's.
  return filterByQuery(addresses, query, (address) => address)
    .filter((address) => address !== query)
    .slice(0, MAX_SUGGESTION_COUNT);
}
