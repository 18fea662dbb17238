import type { BodyState } from '@/astro/bodies';
import { bodyAt } from '@/astro/bodies';
import type { SkyFrame } from '@/astro/frames';
import { skyFrameAt } from '@/astro/frames';
import type { BodyId } from '@/astro/locus';
import { BODY_IDS } from '@/astro/locus';
import { MS_PER_SIDEREAL_DAY } from '@/astro/time';

import type { Scene } from './scene';
import type { View } from './view';

/** The sky at one time and place, whichever way the camera looks. */
export interface Moment {
  frame: SkyFrame;
  bodies: Record<BodyId, BodyState>;
}

const UNSEEN_SHIFT_PT = 0.1;

/** How long the sky takes to turn by a distance on screen, in simulated milliseconds. */
export const turningMsFor = (shiftPt: number, focalPt: number): number =>
  ((shiftPt / focalPt) * MS_PER_SIDEREAL_DAY) / (2 * Math.PI);

/** Keeps the last moment while the sky has not visibly turned, so that a pan need not redo it. */
export function momentOf({ utcMs, site }: Scene, last: View | null): Moment {
  if (last?.frame.site === site) {
    const unseenMs = turningMsFor(UNSEEN_SHIFT_PT, last.camera.focalPt);
    if (Math.abs(utcMs - last.frame.utcMs) < unseenMs) return last;
  }
  const frame = skyFrameAt(utcMs, site);
  const bodies = {} as Moment['bodies'];
  for (const id of BODY_IDS) bodies[id] = bodyAt(id, frame);
  return { frame, bodies };
}
