import { addScaled, length, type Vec3 } from '@/astro/vector';

import { follow, lowPassShare } from './low-pass';

// Noise densities, in m/s·√s, of the assumption that the hand stays where it is.
const STILL_SPEED_NOISE = 0.02;
const MOVING_SPEED_NOISE = 0.2;
const SPEED_NOISE_PER_SHAKE_G = 4;
const SHAKE_TIME_CONSTANT_S = 0.3;

/** Tells from the accelerometer alone how much the hand moves, whatever the gyroscope claims. */
export class HandMotion {
  private meanG: Vec3 | null = null;
  private shakeG = 0;

  /** The steadier the hand, the lower this is, and the sooner gravity settles the tilt. */
  nextSpeedNoise(stepS: number, upG: Vec3): number {
    const share = lowPassShare(stepS, SHAKE_TIME_CONSTANT_S);
    this.meanG = follow(this.meanG ?? upG, upG, share);
    this.shakeG = Math.max(length(addScaled(upG, this.meanG, -1)), this.shakeG * (1 - share));
    return Math.min(MOVING_SPEED_NOISE, STILL_SPEED_NOISE + SPEED_NOISE_PER_SHAKE_G * this.shakeG);
  }
}
