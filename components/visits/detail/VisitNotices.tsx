import type { ReactElement } from "react";

import { Banner } from "@/components/ui";
import { MAX_VERIFIED_ACCURACY_M } from "@/constants/visits";
import { useClientActions } from "@/hooks/clients/use-client-actions";
import { useFormatters } from "@/hooks/use-company-time";
import type { Client, Visit } from "@/types/entities";
import { hasPin } from "@/utils/client-search";

interface VisitNoticesProps {
  visit: Visit;
  client: Client | undefined;
  isOwn: boolean;
}

/** Explains a cancellation, a substitution or an unverified location, and offers a missing pin. */
export function VisitNotices({ visit, client, isOwn }: VisitNoticesProps): ReactElement {
  const { formatDistance } = useFormatters();
  const { setPin } = useClientActions();
  const { startAt, startLat: lat, startLng: lng, startAccuracyM } = visit;
  const isAccuracyPoor = startAccuracyM !== null && startAccuracyM > MAX_VERIFIED_ACCURACY_M;
  const canSetPin = isOwn && client && !hasPin(client) && !isAccuracyPoor;
  return (
    <>
      {visit.status === "cancelled" && startAt && (
        <Banner
          tone="neutral"
          icon="calendar-remove-outline"
          message="A manager cancelled this visit. Its notes, photos and orders are kept."
        />
      )}
      {visit.sourceVisitId && (
        <Banner
          tone="info"
          icon="swap-horizontal"
          message="The plan changed while the phone was offline, so this counts as an unplanned visit."
        />
      )}
      {isAccuracyPoor && (
        <Banner
          tone="neutral"
          icon="crosshairs-question"
          message={`The GPS signal was weak at the start: accurate to ${formatDistance(startAccuracyM)}.`}
        />
      )}
      {canSetPin && lat !== null && lng !== null && (
        <Banner
          tone="info"
          icon="map-marker-plus-outline"
          message="This client isn't on the map yet. Use the spot where this visit started?"
          action={{ label: "Set pin", onPress: () => void setPin(client, { lat, lng }) }}
        />
      )}
    </>
  );
}
