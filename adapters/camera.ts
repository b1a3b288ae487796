/**
 * Each photo is the URI of a JPEG in the cache directory, with a long edge of at most 1600 px.
 * An empty list means that the user cancelled.
 */
export interface CameraAdapter {
  /** Shows the system prompt when it can. Resolves to whether the camera may be used. */
  requestPermission(): Promise<boolean>;
  takePhoto(): Promise<string[]>;
  /** Uses the system's photo picker, which needs no permission. */
  pickFromGallery(maxCount: number): Promise<string[]>;
  /** Returns, once, the result of a capture during which Android killed the app. */
  recoverPhotos(): Promise<string[]>;
  openSettings(): Promise<void>;
}
