import type { Coordinates } from "./distance";
import {
  getMapScale,
  getStreetLevelExtent,
  projectCoordinate,
  unprojectPoint,
  type Region,
} from "./map-projection";

export interface Pin extends Coordinates {
  id: string;
}

/** One marker on the map: a single pin, or several that would overlap. Its `id` is a pin's id. */
export interface Cluster<T extends Pin> extends Pin {
  pins: [T, ...T[]];
}

/** Pins in one grid cell. The sums are in cell units. */
interface Cell<T> {
  key: number;
  sumX: number;
  sumY: number;
  pins: [T, ...T[]];
}

/** The least distance between two markers, in points. */
export const MARKER_SPACING = 48;
/** A cell's key is `column * COLUMN_STRIDE + row`. The stride exceeds the row count at any zoom. */
const COLUMN_STRIDE = 2 ** 26;
const NEIGHBOR_KEY_OFFSETS = [-1, 0, 1].flatMap((column) =>
  [-1, 0, 1].map((row) => column * COLUMN_STRIDE + row),
);

/** The test includes half a view on every side, so that a short pan reveals no missing pins. */
function isNearRegion({ lat, lng }: Coordinates, region: Region): boolean {
  const lngDistance = Math.abs(lng - region.lng);
  return (
    Math.abs(lat - region.lat) <= region.latDelta &&
    Math.min(lngDistance, 360 - lngDistance) <= region.lngDelta
  );
}

function groupByCell<T extends Pin>(pins: readonly T[], gridSize: number): Map<number, Cell<T>> {
  const cells = new Map<number, Cell<T>>();
  for (const pin of pins) {
    const point = projectCoordinate(pin);
    const x = point.x * gridSize;
    const y = point.y * gridSize;
    const key = Math.floor(x) * COLUMN_STRIDE + Math.floor(y);
    const cell = cells.get(key);
    if (cell) {
      cell.sumX += x;
      cell.sumY += y;
      cell.pins.push(pin);
    } else {
      cells.set(key, { key, sumX: x, sumY: y, pins: [pin] });
    }
  }
  return cells;
}

/**
 * Groups the pins in and around `region` so that no two markers overlap.
 *
 * The grid is fixed to the world and changes in half zoom levels, so a pan keeps the same clusters.
 */
export function clusterPins<T extends Pin>(
  pins: readonly T[],
  region: Region,
  viewWidth: number,
): Cluster<T>[] {
  const zoomLevel = Math.floor(Math.log2(getMapScale(region, viewWidth)) * 2) / 2;
  const gridSize = 2 ** zoomLevel / MARKER_SPACING;
  const nearbyPins = pins.filter((pin) => isNearRegion(pin, region));
  const cells = groupByCell(nearbyPins, gridSize);
  const largestFirst = [...cells.values()].sort((a, b) => b.pins.length - a.pins.length);

  const clusters: Cluster<T>[] = [];
  for (const cell of largestFirst) {
    const isUnmerged = cells.delete(cell.key);
    if (!isUnmerged) continue;
    const x = cell.sumX / cell.pins.length;
    const y = cell.sumY / cell.pins.length;
    for (const offset of NEIGHBOR_KEY_OFFSETS) {
      const neighbor = cells.get(cell.key + offset);
      if (!neighbor) continue;
      const count = neighbor.pins.length;
      if (Math.hypot(neighbor.sumX / count - x, neighbor.sumY / count - y) < 1) {
        cell.pins.push(...neighbor.pins);
        cells.delete(neighbor.key);
      }
    }
    const center = unprojectPoint({ x: x / gridSize, y: y / gridSize });
    clusters.push({ id: cell.pins[0].id, ...center, pins: cell.pins });
  }
  return clusters;
}

/**
 * Joins each pin to the first earlier group whose first pin is within `spacing` points at `scale`.
 * Unlike `clusterPins` it keeps the order of `pins`, and takes quadratic time.
 */
export function groupOverlappingPins<T extends Coordinates>(
  pins: readonly T[],
  scale: number,
  spacing: number,
): [T, ...T[]][] {
  const groups: [T, ...T[]][] = [];
  for (const pin of pins) {
    const { x, y } = projectCoordinate(pin);
    const group = groups.find(([firstPin]) => {
      const anchor = projectCoordinate(firstPin);
      return Math.hypot(anchor.x - x, anchor.y - y) * scale < spacing;
    });
    if (group) group.push(pin);
    else groups.push([pin]);
  }
  return groups;
}

/** Whether zooming in splits `pins`. When it does not, the user needs a list to reach each one. */
export function canSplitByZoom(pins: readonly Pin[]): boolean {
  return getStreetLevelExtent(pins) > MARKER_SPACING * 3;
}
