import type { ReactElement } from "react";

import { useMapViewport } from "@/components/map/map-context";
import { RoundMarker } from "@/components/map/RoundMarker";
import type { ColorName } from "@/constants/theme";
import type { Visit } from "@/types/entities";
import { groupOverlappingPins } from "@/utils/clustering";
import { getMapScale } from "@/utils/map-projection";
import type { RouteStop } from "@/utils/route-plan";

const STOP_DIAMETER = 28;
const GROUP_DIAMETER = 34;
/** In points. Markers this far apart can touch, but both numbers are legible. */
const GROUP_SPACING = 24;

const MARKER_COLORS: Record<Visit["status"], ColorName> = {
  planned: "pinCluster",
  in_progress: "accentFill",
  completed: "pinFresh",
  missed: "pinOld",
  cancelled: "pinOld",
};

interface StopMarkersProps {
  stops: readonly RouteStop[];
  /** Draws overlapping stops as one marker, such as "4+", for a map that cannot be zoomed. */
  isGrouped: boolean;
  onStopPress?: (stop: RouteStop) => void;
}

/** Draws the stops that have a pin inside an AppMap. */
export function StopMarkers({ stops, isGrouped, onStopPress }: StopMarkersProps): ReactElement[] {
  const { region, width } = useMapViewport();
  const pins = stops.flatMap((stop) => (stop.pin ? [{ ...stop.pin, stop }] : []));
  const spacing = isGrouped ? GROUP_SPACING : 0;
  return groupOverlappingPins(pins, getMapScale(region, width), spacing).map((group) => {
    const { stop, ...pin } = group[0];
    if (group.length > 1) {
      return (
        <RoundMarker
          key={stop.visit.id}
          {...pin}
          text={`${stop.number}+`}
          color="pinCluster"
          diameter={GROUP_DIAMETER}
          label={`Stops ${group.map((groupedPin) => groupedPin.stop.number).join(", ")}`}
        />
      );
    }
    return (
      <RoundMarker
        key={stop.visit.id}
        {...pin}
        text={String(stop.number)}
        color={MARKER_COLORS[stop.visit.status]}
        diameter={STOP_DIAMETER}
        isSelected={stop.visit.status === "in_progress"}
        label={`Stop ${stop.number}: ${stop.visit.clientName}`}
        onPress={onStopPress && (() => onStopPress(stop))}
      />
    );
  });
}
