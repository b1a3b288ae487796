import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
  type ViewProps,
} from "react-native";

import type { MapViewProps } from "@/adapters/map";
import { getMapScale, getVisibleRegion, projectCoordinate } from "@/utils/map-projection";

import { CameraContext, moveCamera, toCoordinate, type Camera } from "./camera";
import { StreetGrid } from "./StreetGrid";

const SETTLE_DURATION_MS = 80;
const MAX_PRESS_DISTANCE = 5;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 250;

/** `spread` is the distance between two fingers, or 0 with one finger or a mouse. */
function readTouch({ nativeEvent }: GestureResponderEvent): {
  x: number;
  y: number;
  spread: number;
} {
  const [first, second] = nativeEvent.touches;
  const spread =
    first && second ? Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY) : 0;
  return { x: nativeEvent.pageX, y: nativeEvent.pageY, spread };
}

/** Pans by drag, and zooms by pinch or mouse wheel. */
export function FakeMapView({
  targetRegion,
  isInteractive,
  bottomInset,
  onRegionChange,
  onPress,
  children,
}: MapViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState({ width, height });
  const [moved, setMoved] = useState<{ from: typeof targetRegion; camera: Camera } | null>(null);
  const gesture = useRef({ x: 0, y: 0, spread: 0, distance: 0 });

  const camera: Camera =
    moved?.from === targetRegion
      ? { ...moved.camera, size }
      : {
          center: projectCoordinate(targetRegion),
          scale: getMapScale(targetRegion, size.width),
          size,
        };

  const reportRegion = useEffectEvent(() =>
    onRegionChange(getVisibleRegion(camera.center, camera.scale, size)),
  );
  useEffect(() => {
    const timer = setTimeout(reportRegion, SETTLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [moved, targetRegion]);

  function applyMove(dx: number, dy: number, zoomFactor: number): void {
    setMoved((previous) => {
      const current = previous?.from === targetRegion ? previous.camera : camera;
      return { from: targetRegion, camera: moveCamera(current, dx, dy, zoomFactor) };
    });
  }

  const gestureProps: ViewProps & { onWheel(event: { deltaY: number }): void } = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: (event) => {
      gesture.current = { ...readTouch(event), distance: 0 };
    },
    onResponderMove: (event) => {
      const previous = gesture.current;
      const touch = readTouch(event);
      const [dx, dy] = [touch.x - previous.x, touch.y - previous.y];
      gesture.current = { ...touch, distance: previous.distance + Math.hypot(dx, dy) };
      if (touch.spread && previous.spread) applyMove(0, 0, touch.spread / previous.spread);
      else if (!touch.spread && !previous.spread) applyMove(dx, dy, 1);
    },
    onResponderRelease: ({ nativeEvent }) => {
      if (gesture.current.distance > MAX_PRESS_DISTANCE) return;
      onPress?.(toCoordinate(camera, nativeEvent.locationX, nativeEvent.locationY));
    },
    onWheel: ({ deltaY }) => applyMove(0, 0, 2 ** (-deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL)),
  };

  return (
    <View
      testID="map-view"
      style={[styles.map, { pointerEvents: isInteractive ? "auto" : "none" }]}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height - bottomInset });
      }}
      {...(isInteractive && gestureProps)}
    >
      <CameraContext value={camera}>
        <StreetGrid bottomInset={bottomInset} />
        {children}
      </CameraContext>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, overflow: "hidden", userSelect: "none" },
});
