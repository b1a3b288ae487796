import { type ReactElement, useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { shallow } from "zustand/shallow";

import { AppMap } from "@/components/map/AppMap";
import { NumberedMarkers, type NumberedPin } from "@/components/map/NumberedMarkers";
import { PositionMarker } from "@/components/map/PositionMarker";
import { RouteLines } from "@/components/map/RouteLines";
import type { ColorName } from "@/constants/theme";
import type { Visit } from "@/types/entities";
import type { Coordinates } from "@/utils/distance";
import { listPins, type RouteStop } from "@/utils/route-plan";

const FIT_PADDING = { top: 32, right: 32, bottom: 32, left: 32 };

const MARKER_COLORS: Record<Visit["status"], ColorName> = {
  planned: "pinCluster",
  in_progress: "accentFill",
  completed: "pinFresh",
  missed: "pinOld",
  cancelled: "pinOld",
};

interface RouteMapProps {
  stops: readonly RouteStop[];
  /** The phone's own position. */
  position?: Coordinates | null;
  isInteractive?: boolean;
  onStopPress?: (stop: RouteStop) => void;
  /** Must give the map a size. */
  style: StyleProp<ViewStyle>;
}

/** Keeps its identity through a reorder, so that the map fits again only for other pins. */
function usePinSet(pins: readonly Coordinates[]): readonly Coordinates[] {
  const [pinSet, setPinSet] = useState(pins);
  const toKeys = (list: readonly Coordinates[]): string[] =>
    list.map(({ lat, lng }) => `${lat},${lng}`).sort();
  if (!shallow(toKeys(pinSet), toKeys(pins))) setPinSet(pins);
  return pinSet;
}

/** Numbered stops joined in order. Renders nothing when no stop has a pin. */
export function RouteMap({
  stops,
  position,
  isInteractive = true,
  onStopPress,
  style,
}: RouteMapProps): ReactElement | null {
  const routeStops = stops.filter(({ number }) => number !== null);
  const points = listPins(routeStops);
  const focus = usePinSet(points);

  function toNumberedPins(stop: RouteStop): NumberedPin[] {
    const { visit, pin, number } = stop;
    if (!pin || number === null) return [];
    return [
      {
        ...pin,
        id: visit.id,
        number,
        color: MARKER_COLORS[visit.status],
        label: `Stop ${number}: ${visit.clientName}`,
        isSelected: visit.status === "in_progress",
        onPress: onStopPress && (() => onStopPress(stop)),
      },
    ];
  }

  if (points.length === 0) return null;
  return (
    <AppMap focus={focus} padding={FIT_PADDING} isInteractive={isInteractive} style={style}>
      <RouteLines segments={[{ points }]} />
      {position && <PositionMarker position={position} />}
      <NumberedMarkers pins={routeStops.flatMap(toNumberedPins)} isGrouped={!isInteractive} />
    </AppMap>
  );
}
