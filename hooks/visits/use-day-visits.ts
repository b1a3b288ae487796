import { type TeamRecordsResult, useTeamRecords } from "@/hooks/records/use-team-records";
import { useApi } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
import type { Visit } from "@/types/entities";
import { compareDayVisits } from "@/utils/visits";

/** Above the server's limit of visits in a day, so that one page holds them all. */
const PAGE_SIZE = 500;

/** One day of any member in scope, in route order, from the server. */
export function useDayVisits(memberId: string, date: string): TeamRecordsResult<Visit> {
  const api = useApi();
  const filters = { memberId, from: date, to: date, limit: PAGE_SIZE };
  return useTeamRecords({
    entity: "visits",
    filters,
    fetchPage: (cursor) =>
      readData(api.GET("/visits", { params: { query: { ...filters, cursor } } })),
    matches: (visit) => visit.memberId === memberId && visit.plannedDate === date,
    compare: compareDayVisits,
  });
}
