import type { ReactElement } from "react";

import type { Visit } from "@/types/entities";
import { toCoordinates } from "@/utils/distance";

import { NumberedMarkers, type NumberedPin } from "./NumberedMarkers";

interface VisitMarkersProps {
  visits: readonly Visit[];
  /** Draws overlapping visits as one marker. */
  isGrouped?: boolean;
}

/** Marks where each visit started, numbered by its position in `visits`. */
export function VisitMarkers({ visits, isGrouped = false }: VisitMarkersProps): ReactElement {
  const pins = visits.flatMap(({ id, startLat, startLng, clientName }, index): NumberedPin[] => {
    const point = toCoordinates(startLat, startLng);
    if (!point) return [];
    return [
      { ...point, id, number: index + 1, color: "pinCluster", label: `Visit to ${clientName}` },
    ];
  });
  return <NumberedMarkers pins={pins} isGrouped={isGrouped} />;
}
