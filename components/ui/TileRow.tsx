import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { spacing } from "@/constants/theme";

/** Lays out MetricTiles, and wraps a tile whose value does not fit onto the next line. */
export function TileRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={{ flexDirection: "row", flexWrap: "wrap", gap: spacing.sm }}>{children}</View>
  );
}
