import { MAX_UTC_MS, MS_PER_DAY, MS_PER_HOUR } from '@/astro/time';

import { goLive, setRate, setSimTime, simUtcMs, useTimeStore } from './time.store';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('time plays at the chosen rate, either way, without a jump at a change', () => {
  setSimTime(0);
  setRate(3600);
  jest.advanceTimersByTime(2000);
  expect(simUtcMs()).toBe(2 * MS_PER_HOUR);
  setRate(-3600);
  jest.advanceTimersByTime(500);
  setRate(0);
  jest.advanceTimersByTime(5000);
  expect(simUtcMs()).toBe(1.5 * MS_PER_HOUR);
});

test('play pauses at the end of the range', () => {
  setSimTime(MAX_UTC_MS - MS_PER_DAY);
  setRate(86_400);
  jest.advanceTimersByTime(2000);
  expect([simUtcMs(), useTimeStore.getState().rate]).toEqual([MAX_UTC_MS, 0]);
});

test('going live just before the end stays live', () => {
  setSimTime(MAX_UTC_MS - MS_PER_DAY);
  setRate(86_400);
  goLive();
  jest.advanceTimersByTime(2000);
  expect(simUtcMs()).toBe(Date.now());
});
