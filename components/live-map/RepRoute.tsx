import type { ReactElement } from "react";

import { RoundMarker } from "@/components/map/RoundMarker";
import { RouteLines } from "@/components/map/RouteLines";
import { VisitMarkers } from "@/components/map/VisitMarkers";
import type { Trail } from "@/hooks/attendance/use-trail";
import { useToday } from "@/hooks/use-company-time";
import { useDayVisits } from "@/hooks/visits/use-day-visits";

/** Today's trail of the selected rep, with its start and the visits along it. */
export function RepRoute({ memberId, trail }: { memberId: string; trail: Trail }): ReactElement {
  const { records: visits } = useDayVisits(memberId, useToday());
  const start = trail.segments[0]?.points[0];
  return (
    <>
      <RouteLines segments={trail.segments} />
      {start && (
        <RoundMarker
          {...start}
          icon="flag-variant"
          color="pinOld"
          diameter={26}
          label="Start of today's route"
        />
      )}
      <VisitMarkers visits={visits} />
    </>
  );
}
