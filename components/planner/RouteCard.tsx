import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { RouteMap } from "@/components/route/RouteMap";
import { ShortenRouteButton } from "@/components/route/ShortenRouteButton";
import { AppText, Card, IconButton, Sheet } from "@/components/ui";
import { radius, spacing } from "@/constants/theme";
import { useAdapters } from "@/hooks/use-app-services";
import { useFormatters } from "@/hooks/use-company-time";
import { joinCaption } from "@/utils/caption";
import { formatCount } from "@/utils/formatters";
import { getRouteDistanceM, listPins, type RouteStop } from "@/utils/route-plan";

/** The day on a map, with its length. Renders nothing when every visit is cancelled. */
export function RouteCard({ stops }: { stops: readonly RouteStop[] }): ReactElement | null {
  const { formatDistance } = useFormatters();
  const { map } = useAdapters();
  const [isMapOpen, setIsMapOpen] = useState(false);
  const routeStops = stops.filter(({ number }) => number !== null);
  if (routeStops.length === 0) return null;
  const pinCount = listPins(routeStops).length;
  const unpinnedCount = routeStops.length - pinCount;
  return (
    <Card isPadded={false}>
      <RouteMap stops={stops} isInteractive={false} style={styles.map} />
      {map.isAvailable && pinCount > 0 && (
        <IconButton
          icon="arrow-expand"
          label="Enlarge map"
          variant="floating"
          onPress={() => setIsMapOpen(true)}
          style={styles.enlarge}
        />
      )}
      <View style={styles.footer}>
        <View style={styles.text}>
          <AppText variant="section" isNumeric>
            {pinCount > 1
              ? `About ${formatDistance(getRouteDistanceM(routeStops))}`
              : "No route yet"}
          </AppText>
          <AppText variant="caption">
            {joinCaption([
              formatCount(routeStops.length, "visit"),
              pinCount > 1 && "straight line",
            ])}
          </AppText>
          {unpinnedCount > 0 && (
            <AppText variant="caption" color="warning">
              {unpinnedCount} without a pin
            </AppText>
          )}
        </View>
        <ShortenRouteButton stops={stops} size="compact" variant="tinted" style={styles.shorten} />
      </View>
      <Sheet
        isOpen={isMapOpen}
        onClose={() => setIsMapOpen(false)}
        title="Route"
        isTall
        isContentDraggable={false}
      >
        <RouteMap stops={stops} style={styles.largeMap} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 172 },
  largeMap: { flex: 1, borderRadius: radius.card, overflow: "hidden" },
  enlarge: { position: "absolute", top: spacing.sm, right: spacing.sm },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // Beside the button, the text takes the spare width. On its own line, the button does.
  text: { flexGrow: 100, flexBasis: 140 },
  shorten: { flexGrow: 1 },
});
