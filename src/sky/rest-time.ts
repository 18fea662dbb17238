import { turningMsFor } from './moment';
import type { View } from './view';

/** With the wait for the display, about 20 frames a second. */
const TWINKLE_REST_MS = 40;
const VISIBLE_SHIFT_PT = 0.25;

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
