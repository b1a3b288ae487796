import { formatCount, type Formatters } from "./formatters";
import type { Pace, TargetMetric } from "./targets";

export function formatMetric(metric: TargetMetric, value: string, formatters: Formatters): string {
  return metric === "orderValue"
    ? formatters.formatMoney(value, 0)
    : formatters.formatNumber(value);
}

function formatWithUnit(metric: TargetMetric, value: string, formatters: Formatters): string {
  return metric === "orderValue"
    ? formatters.formatMoney(value, Number(value) < 1 ? 2 : 0)
    : formatters.formatQuantity(Number(value), "visit");
}

export function describePace(metric: TargetMetric, pace: Pace, formatters: Formatters): string {
  const percentage = `${formatters.formatNumber(pace.percentage)}%`;
  if (pace.status === "reached") return `${percentage} of target`;
  if (pace.status === "missed") {
    return `${percentage} · ${formatWithUnit(metric, pace.remainingAmount, formatters)} short`;
  }
  const required = formatWithUnit(metric, pace.requiredPerDay, formatters);
  return pace.remainingDayCount === 1
    ? `${percentage} · needs ${required} today`
    : `${percentage} · needs ${required} a day for ${formatCount(pace.remainingDayCount, "day")}`;
}
