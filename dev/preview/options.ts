export const PREVIEW_OPTIONS_KEY = "preview-options";

/** Among the clients of the demo rep, in Fort Greene. */
export const INITIAL_POSITION = { lat: 40.6872, lng: -73.9745, accuracyM: 12, mocked: false };

/** Read from localStorage at run time, so that one export works with any API address. */
export interface PreviewOptions {
  apiUrl: string;
  /** False in end-to-end tests and screenshots, where the app fills the window alone. */
  hasControls: boolean;
}

export function readPreviewOptions(): PreviewOptions {
  return {
    apiUrl: `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`,
    hasControls: true,
    ...JSON.parse(localStorage.getItem(PREVIEW_OPTIONS_KEY) ?? "{}"),
  };
}
