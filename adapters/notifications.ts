import type { TrackingNotice } from "./location";

/** What a press on an alert opens, and which notification it marks as read. */
export type AlertTarget = { route: string; notificationId?: string };

/** A message that the system displays. One with the same `id` replaces it without a sound. */
export interface Alert {
  id: string;
  title: string;
  body: string;
  target: AlertTarget;
}

export interface NotificationsAdapter {
  hasPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Shows the system prompt if it has not been answered, and resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** iOS only: on Android the location service posts the notice itself. */
  showTrackingNotice(notice: TrackingNotice): Promise<void>;
  hideTrackingNotice(): Promise<void>;
  displayAlert(alert: Alert): Promise<void>;
  /** `timestampMs` is in the future on the phone's clock. Android may deliver some minutes late. */
  scheduleAlert(alert: Alert, timestampMs: number): Promise<void>;
  /** Removes displayed and scheduled alerts. */
  cancelAlerts(ids: string[]): Promise<void>;
  cancelAllAlerts(): Promise<void>;
  /** Call it once while the entry file loads, because a press can be what starts the app. */
  definePressHandler(handler: (target: AlertTarget) => void): void;
}
