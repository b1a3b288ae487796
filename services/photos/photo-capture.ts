import type { Workspace } from "@/services/workspace";

/** The draft that names the field for which the camera or gallery is open. */
const CAPTURE_DRAFT_KEY = "photo-capture";

/** Runs `launchPicker` for the field `fieldKey`, and resolves to the URLs of the new photos. */
export async function capturePhotos(
  workspace: Workspace,
  fieldKey: string,
  launchPicker: () => Promise<string[]>,
): Promise<string[]> {
  // Android can kill the app during capture. This write also waits for the form's own draft.
  await workspace.drafts.change(() => ({ put: [{ key: CAPTURE_DRAFT_KEY, value: fieldKey }] }));
  const fileUris = await launchPicker();
  const urls = await Promise.all(fileUris.map((uri) => workspace.photos.addPhoto(uri)));
  await workspace.drafts.change(() => ({ remove: [CAPTURE_DRAFT_KEY] }));
  return urls;
}

export function hasInterruptedCapture({ drafts }: Workspace, fieldKey: string): boolean {
  return drafts.values.get(CAPTURE_DRAFT_KEY)?.value === fieldKey;
}
