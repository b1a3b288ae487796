import type { ReadState } from "@/hooks/records/use-records";
import { useTeamRecords, type TeamRecordsResult } from "@/hooks/records/use-team-records";
import { useWorkspace } from "@/hooks/session/use-workspace";
import { useTeam } from "@/hooks/team/use-team";
import { useCompanyTime, useNow } from "@/hooks/use-company-time";
import { readData } from "@/services/api/api-client";
import type { Attendance, Page } from "@/types/entities";
import { calculateHours } from "@/utils/attendance";
import { listMemberDays, type MemberDay } from "@/utils/attendance-board";
import { addDays, countDaysBetween } from "@/utils/company-time";
import { formatAge } from "@/utils/formatters";

const PERIOD_DAY_COUNT = 7;

interface AttendanceFilters {
  from: string;
  to: string;
  memberId?: string;
}

export interface AttendanceBoard extends ReadState {
  days: MemberDay[];
  /** The seven days that the day selector offers. */
  dates: string[];
  /** The filtered member's hours on each of `dates`. Null while unknown or unfiltered. */
  hoursByDate: ReadonlyMap<string, number> | null;
  offlineAge: string | null;
}

function useTeamAttendance(filters: AttendanceFilters): TeamRecordsResult<Attendance> {
  const { api } = useWorkspace();
  const { from, to, memberId } = filters;

  // Absence follows from a missing record, so a partial list would give a wrong board.
  async function fetchAllPages(cursor?: string): Promise<Page<Attendance>> {
    const query = { ...filters, cursor };
    const { items, nextCursor } = await readData(api.GET("/attendance", { params: { query } }));
    const laterItems = nextCursor === null ? [] : (await fetchAllPages(nextCursor)).items;
    return { items: [...items, ...laterItems], nextCursor: null };
  }

  return useTeamRecords({
    entity: "attendance",
    filters,
    fetchPage: fetchAllPages,
    matches: (session) =>
      session.date >= from && session.date <= to && (!memberId || session.memberId === memberId),
    compare: (first, second) => Date.parse(second.checkInAt) - Date.parse(first.checkInAt),
  });
}

export function useAttendanceBoard(date: string, memberId: string | null): AttendanceBoard {
  const { getDate } = useCompanyTime();
  const now = useNow();
  const current = { now, today: getDate(now) };
  const team = useTeam();
  // Periods are counted back from today, so that the selector never offers a future day.
  const periodIndex = Math.floor(countDaysBetween(date, current.today) / PERIOD_DAY_COUNT);
  const to = addDays(current.today, -periodIndex * PERIOD_DAY_COUNT);
  const from = addDays(to, 1 - PERIOD_DAY_COUNT);
  const dates = Array.from({ length: PERIOD_DAY_COUNT }, (_, index) => addDays(from, index));
  const attendance = useTeamAttendance(
    memberId ? { from, to, memberId } : { from: date, to: date },
  );

  const isLoading = team.isLoading || attendance.isLoading;
  const error = team.error ?? attendance.error;
  const isReady = !isLoading && !error;
  const sessions = attendance.records;
  const members = team.members.filter(({ id }) => memberId === null || id === memberId);
  const getHours = (day: string): number =>
    calculateHours(
      sessions.filter((session) => session.date === day),
      current,
    );

  return {
    days: isReady ? listMemberDays({ members, sessions, date, current, getDate }) : [],
    dates,
    hoursByDate: memberId && isReady ? new Map(dates.map((day) => [day, getHours(day)])) : null,
    offlineAge: attendance.staleSince === null ? null : formatAge(now - attendance.staleSince),
    isLoading,
    error,
    refresh: () => Promise.all([team.refresh(), attendance.refresh()]),
  };
}
