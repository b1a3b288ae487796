import { useStore } from "zustand";

import { type LocationRequest, useLocationRequest } from "@/hooks/location/use-location-request";
import { useWorkspace } from "@/hooks/session/use-workspace";
import type { TrackingStatus } from "@/services/tracking/tracker";

interface Tracking {
  status: TrackingStatus;
  /** Leads the user through whatever interrupted tracking, and then starts it again. */
  resume(): Promise<void>;
  locationRequest: LocationRequest;
}

export function useTracking(): Tracking {
  const { tracker } = useWorkspace();
  const locationRequest = useLocationRequest();

  async function resume(): Promise<void> {
    await locationRequest.requestPosition();
    await tracker.reconcile();
  }

  return { status: useStore(tracker.status), resume, locationRequest };
}
