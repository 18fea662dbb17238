import { clamp } from '@/astro/vector';

/** A smooth step from 0 at `from` to 1 at `to`, which may be the smaller. */
export function ramp(value: number, from: number, to: number): number {
  const t = clamp((value - from) / (to - from), 0, 1);
  return t * t * (3 - 2 * t);
}

export const mix = (from: number, to: number, t: number): number => from + (to - from) * t;

const FADE_MS = 300;

/** One frame's step of an opacity toward its goal. */
export const fadeToward = (value: number, goal: number, stepMs: number): number =>
  clamp(goal, value - stepMs / FADE_MS, value + stepMs / FADE_MS);
