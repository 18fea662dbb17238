import { statSync } from 'node:fs';
import { resolve } from 'node:path';

import { replay, type ReplayedRow } from './recording';
import { scoreFolder } from './score';

function csvLine({ time, attitude }: ReplayedRow): string {
  if (!attitude) return `${time},nan,nan,nan,nan,nan`;
  const quaternion = attitude.quaternion.map((part) => part.toFixed(6));
  return [time, ...quaternion, attitude.headingAccuracyDeg.toFixed(2)].join(',');
}

try {
  if (!process.argv[2]) throw new Error('Usage: npm run replay -- FILE, or a FOLDER to score.');
  // A relative path is meant from where npm was called.
  const path = resolve(process.env.INIT_CWD ?? '.', process.argv[2]);
  const lines = statSync(path).isDirectory()
    ? scoreFolder(path)
    : ['t,x,y,z,w,accuracy_deg', ...replay(path).map(csvLine)];
  console.log(lines.join('\n'));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
