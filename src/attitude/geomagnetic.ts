import { model } from 'geomagnetism';

import type { Site } from '@/astro/site';
import { MS_PER_DAY } from '@/astro/time';
import { clamp, DEG_PER_RAD } from '@/astro/vector';

export interface GeomagneticField {
  /** Magnetic north's bearing from true north, east-positive. */
  declinationDeg: number;
  horizontalUt: number;
  downUt: number;
}

// The span in which the library answers from WMM2025. It refuses any later date.
const MODEL_START_MS = Date.UTC(2024, 10, 14);
const MODEL_END_MS = Date.UTC(2029, 10, 13);
// The field drifts steadily for years, not for decades; this also bounds a wrongly set clock.
const LAST_EXTRAPOLATED_MS = Date.UTC(2040, 0, 1);
const DRIFT_BASELINE_MS = 365 * MS_PER_DAY;
const UT_PER_NT = 0.001;

/** The World Magnetic Model's field. Past the model's end, its last year's drift carries on. */
export function geomagneticFieldAt(site: Site, realUtcMs: number): GeomagneticField {
  const modelAt = (utcMs: number): Record<'x' | 'y' | 'z', number> =>
    model(new Date(utcMs)).point([site.latDeg, site.lonDeg, site.elevM / 1000]);
  const nearest = modelAt(clamp(realUtcMs, MODEL_START_MS, MODEL_END_MS));
  const lastYear = modelAt(MODEL_END_MS - DRIFT_BASELINE_MS);
  const yearsPastEnd =
    (clamp(realUtcMs, MODEL_END_MS, LAST_EXTRAPOLATED_MS) - MODEL_END_MS) / DRIFT_BASELINE_MS;
  const componentUt = (axis: 'x' | 'y' | 'z'): number =>
    (nearest[axis] + yearsPastEnd * (nearest[axis] - lastYear[axis])) * UT_PER_NT;
  const northUt = componentUt('x');
  const eastUt = componentUt('y');
  return {
    declinationDeg: Math.atan2(eastUt, northUt) * DEG_PER_RAD,
    horizontalUt: Math.hypot(northUt, eastUt),
    downUt: componentUt('z'),
  };
}
