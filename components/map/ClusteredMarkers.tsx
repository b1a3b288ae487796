import { Fragment, memo, useCallback, useMemo, type ReactElement } from "react";

import { canSplitByZoom, clusterPins, type Cluster, type Pin } from "@/utils/clustering";

import { useMapViewport } from "./map-context";
import { RoundMarker } from "./RoundMarker";

interface ClusteredMarkersProps<T extends Pin> {
  pins: readonly T[];
  /** Returns a memoised marker, so that one changed pin renders one marker. */
  renderPin: (pin: T) => ReactElement;
  /** The plural noun in a cluster's accessible name, such as "reps". */
  pinNoun: string;
  /** Receives a pressed cluster's pins when no zoom splits them, to offer them as a list. */
  onSameSpotPress: (pinIds: string[]) => void;
}

interface ClusterMarkerProps {
  cluster: Cluster<Pin>;
  pinNoun: string;
  onPress: (pins: readonly Pin[]) => void;
}

function arePropsEqual(previous: ClusterMarkerProps, next: ClusterMarkerProps): boolean {
  const previousPins = previous.cluster.pins;
  return (
    previous.onPress === next.onPress &&
    previous.pinNoun === next.pinNoun &&
    previousPins.length === next.cluster.pins.length &&
    previous.cluster.lat === next.cluster.lat &&
    previous.cluster.lng === next.cluster.lng &&
    next.cluster.pins.every(({ id, lat, lng }, index) => {
      const previousPin = previousPins[index];
      return id === previousPin?.id && lat === previousPin.lat && lng === previousPin.lng;
    })
  );
}

const ClusterMarker = memo(function ClusterMarker({
  cluster: { lat, lng, pins },
  pinNoun,
  onPress,
}: ClusterMarkerProps): ReactElement {
  return (
    <RoundMarker
      lat={lat}
      lng={lng}
      text={pins.length < 1000 ? String(pins.length) : `${Math.floor(pins.length / 1000)}k`}
      color="pinCluster"
      diameter={42}
      label={`${pins.length} ${pinNoun}`}
      onPress={() => onPress(pins)}
    />
  );
}, arePropsEqual);

/** Draws `pins` inside an AppMap, with one numbered marker for those that would overlap. */
export function ClusteredMarkers<T extends Pin>({
  pins,
  renderPin,
  pinNoun,
  onSameSpotPress,
}: ClusteredMarkersProps<T>): ReactElement[] {
  const { region, width, fitToCoordinates } = useMapViewport();
  const clusters = useMemo(() => clusterPins(pins, region, width), [pins, region, width]);

  const openCluster = useCallback(
    (clusteredPins: readonly Pin[]) => {
      if (canSplitByZoom(clusteredPins)) fitToCoordinates(clusteredPins);
      else onSameSpotPress(clusteredPins.map((pin) => pin.id));
    },
    [fitToCoordinates, onSameSpotPress],
  );

  return clusters.map((cluster) => (
    <Fragment key={cluster.id}>
      {cluster.pins.length === 1 ? (
        renderPin(cluster.pins[0])
      ) : (
        <ClusterMarker cluster={cluster} pinNoun={pinNoun} onPress={openCluster} />
      )}
    </Fragment>
  ));
}
