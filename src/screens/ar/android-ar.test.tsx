import { Camera } from 'expo-camera';
import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Accelerometer, Gyroscope, Magnetometer } from 'expo-sensors';

import { geomagneticFieldAt } from '@/attitude/geomagnetic';

import { colorsNotRed, launch, perform, setAppState } from '../../../test/android-app';
import { emit, listenersOf } from '../../../test/mock-sensors';

const SITE = { latDeg: 48, lonDeg: 11, elevM: 0 };
const HIDDEN_TOO = { includeHiddenElements: true };
const mockWakeLocks = new Set<string>();
let tS = 0;

// The native module alone, so that the library's own hook runs.
jest.mock('../../../node_modules/expo-keep-awake/src/ExpoKeepAwake', () => ({
  activate: async (tag: string) => mockWakeLocks.add(tag),
  deactivate: async (tag: string) => mockWakeLocks.delete(tag),
}));

/** Upright, with the camera to magnetic north. */
const holdStill = (seconds: number, magnetUt = 0) =>
  perform(() => {
    const { horizontalUt, downUt } = geomagneticFieldAt(SITE, Date.now());
    for (let step = 0; step < seconds * 60; step++) {
      const timestamp = (tS += 1 / 60);
      emit(Gyroscope, { x: 0, y: 0, z: 0, timestamp });
      emit(Magnetometer, { x: magnetUt, y: -downUt, z: -horizontalUt, timestamp });
      emit(Accelerometer, { x: 0, y: 1, z: 0, timestamp });
    }
  });

function setCameraAllowed(granted: boolean) {
  for (const ask of [Camera.requestCameraPermissionsAsync, Camera.getCameraPermissionsAsync]) {
    jest.mocked(ask).mockResolvedValue({ granted } as never);
  }
}

async function startAr(night = 0) {
  await launch(`/?lat=${SITE.latDeg}&lon=${SITE.lonDeg}&ar=1&night=${night}`);
  await holdStill(3);
}

const running = () => ({
  sensors: [Accelerometer, Gyroscope, Magnetometer].filter((one) => listenersOf(one).size).length,
  camera: screen.queryByTestId('camera-feed', HIDDEN_TOO) !== null,
  awake: mockWakeLocks.size > 0,
});
const ALL = { sensors: 3, camera: true, awake: true };
const NOTHING = { sensors: 0, camera: false, awake: false };

beforeEach(() => {
  jest.clearAllMocks();
  setCameraAllowed(true);
});

const toggleAr = () => perform(() => fireEvent.press(screen.getByRole('switch', { name: 'AR' })));

test.each([
  ['in the background', () => setAppState('background'), () => setAppState('active')],
  ['under a page', () => perform(() => router.push('/settings')), () => perform(router.back)],
  ['with AR off', toggleAr, toggleAr],
])('sensors, camera and wake lock stop %s, and come back', async (_, leave, comeBack) => {
  await startAr();
  expect(running()).toEqual(ALL);
  await leave();
  expect(running()).toEqual(NOTHING);
  await comeBack();
  await holdStill(1);
  expect(running()).toEqual(ALL);
});

test('the screen stays awake at night too, without the camera', async () => {
  await startAr(1);
  expect(running()).toEqual({ ...ALL, camera: false });
});

test('the feed follows a permission changed in the system’s settings, with no prompt', async () => {
  await startAr();
  for (const granted of [false, true]) {
    await setAppState('background');
    setCameraAllowed(granted);
    await setAppState('active');
    expect(running()).toEqual({ ...ALL, camera: granted });
    expect(screen.queryByTestId('ar-denied') === null).toBe(granted);
  }
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a camera that cannot start leaves a notice and the sensors', async () => {
  await startAr();
  await perform(() => screen.UNSAFE_getByType('CameraView' as never).props.onMountError());
  expect(screen.getByTestId('ar-failed')).toBeOnTheScreen();
  expect(running()).toEqual({ ...ALL, camera: false });
});

test.each([
  ['by day', 0],
  ['at night', 1],
])('a magnet brings the calibration banner %s, until it goes', async (_, night) => {
  await startAr(night);
  const banner = () => screen.queryByTestId('ar-unreliable-compass');
  expect(banner()).toBeNull();
  await holdStill(5, 60);
  expect(banner()).toHaveTextContent(/figure of eight/);
  expect(colorsNotRed().length === 0).toBe(night === 1);
  await holdStill(15);
  expect(banner()).toBeNull();
});
