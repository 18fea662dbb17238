import { altAzFromEnu, RAD_PER_DEG, scale, type Vec3 } from '@/astro/vector';

import { degreesBetween, FIELD, type Frame, SimulatedPhone } from '../../test/simulated-phone';
import { CompassWarning } from './compass-warning';
import { AttitudeFilter } from './fusion';
import { viewFromEnuOf } from './pose';
import type { Quaternion } from './quaternion';
import { upFromAccelerometer } from './raw-signs';

const START = { azDeg: 120, altDeg: 30 };
const worstErrorDeg = (frames: Frame[]): number => Math.max(...frames.map((f) => f.errorDeg));
/** A disturbance that turns the field and leaves its strength and dip alone. */
const turningFieldBy = (deg: number): Vec3 => [
  FIELD.horizontalUt * Math.sin(deg * RAD_PER_DEG),
  FIELD.horizontalUt * (Math.cos(deg * RAD_PER_DEG) - 1),
  0,
];

describe.each([
  ['android', 1],
  ['ios', -1],
])('the first raw readings on %s', (platform, sign) => {
  test.each<[string, Vec3, Vec3, Quaternion]>([
    ['face-up, top north', [0, 0, 1], [0, 20, -44], [0, 0, 0, 1]],
    ['camera north', [0, 1, 0], [0, -44, -20], [0.707, 0, 0, 0.707]],
    ['camera east', [0, 1, 0], [-20, -44, 0], [0.5, -0.5, -0.5, 0.5]],
    ['north, 30° up', [0, 0.866, -0.5], [0, -48.1, 4.7], [0.866, 0, 0, 0.5]],
    ['east, 30° up', [0, 0.866, -0.5], [-20, -38.1, 22], [0.612, -0.612, -0.354, 0.354]],
    ['zenith, top south', [0, 0, -1], [0, -20, 44], [1, 0, 0, 0]],
    ['zenith, top north', [0, 0, -1], [0, 20, 44], [0, 1, 0, 0]],
    ['rolled', [0.262, 0.72, -0.643], [-25.6, -19.7, 35.9], [0.31, -0.852, -0.324, 0.272]],
  ])('give the pose: %s', (_name, upG, fieldUt, expected) => {
    const filter = new AttitudeFilter(FIELD);
    expect(filter.attitude()).toBeNull();
    filter.addAccelerometer(0, upFromAccelerometer(platform, scale(upG, sign)));
    filter.addMagnetometer(0, fieldUt);
    expect(degreesBetween(filter.attitude()!.quaternion, expected)).toBeLessThan(0.3);
  });
});

test('is right within a second of starting, with no banner', () => {
  const phone = new SimulatedPhone(START, { ...FIELD, declinationDeg: -26 });
  phone.magnetometerNoiseUt = 1;
  phone.gyroBiasDegPerS = [0.5, -0.5, 0.5];
  const frames = phone.run(1);
  expect(frames.at(-1)!.errorDeg).toBeLessThan(1.5);
  expect(Math.max(...frames.map((f) => f.headingAccuracyDeg))).toBeLessThan(15);
});

test('a still phone does not jitter, and a turn does not lag', () => {
  const phone = new SimulatedPhone(START);
  phone.magnetometerNoiseUt = 1;
  phone.run(10);
  const still = phone.run(5);
  const middle = still[still.length / 2]!.shown;
  const squares = still.map((f) => degreesBetween(f.shown, middle) ** 2);
  expect(Math.sqrt(squares.reduce((a, b) => a + b) / squares.length)).toBeLessThan(0.1);

  phone.run(1, { ...START, azDeg: START.azDeg + 90 });
  expect(phone.after(0.15).errorDeg).toBeLessThan(1);
});

test.each([5, 30, 100])('follows a turn at %d samples a second', (rateHz) => {
  const phone = new SimulatedPhone(START);
  phone.stepS = 1 / rateHz;
  phone.run(2);
  phone.run(4, { azDeg: 200, altDeg: 60 });
  expect(phone.after(1).errorDeg).toBeLessThan(1);
});

test('learns a large gyroscope bias, and a sudden change of it', () => {
  const phone = new SimulatedPhone(START);
  phone.gyroBiasDegPerS = [5, -1, 1];
  expect(phone.after(20).errorDeg).toBeLessThan(1);
  phone.gyroBiasDegPerS = [-20, 0, 5];
  expect(phone.after(15).errorDeg).toBeLessThan(3);
});

describe('a magnetic disturbance', () => {
  test('is bridged by the gyroscope, and the banner shows once and clears', () => {
    const phone = new SimulatedPhone(START);
    phone.gyroBiasDegPerS = [0.5, 1, -0.5];
    const before = phone.run(15);
    phone.disturbanceEnuUt = [60, -20, 30];
    const during = phone.run(10, { azDeg: 160, altDeg: 45 });
    phone.disturbanceEnuUt = [0, 0, 0];
    const after = phone.run(10);
    expect(worstErrorDeg([...during, ...after])).toBeLessThan(3);

    const warning = new CompassWarning();
    const shown = [...before, ...during, ...after].map((f) =>
      warning.next(f.tS, f.headingAccuracyDeg),
    );
    expect(shown.filter((now, index) => now !== shown[index - 1])).toEqual([false, true, false]);
  });

  test.each<[string, Vec3]>([
    ['a magnet', [40, -10, 30]],
    ['one that only turns the field', turningFieldBy(60)],
  ])('present from the start is shaken off when it ends: %s', (_name, disturbance) => {
    const phone = new SimulatedPhone(START);
    phone.disturbanceEnuUt = disturbance;
    expect(phone.after(20).errorDeg).toBeGreaterThan(45);
    phone.disturbanceEnuUt = [0, 0, 0];
    const recovered = phone.after(12);
    expect(recovered.errorDeg).toBeLessThan(5);
    expect(recovered.headingAccuracyDeg).toBeLessThan(12);
  });
});

test.each(['absent', 'falling silent'])('carries on with the gyroscope %s', (kind) => {
  const phone = new SimulatedPhone(START);
  phone.hasGyroscope = kind !== 'absent';
  phone.run(3);
  phone.hasGyroscope = false;
  phone.run(1, { azDeg: 170, altDeg: 50 });
  expect(phone.after(1).errorDeg).toBeLessThan(1);
  phone.hasGyroscope = true;
  phone.run(1, START);
  expect(phone.after(0.5).errorDeg).toBeLessThan(1);
});

test.each(['silent', 'zero'] as const)(
  'with a %s compass, tilt tracks and a drag sets the heading',
  (kind) => {
    const phone = new SimulatedPhone(START);
    phone.magnetometer = kind;
    const aimOf = ({ shown }: Frame, azDeg: number) =>
      altAzFromEnu(viewFromEnuOf(shown, 0, { azDeg, altDeg: 0 })[2]);
    const first = phone.after(1);
    expect(first.hasCompass).toBe(false);
    const dragDeg = START.azDeg - aimOf(first, 0).azDeg;
    phone.run(2, { azDeg: 150, altDeg: 60 });
    const aim = aimOf(phone.after(1), dragDeg);
    expect(aim.altDeg).toBeCloseTo(60, 0);
    expect(aim.azDeg).toBeCloseTo(150, 0);

    phone.magnetometer = 'working';
    expect(phone.after(0.5)).toMatchObject({ hasCompass: true, errorDeg: expect.closeTo(0, 0) });
    phone.magnetometer = kind;
    expect(phone.after(1.5).hasCompass).toBe(false);
  },
);

test('aligning on the Moon takes out a compass bias of 20°', () => {
  const phone = new SimulatedPhone(START);
  phone.disturbanceEnuUt = turningFieldBy(20);
  const drawn = altAzFromEnu(viewFromEnuOf(phone.after(5).shown, 0, { azDeg: 0, altDeg: 0 })[2]);
  const alignment = { azDeg: START.azDeg - drawn.azDeg, altDeg: START.altDeg - drawn.altDeg };
  expect(alignment.azDeg).toBeCloseTo(20, 0);
  phone.run(3, { azDeg: 250, altDeg: 55 });
  const aim = altAzFromEnu(viewFromEnuOf(phone.after(5).shown, 0, alignment)[2]);
  expect(aim).toEqual({ azDeg: expect.closeTo(250, 0), altDeg: expect.closeTo(55, 0) });
});

test.each([true, false])('does not flip at the zenith (gyroscope: %s)', (hasGyroscope) => {
  const phone = new SimulatedPhone({ azDeg: 70, altDeg: -10 });
  phone.hasGyroscope = hasGyroscope;
  phone.run(2);
  const frames = phone.run(110 / 60, { azDeg: 70, altDeg: 100 });
  const turns = frames.slice(1).map((f, index) => degreesBetween(f.shown, frames[index]!.shown));
  expect(Math.max(...turns)).toBeLessThan(2);
});

test('broken samples leave no trace', () => {
  const phone = new SimulatedPhone(START);
  const { tS } = phone.after(1);
  for (const broken of [NaN, Infinity]) {
    phone.filter.addAccelerometer(tS + 0.001, [broken, 0, 1]);
    phone.filter.addGyroscope(tS + 0.001, [0, broken, 0]);
    phone.filter.addMagnetometer(tS + 0.001, [0, 0, broken]);
  }
  phone.filter.addAccelerometer(NaN, [1, 0, 0]);
  expect(phone.after(0.1).errorDeg).toBeLessThan(0.01);
});
