import { Body, HelioVector, RotateVector, Rotation_EQJ_ECL } from 'astronomy-engine';

import { bodyAt } from '../bodies';
import { skyFrameAt } from '../frames';
import { altitudeDeg } from '../night';
import type { Site } from '../site';
import { astroTimeAt, DAYS_PER_YEAR, MS_PER_DAY, MS_PER_HOUR } from '../time';
import { altAzFromEnu, DEG_PER_RAD, shortestTurnDeg, wrapDeg } from '../vector';
import { type Shower, SHOWERS } from './showers';

export interface ShowerPeak {
  shower: Shower;
  utcMs: number;
}

export interface ShowerWatch {
  utcMs: number;
  sunAltDeg: number;
  radiantAltDeg: number;
}

const SUN_DEG_PER_DAY = 360 / DAYS_PER_YEAR;
const FULL_DARK_SUN_ALT_DEG = -18;

/** Streams are fixed among the stars, so the longitude is J2000's and not of date. */
function sunLongitudeDeg(utcMs: number): number {
  const earth = RotateVector(Rotation_EQJ_ECL(), HelioVector(Body.Earth, astroTimeAt(utcMs)));
  return Math.atan2(-earth.y, -earth.x) * DEG_PER_RAD;
}

const daysToPeak = (shower: Shower, longitudeDeg: number): number =>
  shortestTurnDeg(shower.peakLongitudeDeg - longitudeDeg) / SUN_DEG_PER_DAY;

export function activeShowers(utcMs: number): Shower[] {
  const longitudeDeg = sunLongitudeDeg(utcMs);
  return SHOWERS.filter((shower) => {
    const days = daysToPeak(shower, longitudeDeg);
    return days <= shower.activeDaysBefore && -days <= shower.activeDaysAfter;
  });
}

/** For spans of under half a year. */
export function showerPeaksBetween(startUtcMs: number, endUtcMs: number): ShowerPeak[] {
  const startDeg = sunLongitudeDeg(startUtcMs);
  const spanDeg = wrapDeg(sunLongitudeDeg(endUtcMs) - startDeg);
  return SHOWERS.filter((shower) => wrapDeg(shower.peakLongitudeDeg - startDeg) < spanDeg).map(
    (shower) => {
      let utcMs = startUtcMs;
      for (let round = 0; round < 4; round++) {
        utcMs += daysToPeak(shower, sunLongitudeDeg(utcMs)) * MS_PER_DAY;
      }
      return { shower, utcMs: Math.round(utcMs) };
    },
  );
}

/** In the night nearest the peak: the darkest half hour, and of equals the highest radiant. */
export function bestWatch({ shower, utcMs: peakUtcMs }: ShowerPeak, site: Site): ShowerWatch {
  const aheadMs = Math.round(site.lonDeg / 15) * MS_PER_HOUR;
  const midnightMs = Math.round((peakUtcMs + aheadMs) / MS_PER_DAY) * MS_PER_DAY - aheadMs;
  const watches = Array.from({ length: 33 }, (_, index): ShowerWatch => {
    const frame = skyFrameAt(midnightMs + (index / 2 - 8) * MS_PER_HOUR, site);
    return {
      utcMs: frame.utcMs,
      sunAltDeg: altAzFromEnu(bodyAt('sun', frame).airlessEnu).altDeg,
      radiantAltDeg: altitudeDeg(shower.radiant, frame),
    };
  });
  const light = (watch: ShowerWatch): number => Math.max(watch.sunAltDeg, FULL_DARK_SUN_ALT_DEG);
  return watches.sort((a, b) => light(a) - light(b) || b.radiantAltDeg - a.radiantAltDeg)[0]!;
}
