import { type ReactElement, type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { ANIMATION_DURATION_MS } from "@/constants/theme";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const TIMING = { duration: ANIMATION_DURATION_MS };

export interface ZoomViewProps {
  width: number;
  height: number;
  /** While true, a drag pans the content instead of turning the page. False resets the zoom. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Zooms its content with a pinch or a double tap. */
export function ZoomView({
  width,
  height,
  isZoomed,
  onZoomChange,
  children,
}: ZoomViewProps): ReactElement {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (isZoomed) return;
    scale.set(withTiming(1, TIMING));
    offsetX.set(withTiming(0, TIMING));
    offsetY.set(withTiming(0, TIMING));
  }, [isZoomed, scale, offsetX, offsetY]);

  function moveTo(x: number, y: number): void {
    "worklet";
    const overflow = (scale.get() - 1) / 2;
    offsetX.set(clamp(x, -overflow * width, overflow * width));
    offsetY.set(clamp(y, -overflow * height, overflow * height));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const ratio = nextScale / scale.get();
      scale.set(nextScale);
      // Keeps the point between the fingers in place.
      moveTo(
        offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio),
        offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio),
      );
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => moveTo(offsetX.get() + changeX, offsetY.get() + changeY));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(({ x, y }) => {
      if (!isZoomed) {
        scale.set(withTiming(DOUBLE_TAP_SCALE, TIMING));
        offsetX.set(withTiming((x - width / 2) * (1 - DOUBLE_TAP_SCALE), TIMING));
        offsetY.set(withTiming((y - height / 2) * (1 - DOUBLE_TAP_SCALE), TIMING));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={[styles.viewport, { width, height }]}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { overflow: "hidden" } });
