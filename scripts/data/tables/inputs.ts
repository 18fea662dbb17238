import { readFileSync } from 'node:fs';

import { wrapDeg } from '@/astro/vector';
import type { PlaceRow } from '@/catalog/table-rows';

const readJson = <T>(path: string): T => JSON.parse(readFileSync(path, 'utf8')) as T;

export const readInput = <T>(name: string): T => readJson(`scripts/data/inputs/${name}`);

export const readCelestial = <T>(name: string): T =>
  readJson(`node_modules/d3-celestial/data/${name}`);

export interface Features<Properties, Coordinates> {
  features: { id: string; properties: Properties; geometry: { coordinates: Coordinates } }[];
}

/** Pairs of HIP numbers by constellation. */
export const readFigures = (): Record<string, [number, number][]> =>
  readInput('constellation-lines.json');

export const rounded = (value: number, digits: number): number => Number(value.toFixed(digits));

/** d3-celestial's right ascension runs from −180° to 180°. */
export const placeRow = (raDeg: number, decDeg: number): PlaceRow => [
  rounded(wrapDeg(raDeg), 4),
  rounded(decDeg, 4),
];
