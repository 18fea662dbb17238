import { Rotation_EQJ_EQD } from 'astronomy-engine';

import { rounded } from '@/astro/format-number';
import {
  type Mat3,
  raDecFromVector,
  rotate,
  rotateBack,
  shortestTurnDeg,
  vectorFromRaDec,
  wrapDeg,
} from '@/astro/vector';
import type { BoundaryTable, ConstellationRow, PlaceRow } from '@/catalog/table-rows';

import { type Feature, readFeatures, readFigures } from '../read-input';

const IAU_NAMES: Record<string, string> = { CrA: 'Corona Australis', Ser: 'Serpens' };
const B1875_DAYS_SINCE_J2000 = -45655.741413;
const MAX_STEP_DEG = 1.5;
/** Three points that d3-celestial puts up to 0.4° off the edge between Cepheus and Ursa Minor. */
const FALSE_CORNER_RAS_DEG = [0.9483, 24.7077, 57.6647];

/** d3-celestial's right ascension runs from −180° to 180°. */
const placeRow = (raDeg: number, decDeg: number): PlaceRow => [
  rounded(wrapDeg(raDeg), 4),
  rounded(decDeg, 4),
];

export function constellationRows(): ConstellationRow[] {
  const labels =
    readFeatures<Feature<{ name: string; rank: string }, PlaceRow>>('constellations.json');
  return Object.entries(readFigures()).map(([abbr, lines]) => {
    const [first, ...others] = labels.filter(({ id }) => id === abbr);
    if (!first) throw new Error(`d3-celestial has no label for ${abbr}.`);
    return [
      abbr,
      IAU_NAMES[abbr] ?? first.properties.name.replace(/\s/g, ' '),
      Number(first.properties.rank) as 1 | 2 | 3,
      [
        placeRow(...first.geometry.coordinates),
        ...others.map(({ geometry }) => placeRow(...geometry.coordinates)),
      ],
      lines,
    ];
  });
}

/** Edges follow the meridians and parallels of B1875. As great circles they stray by up to 2°. */
function subdivided(corners: PlaceRow[]): PlaceRow[] {
  // astronomy-engine stores its matrices by columns.
  const eqjFromB1875 = Rotation_EQJ_EQD(B1875_DAYS_SINCE_J2000).rot as unknown as Mat3;
  const cornersB1875 = corners
    .filter(([raDeg]) => !FALSE_CORNER_RAS_DEG.includes(raDeg))
    .map((corner) => raDecFromVector(rotateBack(eqjFromB1875, vectorFromRaDec(...corner))));
  return cornersB1875.flatMap((from, index) => {
    const to = cornersB1875[index + 1] ?? from;
    const deltaRaDeg = shortestTurnDeg(to.raDeg - from.raDeg);
    const deltaDecDeg = to.decDeg - from.decDeg;
    const steps = Math.max(1, Math.ceil(Math.hypot(deltaRaDeg, deltaDecDeg) / MAX_STEP_DEG));
    return Array.from({ length: steps }, (_, step) => {
      const b1875 = vectorFromRaDec(
        from.raDeg + (deltaRaDeg * step) / steps,
        from.decDeg + (deltaDecDeg * step) / steps,
      );
      const { raDeg, decDeg } = raDecFromVector(rotate(eqjFromB1875, b1875));
      return placeRow(raDeg, decDeg);
    });
  });
}

export function boundaryTable(): BoundaryTable {
  const table: BoundaryTable = {};
  const polygons = readFeatures<Feature<unknown, PlaceRow[][]>>('constellations.bounds.json');
  for (const { id, geometry } of polygons) {
    (table[id] ??= []).push(...geometry.coordinates.map(subdivided));
  }
  return table;
}
