import * as fc from 'fast-check';

import { MAX_UTC_MS, MIN_UTC_MS } from '@/astro/time';
import { vectorFromRaDec } from '@/astro/vector';

/** Evenly spread; `fc.double` draws mostly values near zero. */
export const anyBetween = (low: number, high: number): fc.Arbitrary<number> =>
  fc.integer({ min: 0, max: 1e9 }).map((step) => low + ((high - low) * step) / 1e9);

export const anyUtcMs = fc.integer({ min: MIN_UTC_MS, max: MAX_UTC_MS });

export const anySite = fc.record({
  latDeg: anyBetween(-90, 90),
  lonDeg: anyBetween(-180, 180),
  elevM: anyBetween(-400, 6000),
});

export const anyDirection = fc
  .tuple(anyBetween(0, 360), anyBetween(-90, 90))
  .map(([raDeg, decDeg]) => vectorFromRaDec(raDeg, decDeg));
