import type { RaDec } from '@/astro/vector';
import { separationDeg, vectorFromRaDec } from '@/astro/vector';
import type { TycCode } from '@/catalog/tyc';

import { type Feature, readFeatures } from './read-input';
import type { Star } from './tycho-rows';
import { readTychoRows } from './tycho-rows';

interface RepairedCatalog {
  /** No two share a TYC id or a HIP number. */
  stars: Star[];
  /** The ids of components that were merged into a naked-eye star, with that star's number. */
  hipOfMergedTyc: Map<TycCode, number>;
  counts: Record<string, number>;
}

/** The id is the HIP number. */
type NakedEyeStar = Feature<{ mag: number; bv: string }, [number, number], number>;

const MERGE_RADIUS_ARCSEC = 10;
const MATCH_RADIUS_ARCSEC = 20;
/** d3-celestial gives these the light of a neighbour that Tycho-2 lists apart. */
const KEEP_TYCHO_PHOTOMETRY = [26220, 103571];

const arcsecBetween = (a: RaDec, b: RaDec): number =>
  3600 * separationDeg(vectorFromRaDec(a.raDeg, a.decDeg), vectorFromRaDec(b.raDeg, b.decDeg));

const byBrightness = (a: Star, b: Star): number => a.vmag - b.vmag;

/** Each list is brightest first. */
function componentsByHip(rows: Star[]): Map<number, Star[]> {
  const groups = new Map<number, Star[]>();
  for (const row of rows.filter(({ hip }) => hip !== null).sort(byBrightness)) {
    groups.set(row.hip!, [...(groups.get(row.hip!) ?? []), row]);
  }
  return groups;
}

/** For the few naked-eye stars whose rows lack their HIP number. */
function componentsAt({ id, geometry }: NakedEyeStar, rows: Star[]): Star[] {
  const place = { raDeg: geometry.coordinates[0], decDeg: geometry.coordinates[1] };
  const found = rows.filter(
    (row) =>
      row.hip === null &&
      Math.abs(row.decDeg - place.decDeg) * 3600 < MATCH_RADIUS_ARCSEC &&
      arcsecBetween(row, place) < MATCH_RADIUS_ARCSEC,
  );
  if (found.length === 0) throw new Error(`Tycho-2 has no row at the place of HIP ${id}.`);
  return found.sort(byBrightness);
}

function repair(rows: Star[]): RepairedCatalog {
  const groups = componentsByHip(rows);
  const merged = new Set<Star>();
  const hipOfMergedTyc = new Map<TycCode, number>();
  let repaired = 0;

  for (const known of readFeatures<NakedEyeStar>('stars.6.json')) {
    if (KEEP_TYCHO_PHOTOMETRY.includes(known.id)) continue;
    const [primary, ...companions] = groups.get(known.id) ?? componentsAt(known, rows);
    primary!.hip = known.id;
    primary!.vmag = known.properties.mag;
    if (known.properties.bv !== '') primary!.bv = Number(known.properties.bv);
    repaired++;
    for (const companion of companions) {
      if (arcsecBetween(primary!, companion) > MERGE_RADIUS_ARCSEC) continue;
      merged.add(companion);
      hipOfMergedTyc.set(companion.tyc, known.id);
    }
  }

  for (const components of groups.values()) {
    for (const companion of components.slice(1)) companion.hip = null;
  }

  // Where both files use one TYC id, the supplement's row is a companion within 1.2″.
  const unmerged = rows.filter((row) => !merged.has(row));
  const mainIds = new Set(unmerged.filter((row) => !row.inSupplement).map((row) => row.tyc));
  const stars = unmerged.filter((row) => !row.inSupplement || !mainIds.has(row.tyc));

  // Rounded here, so that the tables and the packed files hold the same motions.
  for (const star of stars) {
    star.pmRaMasPerYr = Math.round(star.pmRaMasPerYr);
    star.pmDecMasPerYr = Math.round(star.pmDecMasPerYr);
    star.vmag = Math.round(star.vmag * 100) / 100;
  }
  const counts = {
    rows: rows.length,
    repaired,
    merged: merged.size,
    repeatedIds: unmerged.length - stars.length,
    stars: stars.length,
  };
  return { stars, hipOfMergedTyc, counts };
}

let catalog: RepairedCatalog | undefined;

/** Tycho-2 with the repairs that docs/data.md lists. It is read once. */
export const loadCatalog = (): RepairedCatalog => (catalog ??= repair(readTychoRows()));
