import type { OutboxItem } from "@/services/outbox/outbox-item";
import { getUploadPhotoId, isUpload, listQueuedPhotoIds } from "@/services/outbox/upload-items";

function getCreatedIds(item: OutboxItem): string[] {
  if (isUpload(item)) return [getUploadPhotoId(item)];
  return item.changes.filter((change) => change.op === "create").map((change) => change.id);
}

function getChangedIds(item: OutboxItem): string[] {
  return [item.recordId, ...item.changes.map((change) => change.id)];
}

/** An item that only appends, such as a comment, commutes with other changes to its record. */
function isAppendOnly(item: OutboxItem): boolean {
  return item.changes.length > 0 && item.changes.every(({ appends, fields }) => appends && !fields);
}

/** Returns the oldest waiting upload. An upload depends on nothing. */
export function findNextUpload(items: readonly OutboxItem[]): OutboxItem | undefined {
  return items.find((item) => isUpload(item) && !item.isFailed);
}

/** Returns the oldest waiting record item that depends on no upload and on no earlier item. */
export function findNextItem(items: readonly OutboxItem[]): OutboxItem | undefined {
  // A corrected item keeps its position, so the upload of its new photo comes after it.
  const createdIds = new Set(listQueuedPhotoIds(items));
  const changedIds = new Set<string>();
  for (const item of items.filter((it) => !isUpload(it))) {
    const orderedIds = isAppendOnly(item) ? [] : getChangedIds(item);
    const isBlocked =
      item.referencedIds.some((id) => createdIds.has(id)) ||
      [...orderedIds, ...item.dependsOn].some((id) => changedIds.has(id));
    if (!item.isFailed && !isBlocked) return item;
    getCreatedIds(item).forEach((id) => createdIds.add(id));
    orderedIds.forEach((id) => changedIds.add(id));
  }
  return undefined;
}

/** Returns the items that refer, directly or not, to a record or photo that `root` creates. */
export function findDependentItems(items: readonly OutboxItem[], root: OutboxItem): OutboxItem[] {
  const createdIds = new Set(getCreatedIds(root));
  const dependents: OutboxItem[] = [];
  for (const item of items) {
    const canDepend = isUpload(root) ? !isUpload(item) : item.sequence > root.sequence;
    if (canDepend && item.referencedIds.some((id) => createdIds.has(id))) {
      dependents.push(item);
      getCreatedIds(item).forEach((id) => createdIds.add(id));
    }
  }
  return dependents;
}
