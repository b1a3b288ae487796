import { useEffect, useRef, useState, type ReactElement } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import MapView, { type Provider, type Region as NativeRegion } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";

import type { MapViewProps } from "@/adapters/map";
import { ANIMATION_DURATION_MS, darkTheme, lightTheme } from "@/constants/theme";
import type { Region } from "@/utils/map-projection";

import { createGoogleMapStyle } from "./google-map-style";

function toNativeRegion({ lat, lng, latDelta, lngDelta }: Region): NativeRegion {
  return { latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

export function NativeMapView({
  provider,
  targetRegion,
  isInteractive,
  bottomInset,
  onRegionChange,
  onPress,
  children,
}: MapViewProps & { provider: Provider }): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const { isDark, colors } = useColorScheme() === "dark" ? darkTheme : lightTheme;
  const durationMs = useReducedMotion() || !isInteractive ? 0 : ANIMATION_DURATION_MS;

  // The native view drops camera commands that arrive before it is ready.
  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(toNativeRegion(targetRegion), durationMs);
  }, [isReady, targetRegion, durationMs]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={provider}
      initialRegion={toNativeRegion(targetRegion)}
      mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
      userInterfaceStyle={isDark ? "dark" : "light"}
      customMapStyle={createGoogleMapStyle(colors)}
      pointerEvents={isInteractive ? "auto" : "none"}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      // Clustering derives the zoom level from the region, which needs a flat, north-up camera.
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      showsPointsOfInterests={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={({ latitude, longitude, latitudeDelta, longitudeDelta }) =>
        onRegionChange({
          lat: latitude,
          lng: longitude,
          latDelta: latitudeDelta,
          // Google Maps reports a negative span for a view across the antimeridian.
          lngDelta: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
        })
      }
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action === "marker-press") return;
        onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
    >
      {children}
    </MapView>
  );
}
