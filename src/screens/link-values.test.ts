import * as fc from 'fast-check';

import { settingsSchema } from '@/services/records';

import { parseLink } from './link-values';

test('reads every value of a link', () => {
  const query =
    'lat=0&lon=-11.5&time=2027-08-02T22:05:00Z&limit=4&night=1&atmosphere=0&twinkle=0' +
    '&lines=1&names=0&ar=1&az=180&alt=-5&fov=82&target=M31&other=x#top';
  expect(parseLink(`scheme://?${query}`)).toEqual({
    site: { latDeg: 0, lonDeg: -11.5, elevM: 0 },
    utcMs: Date.UTC(2027, 7, 2, 22, 5),
    settings: {
      limitMag: 4,
      nightMode: true,
      atmosphere: false,
      twinkle: false,
      lines: true,
      names: false,
      ar: true,
    },
    view: { azDeg: 180, altDeg: -5, fovDeg: 82 },
    targetId: 'M31',
    faults: [],
  });
});

test.each([
  ['lat=91&lon=11', /lat=91.*between −90° and 90°/],
  ['lat=&lon=11', /lat=.*Enter a number/],
  ['lon=11', /needs “lat”/],
  ['time=2027-02-30T00:00:00Z', /time=/],
  ['time=3500-01-01T00:00:00Z', /time=/],
  ['limit=12', /between 3 and 8/],
  ['night=yes', /0 or 1/],
  ['fov=0', /between 1° and 120°/],
  ['az=%', /az=%/],
])('ignores %s, says why and keeps the rest', (query, fault) => {
  expect(parseLink(`/?${query}&lines=0`)).toEqual({
    settings: { lines: false },
    view: {},
    faults: [expect.stringMatching(fault)],
  });
});

test('no query yields an invalid setting or angle', () => {
  const names = fc.constantFrom('lat', 'lon', 'time', 'limit', 'night', 'az', 'alt', 'fov');
  const values = fc.oneof(fc.string(), fc.double().map(String));
  fc.assert(
    fc.property(fc.array(fc.tuple(names, values)), (pairs) => {
      const { settings, view } = parseLink(`/?${pairs.map((pair) => pair.join('=')).join('&')}`);
      return (
        settingsSchema.safeParse(settings).success && Object.values(view).every(Number.isFinite)
      );
    }),
  );
});
