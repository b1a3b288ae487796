import { type ReactElement, useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { shallow } from "zustand/shallow";

import { AppMap } from "@/components/map/AppMap";
import { PositionMarker } from "@/components/map/PositionMarker";
import { RouteLines } from "@/components/map/RouteLines";
import type { Coordinates } from "@/utils/distance";
import { listPins, type RouteStop } from "@/utils/route-plan";

import { StopMarkers } from "./StopMarkers";

const FIT_PADDING = { top: 32, right: 32, bottom: 32, left: 32 };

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
  if (points.length === 0) return null;
  return (
    <AppMap focus={focus} padding={FIT_PADDING} isInteractive={isInteractive} style={style}>
      <RouteLines segments={[{ points }]} />
      {position && <PositionMarker position={position} />}
      <StopMarkers stops={routeStops} isGrouped={!isInteractive} onStopPress={onStopPress} />
    </AppMap>
  );
}
