import { getDistance } from "geolib";

import { searchShortestPath } from "@/utils/path-search";

type RoutePoint = { latitude: number; longitude: number };

type RouteProblem = { stops: readonly RoutePoint[]; start?: RoutePoint; end?: RoutePoint };

const DISTANCE_ACCURACY_M = 0.1;

/** An absent `start` or `end` is at distance 0 from every stop, which leaves that end free. */
function buildDistanceMatrix(points: readonly (RoutePoint | undefined)[]): number[][] {
  const matrix: number[][] = [];
  for (const [row, from] of points.entries()) {
    matrix.push(
      points.map((to, column) => {
        if (!from || !to || row === column) return 0;
        return matrix[column]?.[row] ?? getDistance(from, to, DISTANCE_ACCURACY_M);
      }),
    );
  }
  return matrix;
}

/**
 * Returns the indexes of `stops` in the shortest order found, from `start` to `end`. The result is
 * deterministic, and is the given order unless another is shorter.
 */
export function optimizeRoute({ stops, start, end }: RouteProblem): number[] {
  const path = searchShortestPath(buildDistanceMatrix([start, ...stops, end]));
  return path.slice(1, -1).map((node) => node - 1);
}
