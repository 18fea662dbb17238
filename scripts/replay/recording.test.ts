import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { aimedAt, degreesBetween } from '../../test/simulated-phone';
import { replay } from './recording';

const HEADER = 't,ax,ay,az,gx,gy,gz,mx,my,mz';
const folder = mkdtempSync(join(tmpdir(), 'replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileOf(name: string, ...lines: string[]): string {
  writeFileSync(join(folder, name), lines.join('\n'));
  return join(folder, name);
}

test.each([
  ['android', 1],
  ['ios', -1],
])('gives a true-north row for each row of an %s file', (platform, ay) => {
  const lines = ['0.0000', '0.0167'].map((t) => `${t},0,${ay},0,0,0,0,0,-41.2,-22.8`);
  const rows = replay(fileOf(`${platform}-north.csv`, HEADER, ...lines));
  expect(rows.map((row) => row.time)).toEqual(['0.0000', '0.0167']);
  const magneticNorth = aimedAt({ azDeg: 1.47, altDeg: 0 });
  expect(degreesBetween(rows[1]!.attitude!.quaternion, magneticNorth)).toBeLessThan(0.01);
});

test('names what is wrong with a file', () => {
  expect(() => replay(fileOf('phone.csv', HEADER))).toThrow('"android" or "ios"');
  expect(() => replay(fileOf('ios-a.csv', 'a,b'))).toThrow(HEADER);
  expect(() => replay(fileOf('ios-b.csv', HEADER, 'x,0,0,1,0,0,0,0,1,1'))).toThrow('row 1');
});
