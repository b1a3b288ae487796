import type { ReactElement } from "react";

import type { Coordinates } from "@/utils/distance";

import { RoundMarker } from "./RoundMarker";

/** The phone's own position. */
export function PositionMarker({ position }: { position: Coordinates }): ReactElement {
  const { lat, lng } = position;
  return <RoundMarker lat={lat} lng={lng} color="info" diameter={18} label="Your position" />;
}
