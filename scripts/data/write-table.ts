import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ASSETS_DIR } from '../disk-reader';

/** Writes one of the small JSON files that are compiled into the app. */
export function writeTable(name: string, json: string): void {
  mkdirSync(join(ASSETS_DIR, 'tables'), { recursive: true });
  writeFileSync(join(ASSETS_DIR, 'tables', `${name}.json`), json);
}
