import { skyFrameAt } from '@/astro/frames';
import { knownObject } from '@/catalog/objects';

import { sentenceOf } from './object-sentence';

test('one sentence says what it is and where to look', () => {
  const utcMs = Date.UTC(2027, 7, 2, 22, 5);
  const frame = skyFrameAt(utcMs, { latDeg: 48, lonDeg: 11, elevM: 0 });
  expect(sentenceOf(knownObject('M31')!, frame)).toBe(
    'M31 is a spiral galaxy, now halfway up in the northeast.',
  );
  expect(sentenceOf(knownObject('sun')!, frame)).toMatch(/out of sight.*solar filter/);
  expect(sentenceOf(knownObject('M45')!, skyFrameAt(utcMs, null))).toBe('M45 is an open cluster.');
});
