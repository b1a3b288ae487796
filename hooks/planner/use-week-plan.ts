import { type TeamRecordsResult, useTeamRecords } from "@/hooks/records/use-team-records";
import { useApi } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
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

  async function fetchWeek(cursor?: string): Promise<Page<Visit>> {
    const query = { memberId, from, to, limit: PAGE_SIZE, cursor };
    const page = await readData(api.GET("/visits", { params: { query } }));
    if (page.nextCursor === null) return page;
    const { items } = await fetchWeek(page.nextCursor);
    return { items: [...page.items, ...items], nextCursor: null };
  }

  const week = useTeamRecords({
    entity: "visits",
    filters: { memberId, week: from },
    fetchPage: fetchWeek,
    matches: (visit) =>
      visit.memberId === memberId && visit.plannedDate >= from && visit.plannedDate <= to,
    compare: compareDayVisits,
  });
  return { ...week, day: { memberId, date, visits: selectDayVisits(week.records, date) } };
}
