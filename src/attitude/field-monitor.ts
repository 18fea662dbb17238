import { addScaled, clamp, length, type Vec3 } from '@/astro/vector';

import type { GeomagneticField } from './geomagnetic';
import { follow, lowPassShare } from './low-pass';

const NOISE_TIME_CONSTANT_S = 0.15;
const SETTLING_TIME_CONSTANT_S = 2;
/** A disturbance passes through model-like values on its way, so suspicion fades slowly. */
const ANOMALY_FADE_S = 2;
/** Buildings and magnetometer gain scale the field by this much without turning it. */
const HARMLESS_GAIN = 0.2;
const HARMLESS_UT = 2;
const HALF_TRUST_UT = 1.5;

/**
 * Watches for the two signs of a magnetic disturbance that need no knowledge of the heading: the
 * field's strength and dip differ from the model's, or it changes while the gyroscope holds the frame.
 */
export class FieldMonitor {
  /** The distance from the model, beyond what an ordinary building explains. */
  anomalyUt = 0;
  /** How far the field has moved in the last seconds, beyond noise. */
  changeUt = 0;
  /** Where the field points, clockwise from the frame's north, with the noise taken out. */
  bearingRad = 0;
  private recent: Vec3;
  private settled: Vec3;

  /** Fields are given in the estimated East-North-Up frame. */
  constructor(
    private readonly model: GeomagneticField,
    firstFieldUt: Vec3,
  ) {
    this.recent = this.settled = firstFieldUt;
  }

  /** 1 for a field that looks like the Earth's, toward 0 for one that does not. */
  get trust(): number {
    return 1 / (1 + (this.anomalyUt / HALF_TRUST_UT) ** 2);
  }

  add(stepS: number, fieldUt: Vec3): void {
    const recent = follow(this.recent, fieldUt, lowPassShare(stepS, NOISE_TIME_CONSTANT_S));
    this.recent = recent;
    this.settled = follow(this.settled, fieldUt, lowPassShare(stepS, SETTLING_TIME_CONSTANT_S));
    this.bearingRad = Math.atan2(recent[0], recent[1]);
    this.changeUt = Math.max(0, length(addScaled(recent, this.settled, -1)) - HARMLESS_UT);
    this.anomalyUt = Math.max(
      this.distanceFromModelUt(Math.hypot(recent[0], recent[1]), -recent[2]) - HARMLESS_UT,
      this.anomalyUt * (1 - lowPassShare(stepS, ANOMALY_FADE_S)),
    );
  }

  private distanceFromModelUt(horizontalUt: number, downUt: number): number {
    const h = this.model.horizontalUt;
    const d = this.model.downUt;
    const bestGain = (horizontalUt * h + downUt * d) / (h * h + d * d);
    const gain = clamp(bestGain, 1 - HARMLESS_GAIN, 1 + HARMLESS_GAIN);
    return Math.hypot(horizontalUt - gain * h, downUt - gain * d);
  }
}
