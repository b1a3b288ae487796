import type { ReactElement } from "react";

import { MAX_PHOTOS_PER_RECORD } from "@/constants/photos";
import { useToast } from "@/hooks/feedback/use-toast";
import { useWorkspace } from "@/hooks/session/use-workspace";
import type { ItemLabel } from "@/services/outbox/outbox-item";
import type { EntityName } from "@/types/entities";

import { PhotoPickerSheet } from "./PhotoPickerSheet";

interface AddPhotoSheetProps {
  isOpen: boolean;
  onClose: () => void;
  entity: EntityName;
  record: { id: string; photoUrls: readonly string[] };
  label: ItemLabel;
}

/** Appends photos to a saved record through `POST /<entity>/{id}/photos`. Keep it mounted. */
export function AddPhotoSheet({
  entity,
  record: { id, photoUrls },
  label,
  ...sheetProps
}: AddPhotoSheetProps): ReactElement {
  const { outbox } = useWorkspace();
  const showToast = useToast();

  async function appendPhotos(urls: string[]): Promise<void> {
    await outbox.runAction({
      entity,
      label,
      recordId: id,
      path: `/${entity}/${id}/photos`,
      payload: { photoUrls: urls },
      changes: [{ entity, id, op: "update", appends: { photoUrls: urls } }],
    });
    showToast(urls.length === 1 ? "Photo added" : `${urls.length} photos added`);
  }

  return (
    <PhotoPickerSheet
      {...sheetProps}
      name={id}
      maxCount={MAX_PHOTOS_PER_RECORD - photoUrls.length}
      onAdd={appendPhotos}
    />
  );
}
