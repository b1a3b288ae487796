import { type ReadState, useRecords } from "@/hooks/records/use-records";
import { useWorkspace } from "@/hooks/session/use-workspace";
import { useCompanyTime, useNow } from "@/hooks/use-company-time";
import type { Attendance } from "@/types/entities";
import { type CompanyNow, findOpenSession, sortByCheckIn } from "@/utils/attendance";

interface MyAttendance extends ReadState {
  /** The member's sessions in the phone's store, oldest first. */
  sessions: Attendance[];
  todaySessions: Attendance[];
  openSession: Attendance | undefined;
  current: CompanyNow;
}

export function useMyAttendance(): MyAttendance {
  const { records, isLoading, error, refresh } = useRecords("attendance");
  const { memberId } = useWorkspace();
  const now = useNow();
  const today = useCompanyTime().getDate(now);
  // Until it is sent, a day that a manager added for a rep is among the records too.
  const sessions = sortByCheckIn(records.filter((session) => session.memberId === memberId));
  return {
    sessions,
    todaySessions: sessions.filter((session) => session.date === today),
    openSession: findOpenSession(sessions, today),
    current: { now, today },
    isLoading,
    error,
    refresh,
  };
}
