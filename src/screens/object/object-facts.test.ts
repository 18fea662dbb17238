import { skyFrameAt } from '@/astro/frames';
import type { Site } from '@/astro/site';
import { knownObject } from '@/catalog/objects';

import { factsOf, subtitleOf } from './object-facts';

const MUNICH: Site = { latDeg: 48, lonDeg: 11, elevM: 0 };
const SYDNEY: Site = { latDeg: -34, lonDeg: 151, elevM: 0 };
const AUGUST_NIGHT = Date.UTC(2027, 7, 2, 22, 5);

function sheetOf(id: string, site: Site | null = MUNICH, utcMs = AUGUST_NIGHT) {
  const { horizon, facts, coordinates } = factsOf(knownObject(id)!, skyFrameAt(utcMs, site));
  const entries = [...facts, ...coordinates].map(({ label, value }) => [label, value]);
  return { horizon, values: Object.fromEntries(entries) };
}

test('a galaxy has its catalog values', () => {
  const { values } = sheetOf('M31');
  expect(subtitleOf(knownObject('M31')!)).toBe('Andromeda Galaxy · Spiral galaxy');
  expect(values).toMatchObject({ Constellation: 'Andromeda', 'Also listed as': 'NGC 224' });
  expect(values['RA / Dec (J2000)']).toMatch(/^0?0h\s42m.*\n\+41°\s16′/);
  expect(values.Size).toContain('×');
});

test('Polaris stands as high as the latitude, and sets in the south', () => {
  const { horizon, values } = sheetOf('HIP11767');
  expect(horizon).toBe('above');
  expect(Math.abs(parseFloat(values.Altitude!) - MUNICH.latDeg)).toBeLessThan(0.7);
  expect(sheetOf('HIP11767', SYDNEY).horizon).toBe('below');
});

test('the place of date follows precession while the J2000 place stays', () => {
  const now = sheetOf('M42').values;
  const later = sheetOf('M42', MUNICH, Date.UTC(2500, 0, 1)).values;
  expect(later['RA / Dec (J2000)']).toBe(now['RA / Dec (J2000)']);
  expect(later['RA / Dec (of date)']).not.toBe(now['RA / Dec (of date)']);
});

test("a body's values follow the time", () => {
  expect(sheetOf('moon').values).toMatchObject({ Illuminated: '0%', Constellation: 'Cancer' });
  expect(sheetOf('moon', MUNICH, Date.UTC(2027, 7, 17, 7)).values.Illuminated).toBe('100%');
  expect(sheetOf('sun', MUNICH, Date.UTC(2027, 11, 10)).values.Constellation).toBe('Ophiuchus');
});

test('without a location there is no altitude or azimuth', () => {
  const { horizon, values } = sheetOf('Ori', null);
  expect(horizon).toBeNull();
  expect(Object.keys(values)).toEqual(['RA / Dec (J2000)', 'RA / Dec (of date)']);
});

test('a right ascension just short of a turn reads 0°, not 360°', () => {
  const object = { ...knownObject('M31')!, locus: { raDeg: 359.99999, decDeg: 10 } };
  const { coordinates } = factsOf(object, skyFrameAt(AUGUST_NIGHT, null), 'decimal');
  expect(coordinates[0]!.value).toBe('0.0000°\n10.0000°');
});
