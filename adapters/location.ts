export interface Position {
  lat: number;
  lng: number;
  accuracyM: number;
  /** Time of the fix on the phone's clock, in milliseconds since the epoch. */
  timestamp: number;
  /** True when Android reports a mock location provider. Always false on iOS. */
  mocked: boolean;
}

/** `undetermined` also covers a refusal after which the system prompt can be shown again. */
export type LocationPermission = "undetermined" | "denied" | "approximate" | "precise";

export interface TrackingNotice {
  title: string;
  body: string;
}

export interface LocationAdapter {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt. A refusal resolves to `denied`, never to `undetermined`. */
  requestPermission(): Promise<LocationPermission>;
  hasServicesEnabled(): Promise<boolean>;
  /** Resolves to a fresh fix, else to a recent last known one, else to null. */
  getCurrentPosition(): Promise<Position | null>;
  /** Must be called while the entry file loads, because a headless start loads nothing else. */
  defineBackgroundTask(handlePositions: (positions: Position[]) => Promise<void>): void;
  /** Starts or restarts sampling. Rejects in the background and without permission. */
  startUpdates(notice: TrackingNotice): Promise<void>;
  /** Does nothing when updates are not running. */
  stopUpdates(): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Opens the device's location switch on Android, and the app's settings on iOS. */
  openServicesSettings(): Promise<void>;
}
