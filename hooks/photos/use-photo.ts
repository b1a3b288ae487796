import { useEffect, useState, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import { useWorkspace } from "@/hooks/session/use-workspace";
import { useIsOnline } from "@/hooks/sync/use-sync-status";
import { getUploadPhotoId, isUpload } from "@/services/outbox/upload-items";
import { getPhotoId } from "@/utils/photo-url";

type Photo = {
  status: "loading" | "ready" | "offline" | "failed";
  imageUri: string | null;
  retry(): void;
  /** Call it when the image view cannot decode `imageUri`. */
  markFailed(): void;
};

/** Loads the photo at `url` from the phone, or else from the server as the signed-in member. */
export function usePhoto(url: string): Photo {
  const { photos } = useWorkspace();
  const id = getPhotoId(url);
  const isOnline = useIsOnline();
  // The file moves when its upload ends.
  const isUnsent = useStore(photos.state, ({ unsentIds }) => unsentIds.includes(id));
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ id: string; imageUri: string | null } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void photos
      .loadImageUri(id)
      .catch(() => null)
      .then((imageUri) => isCurrent && setResult({ id, imageUri }));
    return () => {
      isCurrent = false;
    };
  }, [photos, id, isOnline, isUnsent, retryCount]);

  function getStatus(): Photo["status"] {
    if (result?.id !== id) return "loading";
    if (result.imageUri) return "ready";
    return isOnline ? "failed" : "offline";
  }

  return {
    status: getStatus(),
    imageUri: result?.id === id ? result.imageUri : null,
    retry() {
      setResult(null);
      setRetryCount(retryCount + 1);
    },
    markFailed: () => setResult({ id, imageUri: null }),
  };
}

/** The state of the photo's outbox item, or null when it has none. */
export function useUploadState(url: string): "waiting" | "failed" | null {
  const { queue } = useWorkspace();
  return useSyncExternalStore(queue.subscribe, () => {
    const upload = queue.items.find(
      (item) => isUpload(item) && getUploadPhotoId(item) === getPhotoId(url),
    );
    if (!upload) return null;
    return upload.isFailed ? "failed" : "waiting";
  });
}
