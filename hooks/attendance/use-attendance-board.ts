import type { ReadState } from "@/hooks/records/use-records";
import { useTeamRecords, type TeamRecordsResult } from "@/hooks/records/use-team-records";
import { useTeam } from "@/hooks/team/use-team";
import { useApi } from "@/hooks/use-app-services";
import { useCompanyTime, useNow } from "@/hooks/use-company-time";
import { readData } from "@/services/api/api-client";
import { fetchAllPages } from "@/services/api/fetch-all-pages";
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

export interface AttendanceBoardState extends ReadState {
  days: MemberDay[];
  /** The seven days that the day selector offers. */
  dates: string[];
  /** The filtered member's hours on each of `dates`. Null while unknown or unfiltered. */
  hoursByDate: ReadonlyMap<string, number> | null;
  offlineAge: string | null;
}

function useTeamAttendance(filters: AttendanceFilters): TeamRecordsResult<Attendance> {
  const api = useApi();
  const { from, to, memberId } = filters;

  function fetchSessionPage(cursor: string | undefined): Promise<Page<Attendance>> {
    return readData(api.GET("/attendance", { params: { query: { ...filters, cursor } } }));
  }

  return useTeamRecords({
    entity: "attendance",
    filters,
    // Absence follows from a missing record, so a partial list would give a wrong board.
    fetchPage: () => fetchAllPages(fetchSessionPage),
    matches: (session) =>
      session.date >= from && session.date <= to && (!memberId || session.memberId === memberId),
    compare: (first, second) => Date.parse(second.checkInAt) - Date.parse(first.checkInAt),
  });
}

export function useAttendanceBoard(date: string, memberId: string | null): AttendanceBoardState {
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
