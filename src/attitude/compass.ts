import { DEG_PER_RAD, RAD_PER_DEG, type Vec3 } from '@/astro/vector';

import type { AttitudeEstimator } from './estimator';
import { FieldMonitor } from './field-monitor';
import type { GeomagneticField } from './geomagnetic';
import { lowPassShare } from './low-pass';
import { turnBy } from './quaternion';

/** Noise density in µT·√s. Far above the sensor's own, since a field's errors last for seconds. */
const QUIET_FIELD_NOISE = 2.5;
/** The noise density that each µT of suspected disturbance adds. */
const NOISE_PER_DISTURBANCE = 2;
const CHANGE_WEIGHT = 0.7;
const SURPRISE_WEIGHT = 0.5;
/** A good-looking field that lastingly disagrees by more than this shows the heading to be wrong. */
const BELIEVABLE_DISAGREEMENT_RAD = 15 * RAD_PER_DEG;
const DISAGREEMENT_TIME_CONSTANT_S = 1.5;
/** Only the part of a disturbance in the plane of the dip is seen; the east-west part is guessed. */
const ABSORBED_ERROR_WEIGHT = 2;
/** The gyroscope bridges a disturbance, so only a strong one warns before it has done harm. */
const PRESENT_ERROR_WEIGHT = 0.3;
const ACCURACY_TIME_CONSTANT_S = 1;

/** Steers the estimator's heading by the magnetometer, as far as the field deserves belief. */
export class Compass {
  /** The likely error of the heading. */
  accuracyDeg = 0;
  private readonly monitor: FieldMonitor;
  private disagreementRad = 0;
  /** The error that a disturbed field may have passed on to the heading. */
  private absorbedErrorRad = 0;

  /** Turns the estimator to the first reading's north at once. */
  constructor(
    private readonly estimator: AttitudeEstimator,
    private readonly model: GeomagneticField,
    firstReadingUt: Vec3,
  ) {
    this.turnNorth(estimator.fieldEnu(firstReadingUt), 1);
    estimator.forgetAttitude();
    this.monitor = new FieldMonitor(model, estimator.fieldEnu(firstReadingUt));
  }

  /** With a gyroscope: weighs the reading against the heading that it carries. */
  correct(stepS: number, readingUt: Vec3): void {
    const estimator = this.estimator;
    const monitor = this.monitor;
    const fieldUt = estimator.fieldEnu(readingUt);
    monitor.add(stepS, fieldUt);

    this.disagreementRad +=
      (monitor.bearingRad * monitor.trust - this.disagreementRad) *
      lowPassShare(stepS, DISAGREEMENT_TIME_CONSTANT_S);
    const excessRad = Math.abs(this.disagreementRad) - BELIEVABLE_DISAGREEMENT_RAD;
    if (excessRad > 0) estimator.doubtHeading(excessRad ** 2 * stepS);

    const varianceUt2 =
      (QUIET_FIELD_NOISE ** 2 + (NOISE_PER_DISTURBANCE * this.disturbanceUt()) ** 2) / stepS;
    const headingUt2 = (estimator.headingSigmaRad * this.model.horizontalUt) ** 2;
    estimator.observeField(fieldUt, varianceUt2);
    this.rateAccuracy(stepS, headingUt2 / (headingUt2 + varianceUt2), estimator.headingSigmaRad);
  }

  /** Without a gyroscope: turns the heading that share of the way to the reading, whatever it is. */
  follow(stepS: number, readingUt: Vec3, share: number): void {
    const fieldUt = this.estimator.fieldEnu(readingUt);
    this.monitor.add(stepS, fieldUt);
    this.turnNorth(fieldUt, share);
    this.disagreementRad = 0;
    this.rateAccuracy(stepS, share, 0);
  }

  private turnNorth(fieldUt: Vec3, share: number): void {
    this.estimator.turn(turnBy([0, 0, share * Math.atan2(fieldUt[0], fieldUt[1])]));
  }

  private disturbanceUt(): number {
    const monitor = this.monitor;
    // When an Earth-like field moves against the frame, the gyroscope is as likely to be at fault.
    const blame = 1 - monitor.trust / 2;
    const surpriseRad = Math.abs(monitor.bearingRad) - 2 * this.estimator.headingSigmaRad;
    return Math.hypot(
      Math.max(monitor.anomalyUt, blame * CHANGE_WEIGHT * monitor.changeUt),
      blame * SURPRISE_WEIGHT * Math.max(0, surpriseRad) * this.model.horizontalUt,
    );
  }

  /** @param share How much of this reading went into the heading. */
  private rateAccuracy(stepS: number, share: number, driftRad: number): void {
    const fieldErrorRad = Math.atan2(this.monitor.anomalyUt, this.model.horizontalUt);
    this.absorbedErrorRad += (fieldErrorRad - this.absorbedErrorRad) * share;
    const errorRad = Math.hypot(
      ABSORBED_ERROR_WEIGHT * this.absorbedErrorRad,
      PRESENT_ERROR_WEIGHT * fieldErrorRad,
      driftRad,
      this.disagreementRad,
    );
    this.accuracyDeg +=
      (Math.min(errorRad, Math.PI) * DEG_PER_RAD - this.accuracyDeg) *
      lowPassShare(stepS, ACCURACY_TIME_CONSTANT_S);
  }
}
