import { length, RAD_PER_DEG, scale } from '@/astro/vector';

import { multiply, type Quaternion, rotationBetween, turnBy } from './quaternion';

const STILL_TIME_CONSTANT_S = 0.5;
/** A gap below this is taken for noise or tremor; the pull grows with the square of a larger one. */
const TREMOR_RAD = 0.25 * RAD_PER_DEG;

/** A low-pass filter on attitude: heavy while the phone is still, light while it moves. */
export class PoseSmoother {
  private shown: Quaternion | null = null;
  private lastS = 0;

  next(tS: number, quaternion: Quaternion): Quaternion {
    const stepS = Math.abs(tS - this.lastS);
    this.lastS = tS;
    if (!this.shown) return (this.shown = quaternion);

    const gap = rotationBetween(this.shown, quaternion);
    const pull = (stepS * (1 + (length(gap) / TREMOR_RAD) ** 2)) / STILL_TIME_CONSTANT_S;
    this.shown = multiply(turnBy(scale(gap, pull / (1 + pull))), this.shown);
    return this.shown;
  }
}
