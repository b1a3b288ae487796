import type { ReactElement } from "react";

import { RoundMarker } from "@/components/map/RoundMarker";
import type { Coordinates } from "@/utils/distance";

/** A pin that is being edited and is not yet a client's. */
export function PinMarker({ pin: { lat, lng } }: { pin: Coordinates }): ReactElement {
  return (
    <RoundMarker lat={lat} lng={lng} icon="map-marker" color="accentFill" isSelected label="Pin" />
  );
}
