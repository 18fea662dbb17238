import { eqjFromFacePoint } from '@/catalog/cube-grid';

import { screenPointThrough } from './corners';
import type { ShownLabel } from './layers/labels';
import type { DrawnSky } from './layers/star-field';
import type { Mark } from './marks';
import { overlaps, squareAround } from './rects';
import type { ScreenPoint } from './scene';
import type { View } from './view';
import { isBelowHorizon } from './view';

const FINGER_PT = 24;
/** Tuned: a magnitude of brightness makes up for this much of a miss. */
const PT_PER_MAG = 2.5;

export type Pick = { objectId: string } | { starHandle: number };

const missPt = (mark: Mark, at: ScreenPoint): number =>
  Math.max(0, Math.hypot(mark.point.x - at.x, mark.point.y - at.y) - (mark.radiusPt ?? 0));

/** The most notable marked object within reach of a point. */
export function notableMarkNear(marks: Mark[], at: ScreenPoint, reachPt: number): Mark | undefined {
  const near = marks.filter(
    (mark) => mark.objectId && mark.radiusPt !== null && missPt(mark, at) < reachPt,
  );
  const cost = (mark: Mark): number =>
    (missPt(mark, at) * FINGER_PT) / reachPt + PT_PER_MAG * mark.rank;
  return near.sort((a, b) => cost(a) - cost(b))[0];
}

/** What a tap means: a label, else the nearest and brightest of the drawn objects. */
export function pickAt(
  at: ScreenPoint,
  view: View,
  marks: Mark[],
  labels: ShownLabel[],
  { placed, meshes }: DrawnSky,
  groundHides: boolean,
): Pick | null {
  const label = labels.find(
    ({ mark, rect }) => mark.objectId && overlaps(rect, squareAround(at, 2)),
  );
  if (label) return { objectId: label.mark.objectId! };

  const mark = notableMarkNear(marks, at, FINGER_PT);
  let best: Pick | null = mark ? { objectId: mark.objectId! } : null;
  let bestCost = mark ? missPt(mark, at) + PT_PER_MAG * mark.rank : Infinity;
  const inWideNebula = mark?.ink === 'deepSky' && mark.radiusPt! > FINGER_PT;
  placed.forEach(({ patch, screenFromFace }, index) => {
    const stars = meshes[index]?.stars;
    for (let i = 0; stars && i < stars.count; i++) {
      const vmag = stars.vmag[i]!;
      if (vmag > view.fadeOutMag - 0.3) continue;
      const point = screenPointThrough(screenFromFace, stars.a[i]!, stars.b[i]!);
      const distancePt = Math.hypot(point.x - at.x, point.y - at.y);
      // Within a wide nebula, only a tap right on a star means that star.
      const cost =
        inWideNebula && distancePt < 4 ? distancePt - 100 : distancePt + PT_PER_MAG * vmag;
      if (distancePt > FINGER_PT || cost >= bestCost) continue;
      const eqj = eqjFromFacePoint(patch.cell.face, stars.a[i]!, stars.b[i]!);
      if (groundHides && isBelowHorizon(view, eqj)) continue;
      best = { starHandle: stars.handles[i]! };
      bestCost = cost;
    }
  });
  return best;
}
