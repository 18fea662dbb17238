import { e_tilt } from 'astronomy-engine';

import { movedEqj, placeOf } from '@/astro/apparent';
import type { SkyFrame } from '@/astro/frames';
import type { FixedLocus } from '@/astro/locus';
import { astroTimeAt } from '@/astro/time';
import type { Vec3 } from '@/astro/vector';
import { addScaled, cross, RAD_PER_DEG, raDecFromVector, rotate } from '@/astro/vector';
import { StarCatalog } from '@/catalog/star-catalog';

import { diskReader } from '../disk-reader';
import type { Checker, Measure, Row } from './checker';
import { arcsecFromAltAz, arcsecFromRaDec } from './measures';
import { geocentricFrame, locusIn, numberIn, topocentricFrame } from './row-values';

const STAR_COLUMNS = [
  'tyc',
  'ra_j2000',
  'dec_j2000',
  'pm_ra_mas',
  'pm_dec_mas',
  'ra_moved',
  'dec_moved',
];
const TOLERANCE_ARCSEC = 2;

const catalog = new StarCatalog(diskReader, (path) => console.error(`Cannot read assets/${path}.`));

async function catalogLocus(row: Row): Promise<FixedLocus> {
  const [region = 0, number = 0, component = 0] = (row.tyc ?? '').split('-').map(Number);
  const star = await catalog.byTyc(region, number, component);
  if (!star || typeof star.locus === 'string') {
    throw new Error(`TYC ${row.tyc} is not in the bundled catalog`);
  }
  return star.locus;
}

/** The app has no use for the mean equator, so nutation is taken out again, to first order. */
function meanFromEqd(eqd: Vec3, frame: SkyFrame): Vec3 {
  const { dpsi, deps, mobl } = e_tilt(astroTimeAt(frame.utcMs));
  const obliquity = mobl * RAD_PER_DEG;
  const turnArcsec: Vec3 = [deps, -dpsi * Math.sin(obliquity), dpsi * Math.cos(obliquity)];
  return addScaled(eqd, cross(turnArcsec, eqd), -RAD_PER_DEG / 3600);
}

function measureNear(row: Row, locus: FixedLocus, source: string): Measure[] {
  const { j2000, ofDate, airless } = placeOf(locus, topocentricFrame(row));
  return Object.entries({
    moved: arcsecFromRaDec(row, 'moved', j2000),
    'of date': arcsecFromRaDec(row, 'date', ofDate),
    'alt/az': arcsecFromAltAz(row, airless!),
  }).map(([name, error]) => ({
    label: `${source}, ${name}`,
    error,
    tolerance: TOLERANCE_ARCSEC,
  }));
}

function measureFar(row: Row, locus: FixedLocus, source: string): Measure[] {
  const frame = geocentricFrame(row);
  const moved = movedEqj(locus, frame.yearsSinceJ2000);
  const mean = meanFromEqd(rotate(frame.eqdFromEqj, moved), frame);
  const early = numberIn(row, 'year') < -1000;
  return Object.entries({
    moved: arcsecFromRaDec(row, 'moved', raDecFromVector(moved)),
    'mean of date': arcsecFromRaDec(row, 'mean_date', raDecFromVector(mean)),
  }).map(([name, error]) => ({
    label: `${source}, ${early ? 'before' : 'from'} −1000, ${name}`,
    error,
    tolerance: early ? 60 : 5,
  }));
}

/** Measures a star as the row gives it, and again as the bundled catalog does. */
const fromBothSources =
  (measure: typeof measureNear) =>
  async (row: Row): Promise<Measure[]> => [
    ...measure(row, locusIn(row), 'given'),
    ...measure(row, await catalogLocus(row), 'catalog'),
  ];

export const starsChecker: Checker = {
  columns: [...STAR_COLUMNS, 'utc', 'lat', 'lon', 'elev', 'ra_date', 'dec_date', 'alt', 'az'],
  measure: fromBothSources(measureNear),
};

export const farStarsChecker: Checker = {
  columns: [...STAR_COLUMNS, 'year', 'jd_tt', 'ra_mean_date', 'dec_mean_date'],
  measure: fromBothSources(measureFar),
};
