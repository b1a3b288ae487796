import type { FilesAdapter } from "@/adapters/files";
import type { Adapters, Unsubscribe } from "@/adapters/types";
import { listQueuedPhotoIds } from "@/services/outbox/upload-items";
import type { Workspace } from "@/services/workspace";
import { DAY_MS } from "@/utils/company-time";
import { findPhotoIds } from "@/utils/photo-url";

const MAX_CACHED_FILE_AGE_MS = 7 * DAY_MS;

async function deleteExpiredFiles(files: FilesAdapter, directoryUri: string): Promise<void> {
  for (const { name, modifiedAtMs } of await files.listFiles(directoryUri)) {
    if (Date.now() - modifiedAtMs > MAX_CACHED_FILE_AGE_MS) {
      await files.deleteFile(directoryUri + encodeURIComponent(name));
    }
  }
}

/** Deletes those of `photoIds` that are unsent and that no outbox item or form draft holds. */
async function deleteUnusedPhotos(
  { photos, queue, drafts }: Workspace,
  photoIds: readonly string[],
): Promise<void> {
  const unsentIds = photoIds.filter(photos.isUnsent);
  if (unsentIds.length === 0) return;
  const usedIds = findPhotoIds([queue.items.map((it) => it.payload), [...drafts.values.values()]]);
  const unusedIds = unsentIds.filter((id) => !usedIds.includes(id));
  await Promise.all(unusedIds.map((id) => photos.deleteUnsentPhoto(id)));
}

/**
 * Deletes expired cache files and the photos of abandoned forms now, while no form is open, and
 * from then on the photo of each discarded upload. Returns the function that stops it.
 */
export function startFileCleanup(workspace: Workspace, adapters: Adapters): Unsubscribe {
  const { photos, queue, directories } = workspace;
  const { reportError } = adapters.crashReporter;
  deleteUnusedPhotos(workspace, photos.state.getState().unsentIds).catch(reportError);
  deleteExpiredFiles(adapters.files, directories.cachedPhotos).catch(reportError);
  deleteExpiredFiles(adapters.files, directories.exports).catch(reportError);

  let queuedIds = listQueuedPhotoIds(queue.items);
  return queue.subscribe(() => {
    const previousIds = queuedIds;
    queuedIds = listQueuedPhotoIds(queue.items);
    const removedIds = previousIds.filter((id) => !queuedIds.includes(id));
    deleteUnusedPhotos(workspace, removedIds).catch(reportError);
  });
}
