import { useIsFocused } from "expo-router";

import { useKnownPosition } from "@/hooks/location/use-known-position";
import type { ReadState } from "@/hooks/records/use-records";
import { useToday } from "@/hooks/use-company-time";
import { useMyVisits } from "@/hooks/visits/use-my-visits";
import { useRouteStops } from "@/hooks/visits/use-route-stops";
import type { Coordinates } from "@/utils/distance";
import type { RouteStop } from "@/utils/route-plan";
import { isRemaining } from "@/utils/visits";

interface MyRoute extends ReadState {
  stops: readonly RouteStop[];
  /** The visit in progress, or else the next one. Undefined unless `date` is today. */
  currentStop: RouteStop | undefined;
  /** Taken again on each return to the screen. Null unless there is a current stop. */
  position: Coordinates | null;
}

export function useMyRoute(date: string): MyRoute {
  const { dayVisits, isLoading, error, refresh } = useMyVisits(date);
  const stops = useRouteStops(dayVisits);
  const isToday = useToday() === date;
  const currentStop = stops.find(
    ({ visit }) => isToday && (visit.status === "in_progress" || isRemaining(visit)),
  );
  const position = useKnownPosition(useIsFocused() && currentStop !== undefined);
  return { stops, currentStop, position: currentStop ? position : null, isLoading, error, refresh };
}
