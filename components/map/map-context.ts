import { createContext, useContext } from "react";

import type { Coordinates } from "@/utils/distance";
import type { Region } from "@/utils/map-projection";

export interface MapViewport {
  region: Region;
  width: number;
  fitToCoordinates(coordinates: readonly Coordinates[]): void;
}

export const MapViewportContext = createContext<MapViewport | null>(null);

export function useMapViewport(): MapViewport {
  const viewport = useContext(MapViewportContext);
  if (!viewport) throw new Error("useMapViewport requires an AppMap ancestor");
  return viewport;
}
