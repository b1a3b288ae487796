import type { ReactElement } from "react";
import { Platform } from "react-native";
import { Circle, Polyline, PROVIDER_DEFAULT, PROVIDER_GOOGLE } from "react-native-maps";

import type { MapAdapter, MapCircleProps, MapPolylineProps, MapViewProps } from "@/adapters/map";

import { NativeMapView } from "./NativeMapView";
import { NativeMarker } from "./NativeMarker";

function NativePolyline({ coordinates, color, width }: MapPolylineProps): ReactElement {
  return (
    <Polyline
      coordinates={coordinates.map(({ lat, lng }) => ({ latitude: lat, longitude: lng }))}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
    />
  );
}

function NativeCircle({ center, radiusM, strokeColor, fillColor }: MapCircleProps): ReactElement {
  return (
    <Circle
      center={{ latitude: center.lat, longitude: center.lng }}
      radius={radiusM}
      strokeColor={strokeColor}
      fillColor={fillColor}
    />
  );
}

/**
 * Without a Google Maps key in the build, iOS shows Apple Maps and Android has no map:
 * mounting one there crashes natively.
 */
export function createNativeMap({ hasGoogleMapsKey }: { hasGoogleMapsKey: boolean }): MapAdapter {
  const provider = hasGoogleMapsKey ? PROVIDER_GOOGLE : PROVIDER_DEFAULT;

  function MapView(props: MapViewProps): ReactElement {
    return <NativeMapView {...props} provider={provider} />;
  }

  return {
    isAvailable: hasGoogleMapsKey || Platform.OS === "ios",
    MapView,
    Marker: NativeMarker,
    Polyline: NativePolyline,
    Circle: NativeCircle,
  };
}
