import dayjs from "dayjs";

import { addDays, getWeekStart } from "./company-time";

const RECENT_MONTH_COUNT = 3;

export const PERIODS = [
  { value: "all", label: "Any date" },
  { value: "today", label: "Today" },
  { value: "yesterday", label: "Yesterday" },
  { value: "thisWeek", label: "This week" },
  { value: "last30Days", label: "Last 30 days" },
  { value: "thisMonth", label: "This month" },
  { value: "lastMonth", label: "Last month" },
] as const;

export type Period = (typeof PERIODS)[number]["value"];

export function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

/** Returns the first day of the month that is `monthCount` months after that of `date`. */
export function addMonths(date: string, monthCount: number): string {
  return dayjs(getMonthStart(date)).add(monthCount, "month").format("YYYY-MM-DD");
}

export function getMonthBefore(date: string): { from: string; to: string } {
  const to = addDays(getMonthStart(date), -1);
  return { from: getMonthStart(to), to };
}

/** The first date whose records the phone keeps: the first of the month three months back. */
export function getRecentStartDate(today: string): string {
  return addMonths(today, -RECENT_MONTH_COUNT);
}

/** Both dates are inclusive. */
export function getPeriodDates(period: Period, today: string): { from?: string; to?: string } {
  switch (period) {
    case "all":
      return {};
    case "today":
      return { from: today, to: today };
    case "yesterday":
      return { from: addDays(today, -1), to: addDays(today, -1) };
    case "thisWeek":
      return { from: getWeekStart(today), to: today };
    case "last30Days":
      return { from: addDays(today, -29), to: today };
    case "thisMonth":
      return { from: getMonthStart(today), to: today };
    case "lastMonth":
      return getMonthBefore(today);
  }
}
