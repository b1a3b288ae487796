import { router } from "expo-router";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { RouteMap } from "@/components/route/RouteMap";
import { ShortenRouteButton } from "@/components/route/ShortenRouteButton";
import { AppText, DataList } from "@/components/ui";
import { radius, spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-company-time";
import { useMyRoute } from "@/hooks/visits/use-my-route";
import { useStartVisit } from "@/hooks/visits/use-start-visit";
import { describeError } from "@/services/api/error-messages";
import { formatCount } from "@/utils/formatters";
import { getRouteDistanceM } from "@/utils/route-plan";

import { CurrentVisitRow } from "./CurrentVisitRow";
import { StartVisitSheets } from "./StartVisitSheets";
import { VisitRow } from "./VisitRow";

const MAP_HEIGHT_RATIO = 0.3;
/** The rows that fit under the map without scrolling. */
const VISIBLE_ROW_COUNT = 4;

/** One of the member's own days, as a map above the list of its visits. */
export function MyRoute({ date }: { date: string }): ReactElement {
  const { height } = useWindowDimensions();
  const { formatDistance } = useFormatters();
  const { stops, currentStop, position, isLoading, error, refresh } = useMyRoute(date);
  const starter = useStartVisit();
  const routeStops = stops.filter(({ number }) => number !== null);
  const distanceM = getRouteDistanceM(routeStops);

  const isCurrentStopHidden = currentStop && stops.indexOf(currentStop) >= VISIBLE_ROW_COUNT;
  const targetKey = isCurrentStopHidden ? currentStop.visit.id : undefined;
  const scrollTarget = useMemo(() => (targetKey ? { key: targetKey } : undefined), [targetKey]);

  const summary = stops.length > 0 && (
    <View style={styles.summary}>
      <View style={styles.summaryText}>
        <AppText variant="section">{formatCount(routeStops.length, "visit")}</AppText>
        {distanceM > 0 && <AppText variant="caption">About {formatDistance(distanceM)}</AppText>}
      </View>
      <ShortenRouteButton stops={stops} start={position} size="compact" />
    </View>
  );
  return (
    <>
      <RouteMap
        stops={stops}
        position={position}
        onStopPress={({ visit }) => router.push(`/visits/${visit.id}`)}
        style={[styles.map, { height: height * MAP_HEIGHT_RATIO }]}
      />
      <DataList
        items={stops}
        getKey={({ visit }) => visit.id}
        renderItem={(stop) =>
          stop === currentStop ? (
            <CurrentVisitRow stop={stop} position={position} starter={starter} />
          ) : (
            <VisitRow stop={stop} position={position} />
          )
        }
        header={summary}
        scrollResetKey={date}
        scrollTarget={scrollTarget}
        empty={{
          icon: "map-marker-path",
          title: "No visits on this day",
          message: "Visits appear here as soon as they're planned for you.",
        }}
        isLoading={isLoading}
        errorTitle="Couldn't load your route"
        errorMessage={error ? describeError(error) : null}
        onRefresh={refresh}
      />
      <StartVisitSheets starter={starter} />
    </>
  );
}

const styles = StyleSheet.create({
  map: {
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    borderRadius: radius.card,
    overflow: "hidden",
  },
  summary: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  summaryText: { flexGrow: 1 },
});
