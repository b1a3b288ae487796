import { useRecords } from "@/hooks/records/use-records";
import {
  type TeamRecordsOptions,
  type TeamRecordsResult,
  useTeamRecords,
} from "@/hooks/records/use-team-records";
import type { EntityName, EntityRecord } from "@/types/entities";

/** "phone" holds the member's own recent records, and "server" every record in their scope. */
export type RecordSource = "phone" | "server";

/** One filtered list for a screen that reps read offline and managers read from the server. */
export function useRecordList<E extends EntityName>(
  source: RecordSource,
  options: TeamRecordsOptions<E>,
): TeamRecordsResult<EntityRecord<E>> {
  const { records, isLoading, error, refresh } = useRecords(options.entity);
  const teamRecords = useTeamRecords({ ...options, isEnabled: source === "server" });
  if (source === "server") return teamRecords;
  return {
    records: records.filter(options.matches).sort(options.compare),
    isLoading,
    error,
    refresh,
    staleSince: null,
    hasMore: false,
    isLoadingMore: false,
    loadMore: () => undefined,
  };
}
