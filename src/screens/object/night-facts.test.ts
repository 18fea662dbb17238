import { skyFrameAt } from '@/astro/frames';
import { nightAt, riseSetIn } from '@/astro/night';
import { knownObject } from '@/catalog/objects';

import { riseSetFacts, sentenceOf } from './night-facts';

function sunFacts(latDeg: number, lonDeg: number, iso: string) {
  const night = nightAt(Date.parse(iso), { latDeg, lonDeg, elevM: 0 });
  return riseSetFacts(riseSetIn(night, 'sun'), 'utc');
}

test.each([
  [69.65, '2026-06-21', 'Up all day'],
  [69.65, '2026-12-21', 'Does not rise'],
  [90, '2026-06-21', 'Up all day'],
  [-90, '2026-06-21', 'Does not rise'],
])('the Sun at latitude %d on %s: %s', (latDeg, day, value) => {
  expect(sunFacts(latDeg, 18.96, `${day}T15:00Z`)).toEqual([
    { label: 'Rise and set', value },
    { label: 'Transit', value: expect.stringMatching(/^10:4\d$/), note: expect.any(String) },
  ]);
});

test('events are in order, with their dates', () => {
  expect(sunFacts(48, 11, '2027-08-02T22:05Z')).toEqual([
    { label: 'Transit', value: '11:22', note: 'UTC\n2 Aug 2027' },
    { label: 'Set', value: expect.stringMatching(/^18:\d\d$/), note: 'UTC\n2 Aug 2027' },
    { label: 'Rise', value: expect.stringMatching(/^03:\d\d$/), note: 'UTC\n3 Aug 2027' },
  ]);
});

test('one sentence says what it is and where to look', () => {
  const utcMs = Date.UTC(2027, 7, 2, 22, 5);
  const frame = skyFrameAt(utcMs, { latDeg: 48, lonDeg: 11, elevM: 0 });
  expect(sentenceOf(knownObject('M31')!, frame)).toBe(
    'M31 is a spiral galaxy, now halfway up in the northeast.',
  );
  expect(sentenceOf(knownObject('sun')!, frame)).toMatch(/out of sight.*solar filter/);
  expect(sentenceOf(knownObject('M45')!, skyFrameAt(utcMs, null))).toBe('M45 is an open cluster.');
});
