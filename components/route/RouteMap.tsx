import { type ReactElement, useMemo } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { AppMap } from "@/components/map/AppMap";
import { PositionMarker } from "@/components/map/PositionMarker";
import { RoundMarker } from "@/components/map/RoundMarker";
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

/** Numbered stops joined in order. Renders nothing when no stop has a pin. */
export function RouteMap({
  stops,
  position,
  isInteractive,
  onStopPress,
  style,
}: RouteMapProps): ReactElement | null {
  const routeStops = stops.filter(({ number }) => number !== null);
  const points = listPins(routeStops);
  // The map fits again when the set of pins changes, and not on a reorder or another render.
  const pinSetJson = JSON.stringify([...points].sort((a, b) => a.lat - b.lat || a.lng - b.lng));
  const focus = useMemo(() => JSON.parse(pinSetJson) as Coordinates[], [pinSetJson]);
  if (points.length === 0) return null;
  return (
    <AppMap focus={focus} padding={FIT_PADDING} isInteractive={isInteractive} style={style}>
      <RouteLines segments={[{ points }]} />
      {position && <PositionMarker position={position} />}
      {routeStops.map(
        (stop) =>
          stop.pin && (
            <RoundMarker
              key={stop.visit.id}
              {...stop.pin}
              text={String(stop.number)}
              color={MARKER_COLORS[stop.visit.status]}
              diameter={28}
              isSelected={stop.visit.status === "in_progress"}
              label={`Stop ${stop.number}: ${stop.visit.clientName}`}
              onPress={onStopPress && (() => onStopPress(stop))}
            />
          ),
      )}
    </AppMap>
  );
}
