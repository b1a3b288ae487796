import { FAIR_AVAILABILITY_PCT, GOOD_AVAILABILITY_PCT } from "@/constants/audits";
import type { Tone } from "@/constants/theme";
import type { Audit, AuditLine, Client, Order, Schemas } from "@/types/entities";

import { toMilliseconds } from "./company-time";
import { compareNewestFirst } from "./team-filters";

export type LastAudit = Schemas["LastAudit"];
type ShelfCount = Pick<AuditLine, "inStock" | "facings">;

/** Whole percentages. Each is null when its denominator is 0. */
export interface AuditScores {
  availabilityPct: number | null;
  shareOfShelfPct: number | null;
}

/** Rounds half up, as the server does. */
export function calculatePercentage(part: number, total: number): number | null {
  return total > 0 ? Math.round((part * 100) / total) : null;
}

export function countInStock(lines: readonly ShelfCount[]): number {
  return lines.filter(({ inStock }) => inStock).length;
}

export function sumFacings(lines: readonly ShelfCount[]): number {
  return lines.reduce((total, { facings }) => total + facings, 0);
}

export function calculateScores(
  lines: readonly ShelfCount[],
  categoryFacings: number,
): AuditScores {
  return {
    availabilityPct: calculatePercentage(countInStock(lines), lines.length),
    shareOfShelfPct: calculatePercentage(sumFacings(lines), categoryFacings),
  };
}

export function formatScore(percentage: number | null): string {
  return percentage === null ? "–" : `${percentage}%`;
}

export function describeShareOfShelf(shareOfShelfPct: number | null): string {
  return shareOfShelfPct === null ? "Empty shelf" : `${shareOfShelfPct}% of shelf`;
}

export function getAvailabilityTone(availabilityPct: number): Tone {
  if (availabilityPct >= GOOD_AVAILABILITY_PCT) return "success";
  return availabilityPct >= FAIR_AVAILABILITY_PCT ? "warning" : "danger";
}

/** The member's own audit wins a tie, because it includes an unsent correction. */
export function findLastAudit(client: Client, ownAudits: readonly Audit[]): LastAudit | null {
  const summarizedAudit = client.summary?.lastAudit ?? null;
  const [ownAudit] = ownAudits.filter((it) => it.clientId === client.id).sort(compareNewestFirst);
  if (!ownAudit || !summarizedAudit) return ownAudit ?? summarizedAudit;
  const isSummaryNewer =
    toMilliseconds(summarizedAudit.enteredAt) > toMilliseconds(ownAudit.enteredAt);
  return isSummaryNewer ? summarizedAudit : ownAudit;
}

/** The out-of-stock products that the client has not ordered on the audit's date. */
export function listUnorderedProductIds(audit: Audit, orders: readonly Order[]): string[] {
  const orderedIds = orders
    .filter(({ clientId, date }) => clientId === audit.clientId && date === audit.date)
    .filter(({ status }) => status !== "cancelled")
    .flatMap(({ lines }) => lines.map(({ productId }) => productId));
  return audit.lines
    .filter(({ inStock, productId }) => !inStock && !orderedIds.includes(productId))
    .map(({ productId }) => productId);
}
