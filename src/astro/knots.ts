import type { AstroTime } from 'astronomy-engine';

import { astroTimeAt, MS_PER_DAY } from './time';

/** Room for a few moments in use at once, such as the sky's and a sheet's. */
const MAX_KNOTS = 16;

/**
 * Costly, smooth functions of time, sampled on a fixed grid and joined by cubics.
 * The grid is fixed so that a result never depends on what was asked before.
 */
export class Knots {
  private readonly stepMs: number;
  private readonly phase: number;
  private readonly sample: (time: AstroTime) => number[];
  private readonly knots = new Map<number, number[]>();
  private readonly values: number[] = [];
  private valuesUtcMs = NaN;

  /** `phase` shifts the grid by a fraction of a step, so that grids fall due in different frames. */
  constructor(stepDays: number, phase: number, sample: (time: AstroTime) => number[]) {
    this.stepMs = stepDays * MS_PER_DAY;
    this.phase = phase;
    this.sample = sample;
  }

  /** The next call overwrites the array. */
  at(utcMs: number): readonly number[] {
    const values = this.values;
    if (utcMs === this.valuesUtcMs) return values;
    const steps = utcMs / this.stepMs - this.phase;
    const index = Math.floor(steps);
    const a = this.knot(index - 1);
    const b = this.knot(index);
    const c = this.knot(index + 1);
    const d = this.knot(index + 2);
    // Lagrange's weights for knots at −1, 0, 1 and 2.
    const t = steps - index;
    const weightA = (-t * (t - 1) * (t - 2)) / 6;
    const weightB = ((t + 1) * (t - 1) * (t - 2)) / 2;
    const weightC = (-(t + 1) * t * (t - 2)) / 2;
    const weightD = ((t + 1) * t * (t - 1)) / 6;
    for (let i = 0; i < a.length; i++) {
      values[i] = weightA * a[i]! + weightB * b[i]! + weightC * c[i]! + weightD * d[i]!;
    }
    this.valuesUtcMs = utcMs;
    if (this.knots.size > MAX_KNOTS) this.dropOldest(index);
    return values;
  }

  private knot(index: number): number[] {
    let knot = this.knots.get(index);
    if (!knot) {
      knot = this.sample(astroTimeAt((index + this.phase) * this.stepMs));
      this.knots.set(index, knot);
    }
    return knot;
  }

  private dropOldest(indexInUse: number): void {
    for (const index of this.knots.keys()) {
      if (this.knots.size <= MAX_KNOTS) return;
      if (Math.abs(index - indexInUse) > 2) this.knots.delete(index);
    }
  }
}
