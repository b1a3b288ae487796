import { useState } from "react";

import type { Coordinates } from "@/utils/distance";

interface MapFocus {
  focus: readonly Coordinates[];
  /** Fits the current coordinates again. */
  refit(): void;
}

/**
 * Returns an AppMap `focus` that follows `coordinates` only when `subject` changes, so that live
 * updates never undo the user's pan and zoom. With no coordinates, the map stays where it is.
 */
export function useMapFocus(subject: string, coordinates: readonly Coordinates[]): MapFocus {
  const [fit, setFit] = useState({ subject, coordinates });
  const isOutdated = fit.subject !== subject || fit.coordinates.length === 0;
  if (isOutdated && coordinates.length > 0) setFit({ subject, coordinates });
  return {
    focus: fit.coordinates,
    refit: () => setFit({ subject, coordinates: [...coordinates] }),
  };
}
