import type { ReactElement } from "react";

import { Banner, Button, Sheet } from "@/components/ui";
import { MAX_PHOTOS_PER_RECORD } from "@/constants/photos";
import { useToast } from "@/hooks/feedback/use-toast";
import { type PhotoPickerOptions, usePhotoPicker } from "@/hooks/photos/use-photo-picker";
import { useAdapters } from "@/hooks/use-app-services";
import { describeError } from "@/services/api/error-messages";
import { StorageError } from "@/services/api/errors";

interface PhotoPickerSheetProps extends PhotoPickerOptions {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
}

/** Offers the camera and the gallery. Keep it mounted while closed, so it can recover a photo. */
export function PhotoPickerSheet({
  isOpen,
  onClose,
  title = "Add photo",
  name,
  maxCount,
  onAdd,
}: PhotoPickerSheetProps): ReactElement {
  const { camera, crashReporter } = useAdapters();
  const showToast = useToast();
  const { pickPhotos, activeSource, isCameraDenied } = usePhotoPicker({
    name,
    maxCount,
    async onAdd(urls) {
      await onAdd(urls);
      onClose();
    },
    onError(error) {
      crashReporter.reportError(error);
      const message =
        error instanceof StorageError ? describeError(error) : "Couldn't add the photo. Try again.";
      showToast(message, { tone: "error" });
    },
  });

  if (maxCount <= 0) {
    return (
      <Sheet isOpen={isOpen} onClose={onClose} title={title}>
        <Banner message={`No more photos fit here. The limit is ${MAX_PHOTOS_PER_RECORD}.`} />
      </Sheet>
    );
  }
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      {isCameraDenied && (
        <Banner
          tone="warning"
          icon="camera-off-outline"
          message="Camera access is off. You can choose a photo from your gallery instead."
          action={{ label: "Settings", onPress: () => void camera.openSettings() }}
        />
      )}
      <Button
        label="Take photo"
        icon="camera-outline"
        variant={isCameraDenied ? "secondary" : "primary"}
        isLoading={activeSource === "camera"}
        isDisabled={activeSource === "gallery"}
        onPress={() => pickPhotos("camera")}
      />
      <Button
        label="Choose from gallery"
        icon="image-multiple-outline"
        variant={isCameraDenied ? "primary" : "secondary"}
        isLoading={activeSource === "gallery"}
        isDisabled={activeSource === "camera"}
        onPress={() => pickPhotos("gallery")}
      />
    </Sheet>
  );
}
