import type { TeamRecordsResult } from "@/hooks/records/use-team-records";
import { useNow } from "@/hooks/use-company-time";
import { describeError } from "@/services/api/error-messages";
import { formatAge } from "@/utils/formatters";

interface ListState<Item> {
  items: readonly Item[];
  isLoading: boolean;
  errorMessage: string | null;
  offlineAge: string | null;
  onRefresh: () => unknown;
  onLoadMore: () => void;
  isLoadingMore: boolean;
}

/** The props of a DataList that follow from a paged list. */
export function useListState<Item>(list: TeamRecordsResult<Item>): ListState<Item> {
  const now = useNow();
  return {
    items: list.records,
    isLoading: list.isLoading,
    errorMessage: list.error ? describeError(list.error) : null,
    offlineAge: list.staleSince === null ? null : formatAge(now - list.staleSince),
    onRefresh: list.refresh,
    onLoadMore: list.loadMore,
    isLoadingMore: list.isLoadingMore,
  };
}
