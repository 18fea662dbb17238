import { Orientation } from 'expo-screen-orientation';
import { Accelerometer, DeviceMotion, Gyroscope, Magnetometer } from 'expo-sensors';
import { Dimensions, Platform } from 'react-native';

import { DEG_PER_RAD, length, scale, type Vec3 } from '@/astro/vector';
import { type Quaternion, rotationBetween } from '@/attitude/quaternion';

import { emit, listenersOf } from '../../../test/mock-sensors';
import type { AttitudeReading } from './device';
import { watchNativeAttitude } from './native-attitude';

let mockOrientation = 1;
jest.mock('react-native', () => ({
  Platform: {},
  Dimensions: { get: jest.fn() },
  AppState: { addEventListener: () => ({}) },
}));
jest.mock('expo-screen-orientation', () => ({
  Orientation: {
    UNKNOWN: 0,
    PORTRAIT_UP: 1,
    PORTRAIT_DOWN: 2,
    LANDSCAPE_LEFT: 3,
    LANDSCAPE_RIGHT: 4,
  },
  getOrientationAsync: async () => mockOrientation,
}));
jest.mock('expo-sensors', () => jest.requireActual('../../../test/mock-sensors').mockSensors());

const FIELD = { declinationDeg: 0, horizontalUt: 20, downUt: 44 };

/** Android's accelerometer in g, the magnetometer in µT, and the attitude that they stand for. */
const POSES: [string, Vec3, Vec3, Quaternion][] = [
  ['face-up, top north', [0, 0, 1], [0, 20, -44], [0, 0, 0, 1]],
  ['upright, camera north', [0, 1, 0], [0, -44, -20], [0.707, 0, 0, 0.707]],
  ['upright, camera east', [0, 1, 0], [-20, -44, 0], [0.5, -0.5, -0.5, 0.5]],
  ['north, 30° up', [0, 0.866, -0.5], [0, -48.1, 4.7], [0.866, 0, 0, 0.5]],
  ['east, 30° up', [0, 0.866, -0.5], [-20, -38.1, 22], [0.612, -0.612, -0.354, 0.354]],
  ['zenith, top south', [0, 0, -1], [0, -20, 44], [1, 0, 0, 0]],
  ['zenith, top north', [0, 0, -1], [0, 20, 44], [0, 1, 0, 0]],
  [
    'azimuth 120°, 40° up, rolled 20°',
    [0.262, 0.72, -0.643],
    [-25.6, -19.7, 35.9],
    [0.31, -0.852, -0.324, 0.272],
  ],
];

/** Holds the phone still for a second, and gives the last reading. */
async function holdStill(accelerometer: Vec3, magnetometer: Vec3 | null, onStart = () => {}) {
  const readings: AttitudeReading[] = [];
  const stop = watchNativeAttitude(FIELD, (reading) => readings.push(reading));
  await Promise.resolve();
  onStart();
  for (let step = 0; step < 60; step++) {
    const sample = ([x, y, z]: Vec3) => ({ x, y, z, timestamp: 5000 + step / 60 });
    emit(Gyroscope, sample([0, 0, 0]));
    if (magnetometer) emit(Magnetometer, sample(magnetometer));
    emit(Accelerometer, sample(accelerometer));
  }
  stop();
  return readings.at(-1)!;
}

const setScreen = (width: number, height: number) =>
  jest.mocked(Dimensions.get).mockReturnValue({ width, height, scale: 1, fontScale: 1 });

describe.each([
  ['android', 1],
  ['ios', -1],
] as const)('on %s', (os, accelerometerSign) => {
  const upright = scale([0, 1, 0], accelerometerSign);
  beforeEach(() => {
    Platform.OS = os;
    setScreen(390, 844);
  });

  test.each(POSES)('%s', async (_name, accelerometer, magnetometer, expected) => {
    const reading = await holdStill(scale(accelerometer, accelerometerSign), magnetometer);
    // The table's rounding to 0.1 µT is worth about 0.2°.
    expect(length(rotationBetween(reading.quaternion, expected)) * DEG_PER_RAD).toBeLessThan(0.3);
    expect(reading.hasCompass).toBe(true);
    expect(reading.headingAccuracyDeg).toBeLessThan(15);
  });

  test('a silent magnetometer reads as no compass', async () => {
    expect((await holdStill(upright, null)).hasCompass).toBe(false);
  });

  test.each([
    [Orientation.PORTRAIT_UP, 0],
    [Orientation.LANDSCAPE_RIGHT, 90],
    [Orientation.PORTRAIT_DOWN, 180],
    [Orientation.LANDSCAPE_LEFT, 270],
  ])('screen orientation %i is a turn of %i°', async (orientation, deg) => {
    mockOrientation = orientation;
    expect((await holdStill(upright, null)).screenRotationDeg).toBe(deg);
  });

  test('an unknown orientation follows the window and gravity', async () => {
    mockOrientation = Orientation.UNKNOWN;
    const rotationDeg = async (upG: Vec3) =>
      (await holdStill(scale(upG, accelerometerSign), null)).screenRotationDeg;
    expect(await rotationDeg([0.5, 0, -0.866])).toBe(0);
    setScreen(844, 390);
    expect(await rotationDeg([0.5, 0, -0.866])).toBe(90);
    expect(await rotationDeg([-0.5, 0, -0.866])).toBe(270);
  });

  test('stopping releases every sensor', async () => {
    await holdStill(upright, null);
    for (const sensor of [Accelerometer, Gyroscope, Magnetometer]) {
      expect(listenersOf(sensor).size).toBe(0);
    }
  });
});

test('an Android tablet that is landscape by nature is not turned sideways', async () => {
  Platform.OS = 'android';
  setScreen(1280, 800);
  mockOrientation = Orientation.LANDSCAPE_RIGHT;
  const heldAt = (orientation: number) =>
    holdStill([0, 1, 0], null, () => emit(DeviceMotion, { orientation }));

  expect((await heldAt(0)).screenRotationDeg).toBe(0);
  expect((await heldAt(90)).screenRotationDeg).toBe(90);
  expect(listenersOf(DeviceMotion).size).toBe(0);
});
