import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui";
import { spacing } from "@/constants/theme";
import type { Coordinates } from "@/utils/distance";

import { AppMap } from "./AppMap";

const FIT_PADDING = { top: 28, right: 32, bottom: 28, left: 32 };

interface MapCardProps {
  /** The coordinates to fit. With none, or in a build without a map, only `footer` shows. */
  focus: readonly Coordinates[];
  height?: number;
  /** States in words what the map shows. */
  footer: ReactNode;
  /** Markers, lines and circles. */
  children: ReactNode;
}

/** A small map that ignores touches, for use in a scrolling screen. */
export function MapCard({ focus, height = 180, footer, children }: MapCardProps): ReactElement {
  return (
    <Card isPadded={false}>
      {focus.length > 0 && (
        <AppMap focus={focus} padding={FIT_PADDING} isInteractive={false} style={{ height }}>
          {children}
        </AppMap>
      )}
      <View style={styles.footer}>{footer}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg },
});
