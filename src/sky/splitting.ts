import { refractionDeg } from '@/astro/refraction';
import { clamp, DEG_PER_RAD, dot, RAD_PER_DEG } from '@/astro/vector';

import type { Patch } from './patches';
import { DEEPEST_LEVEL, WIDEST_LEVEL } from './patches';
import { mix } from './ramp';
import type { View } from './view';

/*
 * One matrix follows a perspective view exactly, but neither the bend of a wide field nor the curve
 * of refraction. Where it would miss by more than this, a patch is drawn as its four children.
 */
const ALLOWED_MISS_PT = 3;
export const MAX_SPLITS = 2;

/** How far the middle of a widest patch stands above the plane of its corners, on the unit sphere. */
const WIDEST_SAG = 0.035;
/** Beyond these sines of altitude, refraction is next to straight. */
const CURVED_AIR = { lowest: -0.09, highest: 0.2 };
const STRONGEST_REFRACTION_ALT_DEG = -1.5;

/** The miss is largest in the farthest corner of the screen. */
export function bendSplitsWidest({ camera: { bend, focalPt }, radiusRad }: View): boolean {
  const depth = bend + Math.cos(radiusRad);
  const cornerPt = (focalPt * (1 + bend) * Math.sin(radiusRad)) / depth;
  return (cornerPt * WIDEST_SAG * bend) / depth > ALLOWED_MISS_PT;
}

/** How far refraction strays from a straight line between a patch's lowest and highest corner. */
function refractionMissDeg({ frame }: View, { corners, centerEqj, radiusRad }: Patch): number {
  const zenithEqj = frame.enuFromEqj[2];
  const up = dot(zenithEqj, centerEqj);
  if (up + radiusRad < CURVED_AIR.lowest || up - radiusRad > CURVED_AIR.highest) return 0;
  const ups = corners.map(({ eqj }) => dot(zenithEqj, eqj));
  const lowDeg = Math.asin(Math.min(...ups)) * DEG_PER_RAD;
  const highDeg = Math.asin(Math.max(...ups)) * DEG_PER_RAD;
  const atLowDeg = refractionDeg(lowDeg);
  const atHighDeg = refractionDeg(highDeg);
  const missAt = (share: number): number =>
    Math.abs(refractionDeg(mix(lowDeg, highDeg, share)) - mix(atLowDeg, atHighDeg, share));
  const strongest = clamp((STRONGEST_REFRACTION_ALT_DEG - lowDeg) / (highDeg - lowDeg), 0, 1);
  return Math.max(missAt(0.3), missAt(0.6), missAt(strongest));
}

/** Says which patches give way to their children in a view that is drawn at `level`. */
export function splitterFor(view: View, level: number): (patch: Patch) => boolean {
  if (level === WIDEST_LEVEL) {
    // All of refraction is a few points here, and would take many splits to follow.
    const cellLevel = bendSplitsWidest(view) ? level + 1 : level;
    return (patch) => patch.cell.level < cellLevel;
  }
  const finest = view.frame.site ? Math.min(level + MAX_SPLITS, DEEPEST_LEVEL) : level;
  const allowedDeg = ALLOWED_MISS_PT / view.camera.focalPt / RAD_PER_DEG;
  return (patch) =>
    patch.cell.level < level ||
    (patch.cell.level < finest && refractionMissDeg(view, patch) > allowedDeg);
}
