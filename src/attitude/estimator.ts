import {
  addScaled,
  length,
  type Mat3,
  RAD_PER_DEG,
  rotate,
  scale,
  type Vec3,
} from '@/astro/vector';

import type { GeomagneticField } from './geomagnetic';
import { HandMotion } from './hand-motion';
import { ErrorKalman, type Term } from './kalman';
import { follow, lowPassShare } from './low-pass';
import { matrixOf, multiply, type Quaternion, turnBy } from './quaternion';

// Where each error state sits in the Kalman filter.
const TILT_EAST = 0;
const TILT_NORTH = 1;
const HEADING = 2;
const GYRO_BIAS = 3; // Three device axes.
const VELOCITY = 6; // East and north.
const HARD_IRON = 8; // Three device axes.
const FIELD_NORTH = 11;
const FIELD_UP = 12;
const STATE_COUNT = 13;

const GRAVITY_M_PER_S2 = 9.81;

// What is known at the start, as standard deviations.
const START_TILT_RAD = 6 * RAD_PER_DEG;
const START_HEADING_RAD = 45 * RAD_PER_DEG;
const START_SPEED_M_PER_S = 0.3;
const START_BIAS_RAD_PER_S = 3 * RAD_PER_DEG;
const START_HARD_IRON_UT = 2;
const START_FIELD_UT = 4;

// Random walks, in the state's unit per √s.
const GYRO_NOISE = 0.1 * RAD_PER_DEG;
/** Per rad/s of turning: errors of scale, axes and timing. */
const GYRO_NOISE_PER_RATE = 0.007;
const BIAS_WALK = 0.01 * RAD_PER_DEG;
const HARD_IRON_WALK = 0.05;
const FIELD_WALK = 0.1;

/** Hand movement averages out to less than this, so a greater lean means a gyroscope fault. */
const BELIEVABLE_LEAN_G = 0.07;
const LEAN_TIME_CONSTANT_S = 1;
/** In 1/s²: a wrong heading hints at a wrong bias too. */
const BIAS_DOUBT_PER_HEADING_DOUBT = 0.1;
/** Strength and dip vary from place to place in a room more than the direction of north does. */
const DIP_PLANE_VARIANCE_FACTOR = 2;

/**
 * An error-state Kalman filter for the attitude against magnetic north. It also learns the
 * gyroscope's bias, the magnetometer's leftover offset and the local field's strength and dip.
 */
export class AttitudeEstimator {
  private readonly kalman = new ErrorKalman(STATE_COUNT);
  /** Every state but the attitude, whose slots stay unused. */
  private readonly state = new Float64Array(STATE_COUNT);
  private readonly hand = new HandMotion();
  private enuFromDevice: Mat3;
  private meanForceG: Vec3 = [0, 0, 1];

  constructor(
    public quaternion: Quaternion,
    private readonly model: GeomagneticField,
  ) {
    this.enuFromDevice = matrixOf(quaternion);
    this.forgetAttitude();
    for (let axis = 0; axis < 3; axis++) {
      this.kalman.reset(GYRO_BIAS + axis, START_BIAS_RAD_PER_S ** 2);
      this.kalman.reset(HARD_IRON + axis, START_HARD_IRON_UT ** 2);
    }
    this.kalman.reset(FIELD_NORTH, START_FIELD_UT ** 2);
    this.kalman.reset(FIELD_UP, START_FIELD_UT ** 2);
    this.state[FIELD_NORTH] = model.horizontalUt;
    this.state[FIELD_UP] = -model.downUt;
  }

  get headingSigmaRad(): number {
    return Math.sqrt(this.kalman.variance(HEADING));
  }

  toEnu(device: Vec3): Vec3 {
    return rotate(this.enuFromDevice, device);
  }

  /** Turns the estimate in East-North-Up, with no effect on what has been learnt. */
  turn(turn: Quaternion): void {
    this.setAttitude(multiply(turn, this.quaternion));
  }

  /** After a time without the gyroscope, the attitude has to be found anew. */
  forgetAttitude(): void {
    this.kalman.reset(TILT_EAST, START_TILT_RAD ** 2);
    this.kalman.reset(TILT_NORTH, START_TILT_RAD ** 2);
    this.kalman.reset(HEADING, START_HEADING_RAD ** 2);
    for (let axis = 0; axis < 2; axis++) {
      this.kalman.reset(VELOCITY + axis, START_SPEED_M_PER_S ** 2);
      this.state[VELOCITY + axis] = 0;
    }
  }

  doubtHeading(varianceRad2: number): void {
    this.kalman.addVariance(HEADING, varianceRad2);
    for (let axis = 0; axis < 3; axis++) {
      this.kalman.addVariance(GYRO_BIAS + axis, varianceRad2 * BIAS_DOUBT_PER_HEADING_DOUBT);
    }
  }

  integrate(stepS: number, radPerS: Vec3): void {
    const kalman = this.kalman;
    const rate = addScaled(radPerS, this.vectorAt(GYRO_BIAS), -1);
    this.setAttitude(multiply(this.quaternion, turnBy(scale(rate, stepS))));
    const drift = GYRO_NOISE ** 2 + (GYRO_NOISE_PER_RATE * length(rate)) ** 2;
    for (let axis = 0; axis < 3; axis++) {
      for (let source = 0; source < 3; source++) {
        kalman.couple(axis, GYRO_BIAS + source, -stepS * this.enuFromDevice[axis]![source]!);
      }
      kalman.addVariance(axis, drift * stepS);
      kalman.addVariance(GYRO_BIAS + axis, BIAS_WALK ** 2 * stepS);
      kalman.addVariance(HARD_IRON + axis, HARD_IRON_WALK ** 2 * stepS);
    }
    kalman.addVariance(FIELD_NORTH, FIELD_WALK ** 2 * stepS);
    kalman.addVariance(FIELD_UP, FIELD_WALK ** 2 * stepS);
  }

  /**
   * A hand accelerates all the time but gains no lasting speed, whereas a tilt error leaks gravity
   * into the velocity without bound. So the measurement is "the velocity is about zero".
   */
  observeGravity(stepS: number, upG: Vec3): void {
    const force = this.toEnu(upG);
    this.watchLean(stepS, force);
    const speedPerG = GRAVITY_M_PER_S2 * stepS;
    const speedNoise = this.hand.nextSpeedNoise(stepS, upG);
    this.kalman.couple(VELOCITY, TILT_NORTH, speedPerG);
    this.kalman.couple(VELOCITY + 1, TILT_EAST, -speedPerG);
    for (let axis = 0; axis < 2; axis++) {
      const speed = (this.state[VELOCITY + axis]! += force[axis]! * speedPerG);
      this.kalman.measure([[VELOCITY + axis, 1]], -speed, speedNoise ** 2 / stepS);
    }
    this.applyCorrection();
  }

  /** A magnetometer reading in East-North-Up, less the offset learnt so far. */
  fieldEnu(readingUt: Vec3): Vec3 {
    return this.toEnu(addScaled(readingUt, this.vectorAt(HARD_IRON), -1));
  }

  observeField(fieldUt: Vec3, varianceUt2: number): void {
    const h = this.model.horizontalUt;
    // In polar form, so that a large heading error stays linear.
    const east = h * Math.atan2(fieldUt[0], fieldUt[1]);
    const north = Math.hypot(fieldUt[0], fieldUt[1]) - this.state[FIELD_NORTH]!;
    const up = fieldUt[2] - this.state[FIELD_UP]!;
    const dipPlaneVariance = varianceUt2 * DIP_PLANE_VARIANCE_FACTOR;
    this.kalman.measure(this.fieldTerms(0, [HEADING, h]), east, varianceUt2);
    this.kalman.measure(this.fieldTerms(1, [FIELD_NORTH, 1]), north, dipPlaneVariance);
    this.kalman.measure(this.fieldTerms(2, [FIELD_UP, 1]), up, dipPlaneVariance);
    this.applyCorrection();
  }

  /** Tilt is left out on purpose: a magnet should not lean the horizon. */
  private fieldTerms(axis: 0 | 1 | 2, own: Term): Term[] {
    const row = this.enuFromDevice[axis];
    return [own, [HARD_IRON, row[0]], [HARD_IRON + 1, row[1]], [HARD_IRON + 2, row[2]]];
  }

  /** Android can take a slow pan for bias, after which its gyroscope is off by 20°/s and more. */
  private watchLean(stepS: number, forceG: Vec3): void {
    this.meanForceG = follow(this.meanForceG, forceG, lowPassShare(stepS, LEAN_TIME_CONSTANT_S));
    const excess = Math.hypot(this.meanForceG[0], this.meanForceG[1]) - BELIEVABLE_LEAN_G;
    if (excess <= 0) return;
    for (let axis = 0; axis < 3; axis++) {
      this.kalman.addVariance(axis, excess ** 2 * stepS);
      this.kalman.addVariance(GYRO_BIAS + axis, excess ** 2 * stepS);
    }
  }

  private applyCorrection(): void {
    const correction = this.kalman.correction;
    this.turn(turnBy([correction[TILT_EAST]!, correction[TILT_NORTH]!, correction[HEADING]!]));
    for (let i = GYRO_BIAS; i < STATE_COUNT; i++) this.state[i]! += correction[i]!;
    correction.fill(0);
  }

  private setAttitude(quaternion: Quaternion): void {
    this.quaternion = quaternion;
    this.enuFromDevice = matrixOf(quaternion);
  }

  private vectorAt(index: number): Vec3 {
    return [this.state[index]!, this.state[index + 1]!, this.state[index + 2]!];
  }
}
