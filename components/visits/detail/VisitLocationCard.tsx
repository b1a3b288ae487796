import { computeDestinationPoint } from "geolib";
import { type ReactElement, useMemo } from "react";

import { ContactButtons } from "@/components/clients/ContactButtons";
import { MapCard } from "@/components/map/MapCard";
import { RoundMarker } from "@/components/map/RoundMarker";
import { ListRow } from "@/components/ui";
import { VisitFlags } from "@/components/visits/VisitFlags";
import { SITE_RADIUS_M } from "@/constants/visits";
import { useTheme } from "@/hooks/theme/use-theme";
import { useAdapters } from "@/hooks/use-app-services";
import { useFormatters } from "@/hooks/use-company-time";
import type { Client, Visit } from "@/types/entities";
import type { Coordinates } from "@/utils/distance";
import type { Formatters } from "@/utils/formatters";
import { describeSiteCheck } from "@/utils/visit-text";

const COMPASS_BEARINGS = [0, 90, 180, 270];

function toCoordinates(lat?: number | null, lng?: number | null): Coordinates | null {
  return typeof lat === "number" && typeof lng === "number" ? { lat, lng } : null;
}

function listSiteEdges(pin: Coordinates): Coordinates[] {
  return COMPASS_BEARINGS.map((bearing) => {
    const { latitude, longitude } = computeDestinationPoint(pin, SITE_RADIUS_M, bearing);
    return { lat: latitude, lng: longitude };
  });
}

function describeTiming(visit: Visit, formatters: Formatters): string {
  const { formatDate, formatTime, formatWallClockTime } = formatters;
  if (visit.startAt) {
    return `Started ${formatTime(visit.startAt)} · ${describeSiteCheck(visit, formatters)}`;
  }
  const plannedDay = `Planned for ${formatDate(visit.plannedDate, "medium")}`;
  return visit.plannedTime
    ? `${plannedDay}, ${formatWallClockTime(visit.plannedTime)}`
    : plannedDay;
}

interface VisitLocationCardProps {
  visit: Visit;
  client: Client | undefined;
}

/** The client's pin inside the on-site circle, and where the visit started. */
export function VisitLocationCard({ visit, client }: VisitLocationCardProps): ReactElement {
  const { Circle } = useAdapters().map;
  const { colors } = useTheme();
  const formatters = useFormatters();
  const { lat, lng } = client ?? {};
  const { startLat, startLng } = visit;
  const { pin, start, focus } = useMemo(() => {
    const pin = toCoordinates(lat, lng);
    const start = toCoordinates(startLat, startLng);
    return { pin, start, focus: [...(pin ? listSiteEdges(pin) : []), ...(start ? [start] : [])] };
  }, [lat, lng, startLat, startLng]);

  return (
    <MapCard
      focus={focus}
      height={164}
      footer={
        <ListRow
          title={client ? client.address || "No address" : visit.clientName}
          subtitle={describeTiming(visit, formatters)}
          action={client && <ContactButtons client={client} />}
        >
          <VisitFlags visit={visit} />
        </ListRow>
      }
    >
      {pin && (
        <>
          {/* The suffix is the alpha channel of an #RRGGBBAA colour. */}
          <Circle
            center={pin}
            radiusM={SITE_RADIUS_M}
            strokeColor={colors.brand}
            fillColor={`${colors.brand}24`}
          />
          <RoundMarker
            {...pin}
            icon="map-marker"
            color="accentFill"
            diameter={26}
            isSelected
            label={visit.clientName}
          />
        </>
      )}
      {start && <RoundMarker {...start} color="info" diameter={18} label="Visit start" />}
    </MapCard>
  );
}
