import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from "react-native";

import { useAdapters } from "@/hooks/use-app-services";
import type { Coordinates } from "@/utils/distance";
import { getFittingRegion, type EdgePadding, type Region } from "@/utils/map-projection";

import { MapViewportContext } from "./map-context";

const DEFAULT_PADDING = 44;

type Focus = readonly Coordinates[];

interface AppMapProps {
  /** The map fits these coordinates whenever the array's identity changes. */
  focus: Focus;
  /** The margin around a fit, which includes any controls that float over the map. */
  padding?: Partial<EdgePadding>;
  /** The height that a sheet covers at the bottom. */
  bottomInset?: number;
  isInteractive?: boolean;
  onRegionChange?: (region: Region) => void;
  onPress?: (coordinates: Coordinates) => void;
  /** Must give the map a size. */
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Renders nothing in a build without a map, so a screen must also show its content as a list. */
export function AppMap({
  focus,
  padding = {},
  bottomInset = 0,
  isInteractive = true,
  onRegionChange,
  onPress,
  style,
  children,
}: AppMapProps): ReactElement | null {
  const { map } = useAdapters();
  const windowSize = useWindowDimensions();
  const [{ width, height }, setSize] = useState<{ width: number; height: number }>(windowSize);
  const [settledRegion, setSettledRegion] = useState<Region | null>(null);
  // A fit requested by a child lasts until the next `focus`.
  const [childFit, setChildFit] = useState<{ replaces: Focus; coordinates: Focus } | null>(null);

  const fittedCoordinates = childFit?.replaces === focus ? childFit.coordinates : focus;
  const {
    top = DEFAULT_PADDING,
    right = DEFAULT_PADDING,
    bottom = DEFAULT_PADDING,
    left = DEFAULT_PADDING,
  } = padding;
  const targetRegion = useMemo(() => {
    const visibleSize = { width, height: height - bottomInset };
    return getFittingRegion(fittedCoordinates, visibleSize, { top, right, bottom, left });
  }, [fittedCoordinates, width, height, bottomInset, top, right, bottom, left]);

  const fitToCoordinates = useCallback(
    (coordinates: Focus) => setChildFit({ replaces: focus, coordinates: [...coordinates] }),
    [focus],
  );

  if (!map.isAvailable) return null;
  return (
    <View
      style={style}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen can report a size of zero.
        if (layout.width > 0) setSize(layout);
      }}
    >
      <MapViewportContext
        value={{ region: settledRegion ?? targetRegion, width, fitToCoordinates }}
      >
        <map.MapView
          targetRegion={targetRegion}
          isInteractive={isInteractive}
          bottomInset={bottomInset}
          onPress={onPress}
          onRegionChange={(region) => {
            setSettledRegion(region);
            onRegionChange?.(region);
          }}
        >
          {children}
        </map.MapView>
      </MapViewportContext>
    </View>
  );
}
