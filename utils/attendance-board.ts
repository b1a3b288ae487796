import type { Attendance, Member } from "@/types/entities";
import { calculateHours, sortByCheckIn, type CompanyNow } from "@/utils/attendance";
import { HOUR_MS } from "@/utils/company-time";

/** One member's day. With no sessions, the member was absent and `status` is null. */
export interface MemberDay {
  member: Member;
  sessions: Attendance[];
  hours: number;
  status: Attendance["status"] | null;
}

/** A day with several sessions shows the status that most needs a manager's attention. */
const STATUS_PRIORITY: readonly Attendance["status"][] = [
  "open",
  "auto_closed",
  "corrected",
  "closed",
];

interface MemberDayOptions {
  members: readonly Member[];
  sessions: readonly Attendance[];
  date: string;
  current: CompanyNow;
  /** Returns the company date of an instant. */
  getDate(instant: string): string;
}

/** Returns the members who worked on `date`, then the active reps who had joined and did not. */
export function listMemberDays(options: MemberDayOptions): MemberDay[] {
  const { members, date, current, getDate } = options;
  const sessionsByMemberId = new Map<string, Attendance[]>();
  for (const session of sortByCheckIn(options.sessions.filter((it) => it.date === date))) {
    const earlierSessions = sessionsByMemberId.get(session.memberId) ?? [];
    sessionsByMemberId.set(session.memberId, [...earlierSessions, session]);
  }

  const days = members.map((member): MemberDay => {
    const sessions = sessionsByMemberId.get(member.id) ?? [];
    const status = STATUS_PRIORITY.find((it) => sessions.some((session) => session.status === it));
    return { member, sessions, hours: calculateHours(sessions, current), status: status ?? null };
  });
  const isExpected = ({ role, active, joinedAt }: Member): boolean =>
    role === "rep" && active && getDate(joinedAt) <= date && date <= current.today;
  return [
    ...days.filter(({ status }) => status !== null),
    ...days.filter(({ status, member }) => status === null && isExpected(member)),
  ];
}

/** Whether a time from a phone reached the server over an hour after it was entered. */
export function isLateArrival(enteredAt: string, receivedAt: string): boolean {
  return Date.parse(receivedAt) - Date.parse(enteredAt) > HOUR_MS;
}
