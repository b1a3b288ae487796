import { z } from "zod";

import type { Schedule } from "@/types/entities";
import { addDays, countDaysBetween, getWeekStart } from "@/utils/company-time";
import type { Formatters } from "@/utils/formatters";
import { MAX_VISITS_PER_DAY } from "@/utils/planning";
import { createTextSchema } from "@/utils/text-schemas";

/** ISO numbers: Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const INTERVALS_IN_WEEKS = [1, 2, 3, 4];

const REFERENCE_MONDAY = "2024-01-01";

export type Recurrence = Pick<Schedule, "weekdays" | "intervalWeeks" | "startDate" | "endDate">;

export const scheduleFormSchema = z
  .object({
    name: createTextSchema(120).min(1, "Enter a name."),
    memberId: z.string().min(1, "Choose a rep."),
    weekdays: z.array(z.number()).min(1, "Choose at least one day."),
    intervalWeeks: z.string().transform(Number),
    startDate: z.string(),
    endDate: z.string().nullable(),
    clientIds: z
      .array(z.string())
      .min(1, "Add at least one client.")
      .max(MAX_VISITS_PER_DAY, `Keep at most ${MAX_VISITS_PER_DAY} clients.`),
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ["endDate"],
    message: "Choose a date on or after the start.",
  });

export type ScheduleFormValues = z.input<typeof scheduleFormSchema>;
export type ScheduleFields = z.output<typeof scheduleFormSchema>;

/** What a new schedule takes from the planner. */
export interface SchedulePrefill {
  memberId?: string;
  /** Its weekday is chosen. */
  date?: string;
  /** The clients that are already planned on `date`. */
  clientIds?: string[];
}

export function getScheduleFormValues(schedule: Schedule): ScheduleFormValues {
  const { name, memberId, weekdays, intervalWeeks, startDate, endDate, clientIds } = schedule;
  return {
    name,
    memberId,
    weekdays,
    intervalWeeks: String(intervalWeeks),
    startDate,
    endDate,
    clientIds,
  };
}

/** A schedule that repeats a planned day starts after that day. */
export function getNewScheduleValues(
  { memberId = "", date, clientIds = [] }: SchedulePrefill,
  today: string,
): ScheduleFormValues {
  const earliestDate = date && clientIds.length > 0 ? addDays(date, 1) : today;
  return {
    name: "",
    memberId,
    weekdays: date ? [countDaysBetween(getWeekStart(date), date) + 1] : [],
    intervalWeeks: "1",
    startDate: earliestDate > today ? earliestDate : today,
    endDate: null,
    clientIds,
  };
}

/** Returns the first `count` dates from `fromDate` on. Weeks count from that of `startDate`. */
export function listOccurrences(recurrence: Recurrence, fromDate: string, count: number): string[] {
  const { weekdays, intervalWeeks, startDate, endDate } = recurrence;
  const firstMonday = getWeekStart(startDate);
  const periodDays = 7 * intervalWeeks;
  const dates: string[] = [];
  let offset = countDaysBetween(firstMonday, fromDate > startDate ? fromDate : startDate);
  for (; weekdays.length > 0 && dates.length < count; offset++) {
    if (weekdays.includes((offset % periodDays) + 1)) dates.push(addDays(firstMonday, offset));
  }
  return dates.filter((date) => endDate === null || date <= endDate);
}

export function formatWeekday(weekday: number, { formatDate }: Formatters): string {
  return formatDate(addDays(REFERENCE_MONDAY, weekday - 1), "weekday");
}

export function formatInterval(intervalWeeks: number): string {
  return intervalWeeks === 1 ? "Every week" : `Every ${intervalWeeks} weeks`;
}
