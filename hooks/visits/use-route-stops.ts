import { useMemo } from "react";

import { useRecords } from "@/hooks/records/use-records";
import type { Visit } from "@/types/entities";
import { buildRouteStops, type RouteStop } from "@/utils/route-plan";

export function useRouteStops(dayVisits: readonly Visit[]): RouteStop[] {
  const { recordsById } = useRecords("clients");
  return useMemo(() => buildRouteStops(dayVisits, recordsById), [dayVisits, recordsById]);
}
