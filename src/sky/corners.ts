import { apparentEnuFromEqj } from '@/astro/apparent';
import type { SkyFrame } from '@/astro/frames';
import type { Vec3 } from '@/astro/vector';
import type { CellBounds } from '@/catalog/cube-grid';

import { projectHomogeneous } from './camera';
import type { ScreenPoint } from './scene';
import type { View } from './view';

/** A corner of something flat on the sky. It is projected at most once a frame. */
export interface Corner {
  readonly eqj: Vec3;
  /** Where it is seen, at the moment of `enuFrame`. */
  enu: Vec3;
  enuFrame: SkyFrame | null;
  /** The frame that the rest belongs to. */
  frameNumber: number;
  /** The screen place as (x w, y w, w). */
  x: number;
  y: number;
  w: number;
  /** A bit for each edge of the screen that it lies beyond. */
  beyond: number;
}

export type Corners = readonly [Corner, Corner, Corner, Corner];

/** A 3×3 perspective matrix by rows, as Skia takes it. */
export type Homography = number[];

export const cornerAt = (eqj: Vec3): Corner => ({
  eqj,
  enu: eqj,
  enuFrame: null,
  frameNumber: -1,
  x: 0,
  y: 0,
  w: 0,
  beyond: 0,
});

/** Halos reach this far beyond their patch. */
const OVERHANG_PT = 24;

/** False when all four lie beyond one edge of the screen. */
export function projectCorners({ camera, frame, frameNumber }: View, corners: Corners): boolean {
  let sharedBeyond = 15;
  for (let i = 0; i < 4; i++) {
    const corner = corners[i]!;
    if (corner.frameNumber !== frameNumber) {
      if (corner.enuFrame !== frame) corner.enu = apparentEnuFromEqj(frame, corner.eqj);
      corner.enuFrame = frame;
      const point = projectHomogeneous(camera, corner.enu);
      const x = (corner.x = point[0]);
      const y = (corner.y = point[1]);
      const w = (corner.w = point[2]);
      corner.frameNumber = frameNumber;
      corner.beyond =
        (x < -OVERHANG_PT * w ? 1 : 0) |
        (x > (camera.widthPt + OVERHANG_PT) * w ? 2 : 0) |
        (y < -OVERHANG_PT * w ? 4 : 0) |
        (y > (camera.heightPt + OVERHANG_PT) * w ? 8 : 0);
    }
    sharedBeyond &= corner.beyond;
  }
  return sharedBeyond === 0;
}

const volume = (p: Corner, q: Corner, r: Corner): number =>
  p.x * (q.y * r.w - q.w * r.y) + p.y * (q.w * r.x - q.x * r.w) + p.w * (q.x * r.y - q.y * r.x);

/**
 * The matrix that lays a rectangle on four projected corners, which run from (aMin, bMin) first
 * along a. Neighbours that share corners meet without a gap.
 */
export function screenFromRect(
  { aMin, aMax, bMin, bMax }: CellBounds,
  corners: Corners,
): Homography {
  const origin = corners[0];
  const alongA = corners[1];
  const far = corners[2];
  const alongB = corners[3];
  // The weights by which the two neighbours, less the origin, add up to the far corner.
  const whole = -volume(far, alongA, alongB);
  const weightA = volume(origin, far, alongB) / whole;
  const weightB = volume(origin, alongA, far) / whole;
  const xa = (weightA * alongA.x - origin.x) / (aMax - aMin);
  const ya = (weightA * alongA.y - origin.y) / (aMax - aMin);
  const wa = (weightA * alongA.w - origin.w) / (aMax - aMin);
  const xb = (weightB * alongB.x - origin.x) / (bMax - bMin);
  const yb = (weightB * alongB.y - origin.y) / (bMax - bMin);
  const wb = (weightB * alongB.w - origin.w) / (bMax - bMin);
  // prettier-ignore
  return [
    xa, xb, origin.x - xa * aMin - xb * bMin,
    ya, yb, origin.y - ya * aMin - yb * bMin,
    wa, wb, origin.w - wa * aMin - wb * bMin,
  ];
}

export function screenPointThrough(m: Homography, a: number, b: number): ScreenPoint {
  const w = m[6]! * a + m[7]! * b + m[8]!;
  return { x: (m[0]! * a + m[1]! * b + m[2]!) / w, y: (m[3]! * a + m[4]! * b + m[5]!) / w };
}
