import Big from "big.js";

import type { FigureDefinition } from "@/constants/report-figures";
import type { ReportSummary } from "@/types/entities";

import type { Formatters } from "./formatters";
import type { DateRange } from "./report-filters";

const NO_VALUE = "–";
/** From here on, a short amount has no cents and a short duration no fraction. */
const MIN_WHOLE_VALUE = 1000;

export interface FigureChange {
  /** "+12%", "−4 pts" or "No change". */
  text: string;
  sentiment: "good" | "bad" | "neutral";
}

export function formatFigureValue(
  unit: FigureDefinition["unit"],
  value: string | null,
  formatters: Formatters,
  style: "short" | "exact" = "short",
): string {
  if (value === null) return NO_VALUE;
  const fractionDigits = style === "short" && Number(value) >= MIN_WHOLE_VALUE ? 0 : 2;
  switch (unit) {
    case "money":
      return formatters.formatMoney(value, fractionDigits);
    case "percent":
      return formatters.formatPercent(value);
    case "hours":
      return `${formatters.formatNumber(value, fractionDigits)} h`;
  }
}

/** A percentage changes in points. Returns null when the two periods cannot be compared. */
export function calculateChange(
  { unit, isNeutral, getValue }: FigureDefinition,
  { totals, previousTotals }: ReportSummary,
  { formatNumber }: Formatters,
): FigureChange | null {
  const [value, previousValue] = [getValue(totals), getValue(previousTotals)];
  if (value === null || previousValue === null) return null;
  const isInPoints = unit === "percent";
  if (!isInPoints && Big(previousValue).eq(0)) return null;

  const difference = Big(value).minus(previousValue);
  const exactChange = isInPoints ? difference : difference.times(100).div(previousValue);
  const fractionDigits = exactChange.abs().lt(1) ? 1 : 0;
  const change = exactChange.round(fractionDigits).toNumber();
  if (change === 0) return { text: "No change", sentiment: "neutral" };

  const suffix = isInPoints ? (Math.abs(change) === 1 ? " pt" : " pts") : "%";
  return {
    text: `${change > 0 ? "+" : "−"}${formatNumber(Math.abs(change), fractionDigits)}${suffix}`,
    sentiment: isNeutral ? "neutral" : change > 0 ? "good" : "bad",
  };
}

/** Names the year only when the range leaves the year of `today`. */
export function formatDateRange(
  { from, to }: DateRange,
  today: string,
  { formatDate }: Formatters,
): string {
  const isThisYear = [from, to].every((date) => date.startsWith(today.slice(0, 4)));
  if (from === to) return formatDate(from, isThisYear ? "full" : "withYear");
  const style = isThisYear ? "dayMonth" : "shortWithYear";
  return `${formatDate(from, style)} to ${formatDate(to, style)}`;
}

/** Returns the labels of the group that starts on `date`: for an axis, and for its value. */
export function getGroupLabels(
  date: string,
  { grouping, groups }: ReportSummary,
  { formatDate }: Formatters,
): { axisLabel: string; label: string } {
  if (grouping === "month") {
    return { axisLabel: formatDate(date, "shortMonth"), label: formatDate(date, "month") };
  }
  const shortDate = formatDate(date, "short");
  if (grouping === "week") return { axisLabel: shortDate, label: `Week of ${shortDate}` };
  const label = groups.length <= 7 ? formatDate(date, "weekday") : shortDate;
  return { axisLabel: label, label };
}
