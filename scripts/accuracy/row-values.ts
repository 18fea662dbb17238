import { parseIsoUtc } from '@/astro/civil-time';
import type { SkyFrame } from '@/astro/frames';
import { skyFrameAt } from '@/astro/frames';
import { BODY_IDS, type BodyId, type FixedLocus } from '@/astro/locus';
import type { Site } from '@/astro/site';
import { astroTimeAt, J2000_MS, MS_PER_DAY } from '@/astro/time';

import type { Row } from './checker';

const J2000_JD = 2_451_545;

export function numberIn(row: Row, column: string): number {
  const value = row[column] ? Number(row[column]) : NaN;
  if (!Number.isFinite(value)) throw new Error(`${column} "${row[column]}" is not a number`);
  return value;
}

export function utcMsIn(row: Row, column: string): number {
  const utcMs = parseIsoUtc(row[column] ?? '');
  if (utcMs === null) throw new Error(`${column} "${row[column]}" is not an ISO 8601 time`);
  return utcMs;
}

export function bodyIn(row: Row): BodyId {
  const id = BODY_IDS.find((candidate) => candidate === row.body?.toLowerCase());
  if (!id) throw new Error(`the app has no body "${row.body}"`);
  return id;
}

export const locusIn = (row: Row): FixedLocus => ({
  raDeg: numberIn(row, 'ra_j2000'),
  decDeg: numberIn(row, 'dec_j2000'),
  pmRaMasPerYr: row.pm_ra_mas ? numberIn(row, 'pm_ra_mas') : 0,
  pmDecMasPerYr: row.pm_dec_mas ? numberIn(row, 'pm_dec_mas') : 0,
});

export const siteIn = (row: Row): Site => ({
  latDeg: numberIn(row, 'lat'),
  lonDeg: numberIn(row, 'lon'),
  elevM: numberIn(row, 'elev'),
});

/** For a row with `utc`, `lat`, `lon` and `elev`. */
export const topocentricFrame = (row: Row): SkyFrame =>
  skyFrameAt(utcMsIn(row, 'utc'), siteIn(row));

/** For a row with `jd_tt`. Undoes the app's ΔT, so that its uncertainty is not measured. */
export function geocentricFrame(row: Row): SkyFrame {
  const tt = numberIn(row, 'jd_tt') - J2000_JD;
  let utcMs = J2000_MS + tt * MS_PER_DAY;
  for (let round = 0; round < 3; round++) utcMs += (tt - astroTimeAt(utcMs).tt) * MS_PER_DAY;
  return skyFrameAt(utcMs, null);
}
