/** The fields of an attendance record that its duration depends on. */
export interface AttendanceTimes {
  date: string;
  checkInAt: string;
  checkOutAt: string | null;
}

/** The current instant in epoch milliseconds, and its date in the company's timezone. */
export interface CompanyNow {
  now: number;
  today: string;
}

const MS_PER_HUNDREDTH_HOUR = 36_000;

export function sortByCheckIn<Session extends AttendanceTimes>(
  sessions: readonly Session[],
): Session[] {
  return [...sessions].sort(
    (first, second) => Date.parse(first.checkInAt) - Date.parse(second.checkInAt),
  );
}

/** A session left open on an earlier date awaits its auto-close, so it is not returned. */
export function findOpenSession<Session extends AttendanceTimes>(
  sessions: readonly Session[],
  today: string,
): Session | undefined {
  return sessions.find((session) => session.date === today && session.checkOutAt === null);
}

/**
 * Sums one member's `sessions`, counting overlapping time once. With `current`, today's open
 * session counts up to `current.now`. Any other open session has no known end and counts as 0.
 */
export function sumWorkedMs(sessions: readonly AttendanceTimes[], current?: CompanyNow): number {
  let totalMs = 0;
  let countedUntil = -Infinity;
  for (const session of sortByCheckIn(sessions)) {
    const start = Math.max(Date.parse(session.checkInAt), countedUntil);
    const openEnd = session.date === current?.today ? current.now : start;
    const end = session.checkOutAt === null ? openEnd : Date.parse(session.checkOutAt);
    if (end > start) {
      totalMs += end - start;
      countedUntil = end;
    }
  }
  return totalMs;
}

/** Like `sumWorkedMs`, in hours rounded half up to two decimals after summing. */
export function calculateHours(sessions: readonly AttendanceTimes[], current?: CompanyNow): number {
  return Math.round(sumWorkedMs(sessions, current) / MS_PER_HUNDREDTH_HOUR) / 100;
}

/** Formats "09:00 to 17:30", or "From 09:00" while the session is open. */
export function formatSessionTimes(
  { checkInAt, checkOutAt }: Omit<AttendanceTimes, "date">,
  formatTime: (instant: string) => string,
): string {
  return checkOutAt
    ? `${formatTime(checkInAt)} to ${formatTime(checkOutAt)}`
    : `From ${formatTime(checkInAt)}`;
}
