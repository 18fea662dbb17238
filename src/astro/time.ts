import { AstroTime, DeltaT_EspenakMeeus, SetDeltaTFunction } from 'astronomy-engine';

import { clamp } from './vector';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;
export const MS_PER_SIDEREAL_DAY = MS_PER_DAY / 1.00273790935;
export const DAYS_PER_YEAR = 365.25;

/** 1 January −3000 of the Julian calendar, which is 7 December −3001 of the Gregorian. */
export const MIN_UTC_MS = Date.UTC(-3001, 11, 7);
export const MAX_UTC_MS = Date.UTC(3001, 0, 1) - 1;

export const J2000_MS = Date.UTC(2000, 0, 1, 12);

export const clampUtcMs = (utcMs: number): number => clamp(utcMs, MIN_UTC_MS, MAX_UTC_MS);

const MEASURED_FROM_YEAR = 2005;
const MEASURED_STEP_YEARS = 5;
const MEASURED_DELTA_T_S = [64.7, 66.1, 67.6, 69.4, 69.1];
/** Tuned to Skyfield's prediction of 92 s in 2100. */
const PREDICTED_S_PER_YEAR_SQUARED = 0.0041;

/** TT − UT. Espenak and Meeus's forecast from 2005 is already 7 s high in 2027. */
function deltaTSeconds(daysSinceJ2000: number): number {
  const steps = (2000 + daysSinceJ2000 / DAYS_PER_YEAR - MEASURED_FROM_YEAR) / MEASURED_STEP_YEARS;
  if (steps < 0) return DeltaT_EspenakMeeus(daysSinceJ2000);
  const index = Math.min(Math.floor(steps), MEASURED_DELTA_T_S.length - 1);
  const before = MEASURED_DELTA_T_S[index]!;
  const after = MEASURED_DELTA_T_S[index + 1];
  if (after !== undefined) return before + (after - before) * (steps - index);
  return before + PREDICTED_S_PER_YEAR_SQUARED * ((steps - index) * MEASURED_STEP_YEARS) ** 2;
}

SetDeltaTFunction(deltaTSeconds);

/** UTC stands in for UT1: they differ by under 0.9 s, which cannot be known offline. */
export const astroTimeAt = (utcMs: number): AstroTime =>
  new AstroTime((utcMs - J2000_MS) / MS_PER_DAY);
