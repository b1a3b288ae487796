import { createStore, type StoreApi } from "zustand/vanilla";

import type { CameraAdapter } from "@/adapters/camera";

import type { FakeFiles } from "./files";

/** The start and end markers of a JPEG, for tests that do not look at the picture. */
const EMPTY_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

export interface FakeCameraState {
  isPermitted: boolean;
  /** With "appKill", the call never settles and `recoverPhotos` returns its result. */
  outcome: "photo" | "cancel" | "error" | "appKill";
  /** How many photos the user selects in the gallery. */
  selectionCount: number;
  pendingUris: string[];
  hasOpenedSettings: boolean;
}

export interface FakeCamera extends CameraAdapter {
  state: StoreApi<FakeCameraState>;
}

export function createFakeCamera(
  files: FakeFiles,
  drawPhoto: () => Promise<Uint8Array> = async () => EMPTY_JPEG,
): FakeCamera {
  const state = createStore<FakeCameraState>(() => ({
    isPermitted: true,
    outcome: "photo",
    selectionCount: 1,
    pendingUris: [],
    hasOpenedSettings: false,
  }));

  async function createPhotos(count: number): Promise<string[]> {
    const { outcome } = state.getState();
    if (outcome === "cancel") return [];
    if (outcome === "error") throw new Error("Failed to read the picked image");
    const uris = await Promise.all(
      Array.from({ length: count }, async () =>
        files.createTemporaryFile("jpg", await drawPhoto()),
      ),
    );
    if (outcome === "photo") return uris;
    state.setState({ pendingUris: uris });
    return new Promise(() => undefined);
  }

  return {
    state,
    requestPermission: async () => state.getState().isPermitted,
    async takePhoto() {
      if (!state.getState().isPermitted) throw new Error("Missing camera permission");
      return createPhotos(1);
    },
    pickFromGallery: (maxCount) =>
      createPhotos(Math.min(maxCount, state.getState().selectionCount)),
    async recoverPhotos() {
      const { pendingUris } = state.getState();
      state.setState({ pendingUris: [] });
      return pendingUris;
    },
    openSettings: async () => state.setState({ hasOpenedSettings: true }),
  };
}
