import type { Visit } from "@/types/entities";
import type { Formatters } from "@/utils/formatters";

/** For a visit that has started: "on site, 40 m", "500 m away" or "location unverified". */
export function describeSiteCheck(visit: Visit, { formatDistance }: Formatters): string {
  if (visit.startDistanceM === null) return "location unverified";
  const distance = formatDistance(visit.startDistanceM);
  return visit.isOffSite ? `${distance} away` : `on site, ${distance}`;
}
