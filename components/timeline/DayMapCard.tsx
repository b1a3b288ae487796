import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MapCard } from "@/components/map/MapCard";
import { RoundMarker } from "@/components/map/RoundMarker";
import { RouteLines } from "@/components/map/RouteLines";
import { VisitMarkers } from "@/components/map/VisitMarkers";
import { AppText } from "@/components/ui";
import { spacing } from "@/constants/theme";
import type { RepDayData } from "@/hooks/timeline/use-rep-day";
import { useFormatters } from "@/hooks/use-company-time";
import { toCoordinates } from "@/utils/distance";
import { formatDuration } from "@/utils/formatters";
import { summarizeTimeline } from "@/utils/timeline";

const MAP_HEIGHT = 260;
const MARKER_DIAMETER = 28;

/** The trail with the timeline's numbered visits, over the day's totals. */
export function DayMapCard({ day }: { day: RepDayData }): ReactElement {
  const { entries, trail, workedMs } = day;
  const { formatKilometers, formatMoney, formatNumber } = useFormatters();
  const { visits, orderValue } = summarizeTimeline(entries);
  const checkInPoints = entries
    .filter((entry) => entry.kind === "check_in")
    .flatMap(({ lat, lng }) => toCoordinates(lat, lng) ?? []);
  const visitPoints = visits.flatMap(
    ({ startLat, startLng }) => toCoordinates(startLat, startLng) ?? [],
  );
  const trailPoints = trail.segments.flatMap(({ points }) => points);
  const totalsByLabel = {
    Worked: formatDuration(workedMs),
    Route: trailPoints.length > 0 ? formatKilometers(trail.distanceKm) : "–",
    Visits: formatNumber(visits.filter(({ status }) => status === "completed").length),
    Orders: formatMoney(orderValue, 0),
  };

  const footer = (
    <View role="group" aria-label="Totals" style={styles.totals}>
      {Object.entries(totalsByLabel).map(([label, value]) => (
        <View key={label} style={styles.total}>
          <AppText variant="caption">{label}</AppText>
          <AppText variant="button">{value}</AppText>
        </View>
      ))}
    </View>
  );
  const focus = [...checkInPoints, ...visitPoints, ...trailPoints];
  return (
    <MapCard focus={focus} height={MAP_HEIGHT} footer={footer}>
      <RouteLines segments={trail.segments} />
      {checkInPoints.map((point, index) => (
        <RoundMarker
          key={index}
          {...point}
          icon="login"
          color="pinFresh"
          diameter={MARKER_DIAMETER}
          label="Check-in location"
        />
      ))}
      <VisitMarkers visits={visits} isGrouped />
    </MapCard>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: "row",
    flexWrap: "wrap",

    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  total: { flexGrow: 1 },
});
