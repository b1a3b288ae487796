import type { MapStyleElement } from "react-native-maps";

import type { Colors } from "@/constants/theme";

/** Returns a muted base map without points of interest, so that the app's markers stand out. */
export function createGoogleMapStyle(colors: Colors): MapStyleElement[] {
  return [
    { elementType: "geometry", stylers: [{ color: colors.mapLand }] },
    { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
    { elementType: "labels.text.fill", stylers: [{ color: colors.textSecondary }] },
    { elementType: "labels.text.stroke", stylers: [{ color: colors.mapLand }] },
    { featureType: "poi", elementType: "labels", stylers: [{ visibility: "off" }] },
    { featureType: "poi.park", elementType: "geometry", stylers: [{ color: colors.mapPark }] },
    { featureType: "road", elementType: "geometry", stylers: [{ color: colors.mapRoad }] },
    { featureType: "water", elementType: "geometry", stylers: [{ color: colors.mapWater }] },
  ];
}
