import {
  addScaled,
  type AltAz,
  DEG_PER_RAD,
  length,
  RAD_PER_DEG,
  rotateBack,
  scale,
  type Vec3,
} from '@/astro/vector';
import { type Attitude, AttitudeFilter } from '@/attitude/fusion';
import type { GeomagneticField } from '@/attitude/geomagnetic';
import {
  matrixOf,
  multiply,
  type Quaternion,
  rotationBetween,
  turnBy,
} from '@/attitude/quaternion';
import { PoseSmoother } from '@/attitude/smoothing';

export const FIELD: GeomagneticField = { declinationDeg: 0, horizontalUt: 20, downUt: 44 };

/** A portrait phone whose back camera looks at that place. */
export const aimedAt = ({ azDeg, altDeg }: AltAz): Quaternion =>
  multiply(turnBy([0, 0, -azDeg * RAD_PER_DEG]), turnBy([(90 + altDeg) * RAD_PER_DEG, 0, 0]));

export const degreesBetween = (a: Quaternion, b: Quaternion): number =>
  length(rotationBetween(a, b)) * DEG_PER_RAD;

export interface Frame extends Attitude {
  tS: number;
  /** After smoothing. */
  shown: Quaternion;
  errorDeg: number;
}

/** Feeds the filter and the smoother with the readings of a phone that follows a known path. */
export class SimulatedPhone {
  hasGyroscope = true;
  magnetometer: 'working' | 'silent' | 'zero' = 'working';
  gyroBiasDegPerS: Vec3 = [0, 0, 0];
  magnetometerNoiseUt = 0;
  disturbanceEnuUt: Vec3 = [0, 0, 0];
  stepS = 1 / 60;
  readonly filter: AttitudeFilter;
  private readonly smoother = new PoseSmoother();
  private tS = 1000;
  private seed = 1;

  constructor(
    private aim: AltAz,
    private readonly field = FIELD,
  ) {
    this.filter = new AttitudeFilter(field);
  }

  /** Turns evenly to an aim, or holds still. */
  run(seconds: number, to = this.aim): Frame[] {
    const from = this.aim;
    const steps = Math.round(seconds / this.stepS);
    return Array.from({ length: steps }, (_, index) => {
      const share = (index + 1) / steps;
      return this.step({
        azDeg: from.azDeg + (to.azDeg - from.azDeg) * share,
        altDeg: from.altDeg + (to.altDeg - from.altDeg) * share,
      });
    });
  }

  after(seconds: number, to = this.aim): Frame {
    return this.run(seconds, to).at(-1)!;
  }

  private step(aim: AltAz): Frame {
    const truth = aimedAt(aim);
    const toDevice = (enu: Vec3): Vec3 => rotateBack(matrixOf(truth), enu);
    const rate = toDevice(scale(rotationBetween(aimedAt(this.aim), truth), 1 / this.stepS));
    const { declinationDeg, horizontalUt, downUt } = this.field;
    const bearing = declinationDeg * RAD_PER_DEG;
    const earth: Vec3 = [
      horizontalUt * Math.sin(bearing),
      horizontalUt * Math.cos(bearing),
      -downUt,
    ];
    const noise: Vec3 = [this.gaussian(), this.gaussian(), this.gaussian()];
    const fieldUt = toDevice(addScaled(earth, this.disturbanceEnuUt, 1));
    const tS = (this.tS += this.stepS);
    this.aim = aim;

    if (this.hasGyroscope) {
      this.filter.addGyroscope(tS, addScaled(rate, this.gyroBiasDegPerS, RAD_PER_DEG));
    }
    this.filter.addAccelerometer(tS, toDevice([0, 0, 1]));
    if (this.magnetometer === 'zero') this.filter.addMagnetometer(tS, [0, 0, 0]);
    if (this.magnetometer === 'working') {
      this.filter.addMagnetometer(tS, addScaled(fieldUt, noise, this.magnetometerNoiseUt));
    }
    const attitude = this.filter.attitude()!;
    const shown = this.smoother.next(tS, attitude.quaternion);
    return { ...attitude, tS, shown, errorDeg: degreesBetween(shown, truth) };
  }

  /** Box-Muller on a Lehmer generator, so that every run sees the same noise. */
  private gaussian(): number {
    const uniform = (): number => (this.seed = (this.seed * 48271) % 2147483647) / 2147483647;
    return Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
  }
}
