import type { Vec3 } from '@/astro/vector';
import { dot, separationDeg } from '@/astro/vector';

import type { Camera } from './camera';
import { isOnScreen, project } from './camera';
import { overlaps, squareAround } from './rects';
import type { ScreenPoint, ScreenRect } from './scene';

const ARRIVAL_DEG = 2;
const ARROW_CLEARANCE_PT = 26;

export interface Arrow {
  tip: ScreenPoint;
  /** A unit vector on the screen, along the shortest turn to the target. */
  heading: ScreenPoint;
  distanceDeg: number;
}

/** The arrow to a target: at the edge while it is off screen, following it in, null on arrival. */
export function arrowToward(
  camera: Camera,
  targetEnu: Vec3,
  obstacles: readonly ScreenRect[],
): Arrow | null {
  const [right, up, forward] = camera.viewFromEnu;
  const distanceDeg = separationDeg(forward, targetEnu);
  const point = project(camera, targetEnu);
  if (point && isOnScreen(camera, point) && distanceDeg <= ARRIVAL_DEG) return null;

  const angleRad = Math.atan2(-dot(up, targetEnu), dot(right, targetEnu));
  const heading = { x: Math.cos(angleRad), y: Math.sin(angleRad) };
  const { center } = camera;
  const toTargetPt = point ? Math.hypot(point.x - center.x, point.y - center.y) : Infinity;
  const at = (reachPt: number): ScreenPoint => ({
    x: center.x + heading.x * reachPt,
    y: center.y + heading.y * reachPt,
  });
  const roomPt = (from: number, size: number, toward: number): number =>
    (toward > 0 ? size - ARROW_CLEARANCE_PT - from : from - ARROW_CLEARANCE_PT) / Math.abs(toward);
  let reachPt = Math.min(
    toTargetPt - 18,
    roomPt(center.x, camera.widthPt, heading.x),
    roomPt(center.y, camera.heightPt, heading.y),
  );
  const blocked = (rect: ScreenRect): boolean =>
    overlaps(squareAround(at(reachPt), ARROW_CLEARANCE_PT), rect);
  while (reachPt > 0 && obstacles.some(blocked)) reachPt -= 2;
  return { tip: at(reachPt), heading, distanceDeg };
}
