import type { OutboxItem } from "@/services/outbox/outbox-item";
import type { ItemContent } from "@/services/outbox/outbox-queue";
import { findPhotoIds, getPhotoUrl } from "@/utils/photo-url";

export function isUpload(item: OutboxItem): boolean {
  return item.op === "upload";
}

export function getUploadPhotoId(upload: OutboxItem): string {
  return upload.referencedIds[0]!;
}

export function listQueuedPhotoIds(items: readonly OutboxItem[]): string[] {
  return items.filter(isUpload).map(getUploadPhotoId);
}

/** An upload has the `recordId` of the item that holds its photo, so the two count as one record. */
export function createUploadContent(owner: ItemContent, photoId: string): ItemContent {
  return {
    op: "upload",
    entity: owner.entity,
    recordId: owner.recordId,
    path: "/media",
    payload: { url: getPhotoUrl(photoId) },
    label: { ...owner.label, title: "Photo upload", detail: owner.label.title },
    changes: [],
    dependsOn: [],
    watchedFields: [],
  };
}

/** Returns the uploads among `items` whose photo no other item holds. */
export function findUnusedUploads(items: readonly OutboxItem[]): OutboxItem[] {
  const usedIds = findPhotoIds(items.filter((item) => !isUpload(item)).map((it) => it.payload));
  return items.filter((item) => isUpload(item) && !usedIds.includes(getUploadPhotoId(item)));
}
