import { useMyVisits } from "@/hooks/visits/use-my-visits";
import { useRouteStops } from "@/hooks/visits/use-route-stops";
import { getRouteDistanceM } from "@/utils/route-plan";

interface RouteEstimate {
  /** A decimal string, in straight lines. */
  distanceKm: string;
  visitCount: number;
}

/** The member's route on `date`, without cancelled and missed visits. Null if it has no length. */
export function useRouteEstimate(date: string): RouteEstimate | null {
  const stops = useRouteStops(useMyVisits(date).dayVisits).filter(
    ({ visit, pin }) => pin && visit.status !== "cancelled" && visit.status !== "missed",
  );
  const distanceKm = Math.round(getRouteDistanceM(stops) / 100) / 10;
  return distanceKm > 0 ? { distanceKm: String(distanceKm), visitCount: stops.length } : null;
}
