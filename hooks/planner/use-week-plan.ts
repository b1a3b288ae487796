import { type TeamRecordsResult, useTeamRecords } from "@/hooks/records/use-team-records";
import { useApi } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
import { fetchAllPages } from "@/services/api/fetch-all-pages";
import type { Page, Visit } from "@/types/entities";
import { addDays, getWeekStart } from "@/utils/company-time";
import type { PlanDay } from "@/utils/planning";
import { compareDayVisits, selectDayVisits } from "@/utils/visits";

const PAGE_SIZE = 500;

export interface WeekPlan extends TeamRecordsResult<Visit> {
  day: PlanDay;
}

/**
 * A member's visits in the week of `date`. The week is one query, so that its days open offline
 * and their counts include the unsent changes.
 */
export function useWeekPlan(memberId: string, date: string): WeekPlan {
  const api = useApi();
  const from = getWeekStart(date);
  const to = addDays(from, 6);

  function fetchWeekPage(cursor: string | undefined): Promise<Page<Visit>> {
    const query = { memberId, from, to, limit: PAGE_SIZE, cursor };
    return readData(api.GET("/visits", { params: { query } }));
  }

  const week = useTeamRecords({
    entity: "visits",
    filters: { memberId, week: from },
    fetchPage: () => fetchAllPages(fetchWeekPage),
    matches: (visit) =>
      visit.memberId === memberId && visit.plannedDate >= from && visit.plannedDate <= to,
    compare: compareDayVisits,
  });
  return { ...week, day: { memberId, date, visits: selectDayVisits(week.records, date) } };
}
