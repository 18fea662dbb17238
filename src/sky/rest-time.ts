import type { Mat3 } from '@/astro/vector';
import { dot } from '@/astro/vector';

import type { Camera } from './camera';
import { turningMsFor } from './moment';
import type { View } from './view';

/** With the wait for the display, about 20 frames a second. */
const TWINKLE_REST_MS = 40;
const VISIBLE_SHIFT_PT = 0.25;

/** Whether a new pose of the device would show. Sensors never hold quite still. */
export function turnShows({ viewFromEnu: drawn, focalPt }: Camera, viewFromEnu: Mat3): boolean {
  const leastCos = Math.min(dot(drawn[1], viewFromEnu[1]), dot(drawn[2], viewFromEnu[2]));
  return leastCos < Math.cos(VISIBLE_SHIFT_PT / focalPt);
}

/** How long a frame stays good when only time and twinkle move. */
export function restMsAfter({
  scene,
  camera,
  hasAir,
  lighting,
}: Pick<View, 'scene' | 'camera' | 'hasAir' | 'lighting'>): number {
  const driftMs = turningMsFor(VISIBLE_SHIFT_PT, camera.focalPt) / Math.abs(scene.timeRate);
  const twinkling = scene.twinkle && hasAir && lighting.day < 0.5;
  const restMs = twinkling ? Math.min(driftMs, TWINKLE_REST_MS) : driftMs;
  // At the real rate the view counts as idle, whatever the zoom.
  return Math.abs(scene.timeRate) <= 1 ? Math.max(restMs, TWINKLE_REST_MS) : restMs;
}
