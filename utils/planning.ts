import type { Client, Visit } from "@/types/entities";
import { addDays, countDaysBetween, getWeekStart } from "@/utils/company-time";
import { isRemaining } from "@/utils/visits";

export const MAX_VISITS_PER_DAY = 200;
export const RECENT_VISIT_DAYS = 30;

/** One member's plan for one date. */
export interface PlanDay {
  memberId: string;
  date: string;
  /** In route order. */
  visits: readonly Visit[];
}

export type PlanEntry = Pick<Visit, "clientId" | "clientName" | "plannedTime">;

export function listWeekDates(date: string): string[] {
  const monday = getWeekStart(date);
  return Array.from({ length: 7 }, (_, index) => addDays(monday, index));
}

export function countVisits(visits: readonly Visit[]): number {
  return visits.filter(({ status }) => status !== "cancelled").length;
}

/** A missed visit is planned again by a move. */
export function isMovable({ status }: Visit): boolean {
  return status === "planned" || status === "missed";
}

export function getRemainingClientIds(visits: readonly Visit[]): Set<string> {
  return new Set(visits.filter(isRemaining).map(({ clientId }) => clientId));
}

/** Returns what a copy of `visits` adds to `target`: each active client once, in route order. */
export function selectCopyEntries(
  visits: readonly Visit[],
  target: PlanDay,
  clientsById: ReadonlyMap<string, Client>,
): PlanEntry[] {
  const excludedIds = getRemainingClientIds(target.visits);
  const entries: PlanEntry[] = [];
  for (const { clientId, clientName, plannedTime, status, isUnplanned } of visits) {
    if (status === "cancelled" || isUnplanned || excludedIds.has(clientId)) continue;
    if (clientsById.get(clientId)?.archived) continue;
    excludedIds.add(clientId);
    entries.push({ clientId, clientName, plannedTime });
  }
  return entries;
}

/** Null for a client that was never visited. */
function countDaysSinceVisit(client: Client, today: string): number | null {
  const lastVisit = client.summary?.lastVisit;
  return lastVisit ? countDaysBetween(lastVisit.plannedDate, today) : null;
}

export function isDueForVisit(client: Client, today: string): boolean {
  return (countDaysSinceVisit(client, today) ?? Infinity) >= RECENT_VISIT_DAYS;
}

export function describeLastVisit(client: Client, today: string): string {
  const dayCount = countDaysSinceVisit(client, today);
  if (dayCount === null) return "never visited";
  if (dayCount <= 0) return "last visit today";
  return dayCount === 1 ? "last visit yesterday" : `last visit ${dayCount} days ago`;
}
