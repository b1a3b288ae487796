import type { AttentionGroup, AttentionItem } from "@/types/entities";

import { formatAge, formatCount, type Formatters } from "./formatters";

const PREVIEW_ITEM_COUNT = 3;

export type AttentionFilter = AttentionGroup["kind"] | "all";

/** A null `item` is the row that opens the rest of its group. */
export type AttentionListRow = { group: AttentionGroup; item: AttentionItem | null };

export function countAttentionItems(groups: readonly AttentionGroup[]): number {
  return groups.reduce((total, { count }) => total + count, 0);
}

export function listGroupRows(group: AttentionGroup): AttentionListRow[] {
  return group.items.map((item) => ({ group, item }));
}

/** Lists the first items of each group, so that a long group does not hide those after it. */
export function listPreviewRows(groups: readonly AttentionGroup[]): AttentionListRow[] {
  return groups.flatMap((group) => [
    ...listGroupRows(group).slice(0, PREVIEW_ITEM_COUNT),
    ...(group.count > PREVIEW_ITEM_COUNT ? [{ group, item: null }] : []),
  ]);
}

/** Words what is wrong with `item`. The caller shows its subject and its member. */
export function describeAttentionItem(
  kind: AttentionGroup["kind"],
  item: AttentionItem,
  nowMs: number,
  { formatDate, formatDateTime, formatDistance }: Formatters,
): string {
  const age = item.at && formatAge(nowMs - Date.parse(item.at));
  const day = item.date && formatDate(item.date, "medium");
  switch (kind) {
    case "not_checked_in":
      return `${formatCount(item.visitCount ?? 0, "visit")} planned today`;
    case "no_update":
      return `Last position ${age}`;
    case "mocked_location":
      return `${item.entity === "visits" ? "Visit" : "Checked in"} ${item.at && formatDateTime(item.at)}`;
    case "off_site":
      return `${formatDistance(item.distanceM ?? 0)} away · ${item.date && formatDate(item.date, "short")}`;
    case "missed_visit":
      return `${day}`;
    case "auto_closed":
      return `No check-out on ${day}`;
    case "overdue_task":
      return `Due ${age}`;
    case "unvisited_client":
      return age ? `Last visit ${age}` : "Never visited";
  }
}
