import { type TeamRecordsResult, useTeamRecords } from "@/hooks/records/use-team-records";
import { useApi } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
import type { Schedule } from "@/types/entities";
import { compareText } from "@/utils/compare";

/** The schedules of one member, or with null of the whole team, by name. */
export function useSchedules(memberId: string | null): TeamRecordsResult<Schedule> {
  const api = useApi();
  return useTeamRecords({
    entity: "schedules",
    filters: { memberId },
    fetchPage: (cursor) =>
      readData(
        api.GET("/schedules", { params: { query: { memberId: memberId ?? undefined, cursor } } }),
      ),
    matches: (schedule) => memberId === null || schedule.memberId === memberId,
    compare: (first, second) => compareText(first.name, second.name),
  });
}
