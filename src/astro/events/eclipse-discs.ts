import { bodyAt } from '../bodies';
import { skyFrameAt } from '../frames';
import { earthShadowAt } from '../moon';
import type { Site } from '../site';
import { separationDeg } from '../vector';

/** An eclipsed disc and what covers it: the Moon, or the Earth's umbra. */
export interface EclipseDiscs {
  radiusDeg: number;
  coverRadiusDeg: number;
  /** Of the penumbra in a lunar eclipse; otherwise the cover's. */
  outerRadiusDeg: number;
  apartDeg: number;
}

export type EclipseDepth = 'total' | 'annular' | 'partial' | 'penumbral';

export function solarDiscsAt(utcMs: number, site: Site): EclipseDiscs {
  const frame = skyFrameAt(utcMs, site);
  const sun = bodyAt('sun', frame);
  const moon = bodyAt('moon', frame);
  return {
    radiusDeg: sun.radiusDeg,
    coverRadiusDeg: moon.radiusDeg,
    outerRadiusDeg: moon.radiusDeg,
    apartDeg: separationDeg(sun.apparentEqj, moon.apparentEqj),
  };
}

export function lunarDiscsAt(utcMs: number): EclipseDiscs {
  const frame = skyFrameAt(utcMs, null);
  const moon = bodyAt('moon', frame);
  const shadow = earthShadowAt(frame);
  return {
    radiusDeg: moon.radiusDeg,
    coverRadiusDeg: shadow.umbraRadiusDeg,
    outerRadiusDeg: shadow.penumbraRadiusDeg,
    apartDeg: separationDeg(moon.apparentEqj, shadow.centerEqj),
  };
}

/** For discs that have made outer contact. */
export function depthOf({ radiusDeg, coverRadiusDeg, apartDeg }: EclipseDiscs): EclipseDepth {
  if (apartDeg <= coverRadiusDeg - radiusDeg) return 'total';
  if (apartDeg <= radiusDeg - coverRadiusDeg) return 'annular';
  return apartDeg < radiusDeg + coverRadiusDeg ? 'partial' : 'penumbral';
}

/** How far the cover reaches across the disc, in diameters; the penumbra if nothing else does. */
export function magnitudeOf(discs: EclipseDiscs): number {
  const coverDeg = depthOf(discs) === 'penumbral' ? discs.outerRadiusDeg : discs.coverRadiusDeg;
  return (discs.radiusDeg + coverDeg - discs.apartDeg) / (2 * discs.radiusDeg);
}
