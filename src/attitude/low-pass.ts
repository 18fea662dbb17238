import { addScaled, type Vec3 } from '@/astro/vector';

/** The share of a gap that a first-order low-pass closes in one step. All of it after a pause. */
export const lowPassShare = (stepS: number, timeConstantS: number): number =>
  1 / (1 + timeConstantS / stepS);

export const follow = (from: Vec3, to: Vec3, share: number): Vec3 =>
  addScaled(from, addScaled(to, from, -1), share);
