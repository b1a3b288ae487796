import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { useDebouncedValue } from "@/hooks/search/use-debounced-value";
import { useWorkspace } from "@/hooks/session/use-workspace";
import { readData } from "@/services/api/api-client";
import { filterByQuery } from "@/utils/search-text";

const DEBOUNCE_MS = 250;
const MIN_QUERY_LENGTH = 3;
/** The API's limit on `q`. */
const MAX_QUERY_LENGTH = 100;
const FETCHED_CLIENT_COUNT = 20;
const MAX_SUGGESTION_COUNT = 4;

/** Returns the addresses of stored clients that match `text`. Offline, it returns none. */
export function useAddressSuggestions(text: string): readonly string[] {
  const { api } = useWorkspace();
  const q = useDebouncedValue(text.trim().slice(0, MAX_QUERY_LENGTH), DEBOUNCE_MS);
  const { data } = useQuery({
    queryKey: ["address-suggestions", q],
    queryFn: async () => {
      const params = { query: { q, limit: FETCHED_CLIENT_COUNT } };
      const { items } = await readData(api.GET("/clients/search", { params }));
      return [...new Set(items.map(({ address }) => address))];
    },
    enabled: q.length >= MIN_QUERY_LENGTH,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  if (text.trim().length < MIN_QUERY_LENGTH) return [];
  // `data` can be an earlier keystroke's, and includes clients that matched by name.
  return filterByQuery(data ?? [], text, (address) => address)
    .filter((address) => address !== text.trim())
    .slice(0, MAX_SUGGESTION_COUNT);
}
