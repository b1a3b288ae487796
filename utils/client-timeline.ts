import type { Order, Visit } from "@/types/entities";

export type TimelineEntry = { id: string; date: string; at: string } & (
  { visit: Visit } | { order: Order }
);

export function isPastVisit({ startAt, status }: Visit): boolean {
  return startAt !== null || status === "missed";
}

/** Newest first. A missed visit has no time, and is the earliest entry of its date. */
export function buildTimeline(visits: readonly Visit[], orders: readonly Order[]): TimelineEntry[] {
  return [
    ...visits.map((it) => ({ id: it.id, date: it.plannedDate, at: it.startAt ?? "", visit: it })),
    ...orders.map((it) => ({ id: it.id, date: it.date, at: it.orderedAt, order: it })),
  ].sort((first, second) => (first.date + first.at < second.date + second.at ? 1 : -1));
}
