import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import { Marker } from "react-native-maps";

import type { MapMarkerProps } from "@/adapters/map";

/** The time after layout in which the native view draws the marker's text into its bitmap. */
const DRAW_DURATION_MS = 300;

/** A tracked marker is redrawn on every frame, so it is tracked only until its content is drawn. */
export function NativeMarker({
  lat,
  lng,
  size,
  anchor = "center",
  appearanceKey,
  accessibilityLabel,
  zIndex,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  const [laidOutKey, setLaidOutKey] = useState<string | null>(null);
  const [drawnKey, setDrawnKey] = useState<string | null>(null);
  const isCentered = anchor === "center";

  useEffect(() => {
    const timer = setTimeout(() => setDrawnKey(laidOutKey), DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, [laidOutKey]);

  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lng }}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: isCentered ? 0.5 : 1 }}
      centerOffset={{ x: 0, y: isCentered ? 0 : -size.height / 2 }}
      tracksViewChanges={drawnKey !== appearanceKey}
      accessibilityLabel={accessibilityLabel}
      accessibilityRole={onPress ? "button" : "image"}
      zIndex={zIndex}
      stopPropagation
      onPress={() => onPress?.()}
    >
      <View
        key={appearanceKey}
        collapsable={false}
        style={size}
        onLayout={() => setLaidOutKey(appearanceKey)}
      >
        {children}
      </View>
    </Marker>
  );
}
