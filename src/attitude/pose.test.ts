import { altAzFromEnu, RAD_PER_DEG, separationDeg } from '@/astro/vector';

import { aimedAt } from '../../test/simulated-phone';
import { viewFromEnuOf } from './pose';
import { multiply, turnBy } from './quaternion';

const AIM = { azDeg: 120, altDeg: 40 };
const UNALIGNED = { azDeg: 0, altDeg: 0 };

test('facing north, the screen has east on its right and the zenith on top', () => {
  const view = viewFromEnuOf(aimedAt({ azDeg: 0, altDeg: 0 }), 0, UNALIGNED);
  expect(view.flat()).toEqual([1, 0, 0, 0, 0, 1, 0, 1, 0].map((n) => expect.closeTo(n, 9)));
});

test.each([0, 90, 180, 270])('screen rotation %d keeps the centre and a level horizon', (deg) => {
  const turned = multiply(aimedAt(AIM), turnBy([0, 0, deg * RAD_PER_DEG]));
  const [right, up, forward] = viewFromEnuOf(turned, deg, { azDeg: 7, altDeg: -3 });
  expect(altAzFromEnu(forward)).toEqual({ azDeg: expect.closeTo(127), altDeg: expect.closeTo(37) });
  expect(right[2]).toBeCloseTo(0, 9);
  expect(up[2]).toBeGreaterThan(0);
});

test('an altitude offset makes no jump at the zenith', () => {
  const viewAt = (altDeg: number) =>
    viewFromEnuOf(aimedAt({ azDeg: 70, altDeg }), 0, { azDeg: 20, altDeg: 5 });
  for (let altDeg = -10; altDeg < 100; altDeg++) {
    expect(separationDeg(viewAt(altDeg)[1], viewAt(altDeg + 1)[1])).toBeLessThan(2);
  }
});
