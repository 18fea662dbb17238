import { length, RAD_PER_DEG, scale, type Vec3 } from '@/astro/vector';

import { Compass } from './compass';
import { AttitudeEstimator } from './estimator';
import type { GeomagneticField } from './geomagnetic';
import { lowPassShare } from './low-pass';
import {
  multiply,
  NO_TURN,
  type Quaternion,
  rotationBetween,
  turnBy,
  turnToUp,
} from './quaternion';

export interface Attitude {
  /** Device to East-North-Up, true north. */
  quaternion: Quaternion;
  /** An estimate of the heading's error; 180 without a compass. */
  headingAccuracyDeg: number;
  hasCompass: boolean;
}

/** Longer than the 0.2 s between samples at Android's slowest rate. */
const GYROSCOPE_SILENT_S = 0.3;
const COMPASS_SILENT_S = 1;
/** How fast the attitude follows gravity and the field when there is no gyroscope. */
const UNAIDED_TIME_CONSTANT_S = 0.2;

/** Fuses the three raw streams, in device axes and on one clock, into an attitude. */
export class AttitudeFilter {
  private estimator: AttitudeEstimator | null = null;
  private compass: Compass | null = null;
  private accelerometerS = -Infinity;
  private gyroscopeS = -Infinity;
  private magnetometerS = -Infinity;
  private readonly trueFromMagnetic: Quaternion;

  constructor(private readonly field: GeomagneticField) {
    this.trueFromMagnetic = turnBy([0, 0, -field.declinationDeg * RAD_PER_DEG]);
  }

  /** @param upG In g, pointing up at rest. */
  addAccelerometer(tS: number, upG: Vec3): void {
    const stepS = Math.abs(tS - this.accelerometerS);
    if (!isNewDirection(stepS, upG)) return;
    this.accelerometerS = tS;
    const estimator = this.estimator;
    if (!estimator) {
      this.estimator = new AttitudeEstimator(turnToUp(upG), this.field);
    } else if (this.hasGyroscope(tS) && stepS < GYROSCOPE_SILENT_S) {
      estimator.observeGravity(stepS, upG);
    } else {
      const error = rotationBetween(NO_TURN, turnToUp(estimator.toEnu(upG)));
      estimator.turn(turnBy(scale(error, lowPassShare(stepS, UNAIDED_TIME_CONSTANT_S))));
    }
  }

  addGyroscope(tS: number, radPerS: Vec3): void {
    if (!Number.isFinite(tS + length(radPerS))) return;
    const stepS = tS - this.gyroscopeS;
    if (stepS < 0 || stepS >= GYROSCOPE_SILENT_S) this.estimator?.forgetAttitude();
    else this.estimator?.integrate(stepS, radPerS);
    this.gyroscopeS = tS;
  }

  addMagnetometer(tS: number, uT: Vec3): void {
    const stepS = Math.abs(tS - this.magnetometerS);
    if (!this.estimator || !isNewDirection(stepS, uT)) return;
    this.magnetometerS = tS;
    if (!this.compass || stepS >= COMPASS_SILENT_S) {
      this.compass = new Compass(this.estimator, this.field, uT);
    } else if (this.hasGyroscope(tS)) {
      this.compass.correct(stepS, uT);
    } else {
      this.compass.follow(stepS, uT, lowPassShare(stepS, UNAIDED_TIME_CONSTANT_S));
    }
  }

  /** Null until the accelerometer has reported. */
  attitude(): Attitude | null {
    if (!this.estimator) return null;
    const hasCompass = Math.abs(this.accelerometerS - this.magnetometerS) < COMPASS_SILENT_S;
    return {
      quaternion: multiply(this.trueFromMagnetic, this.estimator.quaternion),
      headingAccuracyDeg: hasCompass && this.compass ? this.compass.accuracyDeg : 180,
      hasCompass,
    };
  }

  private hasGyroscope(tS: number): boolean {
    return Math.abs(tS - this.gyroscopeS) < GYROSCOPE_SILENT_S;
  }
}

/** Refuses repeats and broken numbers, and the zero field that iOS reports until it calibrates. */
const isNewDirection = (stepS: number, v: Vec3): boolean =>
  stepS > 0 && length(v) > 0 && length(v) < Infinity;
