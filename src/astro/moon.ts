import { Body, RotationAxis } from 'astronomy-engine';

import { angularRadiusDeg, geocentricEqjAu, RADIUS_KM } from './bodies';
import type { SkyFrame } from './frames';
import { EARTH_RADIUS_KM } from './frames';
import { Knots } from './knots';
import type { Mat3, Vec3 } from './vector';
import { addScaled, cross, eastNorthAt, length, normalize, RAD_PER_DEG, scale } from './vector';

interface EarthShadow {
  /** Where the shadow's axis is seen at the Moon's distance; compare with `apparentEqj`. */
  centerEqj: Vec3;
  umbraRadiusDeg: number;
  penumbraRadiusDeg: number;
}

/** 0–2: toward longitude 0. 3–5: north pole. The IAU counts the spin from the equator's node. */
const axesKnots = new Knots(1, 0.3, (time) => {
  const { ra, dec, spin, north } = RotationAxis(Body.Moon, time);
  const [node, pastNode] = eastNorthAt(ra * 15, dec);
  const angle = spin * RAD_PER_DEG;
  const meridian = addScaled(scale(node, Math.cos(angle)), pastNode, Math.sin(angle));
  return [...meridian, north.x, north.y, north.z];
});

/** Selenographic axes: x to longitude 0, y to 90° east, z to the north pole. */
export function moonFixedFromEqj(frame: SkyFrame): Mat3 {
  const axes = axesKnots.at(frame.utcMs);
  const north = normalize([axes[3]!, axes[4]!, axes[5]!]);
  const east = normalize(cross(north, [axes[0]!, axes[1]!, axes[2]!]));
  return [cross(east, north), east, north];
}

/** Danjon's rule: the air widens the Earth by 1/85, and its flattening narrows it by 1/594. */
const SHADOWING_RADIUS_KM = EARTH_RADIUS_KM * 1.01;

export function earthShadowAt(frame: SkyFrame): EarthShadow {
  const sun = geocentricEqjAu('sun', frame.utcMs);
  const sunAu = length(sun);
  const moonAu = length(geocentricEqjAu('moon', frame.utcMs));
  const center = addScaled(scale(sun, -moonAu / sunAu), frame.observerEqjAu, -1);
  const parallaxesDeg =
    angularRadiusDeg(SHADOWING_RADIUS_KM, moonAu) + angularRadiusDeg(EARTH_RADIUS_KM, sunAu);
  const sunRadiusDeg = angularRadiusDeg(RADIUS_KM.sun, sunAu);
  const nearness = moonAu / length(center);
  return {
    centerEqj: normalize(center),
    umbraRadiusDeg: (parallaxesDeg - sunRadiusDeg) * nearness,
    penumbraRadiusDeg: (parallaxesDeg + sunRadiusDeg) * nearness,
  };
}
