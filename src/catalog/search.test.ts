import * as fc from 'fast-check';

import { skyFrameAt } from '@/astro/frames';
import { isUp } from '@/astro/rise-set';

import { bestToSee, nightfallAfter } from './best-now';
import { CONSTELLATIONS } from './constellations';
import { MESSIER_OBJECTS } from './messier';
import { namedStars } from './named-stars';
import { searchByName } from './search';
import { starIdIn } from './search-text';

const firstId = (query: string) => starIdIn(query) ?? searchByName(query, 1)[0]?.id;

test.each([
  ['Leo', 'Leo'],
  ['M1', 'M1'],
  ['m 31', 'M31'],
  ['M031', 'M31'],
  ['Messier 31', 'M31'],
  ['NGC224', 'M31'],
  ['andromeda', 'And'],
  ['andromeda gal', 'M31'],
  ['bootes', 'Boo'],
  ['alpha cma', 'HIP32349'],
  ['α CMa', 'HIP32349'],
  ['Alpha Canis Majoris', 'HIP32349'],
  ['alpha centauri', 'HIP71683'],
  ['eta uma', 'HIP67301'],
  ['tau ceti', 'HIP8102'],
  ['51 Pegasi', 'HIP113357'],
  ['hip 32349', 'HIP32349'],
  ['TYC 5949 2777 1', 'TYC5949-2777-1'],
  ['tyc5949-02777', 'TYC5949-2777-1'],
  ['ＨＩＰ ３２３４９', 'HIP32349'],
  ['north star', 'HIP11767'],
  ['big dipper', 'UMa'],
  [' the Moon ', 'moon'],
  ['perseids', 'perseids'],
  ['jup', 'jupiter'],
])('"%s" finds %s first', (query, id) => expect(firstId(query)).toBe(id));

test('every proper name and id comes first when typed in full', () => {
  const objects = [
    ...MESSIER_OBJECTS,
    ...CONSTELLATIONS,
    ...namedStars().filter((star) => star.properName),
  ];
  const buried = objects.filter(({ name }) => searchByName(name, 1)[0]?.name !== name);
  expect(buried.map(({ name }) => name)).toEqual([]);
});

test('a type lists its objects', () => {
  expect(searchByName('globular', 200)).toEqual(
    expect.arrayContaining(MESSIER_OBJECTS.filter(({ type }) => type === 'globular')),
  );
});

test.each(['M111', 'zzzz', '', '(*', '|'])('"%s" finds nothing', (query) =>
  expect(firstId(query)).toBeUndefined(),
);

test('any text gives a list without repeats', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 4 }), (query) => {
      const found = searchByName(query, 20);
      expect(new Set(found).size).toBe(found.length);
    }),
  );
});

describe('best to see', () => {
  const frameAt = (hour: number) =>
    skyFrameAt(Date.UTC(2027, 0, 6, hour), { latDeg: 48, lonDeg: 11, elevM: 0 });
  const idsAt = (hour: number, limitMag: number) =>
    bestToSee(frameAt(hour), limitMag).map(({ id }) => id);

  test('a winter night has its showpieces, all of them up', () => {
    expect(idsAt(22, 6.5)).toEqual(expect.arrayContaining(['jupiter', 'M45', 'M42', 'HIP32349']));
    expect(bestToSee(frameAt(22), 6.5).every(({ locus }) => isUp(locus, frameAt(22)))).toBe(true);
  });

  test('nightfall is offered by day only, and not under the midnight Sun', () => {
    // The Sun reaches −12° there at about 16:54 UTC.
    const nightfall = nightfallAfter(frameAt(10))!;
    expect(nightfall.utcMs).toBeGreaterThan(Date.UTC(2027, 0, 6, 16, 45));
    expect(nightfall.utcMs).toBeLessThan(Date.UTC(2027, 0, 6, 17, 30));
    expect([22, 6].map((hour) => nightfallAfter(frameAt(hour)))).toEqual([null, null]);
    const tromso = { latDeg: 69.65, lonDeg: 18.96, elevM: 0 };
    expect(nightfallAfter(skyFrameAt(Date.UTC(2026, 5, 21, 12), tromso))).toBeNull();
  });

  test('a full Moon leaves out faint objects', () => {
    const ids = idsAt(16 * 24 + 22, 6.5);
    expect(ids).toEqual(expect.arrayContaining(['moon', 'M45']));
    expect(ids).not.toContain('M42');
  });

  test('a city sky leaves out faint objects', () => expect(idsAt(22, 4)).not.toContain('M42'));

  test('by day there is no Sun and no star', () => expect(idsAt(10, 6.5)).toEqual(['venus']));
});
