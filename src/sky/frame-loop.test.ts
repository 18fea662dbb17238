import { chartCamera, levelViewFromEnu } from './camera';
import { FrameLoop } from './frame-loop';
import { AIRLESS } from './lighting';
import { restMsAfter } from './rest-time';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function framesPerSecond(displayHz, goodForMs, paused = false) {
  const after = (delayMs, callback) => {
    const id = setTimeout(callback, delayMs);
    return () => clearTimeout(id);
  };
  const nextRefreshMs = () =>
    Math.ceil(((Math.floor((Date.now() * displayHz) / 1000) + 1) * 1000) / displayHz);
  const draw = jest.fn(() => goodForMs);
  const loop = new FrameLoop(
    {
      nowMs: Date.now,
      after,
      onNextDisplayFrame: (callback) => after(nextRefreshMs() - Date.now(), callback),
    },
    draw,
  );
  loop.setPaused(paused);
  loop.wake();
  jest.advanceTimersByTime(10_000);
  return draw.mock.calls.length / 10;
}

const stillRestMs = (fovDeg, twinkle, timeRate = 1) =>
  restMsAfter({
    scene: { twinkle, timeRate },
    camera: chartCamera(levelViewFromEnu(0, 0), { widthPt: 390, heightPt: 844 }, fovDeg),
    hasAir: true,
    lighting: AIRLESS,
  });

test.each([60, 120])('a moving view draws 60 frames a second on a %d Hz display', (hz) => {
  expect(framesPerSecond(hz, 0)).toBe(60);
});

test.each([75, 90, 144, 165])('and at most 60, but nearly so, on a %d Hz display', (hz) => {
  const rate = Math.round(framesPerSecond(hz, 0));
  expect(rate).toBeLessThanOrEqual(60);
  expect(rate).toBeGreaterThan(55);
});

test('a display a little over 60 Hz loses no frame', () => {
  expect(framesPerSecond(60.3, 0)).toBe(60.3);
});

test.each([60, 90, 120])('twinkle alone stays under 30 frames a second at %d Hz', (hz) => {
  const rate = framesPerSecond(hz, stillRestMs(70, true));
  expect(rate).toBeLessThanOrEqual(30);
  expect(rate).toBeGreaterThan(15);
});

test('without twinkle a 70° view draws less than once a second', () => {
  expect(framesPerSecond(60, stillRestMs(70, false))).toBeLessThanOrEqual(1);
});

test('a paused clock without twinkle draws once', () => {
  expect(framesPerSecond(60, stillRestMs(1, false, 0))).toBe(0.1);
});

test('a covered sky draws nothing', () => {
  expect(framesPerSecond(60, 0, true)).toBe(0);
});
