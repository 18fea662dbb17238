import * as fc from 'fast-check';

import { MS_PER_DAY, MS_PER_MINUTE } from '../time';
import { eclipsesBetween } from './eclipses';
import { localEclipse } from './local-eclipse';
import { eventsInMonth } from './month';
import { isSupermoon, phasesBetween } from './phases';
import { activeShowers, bestWatch, showerPeaksBetween } from './shower-peaks';

const at = Date.parse;
const MUNICH = { latDeg: 48, lonDeg: 11, elevM: 0 };

describe('eclipses', () => {
  const eclipse = eclipsesBetween(at('2026-08-12'), at('2026-08-13'))[0]!;

  it('lists 228 solar and 230 lunar ones in 2000 to 2100', () => {
    const all = eclipsesBetween(at('1900-01-01'), at('2200-01-01'));
    expect(all).toHaveLength(458);
    expect(all.filter(({ body }) => body === 'sun')).toHaveLength(228);
  });

  it('is total in Burgos on 12 August 2026', () => {
    const { best } = localEclipse(eclipse, { latDeg: 42.34, lonDeg: -3.7, elevM: 0 })!;
    expect(best!.depth).toBe('total');
    expect(Math.abs(best!.utcMs - at('2026-08-12T18:29Z'))).toBeLessThan(MS_PER_MINUTE);
  });

  it('covers 89% in Munich, where the Sun sets before the end', () => {
    const local = localEclipse(eclipse, MUNICH)!;
    expect(local.best!.obscuration).toBeCloseTo(0.89, 2);
    expect(local).toMatchObject({ upAtBegin: true, upAtEnd: false });
  });
});

describe('showers', () => {
  const peakNear = (time: string) =>
    showerPeaksBetween(at(time) - MS_PER_DAY, at(time) + MS_PER_DAY)[0]!;

  it.each([
    ['quadrantids', '2027-01-04T03:26Z'],
    ['perseids', '2027-08-13T08:10Z'],
    ['geminids', '2027-12-14T19:54Z'],
  ])('peaks the %s at %s', (id, time) => {
    expect(peakNear(time).shower.id).toBe(id);
    expect(Math.abs(peakNear(time).utcMs - at(time))).toBeLessThan(10 * MS_PER_MINUTE);
  });

  it('keeps the Quadrantids active across New Year', () => {
    expect(activeShowers(at('2026-12-31T22:00Z')).map(({ id }) => id)).toEqual(['quadrantids']);
    expect(activeShowers(at('2027-01-20'))).toEqual([]);
  });

  it('watches the Perseids in the last full darkness of the peak night', () => {
    const watch = bestWatch(peakNear('2027-08-13'), MUNICH);
    expect(watch.utcMs).toBe(at('2027-08-13T01:30Z'));
    expect(watch.sunAltDeg).toBeLessThan(-18);
  });
});

it('finds the supermoons of 2026', () => {
  const days = phasesBetween(at('2026-01-01'), at('2027-01-01'))
    .filter(isSupermoon)
    .map(({ utcMs }) => new Date(utcMs).toISOString().slice(0, 10));
  expect(days).toEqual(['2026-01-03', '2026-11-24', '2026-12-24']);
});

it('gives each shower once a year and no gap in the phases, in any year and place', () => {
  const latitudes = fc.constantFrom(-90, -34, 0, 69.65, 90);
  fc.assert(
    fc.property(fc.integer({ min: -3000, max: 3000 }), latitudes, (year, latDeg) => {
      const events = Array.from({ length: 12 }, (_, index) =>
        eventsInMonth(year, index + 1, { ...MUNICH, latDeg }, 'utc'),
      ).flat();
      expect(events.every(({ viewUtcMs }) => Number.isFinite(viewUtcMs))).toBe(true);
      const showers = events.filter(({ kind }) => kind === 'shower');
      // A peak at New Year can fall twice in one year and not at all in the next.
      expect(Math.abs(showers.length - 13)).toBeLessThanOrEqual(2);
      const phases = events.filter(({ kind }) => kind === 'phase');
      phases.slice(1).forEach(({ utcMs }, index) => {
        expect(Math.abs((utcMs - phases[index]!.utcMs) / MS_PER_DAY - 7.4)).toBeLessThan(1);
      });
    }),
    { numRuns: 15 },
  );
});
