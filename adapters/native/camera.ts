import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Linking } from "react-native";

import type { CameraAdapter } from "@/adapters/camera";

const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.7;

/** The picker can return HEIC, and its `width` and `height` can be 0, so the image is decoded. */
async function compressPhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  const { width, height } = original;
  // `resize` also upscales.
  if (Math.max(width, height) > MAX_EDGE_PX) {
    context.resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
  }
  const resized = await context.renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [original, resized, context].forEach((sharedObject) => sharedObject.release());
  new File(sourceUri).delete();
  return uri;
}

/** One at a time: a decoded 48-megapixel photo takes about 200 MB. */
async function compressPhotos({ assets }: ImagePicker.ImagePickerResult): Promise<string[]> {
  const uris: string[] = [];
  for (const asset of assets ?? []) uris.push(await compressPhoto(asset.uri));
  return uris;
}

export const nativeCamera: CameraAdapter = {
  requestPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

  takePhoto: async () =>
    compressPhotos(await ImagePicker.launchCameraAsync({ mediaTypes: ["images"] })),

  async pickFromGallery(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return compressPhotos(result);
  },

  async recoverPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result && "code" in result) throw new Error(`Image picker failed with ${result.code}`);
    return result ? compressPhotos(result) : [];
  },

  openSettings: () => Linking.openSettings(),
};
