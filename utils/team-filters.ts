import { toMilliseconds } from "./company-time";
import { compareAscii } from "./compare";

/** The query parameters that the lists of a team's records share. Both dates are inclusive. */
export interface TeamFilters {
  memberId?: string;
  from?: string;
  to?: string;
}

type DatedRecord = { memberId: string; date: string; enteredAt: string };

export function matchesTeamFilters(record: DatedRecord, filters: TeamFilters): boolean {
  const { memberId = record.memberId, from = record.date, to = record.date } = filters;
  return record.memberId === memberId && record.date >= from && record.date <= to;
}

export function compareNewestFirst(first: DatedRecord, second: DatedRecord): number {
  return (
    compareAscii(second.date, first.date) ||
    toMilliseconds(second.enteredAt) - toMilliseconds(first.enteredAt)
  );
}
