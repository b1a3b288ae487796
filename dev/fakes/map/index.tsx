import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Svg, { Polyline } from "react-native-svg";

import type { MapAdapter, MapCircleProps, MapMarkerProps, MapPolylineProps } from "@/adapters/map";

import { toViewPoint, useCamera } from "./camera";
import { FakeMapView } from "./FakeMapView";

const METERS_PER_LAT_DEGREE = 111_320;

function FakeMarker({
  lat,
  lng,
  size,
  anchor = "center",
  accessibilityLabel,
  zIndex = 0,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  const { x, y } = toViewPoint(useCamera(), { lat, lng });
  const left = x - size.width / 2;
  const top = y - (anchor === "center" ? size.height / 2 : size.height);
  return (
    <Pressable
      accessibilityLabel={accessibilityLabel}
      accessibilityRole={onPress ? "button" : "image"}
      focusable={Boolean(onPress)}
      onPress={onPress}
      // As on a native map, markers are clipped to their size and lie above lines and circles.
      style={[styles.marker, size, { left, top, zIndex: zIndex + 1 }]}
    >
      {children}
    </Pressable>
  );
}

function FakePolyline({ coordinates, color, width }: MapPolylineProps): ReactElement {
  const camera = useCamera();
  const points = coordinates.map((coordinate) => toViewPoint(camera, coordinate));
  return (
    <View testID="map-polyline" style={styles.overlay}>
      <Svg width="100%" height="100%">
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
          fill="none"
          stroke={color}
          strokeWidth={width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

function FakeCircle({ center, radiusM, strokeColor, fillColor }: MapCircleProps): ReactElement {
  const camera = useCamera();
  const { x, y } = toViewPoint(camera, center);
  const northEdge = { ...center, lat: center.lat + radiusM / METERS_PER_LAT_DEGREE };
  const radius = y - toViewPoint(camera, northEdge).y;
  const frame = { left: x - radius, top: y - radius, width: radius * 2, height: radius * 2 };
  const paint = { borderRadius: radius, borderColor: strokeColor, backgroundColor: fillColor };
  return <View testID="map-circle" style={[styles.circle, frame, paint]} />;
}

/** Draws the app's own markers and lines on an invented street grid, with no network. */
export const fakeMap: MapAdapter = {
  isAvailable: true,
  MapView: FakeMapView,
  Marker: FakeMarker,
  Polyline: FakePolyline,
  Circle: FakeCircle,
};

/** The map of an Android build without a Google Maps key. */
export const unavailableMap: MapAdapter = {
  ...fakeMap,
  isAvailable: false,
  MapView: () => {
    throw new Error("MapView was mounted while isAvailable is false, which crashes on Android.");
  },
};

const styles = StyleSheet.create({
  marker: { position: "absolute", overflow: "hidden" },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
  circle: { position: "absolute", borderWidth: 1, pointerEvents: "none" },
});
