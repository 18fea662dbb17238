import {
  EclipticGeoMoon,
  KM_PER_AU,
  NextLunarApsis,
  SearchLunarApsis,
  SunPosition,
} from 'astronomy-engine';

import { lunarTheoryTime } from '../bodies';
import { astroTimeAt, MS_PER_DAY } from '../time';
import { shortestTurnDeg } from '../vector';

const PHASE_NAMES = ['new', 'first_quarter', 'full', 'last_quarter'] as const;

export type PhaseName = (typeof PHASE_NAMES)[number];

export interface Phase {
  name: PhaseName;
  utcMs: number;
  /** Centre to centre. */
  distanceKm: number;
}

const MEAN_NEW_MOON_MS = Date.UTC(2000, 0, 6, 14, 20);
const MS_PER_QUARTER = (29.530588861 * MS_PER_DAY) / 4;
/** The most that a true phase strays from the mean one, in any year of the app's range. */
const STRAY_MS = 1.5 * MS_PER_DAY;

/** Secant search for the moment when the Moon's longitude is `quarter` × 90° past the Sun's. */
function phaseOf(quarter: number): Phase {
  let utcMs = MEAN_NEW_MOON_MS + quarter * MS_PER_QUARTER;
  let stepMs = MS_PER_QUARTER;
  let lastShortDeg: number | null = null;
  let distanceKm = 0;
  while (Math.abs(stepMs) > 10_000) {
    const time = astroTimeAt(utcMs);
    const moon = EclipticGeoMoon(lunarTheoryTime(time));
    const shortDeg = shortestTurnDeg(quarter * 90 - moon.lon + SunPosition(time).elon);
    stepMs *= shortDeg / (lastShortDeg === null ? 90 : lastShortDeg - shortDeg);
    utcMs += stepMs;
    lastShortDeg = shortDeg;
    distanceKm = moon.dist * KM_PER_AU;
  }
  return { name: PHASE_NAMES[((quarter % 4) + 4) % 4]!, utcMs: Math.round(utcMs), distanceKm };
}

export function phasesBetween(startUtcMs: number, endUtcMs: number): Phase[] {
  const first = Math.ceil((startUtcMs - STRAY_MS - MEAN_NEW_MOON_MS) / MS_PER_QUARTER);
  const last = Math.floor((endUtcMs + STRAY_MS - MEAN_NEW_MOON_MS) / MS_PER_QUARTER);
  return Array.from({ length: last - first + 1 }, (_, index) => phaseOf(first + index)).filter(
    ({ utcMs }) => utcMs >= startUtcMs && utcMs < endUtcMs,
  );
}

/** The farthest perigee plus a tenth of the range: beyond it the search can be skipped. */
const FARTHEST_SUPERMOON_KM = 374_000;

/** A full Moon within the nearest tenth of the range between the apsides on either side of it. */
export function isSupermoon({ name, utcMs, distanceKm }: Phase): boolean {
  if (name !== 'full' || distanceKm > FARTHEST_SUPERMOON_KM) return false;
  const time = lunarTheoryTime(astroTimeAt(utcMs));
  let before = SearchLunarApsis(time.AddDays(-17));
  let after = NextLunarApsis(before);
  if (after.time.ut < time.ut) [before, after] = [after, NextLunarApsis(after)];
  const perigeeKm = Math.min(before.dist_km, after.dist_km);
  return distanceKm - perigeeKm <= 0.1 * Math.abs(before.dist_km - after.dist_km);
}
