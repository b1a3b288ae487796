import dayjs from "dayjs";
import { z } from "zod";

import { addDays, countDaysBetween, getWeekStart } from "./company-time";
import { addMonths, getMonthBefore, getMonthStart } from "./periods";

/** The API's limit. */
export const MAX_RANGE_DAYS = 366;

export const REPORT_PERIODS = {
  today: { label: "Today", comparison: "yesterday" },
  last7Days: { label: "Last 7 days", comparison: "prior week" },
  lastWeek: { label: "Last week", comparison: "prior week" },
  last30Days: { label: "Last 30 days", comparison: "prior 30 days" },
  thisMonth: { label: "This month", comparison: "last month" },
  lastMonth: { label: "Last month", comparison: "prior month" },
  thisYear: { label: "This year", comparison: "last year" },
  custom: { label: "Custom dates", comparison: "prior period" },
} as const;

export type ReportPeriod = keyof typeof REPORT_PERIODS;

export const REPORT_PERIOD_KEYS = Object.keys(REPORT_PERIODS) as ReportPeriod[];

/** What the user chose. It is also the route parameters of the screens behind a figure. */
export const reportFiltersSchema = z.object({
  period: z.enum(REPORT_PERIOD_KEYS).catch("last7Days"),
  /** Both dates are read only when `period` is "custom". */
  from: z.iso.date().optional().catch(undefined),
  to: z.iso.date().optional().catch(undefined),
  memberId: z.string().optional(),
  territoryId: z.string().optional(),
});

export type ReportFilters = z.infer<typeof reportFiltersSchema>;

export const DEFAULT_REPORT_FILTERS: ReportFilters = { period: "last7Days" };

/** Both dates are inclusive. */
export type DateRange = { from: string; to: string };

export const dateRangeSchema = z
  .object({ from: z.iso.date(), to: z.iso.date() })
  .refine(({ from, to }) => from <= to, {
    path: ["to"],
    message: "The last day can't be before the first day.",
  })
  .refine(({ from, to }) => countDaysBetween(from, to) < MAX_RANGE_DAYS, {
    path: ["to"],
    message: `A report covers at most ${MAX_RANGE_DAYS} days.`,
  });

function shiftRange({ from, to }: DateRange, count: number, unit: "day" | "month"): DateRange {
  const shiftDate = (date: string): string => dayjs.utc(date).add(count, unit).format("YYYY-MM-DD");
  return { from: shiftDate(from), to: shiftDate(to) };
}

export function getReportRange(filters: ReportFilters, today: string): DateRange {
  switch (filters.period) {
    case "today":
      return { from: today, to: today };
    case "last7Days":
      return { from: addDays(today, -6), to: today };
    case "lastWeek":
      return { from: addDays(getWeekStart(today), -7), to: addDays(getWeekStart(today), -1) };
    case "last30Days":
      return { from: addDays(today, -29), to: today };
    case "thisMonth":
      return { from: getMonthStart(today), to: today };
    case "lastMonth":
      return getMonthBefore(today);
    case "thisYear":
      return { from: `${today.slice(0, 4)}-01-01`, to: today };
    case "custom":
      return { from: filters.from ?? today, to: filters.to ?? today };
  }
}

/** Returns the filters for `month`, as a preset where one applies. */
export function getMonthFilters(month: string, today: string): ReportFilters {
  if (month === getMonthStart(today)) return { period: "thisMonth" };
  if (month === addMonths(today, -1)) return { period: "lastMonth" };
  return { period: "custom", from: month, to: addDays(addMonths(month, 1), -1) };
}

/** A month or a year in progress is compared with the same part of the one before. */
export function getPreviousRange(period: ReportPeriod, range: DateRange): DateRange {
  switch (period) {
    case "thisMonth":
      return shiftRange(range, -1, "month");
    case "lastMonth":
      return getMonthBefore(range.from);
    case "thisYear":
      return shiftRange(range, -12, "month");
    default:
      return shiftRange(range, -(countDaysBetween(range.from, range.to) + 1), "day");
  }
}
