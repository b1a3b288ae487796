import type { TimelineEntry, Visit } from "@/types/entities";

import { sumMoney } from "./money";

interface TimelineSummary {
  /** The started visits, in order of time. A visit's number is its index plus 1. */
  visits: Visit[];
  orderValue: string;
  gapCount: number;
  gapDurationMs: number;
}

export function getDurationMs({ at, endAt }: { at: string; endAt: string }): number {
  return Date.parse(endAt) - Date.parse(at);
}

export function summarizeTimeline(entries: readonly TimelineEntry[]): TimelineSummary {
  const gaps = entries.filter((entry) => entry.kind === "gap");
  const orders = entries.filter((entry) => entry.kind === "order");
  return {
    visits: entries.filter((entry) => entry.kind === "visit").map(({ visit }) => visit),
    orderValue: sumMoney(orders.filter((it) => it.status !== "cancelled").map((it) => it.total)),
    gapCount: gaps.length,
    gapDurationMs: gaps.reduce((total, gap) => total + getDurationMs(gap), 0),
  };
}
