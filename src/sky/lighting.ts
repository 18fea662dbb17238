import type { BodyState } from '@/astro/bodies';
import { coveredFraction } from '@/astro/discs';
import type { SkyFrame } from '@/astro/frames';
import { earthShadowAt } from '@/astro/moon';
import { DEG_PER_RAD, separationDeg } from '@/astro/vector';

import { ramp } from './ramp';

/** How much light is in the air, each from 0 to 1. The curves are tuned by eye. */
export interface Lighting {
  day: number;
  twilight: number;
  /** The warm band along the horizon on the Sun's side. */
  afterglow: number;
  totality: number;
  moonlight: number;
  cityGlow: number;
  /** Magnitudes that Sun and Moon take from the limit. */
  lostMag: number;
  /** What is left of the Milky Way and of nebulae. */
  darkness: number;
}

export const AIRLESS: Lighting = {
  day: 0,
  twilight: 0,
  afterglow: 0,
  totality: 0,
  moonlight: 0,
  cityGlow: 0,
  lostMag: 0,
  darkness: 1,
};

export function lightingOf(
  frame: SkyFrame,
  sun: BodyState,
  moon: BodyState,
  nakedEyeLimitMag: number,
): Lighting {
  const sunAltDeg = Math.asin(sun.airlessEnu[2]) * DEG_PER_RAD;
  const covered = coveredFraction(
    sun.radiusDeg,
    moon.radiusDeg,
    separationDeg(sun.apparentEqj, moon.apparentEqj),
  );
  const sunlight = Math.max(0, 1 - covered) ** 0.3;
  const day = ramp(sunAltDeg, -7, 9) * sunlight;
  const twilight = ramp(sunAltDeg, -18, -2) ** 2 * (0.45 + 0.55 * sunlight);
  let moonlight = moon.illuminatedFraction ** 2 * ramp(moon.airlessEnu[2], -0.05, 0.35);
  if (moon.illuminatedFraction > 0.99) {
    const shadow = earthShadowAt(frame);
    moonlight *=
      1 -
      coveredFraction(
        moon.radiusDeg,
        shadow.umbraRadiusDeg,
        separationDeg(moon.apparentEqj, shadow.centerEqj),
      );
  }
  const lostMag = Math.max(1.2 * moonlight, 2.6 * Math.sqrt(twilight) + 1.2 * day);
  return {
    day,
    twilight,
    afterglow: ramp(sunAltDeg, -14, -1) * ramp(sunAltDeg, 12, 0) * sunlight,
    totality: ramp(covered, 0.97, 1) * ramp(sunAltDeg, -3, 3),
    moonlight,
    cityGlow: ramp(nakedEyeLimitMag, 6.5, 3),
    lostMag,
    darkness: ramp(lostMag, 1.9, 0),
  };
}
