// The stores, the renderer and the frame loop together, on a fake clock and a Skia that draws nothing.
import { AppState } from 'react-native';

import { apparentEnuOf } from '@/astro/apparent';
import { altAzFromEnu, separationDeg } from '@/astro/vector';
import { knownObject } from '@/catalog/objects';
import { DEFAULT_SETTINGS } from '@/services/records';
import { endSteering, followSensors } from '@/stores/ar.store';
import { useLocationStore } from '@/stores/location.store';
import { useSettingsStore } from '@/stores/settings.store';
import { goLive, setRate } from '@/stores/time.store';
import { turnView, useViewStore } from '@/stores/view.store';

import { SimulatedPhone } from '../../../test/simulated-phone';
import { SkySession } from './sky-session';

jest.mock('react-native', () => ({
  AppState: { addEventListener: jest.fn(() => ({ remove() {} })) },
  PixelRatio: { get: () => 3 },
}));
jest.mock('expo-haptics', () => ({}));
jest.mock('@shopify/react-native-skia', () => {
  const { IdleSky } = jest.requireActual('../../../test/idle-sky');
  return { Skia: new IdleSky({ read: () => new Promise(() => {}) }).skia };
});
jest.mock('@/services/bundled-files.service', () => ({
  bundledFiles: {
    read: async (path, offset = 0, length = Infinity) =>
      (mockFiles[path] ??= jest.requireActual('node:fs').readFileSync(`assets/${path}`)).subarray(
        offset,
        offset + length,
      ),
  },
}));
jest.mock('@/services/storage.service', () => ({}));
jest.mock('@/services/device.service', () => {
  const script = {};
  return {
    script,
    device: jest.requireActual('@/services/device/scripted-device').scriptedDevice(script),
  };
});

const mockFiles = {};
const SITE = { latDeg: 48, lonDeg: 11, elevM: 0 };
const DISPLAY_PERIOD_MS = 1000 / 120;
const VEGA = knownObject('HIP91262').locus;

let session;
let stop;
let frames = 0;

const wait = (seconds) => jest.advanceTimersByTimeAsync(1000 * seconds);

async function framesPerSecond(seconds = 10) {
  frames = 0;
  await wait(seconds);
  return frames / seconds;
}

async function start(settings = {}, reducedMotion = false) {
  useSettingsStore.setState({ ...DEFAULT_SETTINGS, ...settings });
  turnView({ fovDeg: 70, instant: true });
  session = new SkySession(reducedMotion);
  session.setProps({ widthPt: 390, heightPt: 844, fontScale: 1, target: null, selected: null });
  stop = session.start(() => frames++);
  do await wait(1);
  while (!session.renderer.settled);
}

function offCenterDeg(locus) {
  const { camera, frame } = session.renderer.view;
  return separationDeg(camera.viewFromEnu[2], apparentEnuOf(locus, frame));
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 7, 2, 22, 5) });
  Object.assign(globalThis, {
    requestAnimationFrame(callback) {
      const refreshes = Math.floor(performance.now() / DISPLAY_PERIOD_MS + 1e-9) + 1;
      return setTimeout(callback, Math.ceil(refreshes * DISPLAY_PERIOD_MS - performance.now()));
    },
    cancelAnimationFrame: (id) => clearTimeout(id),
  });
  AppState.currentState = 'active';
  useLocationStore.setState({ site: SITE });
  goLive();
});
afterEach(() => stop());

describe('frames a second on a 120 Hz display', () => {
  test('60 while time runs fast', async () => {
    await start();
    setRate(3600);
    expect(await framesPerSecond()).toBeCloseTo(60, 0);
  });

  test('at most 30 with twinkle alone', async () => {
    await start();
    const rate = await framesPerSecond();
    expect(rate).toBeLessThanOrEqual(30);
    expect(rate).toBeGreaterThan(15);
  });

  test('at most one without twinkle', async () => {
    await start({ twinkle: false });
    const rate = await framesPerSecond();
    expect(rate).toBeLessThanOrEqual(1);
    expect(rate).toBeGreaterThan(0);
  });

  test.each([
    ['under a full screen', (hidden) => useViewStore.setState({ covered: hidden })],
    [
      'in the background',
      (hidden) => {
        AppState.currentState = hidden ? 'background' : 'active';
        AppState.addEventListener.mock.lastCall[1]();
      },
    ],
  ])('none %s, until the sky is back', async (_, hide) => {
    await start();
    hide(true);
    expect(await framesPerSecond()).toBe(0);
    hide(false);
    expect(await framesPerSecond()).toBeGreaterThan(15);
  });

  test('in AR few for the noise of a still phone, and 60 as it turns', async () => {
    await start({ twinkle: false });
    const phone = new SimulatedPhone({ azDeg: 90, altDeg: 30 });
    phone.magnetometerNoiseUt = 1;
    const readings = [...phone.run(20), ...phone.run(5, { azDeg: 140, altDeg: 30 })];
    jest.requireMock('@/services/device.service').script.readings = readings.map((reading) => ({
      ...reading,
      tS: reading.tS - readings[0].tS,
      screenRotationDeg: 0,
    }));
    followSensors(SITE);
    await wait(10);
    const [still, turning] = [await framesPerSecond(10), await framesPerSecond(5)];
    endSteering();
    expect(still).toBeLessThan(5);
    expect(turning).toBeGreaterThan(55);
    expect(altAzFromEnu(session.renderer.view.camera.viewFromEnu[2]).azDeg).toBeGreaterThan(138);
  });
});

describe('going to a target', () => {
  test('is a flight that starts and ends slowly', async () => {
    await start();
    turnView({ locus: VEGA });
    const stepsDeg = [];
    for (let leftDeg = offCenterDeg(VEGA); leftDeg > 0.001; leftDeg = offCenterDeg(VEGA)) {
      await wait(0.1);
      stepsDeg.push(leftDeg - offCenterDeg(VEGA));
    }
    expect(stepsDeg.length).toBeGreaterThan(5);
    expect(Math.max(stepsDeg[0], stepsDeg.at(-1))).toBeLessThan(Math.max(...stepsDeg) / 2);
  });

  test('keeps it centred as time runs', async () => {
    await start();
    turnView({ locus: VEGA });
    setRate(3600);
    await wait(5);
    expect(offCenterDeg(VEGA)).toBeLessThan(0.001);
  });

  test('with reduced motion takes one frame, and nothing twinkles', async () => {
    await start({ twinkle: true }, true);
    expect(await framesPerSecond()).toBeLessThanOrEqual(1);
    turnView({ locus: VEGA });
    await wait(0.02);
    expect(offCenterDeg(VEGA)).toBeLessThan(0.001);
  });
});
