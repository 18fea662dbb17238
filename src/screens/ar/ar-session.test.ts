import { act, createElement } from 'react';
import { AppState } from 'react-native';
import { create, type ReactTestRenderer } from 'react-test-renderer';

import { altAzFromEnu } from '@/astro/vector';
import { geomagneticFieldAt } from '@/attitude/geomagnetic';
import { device } from '@/services/device.service';
import type { AttitudeReading } from '@/services/device/device';
import type { DeviceScript } from '@/services/device/scripted-device';
import {
  arPose,
  lensFocalLengthPt,
  nudgeAlignment,
  resetAlignment,
  useArStore,
} from '@/stores/ar.store';
import { useLocationStore } from '@/stores/location.store';
import { useSettingsStore } from '@/stores/settings.store';
import { useViewStore } from '@/stores/view.store';

import { alignmentText } from './ar-messages';
import { useArSession } from './use-ar-session';

jest.mock('react-native', () => ({
  AppState: { addEventListener: jest.fn(() => ({ remove() {} })) },
}));
jest.mock('@/stores/settings.store', () => ({
  useSettingsStore: jest.requireActual('zustand').create(() => ({})),
}));
jest.mock('@/stores/location.store', () => ({
  useLocationStore: jest.requireActual('zustand').create(() => ({})),
}));
jest.mock('@/services/device.service', () => {
  const script = {};
  return {
    script,
    device: jest.requireActual('@/services/device/scripted-device').scriptedDevice(script),
  };
});
Object.assign(globalThis, {
  IS_REACT_ACT_ENVIRONMENT: true,
  IS_REACT_NATIVE_TEST_ENVIRONMENT: true,
});

const { script } = jest.requireMock<{ script: DeviceScript }>('@/services/device.service');
const SITE = { latDeg: 47.6, lonDeg: -122.3, elevM: 0 };

/** Twenty seconds of a phone held upright, with its camera to the east. */
const facingEast = (
  changeAt: (tS: number) => Partial<AttitudeReading> = () => ({}),
): AttitudeReading[] =>
  Array.from({ length: 200 }, (_, step) => ({
    tS: step / 10,
    quaternion: [0.5, -0.5, -0.5, 0.5],
    headingAccuracyDeg: 5,
    hasCompass: true,
    screenRotationDeg: 0,
    ...changeAt(step / 10),
  }));

let tree: ReactTestRenderer;
const state = useArStore.getState;
const change = (action: () => unknown) => act(async () => void action());
const wait = (seconds: number) => change(() => jest.advanceTimersByTime(seconds * 1000));
const sensorsRun = () => jest.getTimerCount() > 0;

async function start(changes: Partial<DeviceScript> = {}) {
  Object.assign(script, { readings: facingEast(), cameraPermission: 'granted' }, changes);
  const Session = () => (useArSession(), null);
  await change(() => (tree = create(createElement(Session))));
  await wait(2);
}

function setAppState(currentState: 'active' | 'background') {
  AppState.currentState = currentState;
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](currentState);
}

beforeEach(() => {
  jest.useFakeTimers({
    now: Date.UTC(2026, 0, 1),
    doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'],
  });
  AppState.currentState = 'active';
  useArStore.setState(useArStore.getInitialState());
  useViewStore.setState({ covered: false });
  useSettingsStore.setState({ ar: true, nightMode: false, lensTrim: 1 });
  useLocationStore.setState({ site: SITE });
});
afterEach(() => change(() => tree?.unmount()));

test('the sensors steer over the feed, with the field of the place and the real date', async () => {
  const attitude = jest.spyOn(device, 'attitude');
  await start();
  expect(attitude.mock.lastCall![0]).toEqual(geomagneticFieldAt(SITE, Date.UTC(2026, 0, 1)));
  expect(state()).toMatchObject({ steering: true, feedShowing: true, sensorFault: null });
  expect(altAzFromEnu(arPose()![2]).azDeg).toBeCloseTo(90);
});

test('orientation works with the camera denied', async () => {
  await start({ cameraPermission: 'denied' });
  expect(state()).toMatchObject({ steering: true, feedShowing: false, camera: 'denied' });
});

test('night mode keeps the sensors and drops the feed', async () => {
  await start();
  await change(() => useSettingsStore.setState({ nightMode: true }));
  expect(state()).toMatchObject({ steering: true, feedShowing: false });
  expect(sensorsRun()).toBe(true);
});

test.each([
  ['covered', (hidden: boolean) => useViewStore.setState({ covered: hidden })],
  ['in the background', (hidden: boolean) => setAppState(hidden ? 'background' : 'active')],
])('camera and sensors rest while the sky is %s, then resume without a prompt', async (_, hide) => {
  await start();
  const ask = jest.spyOn(device, 'cameraPermission').mockClear();
  await change(() => hide(true));
  expect([sensorsRun(), state().feedShowing]).toEqual([false, false]);
  await change(() => hide(false));
  expect([sensorsRun(), state().feedShowing]).toEqual([true, true]);
  expect(ask).not.toHaveBeenCalled();
});

test.each([
  ['AR is switched off', () => useSettingsStore.setState({ ar: false })],
  ['the location is gone', () => useLocationStore.setState({ site: null })],
])('the finger has the view again once %s', async (_, end) => {
  await start();
  await change(end);
  expect(state()).toMatchObject({ steering: false, feedShowing: false });
  expect([arPose(), sensorsRun()]).toEqual([null, false]);
});

test('silent sensors leave the view to the finger', async () => {
  await start({ readings: [] });
  expect(state()).toMatchObject({ steering: false, feedShowing: false, sensorFault: 'no-sensors' });
});

test('without a compass the view still tilts, and no calibration is asked for', async () => {
  await start({ readings: facingEast(() => ({ hasCompass: false, headingAccuracyDeg: 180 })) });
  expect(state()).toMatchObject({ steering: true, sensorFault: 'no-compass' });
});

test('the calibration banner comes with a disturbance and goes with it', async () => {
  await start({
    readings: facingEast((tS) => ({ headingAccuracyDeg: tS > 3 && tS < 8 ? 16 : 5 })),
  });
  expect(state().sensorFault).toBeNull();
  await wait(4);
  expect(state().sensorFault).toBe('unreliable-compass');
  await wait(6);
  expect(state().sensorFault).toBeNull();
});

test('an alignment turns the view, is put into words and can be reset', async () => {
  await start();
  await change(() => nudgeAlignment(340, 2));
  expect(altAzFromEnu(arPose()![2])).toEqual({
    azDeg: expect.closeTo(70),
    altDeg: expect.closeTo(2),
  });
  expect(alignmentText(state().alignment)).toBe('Sky moved 20.0° right, 2.0° down');
  await change(resetAlignment);
  expect(altAzFromEnu(arPose()![2]).azDeg).toBeCloseTo(90);
  expect(alignmentText(state().alignment)).toBeNull();
});

test('the lens spans 67.3° along the long side of a phone, however it is held', () => {
  const fieldDeg = (2 * Math.atan(422 / lensFocalLengthPt(390, 844)) * 180) / Math.PI;
  expect(fieldDeg).toBeCloseTo(67.3, 1);
  expect(lensFocalLengthPt(844, 390)).toBe(lensFocalLengthPt(390, 844));
  // A view squarer than 4:3 crops the picture's long side instead.
  expect(lensFocalLengthPt(600, 600)).toBeCloseTo(lensFocalLengthPt(600, 800));
});
