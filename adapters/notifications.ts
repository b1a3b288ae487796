import type { TrackingNotice } from "./location";

export interface NotificationsAdapter {
  /** Shows the system prompt if it has not been answered, and resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** iOS only: on Android the location service posts the notice itself. */
  showTrackingNotice(notice: TrackingNotice): Promise<void>;
  hideTrackingNotice(): Promise<void>;
}
