import type { ReactElement } from "react";

import { MapCard } from "@/components/map/MapCard";
import { RoundMarker } from "@/components/map/RoundMarker";
import { RouteLines } from "@/components/map/RouteLines";
import { ListRow, Skeleton, TextButton } from "@/components/ui";
import { radius } from "@/constants/theme";
import { useTrail, type Trail } from "@/hooks/attendance/use-trail";
import { useFormatters } from "@/hooks/use-company-time";
import { describeError } from "@/services/api/error-messages";
import type { Attendance } from "@/types/entities";
import { toCoordinates } from "@/utils/distance";
import { formatCount } from "@/utils/formatters";

const MAP_HEIGHT = 280;
const FOOTER_HEIGHT = 64;

function describeCoverage({ segments }: Trail): string {
  if (segments.length === 0) return "No positions were recorded on this day";
  if (segments.length === 1) return "The whole day's route";
  return `The day's route, with ${formatCount(segments.length - 1, "gap")} in tracking`;
}

/** The member's route on the session's date, and where the session began and ended. */
export function TrailCard({ session }: { session: Attendance }): ReactElement {
  const { formatNumber } = useFormatters();
  const { trail, isLoading, error, refresh } = useTrail(session.memberId, session.date);
  if (isLoading) return <Skeleton height={MAP_HEIGHT + FOOTER_HEIGHT} borderRadius={radius.card} />;

  const checkIn = toCoordinates(session.checkInLat, session.checkInLng);
  const checkOut = toCoordinates(session.checkOutLat, session.checkOutLng);
  const segments = trail?.segments ?? [];
  const focus = [checkIn, checkOut, ...segments.flatMap(({ points }) => points)];
  const footer = trail ? (
    <ListRow
      icon="map-marker-distance"
      title={segments.length > 0 ? `${formatNumber(trail.distanceKm, 1)} km travelled` : "No route"}
      subtitle={describeCoverage(trail)}
    />
  ) : (
    <ListRow
      icon="map-marker-off-outline"
      tone="neutral"
      title="Couldn't load the route"
      subtitle={describeError(error)}
      action={<TextButton label="Retry" onPress={refresh} />}
    />
  );

  return (
    <MapCard focus={focus.filter((it) => it !== null)} height={MAP_HEIGHT} footer={footer}>
      <RouteLines segments={segments} />
      {checkIn && (
        <RoundMarker
          {...checkIn}
          icon="login"
          color="pinFresh"
          diameter={30}
          label="Check-in location"
        />
      )}
      {checkOut && (
        <RoundMarker
          {...checkOut}
          icon="logout"
          color="pinCluster"
          diameter={30}
          label="Check-out location"
        />
      )}
    </MapCard>
  );
}
