import type { TrackingNotice } from "@/adapters/location";
import type { Adapters } from "@/adapters/types";

const TRACKING_NOTICE: TrackingNotice = {
  title: "You're checked in",
  body: "Fieldround is sharing your location with your manager until you check out.",
};

export async function startLocationUpdates({ location, notifications }: Adapters): Promise<void> {
  await location.startUpdates(TRACKING_NOTICE);
  await notifications.showTrackingNotice(TRACKING_NOTICE);
}

export async function stopLocationUpdates({ location, notifications }: Adapters): Promise<void> {
  await Promise.all([location.stopUpdates(), notifications.hideTrackingNotice()]);
}
