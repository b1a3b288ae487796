import { useIsFocused } from "expo-router";
import { useState } from "react";

import { useKnownPosition } from "@/hooks/location/use-known-position";
import { useLocationRequest, type LocationRequest } from "@/hooks/location/use-location-request";
import type { Coordinates } from "@/utils/distance";

interface ClientOrder {
  position: Coordinates | null;
  /** `position` while the list is ordered by distance, else null. */
  origin: Coordinates | null;
  /** Switching to distance asks for location access when no position is known. */
  toggleOrder(): Promise<void>;
  locationRequest: LocationRequest;
}

/** Orders by distance whenever a position is known, until the user switches that off. */
export function useClientOrder(): ClientOrder {
  const locationRequest = useLocationRequest();
  const knownPosition = useKnownPosition(useIsFocused());
  const [requestedPosition, setRequestedPosition] = useState<Coordinates | null>(null);
  const [prefersDistance, setPrefersDistance] = useState(true);
  const position = knownPosition ?? requestedPosition;

  async function toggleOrder(): Promise<void> {
    if (position) setPrefersDistance(!prefersDistance);
    else setRequestedPosition(await locationRequest.requestPosition());
  }

  return { position, origin: prefersDistance ? position : null, toggleOrder, locationRequest };
}
