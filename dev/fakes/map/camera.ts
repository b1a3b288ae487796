import { createContext, use } from "react";

import type { Coordinates } from "@/utils/distance";
import {
  projectCoordinate,
  unprojectPoint,
  type Size,
  type WorldPoint,
} from "@/utils/map-projection";

export interface Camera {
  center: WorldPoint;
  /** The world's width in points. */
  scale: number;
  size: Size;
}

const MIN_SCALE = 2 ** 9;
const MAX_SCALE = 2 ** 27;

export const CameraContext = createContext<Camera | null>(null);

export function useCamera(): Camera {
  const camera = use(CameraContext);
  if (!camera) throw new Error("Map overlays must be rendered inside MapView.");
  return camera;
}

export function toViewPoint({ center, scale, size }: Camera, coordinate: Coordinates): WorldPoint {
  const { x, y } = projectCoordinate(coordinate);
  return {
    x: (x - center.x) * scale + size.width / 2,
    y: (y - center.y) * scale + size.height / 2,
  };
}

export function toCoordinate({ center, scale, size }: Camera, x: number, y: number): Coordinates {
  return unprojectPoint({
    x: center.x + (x - size.width / 2) / scale,
    y: center.y + (y - size.height / 2) / scale,
  });
}

/** Returns `camera` after a drag by `dx` and `dy` points and a zoom by `zoomFactor`. */
export function moveCamera(camera: Camera, dx: number, dy: number, zoomFactor: number): Camera {
  return {
    ...camera,
    center: { x: camera.center.x - dx / camera.scale, y: camera.center.y - dy / camera.scale },
    scale: Math.max(MIN_SCALE, Math.min(MAX_SCALE, camera.scale * zoomFactor)),
  };
}
