import type { Place } from '@/astro/apparent';
import { placeOf } from '@/astro/apparent';
import type { BodyId } from '@/astro/locus';

import type { Checker, Measure, Row } from './checker';
import { arcsecFromAltAz, arcsecFromRaDec } from './measures';
import { bodyIn, geocentricFrame, numberIn, topocentricFrame } from './row-values';

const PLACE_COLUMNS = ['body', 'ra_j2000', 'dec_j2000', 'ra_date', 'dec_date'];
const MOON_J2000_TOLERANCE_ARCSEC = 40;

function classOf(id: BodyId): [name: string, tolerance: number] {
  if (id === 'sun') return ['Sun', 5];
  return id === 'moon' ? ['Moon', 20] : ['planets', 30];
}

function eraOf(year: number): [name: string, tolerance: number] {
  if (year >= 1800 && year <= 2200) return ['1800 to 2200', 30];
  if (year >= 1000) return ['1000 to 3000', 5 * 60];
  return year >= -1000 ? ['−1000 to 999', 45 * 60] : ['before −1000', 2.5 * 3600];
}

function measureRaDec(row: Row, place: Place, name: string, tolerance: number): Measure[] {
  const j2000Floor = bodyIn(row) === 'moon' ? MOON_J2000_TOLERANCE_ARCSEC : 0;
  return [
    {
      label: `${name}, J2000`,
      error: arcsecFromRaDec(row, 'j2000', place.j2000),
      tolerance: Math.max(tolerance, j2000Floor),
    },
    {
      label: `${name}, of date`,
      error: arcsecFromRaDec(row, 'date', place.ofDate),
      tolerance,
    },
  ];
}

export const bodiesChecker: Checker = {
  columns: [...PLACE_COLUMNS, 'utc', 'lat', 'lon', 'elev', 'alt', 'az'],
  measure(row) {
    const id = bodyIn(row);
    const place = placeOf(id, topocentricFrame(row));
    const [name, tolerance] = classOf(id);
    return [
      ...measureRaDec(row, place, name, tolerance),
      {
        label: `${name}, alt/az`,
        error: arcsecFromAltAz(row, place.airless!),
        tolerance,
      },
    ];
  },
};

export const farBodiesChecker: Checker = {
  columns: [...PLACE_COLUMNS, 'year', 'jd_tt'],
  measure(row) {
    const id = bodyIn(row);
    const place = placeOf(id, geocentricFrame(row));
    const [era, tolerance] = eraOf(numberIn(row, 'year'));
    const name = `${era}, ${id === 'moon' ? 'Moon' : 'Sun and planets'}`;
    return measureRaDec(row, place, name, tolerance);
  },
};
