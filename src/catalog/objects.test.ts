import { BODY_IDS } from '@/astro/locus';

import { CONSTELLATIONS } from './constellations';
import { MESSIER_OBJECTS } from './messier';
import { namedStars } from './named-stars';
import { knownObject, starNumberIn } from './objects';

test('every object is found by its own id', () => {
  for (const object of [...MESSIER_OBJECTS, ...CONSTELLATIONS, ...namedStars()]) {
    expect(knownObject(object.id)).toEqual(object);
  }
  for (const id of BODY_IDS) expect(knownObject(id)?.locus).toBe(id);
});

test.each([
  ['m 31', 'M31'],
  ['JUPITER', 'jupiter'],
  ['cma', 'CMa'],
  [' hip 32349 ', 'HIP32349'],
])('"%s" is read as %s', (typed, id) => {
  expect(knownObject(typed)?.id).toBe(id);
});

test.each(['', 'M0', 'M111', 'pluto', 'HIP', 'HIP0', 'constructor'])('"%s" is no object', (id) => {
  expect(knownObject(id)).toBeNull();
});

test('a Tycho id needs all three numbers', () => {
  expect(starNumberIn('tyc 5949-2777-1')).toEqual({ tyc: [5949, 2777, 1] });
  expect(starNumberIn('TYC5949-2777')).toBeNull();
});
