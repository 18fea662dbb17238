import boundaries from '@assets/tables/boundaries.json';
import table from '@assets/tables/constellations.json';

import type { FixedLocus } from '@/astro/locus';
import { type RaDec, type Vec3, vectorFromRaDec } from '@/astro/vector';

import { listedStar } from './named-stars';
import type { SkyObject } from './sky-object';
import type { BoundaryTable, ConstellationRow, PlaceRow } from './table-rows';

interface FigureStar {
  hip: number;
  locus: FixedLocus;
  vmag: number;
}

export interface Constellation extends SkyObject {
  locus: FixedLocus;
  /** 1 for the best known. */
  rank: 1 | 2 | 3;
  /** One for each part: Serpens has two. */
  labelPlaces: RaDec[];
  lines: [FigureStar, FigureStar][];
}

const placeFromRow = ([raDeg, decDeg]: PlaceRow): RaDec => ({ raDeg, decDeg });

function figureStar(hip: number): FigureStar {
  const star = listedStar(hip);
  if (!star) throw new Error(`The star table lacks HIP ${hip}, which a constellation figure uses.`);
  return star;
}

/** The id is the IAU abbreviation. */
export const CONSTELLATIONS: readonly Constellation[] = (table as ConstellationRow[]).map(
  ([abbr, name, rank, labelPlaces, lines]) => ({
    id: abbr,
    kind: 'constellation',
    name,
    otherName: null,
    typeLabel: 'constellation',
    locus: placeFromRow(labelPlaces[0]),
    vmag: null,
    sizeArcmin: null,
    rank,
    labelPlaces: labelPlaces.map(placeFromRow),
    lines: lines.map(([fromHip, toHip]) => [figureStar(fromHip), figureStar(toHip)]),
  }),
);

/** The IAU boundary as J2000 loops that end on their first point, in steps of at most 1.5°. */
export function boundaryOf(abbr: string): Vec3[][] {
  const loops = (boundaries as unknown as BoundaryTable)[abbr] ?? [];
  return loops.map((loop) => loop.map((place) => vectorFromRaDec(place[0], place[1])));
}
