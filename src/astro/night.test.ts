import * as fc from 'fast-check';

import { skyFrameAt } from './frames';
import { altitudesDeg, nightAt, riseSetIn } from './night';
import { isUp, riseSetFrom } from './rise-set';
import type { Site } from './site';
import { MAX_UTC_MS, MIN_UTC_MS, MS_PER_DAY, MS_PER_MINUTE } from './time';

const siteAt = (latDeg: number, lonDeg: number): Site => ({ latDeg, lonDeg, elevM: 0 });
const MUNICH = siteAt(48, 11);
const minutesFrom = (iso: string, utcMs: number | null): number =>
  Math.abs(utcMs! - Date.parse(iso)) / MS_PER_MINUTE;
const anySite = fc
  .tuple(fc.integer({ min: -90, max: 90 }), fc.integer({ min: -180, max: 180 }))
  .map(([latDeg, lonDeg]) => siteAt(latDeg, lonDeg));
const anyMoment = fc.integer({ min: MIN_UTC_MS, max: MAX_UTC_MS });

test('a day can have no moonrise', () => {
  const riseOn = (day: number) => riseSetFrom('moon', MUNICH, Date.UTC(2026, 0, day)).riseUtcMs;
  expect(minutesFrom('2026-01-09T23:11Z', riseOn(9))).toBeLessThan(1);
  expect(riseOn(10)).toBeNull();
  expect(minutesFrom('2026-01-11T00:20Z', riseOn(11))).toBeLessThan(1);
});

test('the Sun transits at the almanac time in Graz', () => {
  const { transitUtcMs } = riseSetFrom('sun', siteAt(47.07, 15.44), Date.UTC(2021, 2, 27));
  expect(minutesFrom('2021-03-27T11:03:33Z', transitUtcMs)).toBeLessThan(0.05);
});

test('a pass of a few minutes between two hourly samples is found', () => {
  const { riseUtcMs, setUtcMs } = riseSetFrom('sun', siteAt(67.39, 7), Date.UTC(2026, 11, 21));
  const minutesUp = (setUtcMs! - riseUtcMs!) / MS_PER_MINUTE;
  expect(minutesUp).toBeGreaterThan(1);
  expect(minutesUp).toBeLessThan(30);
});

test('the night holds still over midnight and moves on at sunrise', () => {
  const sunAt = (iso: string) => riseSetIn(nightAt(Date.parse(iso), { ...MUNICH }), 'sun');
  const morning = sunAt('2027-08-02T08:00Z');
  expect(sunAt('2027-08-02T22:00Z')).toEqual(morning);
  expect(sunAt('2027-08-03T03:00Z')).toEqual(morning);
  expect(sunAt('2027-08-03T05:00Z').setUtcMs! - morning.setUtcMs!).toBeGreaterThan(
    0.99 * MS_PER_DAY,
  );
});

test('a June night in Scotland has no full darkness', () => {
  const { lightSpans } = nightAt(Date.UTC(2026, 5, 21, 23), siteAt(56, -3));
  expect(lightSpans.filter(({ from, to }) => from === 0 && to === 1)).toHaveLength(2);
});

test('anywhere, the night holds the moment, and a rise is where the Moon comes up', () => {
  fc.assert(
    fc.property(anyMoment, anySite, (utcMs, site) => {
      const night = nightAt(utcMs, site);
      expect(night.startUtcMs).toBeLessThanOrEqual(utcMs);
      expect(night.endUtcMs).toBeGreaterThan(utcMs);
      expect(altitudesDeg('moon', night.frames).every(Number.isFinite)).toBe(true);
      const { riseUtcMs } = riseSetIn(night, 'moon');
      if (riseUtcMs === null) return;
      expect(isUp('moon', skyFrameAt(riseUtcMs - 1000, site))).toBe(false);
      expect(isUp('moon', skyFrameAt(riseUtcMs + 1000, site))).toBe(true);
    }),
    { numRuns: 30 },
  );
});
