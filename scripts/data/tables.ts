import { mkdirSync, writeFileSync } from 'node:fs';

import { boundaryTable, constellationRows } from './tables/constellations';
import { messierRows } from './tables/messier';
import { starRows } from './tables/stars';
import { loadStars } from './tycho';

/** Writes the small tables that are compiled into the app. */
export function buildTables(): void {
  const tables = {
    messier: messierRows(),
    constellations: constellationRows(),
    boundaries: boundaryTable(),
    stars: starRows(loadStars()),
  };
  mkdirSync('assets/tables', { recursive: true });
  for (const [name, table] of Object.entries(tables)) {
    writeFileSync(`assets/tables/${name}.json`, `${JSON.stringify(table)}\n`);
  }
}
