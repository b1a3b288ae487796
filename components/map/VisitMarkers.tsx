import type { ReactElement } from "react";

import type { Visit } from "@/types/entities";
import { toCoordinates } from "@/utils/distance";

import { RoundMarker } from "./RoundMarker";

/** Marks where each visit started, numbered by its position in `visits`. */
export function VisitMarkers({ visits }: { visits: readonly Visit[] }): ReactElement[] {
  return visits.flatMap(({ id, startLat, startLng, clientName }, index) => {
    const point = toCoordinates(startLat, startLng);
    if (!point) return [];
    return (
      <RoundMarker
        key={id}
        {...point}
        text={String(index + 1)}
        color="pinCluster"
        diameter={26}
        label={`Visit to ${clientName}`}
      />
    );
  });
}
