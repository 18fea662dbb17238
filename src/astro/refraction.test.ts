import * as fc from 'fast-check';

import { anyBetween } from '../../test/arbitraries';
import { refractEnu, refractionDeg, unrefractEnu } from './refraction';
import { enuFromAltAz, length, separationDeg } from './vector';

const anyAltDeg = fc.oneof(anyBetween(-90, 90), anyBetween(-6, 3), fc.constantFrom(-90, 90));

it.each([
  [-0.575, 34.5],
  [0, 29],
  [10, 5.4],
  [45, 1],
  [90, 0],
  [-5, 0],
])('lifts altitude %d° by %d′', (altDeg, arcmin) => {
  expect(Math.abs(refractionDeg(altDeg) * 60 - arcmin)).toBeLessThan(0.1);
});

it('never jumps or swaps two altitudes', () => {
  const stepDeg = 0.005;
  let steepest = 0;
  for (let altDeg = -90; altDeg < 90 - stepDeg; altDeg += stepDeg) {
    const slope = (refractionDeg(altDeg + stepDeg) - refractionDeg(altDeg)) / stepDeg;
    steepest = Math.max(steepest, Math.abs(slope));
  }
  expect(steepest).toBeLessThan(0.4);
});

it('refracts a vector as the formula does, and undoes it', () => {
  fc.assert(
    fc.property(anyAltDeg, anyBetween(0, 360), (altDeg, azDeg) => {
      const airless = enuFromAltAz(altDeg, azDeg);
      const apparent = refractEnu(airless);
      const expected = enuFromAltAz(altDeg + refractionDeg(altDeg), azDeg);
      expect(separationDeg(apparent, expected) * 3600).toBeLessThan(0.5);
      expect(separationDeg(unrefractEnu(apparent), airless) * 3600).toBeLessThan(0.01);
      expect(length(unrefractEnu(apparent))).toBeCloseTo(1, 9);
    }),
    { numRuns: 1000 },
  );
});
