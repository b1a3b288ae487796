import type { ComponentType, ReactNode } from "react";

import type { Coordinates } from "@/utils/distance";
import type { Region, Size } from "@/utils/map-projection";

export interface MapViewProps {
  /** The view starts at this region, and moves to it whenever the object's identity changes. */
  targetRegion: Region;
  /** When false, the view ignores touches, so that it can sit in a scrolling screen. */
  isInteractive: boolean;
  /** The height that other content covers at the bottom. The provider's logo stays above it. */
  bottomInset: number;
  /** Called when the view has settled after a gesture or a move to `targetRegion`. */
  onRegionChange(region: Region): void;
  /** Called for a press on the map itself, not on a marker. */
  onPress?(coordinate: Coordinates): void;
  children?: ReactNode;
}

export interface MapMarkerProps extends Coordinates {
  /** Native maps draw a marker into a bitmap of this size, and clip what lies outside it. */
  size: Size;
  /** The point of the marker that sits on the coordinate. The default is `center`. */
  anchor?: "center" | "bottom";
  /** Must change whenever `children` look different, or the previous bitmap stays. */
  appearanceKey: string;
  accessibilityLabel: string;
  zIndex?: number;
  onPress?(): void;
  children: ReactNode;
}

export interface MapPolylineProps {
  coordinates: readonly Coordinates[];
  color: string;
  width: number;
}

export interface MapCircleProps {
  center: Coordinates;
  radiusM: number;
  strokeColor: string;
  fillColor: string;
}

export interface MapAdapter {
  /** When false, `MapView` must not be mounted, and screens show their lists alone. */
  isAvailable: boolean;
  /** Fills its parent. The other components are its descendants. */
  MapView: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Polyline: ComponentType<MapPolylineProps>;
  Circle: ComponentType<MapCircleProps>;
}
