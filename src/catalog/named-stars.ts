import table from '@assets/tables/stars.json';

import type { FixedLocus } from '@/astro/locus';

import type { SkyObject } from './sky-object';
import type { StarRow } from './table-rows';

export interface NamedStar extends SkyObject {
  hip: number;
  locus: FixedLocus;
  vmag: number;
  properName: string | null;
  /** The letter alone: α, α¹. */
  bayer: string | null;
}

const ROWS = table as StarRow[];

// Thousands of rows are read by index: Hermes makes an iterator for each destructured array.
function starFromRow(row: StarRow): NamedStar {
  const hip = row[0];
  const properName = row[6];
  const designation = row[8];
  const number = `HIP ${hip}`;
  return {
    id: `HIP${hip}`,
    kind: 'star',
    name: properName ?? designation ?? number,
    otherName: properName ? (designation ?? number) : designation && number,
    typeLabel: 'star',
    locus: { raDeg: row[1], decDeg: row[2], pmRaMasPerYr: row[3], pmDecMasPerYr: row[4] },
    vmag: row[5],
    sizeArcmin: null,
    hip,
    properName,
    bayer: row[7],
  };
}

let named: readonly NamedStar[] | undefined;
let rowsByHip: Map<number, StarRow> | undefined;

/** The stars with a proper name or a Bayer letter, brightest first. */
export const namedStars = (): readonly NamedStar[] =>
  (named ??= ROWS.filter((row) => row[6] ?? row[7]).map(starFromRow));

/** A star that has a name, a Bayer letter or a Flamsteed number, or is part of a figure. */
export function listedStar(hip: number): NamedStar | null {
  rowsByHip ??= new Map(ROWS.map((row) => [row[0], row]));
  const row = rowsByHip.get(hip);
  return row ? starFromRow(row) : null;
}

/** Every star that `listedStar` knows, brightest first. */
export const listedStars = (): NamedStar[] => ROWS.map(starFromRow);
