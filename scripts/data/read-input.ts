import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';

/** A GeoJSON feature. */
export interface Feature<Properties, Coordinates, Id = string> {
  id: Id;
  properties: Properties;
  geometry: { coordinates: Coordinates };
}

export const readInput = (name: string): string =>
  readFileSync(join(__dirname, 'inputs', name), 'utf8');

/** Cells that hold a number become one. */
export const readInputCsv = <Row>(name: string): Row[] =>
  parse<Row>(readInput(name), { columns: true, cast: true });

/** Pairs of HIP numbers by constellation. */
export const readFigures = (): Record<string, [number, number][]> =>
  JSON.parse(readInput('constellation-lines.json'));

export const readCelestial = <T>(name: string): T =>
  JSON.parse(readFileSync(require.resolve(`d3-celestial/data/${name}`), 'utf8'));

export const readFeatures = <T>(name: string): T[] =>
  readCelestial<{ features: T[] }>(name).features;
