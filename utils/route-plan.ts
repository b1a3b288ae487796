import type { Client, Visit } from "@/types/entities";
import { getPin } from "@/utils/client-search";
import { type Coordinates, getDistanceM } from "@/utils/distance";
import { optimizeRoute } from "@/utils/route-optimizer";

/** A visit on a day's route. */
export interface RouteStop {
  visit: Visit;
  /** Undefined when the client is not on this phone. */
  client: Client | undefined;
  pin: Coordinates | null;
  /** The position in the route, from 1. Null for a cancelled visit. */
  number: number | null;
}

type Located = { pin: Coordinates | null };

/** `dayVisits` are in route order. */
export function buildRouteStops(
  dayVisits: readonly Visit[],
  clientsById: ReadonlyMap<string, Client>,
): RouteStop[] {
  let stopCount = 0;
  return dayVisits.map((visit) => {
    const client = clientsById.get(visit.clientId);
    const number = visit.status === "cancelled" ? null : ++stopCount;
    return { visit, client, pin: client ? getPin(client) : null, number };
  });
}

export function listPins(stops: readonly Located[]): Coordinates[] {
  return stops.flatMap(({ pin }) => (pin ? [pin] : []));
}

/** The straight-line length from `start` through `stops`. A stop with no pin adds nothing. */
export function getRouteDistanceM(stops: readonly Located[], start?: Coordinates | null): number {
  const pins = listPins([{ pin: start ?? null }, ...stops]);
  return pins.reduce((sum, pin, index) => sum + getDistanceM(pins[index - 1] ?? pin, pin), 0);
}

function toPoint({ lat, lng }: Coordinates): { latitude: number; longitude: number } {
  return { latitude: lat, longitude: lng };
}

/** Orders `stops` for the way from `start` to `end`. A stop with no pin keeps its index. */
function optimizeSegment<Stop extends Located>(
  stops: readonly Stop[],
  start: Coordinates | null | undefined,
  end: Coordinates | null | undefined,
): Stop[] {
  const pinnedStops = stops.filter(({ pin }) => pin);
  const optimizedStops = optimizeRoute({
    stops: listPins(pinnedStops).map(toPoint),
    start: start ? toPoint(start) : undefined,
    end: end ? toPoint(end) : undefined,
  }).map((index) => pinnedStops[index]);
  return stops.map((stop) => (stop.pin && optimizedStops.shift()) ?? stop);
}

/** Never returns a longer route. A stop that `isFixed` keeps its index, and no stop passes it. */
export function shortenRoute<Stop extends Located>(
  stops: readonly Stop[],
  start?: Coordinates | null,
  isFixed: (stop: Stop) => boolean = () => false,
): { stops: readonly Stop[]; savedM: number } {
  const reordered: Stop[] = [];
  while (reordered.length < stops.length) {
    const nextStops = stops.slice(reordered.length);
    const fixedStop = nextStops.find(isFixed);
    const segment = fixedStop ? nextStops.slice(0, nextStops.indexOf(fixedStop)) : nextStops;
    const segmentStart = listPins(reordered).at(-1) ?? start;
    reordered.push(...optimizeSegment(segment, segmentStart, fixedStop?.pin));
    if (fixedStop) reordered.push(fixedStop);
  }
  const savedM = getRouteDistanceM(stops, start) - getRouteDistanceM(reordered, start);
  return savedM > 0 ? { stops: reordered, savedM } : { stops, savedM: 0 };
}
