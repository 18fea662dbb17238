import { bodyAt } from './bodies';
import type { SkyFrame } from './frames';
import type { FixedLocus, Locus } from './locus';
import { refractEnu, unrefractEnu } from './refraction';
import type { AltAz, RaDec, Vec3 } from './vector';
import {
  addScaled,
  altAzFromEnu,
  eastNorthAt,
  normalize,
  RAD_PER_MAS,
  raDecFromVector,
  rotate,
  rotateBack,
  vectorFromRaDec,
} from './vector';

export interface Place {
  /** Astrometric: with proper motion or light time, without aberration. */
  j2000: RaDec;
  /** Apparent, on the true equator and equinox. */
  ofDate: RaDec;
  /** With refraction. Null when there is no site. */
  horizontal: AltAz | null;
  airless: AltAz | null;
}

/** Proper motion only, as a straight line in the tangent plane. */
export function movedEqj(locus: FixedLocus, yearsSinceJ2000: number): Vec3 {
  const atJ2000 = vectorFromRaDec(locus.raDeg, locus.decDeg);
  if (!locus.pmRaMasPerYr && !locus.pmDecMasPerYr) return atJ2000;
  const axes = eastNorthAt(locus.raDeg, locus.decDeg);
  const radPerRate = yearsSinceJ2000 * RAD_PER_MAS;
  const movedEast = addScaled(atJ2000, axes[0], (locus.pmRaMasPerYr ?? 0) * radPerRate);
  return normalize(addScaled(movedEast, axes[1], (locus.pmDecMasPerYr ?? 0) * radPerRate));
}

/** Aberration to first order, which is good to 0.002″. A sign of −1 removes it. */
function aberrated(frame: SkyFrame, eqj: Vec3, sign: 1 | -1): Vec3 {
  const velocity = frame.observerVelocityEqj;
  const x = eqj[0] + sign * velocity[0];
  const y = eqj[1] + sign * velocity[1];
  const z = eqj[2] + sign * velocity[2];
  const shrink = 1 / Math.sqrt(x * x + y * y + z * z);
  return [x * shrink, y * shrink, z * shrink];
}

/** Where a unit vector from `movedEqj` is seen. */
export function apparentEnuFromEqj(frame: SkyFrame, eqj: Vec3): Vec3 {
  const airlessEnu = rotate(frame.enuFromEqj, aberrated(frame, eqj, 1));
  return frame.site ? refractEnu(airlessEnu) : airlessEnu;
}

export function eqjFromApparentEnu(frame: SkyFrame, apparentEnu: Vec3): Vec3 {
  const airlessEnu = frame.site ? unrefractEnu(apparentEnu) : apparentEnu;
  return aberrated(frame, rotateBack(frame.enuFromEqj, airlessEnu), -1);
}

export const apparentEnuOf = (locus: Locus, frame: SkyFrame): Vec3 =>
  typeof locus === 'string'
    ? bodyAt(locus, frame).apparentEnu
    : apparentEnuFromEqj(frame, movedEqj(locus, frame.yearsSinceJ2000));

/** The place among the catalog's stars: with proper motion or light time, without aberration. */
export const astrometricEqjOf = (locus: Locus, frame: SkyFrame): Vec3 =>
  typeof locus === 'string'
    ? aberrated(frame, bodyAt(locus, frame).apparentEqj, -1)
    : movedEqj(locus, frame.yearsSinceJ2000);

export function placeOf(locus: Locus, frame: SkyFrame): Place {
  const astrometricEqj = astrometricEqjOf(locus, frame);
  const apparentEqj = aberrated(frame, astrometricEqj, 1);
  const airlessEnu = rotate(frame.enuFromEqj, apparentEqj);
  return {
    j2000: raDecFromVector(astrometricEqj),
    ofDate: raDecFromVector(rotate(frame.eqdFromEqj, apparentEqj)),
    horizontal: frame.site && altAzFromEnu(refractEnu(airlessEnu)),
    airless: frame.site && altAzFromEnu(airlessEnu),
  };
}
