import dayjs, { type Dayjs, extend } from "dayjs";
import utc from "dayjs/plugin/utc";

extend(utc);

/** An ISO 8601 string or milliseconds since the epoch. */
export type Instant = string | number;

type UtcOffset = { from: string; offsetMinutes: number };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const DATE_FORMAT = "YYYY-MM-DD";

/** Conversions between instants and the company's dates (`YYYY-MM-DD`) and times (`HH:mm`). */
export interface CompanyTime {
  /** Returns a UTC-mode value whose fields are the company's wall clock at `instant`. */
  toWallClock(instant: Instant): Dayjs;
  getDate(instant: Instant): string;
  getTime(instant: Instant): string;
  /** Returns the ISO instant at which the company's wall clock shows `date` and `time`. */
  toInstant(date: string, time: string): string;
}

export function toMilliseconds(instant: Instant): number {
  return typeof instant === "number" ? instant : Date.parse(instant);
}

/**
 * `utcOffsets` are the transitions that the server sends, in ascending order. They replace
 * dayjs's timezone plugin, which returns wrong offsets on Hermes for iOS.
 */
export function createCompanyTime(utcOffsets: readonly UtcOffset[]): CompanyTime {
  const transitions = utcOffsets.map(({ from, offsetMinutes }) => ({
    fromMs: Date.parse(from),
    offsetMs: offsetMinutes * MINUTE_MS,
  }));

  function getOffsetMs(instantMs: number): number {
    const transition = transitions.findLast(({ fromMs }) => fromMs <= instantMs) ?? transitions[0];
    return transition?.offsetMs ?? 0;
  }

  function toWallClock(instant: Instant): Dayjs {
    const instantMs = toMilliseconds(instant);
    return dayjs.utc(instantMs + getOffsetMs(instantMs));
  }

  // A repeated time resolves to its first occurrence, and a skipped time moves forward.
  function toInstant(date: string, time: string): string {
    const wallClockMs = dayjs.utc(`${date}T${time}`).valueOf();
    const earlierOffsetMs = getOffsetMs(wallClockMs - DAY_MS);
    const laterOffsetMs = getOffsetMs(wallClockMs + DAY_MS);
    const offsetMs = [earlierOffsetMs, laterOffsetMs].find(
      (candidateMs) => getOffsetMs(wallClockMs - candidateMs) === candidateMs,
    );
    return new Date(wallClockMs - (offsetMs ?? earlierOffsetMs)).toISOString();
  }

  return {
    toWallClock,
    toInstant,
    getDate: (instant) => toWallClock(instant).format(DATE_FORMAT),
    getTime: (instant) => toWallClock(instant).format("HH:mm"),
  };
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, "day").format(DATE_FORMAT);
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return dayjs.utc(toDate).diff(dayjs.utc(fromDate), "day");
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, -((dayjs.utc(date).day() + 6) % 7));
}
