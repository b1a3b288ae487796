import type { OutboxItem } from "@/services/outbox/outbox-item";

function getCreatedIds(item: OutboxItem): string[] {
  return item.changes.filter((change) => change.op === "create").map((change) => change.id);
}

function getChangedIds(item: OutboxItem): string[] {
  return [item.recordId, ...item.changes.map((change) => change.id)];
}

/** An item that only appends, such as a comment, commutes with later changes to its record. */
function isAppendOnly(item: OutboxItem): boolean {
  return item.changes.length > 0 && item.changes.every(({ appends, fields }) => appends && !fields);
}

/** Returns the oldest waiting item that passes `isEligible` and depends on no earlier item. */
export function findNextItem(
  items: readonly OutboxItem[],
  isEligible: (item: OutboxItem) => boolean = () => true,
): OutboxItem | undefined {
  const createdIds = new Set<string>();
  const changedIds = new Set<string>();
  for (const item of items) {
    const isBlocked =
      item.referencedIds.some((id) => createdIds.has(id)) ||
      [...getChangedIds(item), ...item.dependsOn].some((id) => changedIds.has(id));
    if (!item.isFailed && !isBlocked && isEligible(item)) return item;
    getCreatedIds(item).forEach((id) => createdIds.add(id));
    if (!isAppendOnly(item)) getChangedIds(item).forEach((id) => changedIds.add(id));
  }
  return undefined;
}

/** Returns the later items that refer, directly or not, to a record that `root` creates. */
export function findDependentItems(items: readonly OutboxItem[], root: OutboxItem): OutboxItem[] {
  const createdIds = new Set(getCreatedIds(root));
  const dependents: OutboxItem[] = [];
  for (const item of items) {
    if (item.sequence > root.sequence && item.referencedIds.some((id) => createdIds.has(id))) {
      dependents.push(item);
      getCreatedIds(item).forEach((id) => createdIds.add(id));
    }
  }
  return dependents;
}
