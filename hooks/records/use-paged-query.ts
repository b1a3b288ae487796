import { type QueryKey, useInfiniteQuery } from "@tanstack/react-query";

import type { TeamRecordsResult } from "@/hooks/records/use-team-records";
import { useIsOnline } from "@/hooks/sync/use-sync-status";
import type { EntityName, Page } from "@/types/entities";

interface PagedQueryOptions<Item> {
  /** It holds every value that `fetchPage` depends on. */
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined): Promise<Page<Item>>;
  /** The entities whose change refetches the list, besides the first element of `queryKey`. */
  entities?: readonly EntityName[];
  /** False sends no request. */
  isEnabled?: boolean;
}

/** A paged, cached list from the server, without this phone's unsent changes. */
export function usePagedQuery<Item>(options: PagedQueryOptions<Item>): TeamRecordsResult<Item> {
  const { queryKey, fetchPage, entities, isEnabled = true } = options;
  const isOnline = useIsOnline();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { entities },
    enabled: isEnabled,
  });
  return {
    records: query.data?.pages.flatMap(({ items }) => items) ?? [],
    isLoading: query.isPending,
    error: query.data ? null : query.error,
    refresh: query.refetch,
    staleSince: query.data && (query.isError || !isOnline) ? query.dataUpdatedAt : null,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
