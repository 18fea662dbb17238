import { placeOf } from '@/astro/apparent';
import type { BodyId } from '@/astro/locus';
import { BODY_IDS } from '@/astro/locus';

import type { Checker, Row } from './checker';
import {
  arcsecFromAltAz,
  arcsecFromRaDec,
  geocentricFrame,
  numberIn,
  topocentricFrame,
} from './row-values';

const PLACE_COLUMNS = ['body', 'ra_j2000', 'dec_j2000', 'ra_date', 'dec_date'];
const MOON_J2000_TOLERANCE_ARCSEC = 40;

function bodyIn(row: Row): BodyId {
  const id = BODY_IDS.find((candidate) => candidate === row.body?.toLowerCase());
  if (!id) throw new Error(`the app has no body "${row.body}"`);
  return id;
}

const j2000Tolerance = (id: BodyId, toleranceArcsec: number): number =>
  id === 'moon' ? Math.max(toleranceArcsec, MOON_J2000_TOLERANCE_ARCSEC) : toleranceArcsec;

function classOf(id: BodyId): [name: string, toleranceArcsec: number] {
  if (id === 'sun') return ['Sun', 5];
  return id === 'moon' ? ['Moon', 20] : ['planets', 30];
}

function eraOf(year: number): [name: string, toleranceArcsec: number] {
  if (year >= 1800 && year <= 2200) return ['1800 to 2200', 30];
  if (year >= 1000) return ['1000 to 3000', 5 * 60];
  return year >= -1000 ? ['−1000 to 999', 45 * 60] : ['before −1000', 2.5 * 3600];
}

export const bodiesChecker: Checker = {
  columns: [...PLACE_COLUMNS, 'utc', 'lat', 'lon', 'elev', 'alt', 'az'],
  measure(row) {
    const id = bodyIn(row);
    const { j2000, ofDate, airless } = placeOf(id, topocentricFrame(row));
    const [name, toleranceArcsec] = classOf(id);
    return [
      {
        label: `${name}, J2000`,
        errorArcsec: arcsecFromRaDec(row, 'j2000', j2000),
        toleranceArcsec: j2000Tolerance(id, toleranceArcsec),
      },
      {
        label: `${name}, of date`,
        errorArcsec: arcsecFromRaDec(row, 'date', ofDate),
        toleranceArcsec,
      },
      { label: `${name}, alt/az`, errorArcsec: arcsecFromAltAz(row, airless!), toleranceArcsec },
    ];
  },
};

export const farBodiesChecker: Checker = {
  columns: [...PLACE_COLUMNS, 'year', 'jd_tt'],
  measure(row) {
    const id = bodyIn(row);
    const { j2000, ofDate } = placeOf(id, geocentricFrame(row));
    const [era, toleranceArcsec] = eraOf(numberIn(row, 'year'));
    const name = `${era}, ${id === 'moon' ? 'Moon' : 'Sun and planets'}`;
    return [
      {
        label: `${name}, J2000`,
        errorArcsec: arcsecFromRaDec(row, 'j2000', j2000),
        toleranceArcsec: j2000Tolerance(id, toleranceArcsec),
      },
      {
        label: `${name}, of date`,
        errorArcsec: arcsecFromRaDec(row, 'date', ofDate),
        toleranceArcsec,
      },
    ];
  },
};
