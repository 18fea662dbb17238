import { loadCatalog } from '../tycho';
import { writeTable } from '../write-table';
import { boundaryTable, constellationRows } from './constellations';
import { messierRows } from './messier';
import { starRows } from './stars';

export function buildTables(): void {
  const tables = {
    messier: messierRows(),
    constellations: constellationRows(),
    boundaries: boundaryTable(),
    stars: starRows(loadCatalog().stars),
  };
  for (const [name, table] of Object.entries(tables))
    writeTable(name, `${JSON.stringify(table)}\n`);
}
