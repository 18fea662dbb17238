import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { movedEqj } from '@/astro/apparent';
import { raDecFromVector } from '@/astro/vector';
import type { TycCode } from '@/catalog/tyc';
import { tycCode } from '@/catalog/tyc';

import { readInputCsv } from './read-input';
import { tychoDir } from './sources';

/** ICRS at epoch J2000. */
export interface Star {
  tyc: TycCode;
  hip: number | null;
  raDeg: number;
  decDeg: number;
  /** Includes cos(dec). */
  pmRaMasPerYr: number;
  pmDecMasPerYr: number;
  vmag: number;
  bv: number;
  inSupplement: boolean;
}

const MAIN_FILE_COUNT = 20;
const SUPPLEMENT_EPOCH = 1991.25;
const MEDIAN_BV = 0.61;
/** The true scatter of B−V among field stars, against which a measurement's error is weighed. */
const BV_SCATTER = 0.45;

/** Columns are counted from 1, as in the catalog's ReadMe. A blank field is NaN. */
const field = (line: string, first: number, last: number): number =>
  parseFloat(line.slice(first - 1, last));

function photometry(line: string, btColumn: number): { vmag: number; bv: number } {
  const bt = field(line, btColumn, btColumn + 5);
  const vt = field(line, btColumn + 13, btColumn + 18);
  if (Number.isNaN(bt - vt)) return { vmag: Number.isNaN(vt) ? bt : vt, bv: MEDIAN_BV };
  const btError = field(line, btColumn + 7, btColumn + 11) || 0;
  const vtError = field(line, btColumn + 20, btColumn + 24) || 0;
  const trust = 1 / (1 + (0.85 / BV_SCATTER) ** 2 * (btError ** 2 + vtError ** 2));
  return { vmag: vt - 0.09 * (bt - vt), bv: MEDIAN_BV + trust * (0.85 * (bt - vt) - MEDIAN_BV) };
}

function starFromLine(line: string, inSupplement: boolean): Star {
  const { vmag, bv } = photometry(line, inSupplement ? 84 : 111);
  return {
    tyc: tycCode(field(line, 1, 4), field(line, 6, 10), field(line, 12, 12)),
    hip: (inSupplement ? field(line, 116, 121) : field(line, 143, 148)) || null,
    raDeg: field(line, 16, 27),
    decDeg: field(line, 29, 40),
    pmRaMasPerYr: field(line, 42, 48) || 0,
    pmDecMasPerYr: field(line, 50, 56) || 0,
    vmag,
    bv,
    inSupplement,
  };
}

/** Each axis has its own epoch, so the whole displacement is applied as one year's motion. */
function moveToJ2000(star: Star, raEpoch: number, decEpoch: number): void {
  const pmRaMasPerYr = star.pmRaMasPerYr * (2000 - raEpoch);
  const pmDecMasPerYr = star.pmDecMasPerYr * (2000 - decEpoch);
  Object.assign(star, raDecFromVector(movedEqj({ ...star, pmRaMasPerYr, pmDecMasPerYr }, 1)));
}

function hipparcosMotions(): Map<number | null, Pick<Star, 'pmRaMasPerYr' | 'pmDecMasPerYr'>> {
  const rows = readInputCsv<{ hip: number; pm_ra_mas: number; pm_dec_mas: number }>(
    'hipparcos-motions.csv',
  );
  return new Map(
    rows.map((row) => [row.hip, { pmRaMasPerYr: row.pm_ra_mas, pmDecMasPerYr: row.pm_dec_mas }]),
  );
}

const linesOf = (name: string): string[] =>
  readFileSync(join(tychoDir(), name), 'latin1').split('\n').filter(Boolean);

/** Every row of the main catalog and of supplement 1, in that order. */
export function readTychoRows(): Star[] {
  const motions = hipparcosMotions();
  const rows: Star[] = [];
  for (let part = 0; part < MAIN_FILE_COUNT; part++) {
    for (const line of linesOf(`tyc2.dat.${String(part).padStart(2, '0')}`)) {
      const star = starFromLine(line, false);
      // Flag X: there is no mean position or motion, only the position as observed.
      if (line[13] === 'X') {
        star.raDeg = field(line, 153, 164);
        star.decDeg = field(line, 166, 177);
        Object.assign(star, motions.get(star.hip));
        moveToJ2000(star, 1990 + field(line, 179, 182), 1990 + field(line, 184, 187));
      }
      rows.push(star);
    }
  }
  for (const line of linesOf('suppl_1.dat')) {
    const star = starFromLine(line, true);
    moveToJ2000(star, SUPPLEMENT_EPOCH, SUPPLEMENT_EPOCH);
    rows.push(star);
  }
  return rows;
}
