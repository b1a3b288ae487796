import { getDistance } from "geolib";

export interface Coordinates {
  lat: number;
  lng: number;
}

/** Great-circle distance, rounded to whole metres. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  return getDistance({ lat: from.lat, lng: from.lng }, { lat: to.lat, lng: to.lng });
}

export function toCoordinates(lat: number | null, lng: number | null): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}
