import type { ReactElement } from "react";

import type { ColorName } from "@/constants/theme";
import { groupOverlappingPins, type Pin } from "@/utils/clustering";
import { getMapScale } from "@/utils/map-projection";

import { useMapViewport } from "./map-context";
import { RoundMarker } from "./RoundMarker";

const PIN_DIAMETER = 28;
const GROUP_DIAMETER = 34;
/** In points. Markers this far apart can touch, but both numbers are legible. */
const GROUP_SPACING = 24;

export interface NumberedPin extends Pin {
  number: number;
  color: ColorName;
  /** The accessible name. */
  label: string;
  isSelected?: boolean;
  onPress?: () => void;
}

interface NumberedMarkersProps {
  pins: readonly NumberedPin[];
  /** Draws overlapping pins as one marker, such as "4+", for a map that cannot be zoomed. */
  isGrouped: boolean;
}

/** Draws `pins` inside an AppMap. */
export function NumberedMarkers({ pins, isGrouped }: NumberedMarkersProps): ReactElement[] {
  const { region, width } = useMapViewport();
  const spacing = isGrouped ? GROUP_SPACING : 0;
  return groupOverlappingPins(pins, getMapScale(region, width), spacing).map((group) => {
    const { id, number, ...markerProps } = group[0];
    if (group.length === 1) {
      return (
        <RoundMarker key={id} {...markerProps} text={String(number)} diameter={PIN_DIAMETER} />
      );
    }
    return (
      <RoundMarker
        key={id}
        lat={markerProps.lat}
        lng={markerProps.lng}
        text={`${number}+`}
        color="pinCluster"
        diameter={GROUP_DIAMETER}
        label={group.map(({ label }) => label).join(", ")}
      />
    );
  });
}
