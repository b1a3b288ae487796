import type { Coordinates } from "./distance";

/** The centre of a map view and the degrees that it spans. */
export interface Region extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

/** A Web Mercator position. Both axes run from 0 to 1, from the north-west corner of the world. */
export interface WorldPoint {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface EdgePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

const MAX_MERCATOR_LAT = 85.05;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** The world's width in points at street level. A fit never zooms in further. */
const MAX_FIT_SCALE = 256 * 2 ** 16;
const MIN_FIT_AREA_SIDE = 40;

export function projectCoordinate({ lat, lng }: Coordinates): WorldPoint {
  const clampedLat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat));
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.atanh(Math.sin(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x - 0.5) * 360,
  };
}

/** Returns the world's width in points when `region` fills a view of `viewWidth` points. */
export function getMapScale(region: Region, viewWidth: number): number {
  return (viewWidth * 360) / region.lngDelta;
}

/** Returns the region that a view of `size` shows around `center` at `scale`. */
export function getVisibleRegion(center: WorldPoint, scale: number, size: Size): Region {
  const halfHeight = size.height / scale / 2;
  const north = unprojectPoint({ x: center.x, y: center.y - halfHeight }).lat;
  const south = unprojectPoint({ x: center.x, y: center.y + halfHeight }).lat;
  return {
    ...unprojectPoint(center),
    latDelta: north - south,
    lngDelta: Math.min(360, (size.width / scale) * 360),
  };
}

function getBounds(coordinates: readonly Coordinates[]): { min: WorldPoint; max: WorldPoint } {
  const northWest = { lat: -90, lng: 180 };
  const southEast = { lat: 90, lng: -180 };
  for (const { lat, lng } of coordinates) {
    northWest.lat = Math.max(northWest.lat, lat);
    northWest.lng = Math.min(northWest.lng, lng);
    southEast.lat = Math.min(southEast.lat, lat);
    southEast.lng = Math.max(southEast.lng, lng);
  }
  return { min: projectCoordinate(northWest), max: projectCoordinate(southEast) };
}

/** Returns the longer side, in points, of the box around `coordinates` at the closest fit. */
export function getStreetLevelExtent(coordinates: readonly Coordinates[]): number {
  const { min, max } = getBounds(coordinates);
  return Math.max(max.x - min.x, max.y - min.y) * MAX_FIT_SCALE;
}

/** Returns the region that shows `coordinates` inside `padding`, or the world if there are none. */
export function getFittingRegion(
  coordinates: readonly Coordinates[],
  size: Size,
  padding: EdgePadding,
): Region {
  if (coordinates.length === 0) {
    return { lat: 20, lng: 0, latDelta: 100, lngDelta: 100 };
  }
  const { min, max } = getBounds(coordinates);
  const width = Math.max(MIN_FIT_AREA_SIDE, size.width - padding.left - padding.right);
  const height = Math.max(MIN_FIT_AREA_SIDE, size.height - padding.top - padding.bottom);
  const scale = Math.min(MAX_FIT_SCALE, width / (max.x - min.x), height / (max.y - min.y));
  const center = {
    x: (min.x + max.x + (padding.right - padding.left) / scale) / 2,
    y: (min.y + max.y + (padding.bottom - padding.top) / scale) / 2,
  };
  return getVisibleRegion(center, scale, size);
}
