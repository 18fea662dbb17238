import type { AstroTime } from 'astronomy-engine';
import { Body, GeoVector, Illumination, KM_PER_AU, RotationAxis } from 'astronomy-engine';

import type { SkyFrame } from './frames';
import { Knots } from './knots';
import type { BodyId } from './locus';
import { refractEnu } from './refraction';
import { DAYS_PER_YEAR } from './time';
import type { Vec3 } from './vector';
import { addScaled, DEG_PER_RAD, dot, length, normalize, rotate, scale } from './vector';

export interface BodyState {
  /** Topocentric unit vector with light time and aberration, on J2000 axes. */
  apparentEqj: Vec3;
  airlessEnu: Vec3;
  apparentEnu: Vec3;
  distanceAu: number;
  radiusDeg: number;
  vmag: number;
  illuminatedFraction: number;
  /** Unit vector from the body. For the Sun itself it points at the observer. */
  toSunEqj: Vec3;
  northPoleEqj: Vec3;
}

/** Equatorial radii; the Moon's is its mean. */
export const RADIUS_KM: Record<BodyId, number> = {
  sun: 696_000,
  moon: 1737.4,
  mercury: 2440.5,
  venus: 6051.8,
  mars: 3396.2,
  jupiter: 71_492,
  saturn: 60_268,
  uranus: 25_559,
  neptune: 24_764,
};

const MOON_ARCSEC_PER_DAY = 47_435;

/**
 * Brown's lunar theory has a tidal acceleration of −22.4″/cy² where laser ranging gives −25.8, so
 * its Moon runs ahead, by 1.4° in −3000. The square term is half that difference; the other two
 * are tuned to DE431. Shifting the time moves the Moon along its orbit.
 */
export function lunarTheoryTime(time: AstroTime): AstroTime {
  const centuries = time.tt / (100 * DAYS_PER_YEAR);
  const arcsec = centuries * (1.3 + centuries * (-1.68 + centuries * 0.007));
  return time.AddDays(arcsec / MOON_ARCSEC_PER_DAY);
}

/** 0–2: apparent geocentric position in au. 3–5: north pole. 6: magnitude. */
const knotsOf = (body: Body, stepDays: number, phase: number): Knots =>
  new Knots(stepDays, phase, (time) => {
    const { x, y, z } = GeoVector(body, body === Body.Moon ? lunarTheoryTime(time) : time, true);
    const { north } = RotationAxis(body, time);
    return [x, y, z, north.x, north.y, north.z, Illumination(body, time).mag];
  });

/** Steps are tuned to keep interpolation within 1″, and phases so that no two knots coincide. */
const KNOTS: Record<BodyId, Knots> = {
  sun: knotsOf(Body.Sun, 3, 0.04),
  moon: knotsOf(Body.Moon, 1 / 3, 0.5),
  mercury: knotsOf(Body.Mercury, 2 / 3, 0.1),
  venus: knotsOf(Body.Venus, 2, 0.13),
  mars: knotsOf(Body.Mars, 3, 0.2),
  jupiter: knotsOf(Body.Jupiter, 6, 0.155),
  saturn: knotsOf(Body.Saturn, 6, 0.325),
  uranus: knotsOf(Body.Uranus, 6, 0.565),
  neptune: knotsOf(Body.Neptune, 6, 0.825),
};

/** The apparent place from the Earth's centre. */
export function geocentricEqjAu(id: BodyId, utcMs: number): Vec3 {
  const values = KNOTS[id].at(utcMs);
  return [values[0]!, values[1]!, values[2]!];
}

export const angularRadiusDeg = (radiusKm: number, distanceAu: number): number =>
  Math.asin(radiusKm / (distanceAu * KM_PER_AU)) * DEG_PER_RAD;

export function bodyAt(id: BodyId, frame: SkyFrame): BodyState {
  const geocentric = geocentricEqjAu(id, frame.utcMs);
  const topocentric = addScaled(geocentric, frame.observerEqjAu, -1);
  const distanceAu = length(topocentric);
  const apparentEqj = scale(topocentric, 1 / distanceAu);
  const airlessEnu = rotate(frame.enuFromEqj, apparentEqj);
  const toSunEqj =
    id === 'sun'
      ? scale(apparentEqj, -1)
      : normalize(addScaled(geocentricEqjAu('sun', frame.utcMs), geocentric, -1));
  const values = KNOTS[id].at(frame.utcMs);
  return {
    apparentEqj,
    airlessEnu,
    apparentEnu: frame.site ? refractEnu(airlessEnu) : airlessEnu,
    distanceAu,
    radiusDeg: angularRadiusDeg(RADIUS_KM[id], distanceAu),
    vmag: values[6]!,
    illuminatedFraction: (1 - dot(toSunEqj, apparentEqj)) / 2,
    toSunEqj,
    northPoleEqj: [values[3]!, values[4]!, values[5]!],
  };
}
