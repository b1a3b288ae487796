import type { Visit } from "@/types/entities";
import type { Formatters } from "@/utils/formatters";
import type { DayProgress } from "@/utils/visits";

/** For a visit that has started: "on site, 40 m", "500 m away" or "location unverified". */
export function describeSiteCheck(visit: Visit, { formatDistance }: Formatters): string {
  if (visit.startDistanceM === null) return "location unverified";
  const distance = formatDistance(visit.startDistanceM);
  return visit.isOffSite ? `${distance} away` : `on site, ${distance}`;
}

/** "2 of 8", "2 of 8 +1" with an unplanned visit, or only the count on a day with no plan. */
export function formatDayProgress(progress: DayProgress): string {
  const { completedCount, plannedCount, unplannedCount } = progress;
  if (plannedCount === 0) return String(unplannedCount);
  return `${completedCount} of ${plannedCount}${unplannedCount > 0 ? ` +${unplannedCount}` : ""}`;
}
