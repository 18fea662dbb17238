import { Constellation } from 'astronomy-engine';

import type { Vec3 } from './vector';
import { raDecFromVector } from './vector';

/** The IAU abbreviation, such as "Ori", of the constellation that holds a direction. */
export function constellationAbbrAt(eqj: Vec3): string {
  const { raDeg, decDeg } = raDecFromVector(eqj);
  return Constellation(raDeg / 15, decDeg).symbol;
}
