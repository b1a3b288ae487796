import Big from "big.js";

import type { MonthResult, Order, Target, Visit } from "@/types/entities";

import { countDaysBetween } from "./company-time";
import { sumMoney } from "./money";
import { sumPlacedOrders } from "./orders";
import { addMonths, getMonthStart } from "./periods";

/** The API's limit. */
export const MAX_MONTHS_AHEAD = 12;

export const TARGET_METRICS = ["orderValue", "visitCount"] as const;

export type TargetMetric = (typeof TARGET_METRICS)[number];

/** Both values are decimal strings. */
export type Measurement = { actual: string; target: string | null };

export type RankedResult = { result: MonthResult; rank: number | null };

export interface Pace {
  status: "upcoming" | "onPace" | "behind" | "reached" | "missed";
  /** Rounded down, so that 100 means reached. */
  percentage: number;
  /** The share of the month's days that have ended, from 0 to 1. */
  elapsedShare: number;
  /** Includes today. */
  remainingDayCount: number;
  remainingAmount: string;
  /** Rounded up to a whole number. */
  requiredPerDay: string;
}

export function getMeasurement(result: MonthResult, metric: TargetMetric): Measurement {
  return { actual: String(result[metric]), target: result[`${metric}Target`]?.toString() ?? null };
}

export function hasTarget(result: MonthResult): boolean {
  return result.orderValueTarget !== null || result.visitCountTarget !== null;
}

/** Spreads `target` evenly over the calendar days of `month`. Today is not yet due. */
export function calculatePace(actual: string, target: string, month: string, today: string): Pace {
  const dayCount = countDaysBetween(month, addMonths(month, 1));
  const elapsedDayCount = Math.min(Math.max(countDaysBetween(month, today), 0), dayCount);
  const remainingDayCount = dayCount - elapsedDayCount;
  const actualAmount = new Big(actual);
  const remainingAmount = new Big(target).minus(actual);

  function getStatus(): Pace["status"] {
    if (remainingAmount.lte(0)) return "reached";
    if (today < month) return "upcoming";
    if (remainingDayCount === 0) return "missed";
    const isOnPace = actualAmount.times(dayCount).gte(new Big(target).times(elapsedDayCount));
    return isOnPace ? "onPace" : "behind";
  }

  return {
    status: getStatus(),
    percentage: actualAmount.times(100).div(target).round(0, Big.roundDown).toNumber(),
    elapsedShare: elapsedDayCount / dayCount,
    remainingDayCount,
    remainingAmount: remainingAmount.toFixed(),
    requiredPerDay: remainingAmount.div(Math.max(remainingDayCount, 1)).toFixed(0, Big.roundUp),
  };
}

/** Counts the phone's records as the server's rollup does, so unsent work is included. */
export function calculateOwnResult(
  target: Target,
  orders: readonly Order[],
  visits: readonly Visit[],
): MonthResult {
  const { memberId, month } = target;
  const isCounted = (record: { memberId: string }, date: string): boolean =>
    record.memberId === memberId && getMonthStart(date) === month;
  return {
    memberId,
    month,
    orderValue: sumPlacedOrders(orders.filter((order) => isCounted(order, order.date))),
    visitCount: visits.filter((it) => it.status === "completed" && isCounted(it, it.plannedDate))
      .length,
    orderValueTarget: target.orderValue,
    visitCountTarget: target.visitCount,
  };
}

/** Highest first. Equal values share a rank, and a zero has none. */
export function rankResults(results: readonly MonthResult[], metric: TargetMetric): RankedResult[] {
  const sorted = [...results].sort((first, second) => new Big(second[metric]).cmp(first[metric]));
  const values = sorted.map((result) => result[metric]);
  return sorted.map((result) => ({
    result,
    rank: Number(result[metric]) === 0 ? null : values.indexOf(result[metric]) + 1,
  }));
}

/** Once any member has a target for `metric`, only such members count, on both sides. */
export function sumTeamResults(
  results: readonly MonthResult[],
  metric: TargetMetric,
): Measurement & { memberCount: number } {
  const measurements = results.map((result) => getMeasurement(result, metric));
  const targets = measurements.flatMap(({ target }) => target ?? []);
  const counted = measurements.filter(({ target }) => target !== null || targets.length === 0);
  return {
    actual: sumMoney(counted.map(({ actual }) => actual)),
    target: targets.length > 0 ? sumMoney(targets) : null,
    memberCount: counted.length,
  };
}
