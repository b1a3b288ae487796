import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RouteMap } from "@/components/route/RouteMap";
import { ShortenRouteButton } from "@/components/route/ShortenRouteButton";
import { AppText, Card } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-company-time";
import { formatCount } from "@/utils/formatters";
import { joinCaption } from "@/utils/planning";
import { getRouteDistanceM, listPins, type RouteStop } from "@/utils/route-plan";

/** The day on a map, with its length. Renders nothing when every visit is cancelled. */
export function RouteCard({ stops }: { stops: readonly RouteStop[] }): ReactElement | null {
  const { formatDistance } = useFormatters();
  const routeStops = stops.filter(({ number }) => number !== null);
  if (routeStops.length === 0) return null;
  const pinCount = listPins(routeStops).length;
  const unpinnedCount = routeStops.length - pinCount;
  return (
    <Card isPadded={false}>
      <RouteMap stops={stops} isInteractive={false} style={styles.map} />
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
              unpinnedCount > 0 && `${unpinnedCount} without a pin`,
            ])}
          </AppText>
        </View>
        <ShortenRouteButton stops={stops} size="compact" variant="tinted" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 156 },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flexGrow: 1, flexBasis: 140 },
});
