import { statSync } from 'node:fs';

import { callerPath, runCommand } from '../command';
import { replay, type ReplayedRow } from './recording';
import { scoreFolder } from './score';

function csvLine({ time, attitude }: ReplayedRow): string {
  if (!attitude) return `${time},nan,nan,nan,nan,nan`;
  const quaternion = attitude.quaternion.map((part) => part.toFixed(6));
  return [time, ...quaternion, attitude.headingAccuracyDeg.toFixed(2)].join(',');
}

runCommand(async ([typedPath]) => {
  if (!typedPath) throw new Error('Usage: npm run replay -- FILE, or a FOLDER to score.');
  const path = callerPath(typedPath);
  const lines = statSync(path).isDirectory()
    ? scoreFolder(path)
    : ['t,x,y,z,w,accuracy_deg', ...replay(path).map(csvLine)];
  console.log(lines.join('\n'));
});
