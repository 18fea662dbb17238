import { coveredFraction } from '../discs';
import { skyFrameAt } from '../frames';
import { isUp, riseSetFrom } from '../rise-set';
import type { Site } from '../site';
import { MS_PER_HOUR } from '../time';
import { lowestBetween, zeroBetween } from '../time-search';
import type { EclipseDepth, EclipseDiscs } from './eclipse-discs';
import { depthOf, lunarDiscsAt, magnitudeOf, solarDiscsAt } from './eclipse-discs';
import type { Eclipse } from './eclipses';

export interface EclipseMoment {
  utcMs: number;
  depth: EclipseDepth;
  magnitude: number;
  /** The share of the disc's area behind the Moon, or in the umbra. */
  obscuration: number;
}

/** The contacts and `deepest` ignore the horizon. */
export interface LocalEclipse {
  beginUtcMs: number;
  endUtcMs: number;
  deepest: EclipseMoment;
  /** How long it is total or annular, or 0. */
  centralMs: number;
  /** The deepest moment with the body up. Null if it is down throughout. */
  best: EclipseMoment | null;
  upAtBegin: boolean;
  upAtEnd: boolean;
}

/** Longer than from the greatest eclipse to any site's deepest, and from there to a contact. */
const REACH_MS = 4 * MS_PER_HOUR;

/** Null when the Moon's shadow misses the site. */
export function localEclipse(eclipse: Eclipse, site: Site): LocalEclipse | null {
  const discsAt = (utcMs: number): EclipseDiscs =>
    eclipse.body === 'sun' ? solarDiscsAt(utcMs, site) : lunarDiscsAt(utcMs);
  const outerGapDeg = (utcMs: number): number => {
    const discs = discsAt(utcMs);
    return discs.apartDeg - discs.radiusDeg - discs.outerRadiusDeg;
  };
  const innerGapDeg = (utcMs: number): number => {
    const discs = discsAt(utcMs);
    return discs.apartDeg - Math.abs(discs.radiusDeg - discs.coverRadiusDeg);
  };
  const upAt = (utcMs: number): boolean => isUp(eclipse.body, skyFrameAt(utcMs, site));
  const momentAt = (utcMs: number): EclipseMoment => {
    const discs = discsAt(utcMs);
    const obscuration = coveredFraction(discs.radiusDeg, discs.coverRadiusDeg, discs.apartDeg);
    return { utcMs, depth: depthOf(discs), magnitude: magnitudeOf(discs), obscuration };
  };

  const maxMs = lowestBetween(
    (utcMs) => discsAt(utcMs).apartDeg,
    eclipse.utcMs - REACH_MS,
    eclipse.utcMs + REACH_MS,
  );
  if (outerGapDeg(maxMs) >= 0) return null;
  const beginUtcMs = zeroBetween(outerGapDeg, maxMs, maxMs - REACH_MS);
  const endUtcMs = zeroBetween(outerGapDeg, maxMs, maxMs + REACH_MS);
  const { riseUtcMs, setUtcMs } = riseSetFrom(
    eclipse.body,
    site,
    beginUtcMs,
    endUtcMs - beginUtcMs,
  );
  const [bestMs] = [upAt(maxMs) ? maxMs : null, riseUtcMs, setUtcMs]
    .filter((utcMs) => utcMs !== null)
    .sort((a, b) => outerGapDeg(a) - outerGapDeg(b));
  return {
    beginUtcMs,
    endUtcMs,
    deepest: momentAt(maxMs),
    centralMs:
      innerGapDeg(maxMs) < 0
        ? zeroBetween(innerGapDeg, maxMs, endUtcMs) - zeroBetween(innerGapDeg, maxMs, beginUtcMs)
        : 0,
    best: bestMs === undefined ? null : momentAt(bestMs),
    upAtBegin: upAt(beginUtcMs),
    upAtEnd: upAt(endUtcMs),
  };
}
