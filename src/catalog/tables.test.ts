import { constellationAbbrAt } from '@/astro/constellation-at';
import type { RaDec, Vec3 } from '@/astro/vector';
import { addScaled, cross, normalize, separationDeg, vectorFromRaDec } from '@/astro/vector';

import { boundaryOf, CONSTELLATIONS } from './constellations';
import { MESSIER_OBJECTS } from './messier';
import { listedStar, namedStars } from './named-stars';

const eqjOf = ({ raDeg, decDeg }: RaDec): Vec3 => vectorFromRaDec(raDeg, decDeg);

describe('Messier objects', () => {
  test('run from M1 to M110', () => {
    const ids = Array.from({ length: 110 }, (_, index) => `M${index + 1}`);
    expect(MESSIER_OBJECTS.map(({ id }) => id)).toEqual(ids);
  });

  test.each(MESSIER_OBJECTS)('$id lies in its constellation and has a shape', (object) => {
    expect(constellationAbbrAt(eqjOf(object.locus))).toBe(object.constellationAbbr);
    expect(object.minorArcmin).toBeGreaterThan(0);
    expect(object.majorArcmin).toBeGreaterThanOrEqual(object.minorArcmin);
    expect(object.positionAngleDeg !== null).toBe(object.type === 'galaxy');
  });
});

describe('named stars', () => {
  test('come brightest first, each with its own proper name', () => {
    const stars = namedStars();
    const names = stars.flatMap(({ properName }) => properName ?? []);
    const magnitudes = stars.map(({ vmag }) => vmag);
    expect(names.slice(0, 3)).toEqual(['Sirius', 'Canopus', 'Arcturus']);
    expect(new Set(names).size).toBe(names.length);
    expect(magnitudes).toEqual([...magnitudes].sort((a, b) => a - b));
  });

  test('have well-formed Bayer letters', () => {
    const letters = namedStars().flatMap(({ bayer }) => bayer ?? []);
    expect(letters.filter((letter) => !/^\p{L}[¹²³⁴-⁹]?$/u.test(letter))).toEqual([]);
  });

  test.each([
    [32349, 'Sirius', 'α CMa'],
    [71683, 'Rigil Kentaurus', 'α¹ Cen'],
    [113963, 'Markab', 'α Peg'],
    [110991, 'δ Cep', 'HIP 110991'],
    [87937, "Barnard's Star", 'HIP 87937'],
  ])('HIP %i is %s, also %s', (hip, name, otherName) => {
    expect(listedStar(hip)).toMatchObject({ name, otherName });
  });
});

describe('constellations', () => {
  test('are the 88 of the IAU', () => {
    expect(new Set(CONSTELLATIONS.map(({ id }) => id)).size).toBe(88);
    expect(boundaryOf('Ser')).toHaveLength(2);
  });

  test.each(CONSTELLATIONS)('$name has its labels inside it, and a figure', (constellation) => {
    const { id, labelPlaces, lines } = constellation;
    for (const place of labelPlaces) expect(constellationAbbrAt(eqjOf(place))).toBe(id);
    expect(lines.length).toBeGreaterThan(0);
    for (const [from, to] of lines) {
      expect(separationDeg(eqjOf(from.locus), eqjOf(to.locus))).toBeLessThan(30);
    }
  });

  test.each(CONSTELLATIONS)('the boundary of $name is within 1′ of its true edge', ({ id }) => {
    const asideRad = Math.PI / 180 / 60;
    expect(boundaryOf(id).length).toBeGreaterThan(0);
    for (const loop of boundaryOf(id)) {
      expect(loop.at(-1)).toEqual(loop[0]);
      loop.slice(1).forEach((to, index) => {
        const from = loop[index]!;
        expect(separationDeg(from, to)).toBeLessThan(1.501);
        const middle = normalize(addScaled(from, to, 1));
        const across = normalize(cross(from, to));
        const sides = [asideRad, -asideRad].map((step) =>
          constellationAbbrAt(addScaled(middle, across, step)),
        );
        expect(sides.filter((abbr) => abbr === id)).toHaveLength(1);
      });
    }
  });
});
