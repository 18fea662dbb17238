import { nightAt, riseSetIn } from '@/astro/night';

import { riseSetFacts } from './night-facts';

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

test.each([
  ['2026-01-09T22:00Z', '23:11', '9 Jan 2026'],
  ['2026-01-10T22:00Z', '00:20', '11 Jan 2026'],
])('the moonrise after %s is given to the nearest minute', (iso, value, date) => {
  const night = nightAt(Date.parse(iso), { latDeg: 48, lonDeg: 11, elevM: 0 });
  expect(riseSetFacts(riseSetIn(night, 'moon'), 'utc')).toContainEqual({
    label: 'Rise',
    value,
    note: `UTC\n${date}`,
  });
});

test('a time that rounds up to midnight takes the next date', () => {
  const riseUtcMs = Date.UTC(2026, 11, 31, 23, 59, 31);
  const events = { riseUtcMs, transitUtcMs: null, setUtcMs: null, upAtStart: false };
  expect(riseSetFacts(events, 'utc')[0]).toEqual({
    label: 'Rise',
    value: '00:00',
    note: 'UTC\n1 Jan 2027',
  });
});
