import type { Mat3, Vec3 } from '@/astro/vector';
import { cross, DEG_PER_RAD, enuFromAltAz, RAD_PER_DEG, rotate, rotateBack } from '@/astro/vector';

import { ramp } from './ramp';
import type { ScreenPoint } from './scene';

export const MIN_FOV_DEG = 1;
export const MAX_FOV_DEG = 120;

export interface Viewport {
  widthPt: number;
  heightPt: number;
  /** Where the forward direction is drawn. */
  center: ScreenPoint;
}

/**
 * Projects by r = focal (1 + bend) sin θ / (bend + cos θ). Bend 0 is a lens's perspective;
 * bend 1 is stereographic, which keeps figures in shape at wide fields.
 */
export interface Camera extends Viewport {
  /** Rows: screen right, screen up, forward. */
  viewFromEnu: Mat3;
  /** Along the long side. */
  fovDeg: number;
  bend: number;
  /** Points per radian at the centre. */
  focalPt: number;
}

/** Up to about the field of a phone's camera, the chart has a lens's perspective too. */
const bendAt = (fovDeg: number): number => ramp(fovDeg, 70, 135);

export function focalPtAt(fovDeg: number, longSidePt: number): number {
  const bend = bendAt(fovDeg);
  const halfRad = (fovDeg / 2) * RAD_PER_DEG;
  return ((longSidePt / 2) * (bend + Math.cos(halfRad))) / ((1 + bend) * Math.sin(halfRad));
}

export function chartCamera(
  viewFromEnu: Mat3,
  { widthPt, heightPt, center }: Viewport,
  fovDeg: number,
): Camera {
  const focalPt = focalPtAt(fovDeg, Math.max(widthPt, heightPt));
  return { viewFromEnu, widthPt, heightPt, center, fovDeg, bend: bendAt(fovDeg), focalPt };
}

export function lensCamera(
  viewFromEnu: Mat3,
  { widthPt, heightPt, center }: Viewport,
  focalPt: number,
): Camera {
  const fovDeg = 2 * Math.atan(Math.max(widthPt, heightPt) / 2 / focalPt) * DEG_PER_RAD;
  return { viewFromEnu, widthPt, heightPt, center, fovDeg, bend: 0, focalPt };
}

/** The view toward a direction, with the zenith up. */
export function levelViewFromEnu(altDeg: number, azDeg: number): Mat3 {
  const forward = enuFromAltAz(altDeg, azDeg);
  const right = enuFromAltAz(0, azDeg + 90);
  return [right, cross(right, forward), forward];
}

/** The screen place as (x w, y w, w); w is not positive behind the viewer. */
export function projectHomogeneous(camera: Camera, enu: Vec3): Vec3 {
  const view = rotate(camera.viewFromEnu, enu);
  const w = (camera.bend + view[2]) / (1 + camera.bend);
  return [
    camera.center.x * w + camera.focalPt * view[0],
    camera.center.y * w - camera.focalPt * view[1],
    w,
  ];
}

export function project(camera: Camera, enu: Vec3): ScreenPoint | null {
  const point = projectHomogeneous(camera, enu);
  return point[2] > 0.01 ? { x: point[0] / point[2], y: point[1] / point[2] } : null;
}

/** The direction under a screen point, in the view's own axes. */
export function viewRayAt({ bend, focalPt, center }: Camera, point: ScreenPoint): Vec3 {
  const x = (point.x - center.x) / (focalPt * (1 + bend));
  const y = (center.y - point.y) / (focalPt * (1 + bend));
  const r2 = x * x + y * y;
  const reach = (bend + Math.sqrt(1 + r2 * (1 - bend * bend))) / (1 + r2);
  return [x * reach, y * reach, reach - bend];
}

export const unproject = (camera: Camera, point: ScreenPoint): Vec3 =>
  rotateBack(camera.viewFromEnu, viewRayAt(camera, point));

export const isOnScreen = (camera: Camera, point: ScreenPoint, marginPt = 0): boolean =>
  point.x >= -marginPt &&
  point.y >= -marginPt &&
  point.x <= camera.widthPt + marginPt &&
  point.y <= camera.heightPt + marginPt;
