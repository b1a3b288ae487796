import { useMutation } from "@tanstack/react-query";
import { usePathname } from "expo-router";
import { useEffect, useState } from "react";

import { useWorkspace } from "@/hooks/session/use-workspace";
import { useAdapters } from "@/hooks/use-app-services";
import { capturePhotos, hasInterruptedCapture } from "@/services/photos/photo-capture";

type PhotoSource = "camera" | "gallery" | "recovery";

export type PhotoPickerOptions = {
  /** Unique within the screen. A photo taken while the app was killed returns to this name. */
  name: string;
  /** How many more photos may be added. */
  maxCount: number;
  /** Receives at least one URL. Saving a record that holds them queues their upload. */
  onAdd(urls: string[]): unknown;
};

type PhotoPicker = {
  pickPhotos(source: "camera" | "gallery"): void;
  /** The source whose photos are being taken or compressed. */
  activeSource: PhotoSource | null;
  isCameraDenied: boolean;
};

export function usePhotoPicker(
  options: PhotoPickerOptions & { onError(error: unknown): void },
): PhotoPicker {
  const { name, maxCount, onAdd, onError } = options;
  const workspace = useWorkspace();
  const { camera } = useAdapters();
  // The pathname follows navigation, also while this screen is covered by another.
  const [pathname] = useState(usePathname());
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const fieldKey = `${pathname}#${name}`;

  async function readPhotos(source: PhotoSource): Promise<string[]> {
    if (source === "recovery") {
      return capturePhotos(workspace, fieldKey, () => camera.recoverPhotos());
    }
    if (source === "gallery") {
      return capturePhotos(workspace, fieldKey, () => camera.pickFromGallery(maxCount));
    }
    const isPermitted = await camera.requestPermission();
    setIsCameraDenied(!isPermitted);
    return isPermitted ? capturePhotos(workspace, fieldKey, () => camera.takePhoto()) : [];
  }

  const { mutate, isPending, variables } = useMutation({
    async mutationFn(source: PhotoSource) {
      // Some Android galleries ignore the selection limit.
      const urls = (await readPhotos(source)).slice(0, maxCount);
      if (urls.length > 0) await onAdd(urls);
    },
    onError,
    networkMode: "always",
  });

  useEffect(() => {
    if (hasInterruptedCapture(workspace, fieldKey)) mutate("recovery");
  }, [workspace, fieldKey, mutate]);

  return { pickPhotos: mutate, activeSource: isPending ? variables : null, isCameraDenied };
}
