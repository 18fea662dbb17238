import * as fc from 'fast-check';

import { formatDate } from '@/astro/format-time';

import { anyUtcMs } from '../../../test/arbitraries';
import { isApproximate, parseYear, shiftDays, shiftMonths } from './time-picking';

test.each([
  [Date.UTC(2027, 0, 31), 1, '28 Feb 2027'],
  [Date.UTC(2028, 1, 29), 12, '28 Feb 2029'],
  [Date.UTC(2027, 0, 15), -1, '15 Dec 2026'],
  [Date.UTC(2000, 1, 29), -500 * 12, '29 Feb 1500 (Julian)'],
  [Date.UTC(2027, 5, 15), -2789 * 12, '15 Jun 763 BC (Julian)'],
])('%s moved by %s months is %s', (utcMs, months, date) => {
  expect(formatDate(shiftMonths(utcMs, months, 'utc'), 'utc')).toBe(date);
});

test('the day before 15 October 1582 is the 4th', () => {
  const before = shiftDays(Date.UTC(1582, 9, 15), -1, 'utc');
  expect(formatDate(before, 'utc')).toBe('4 Oct 1582 (Julian)');
});

test('a day forward and back returns to the same second', () => {
  fc.assert(
    fc.property(anyUtcMs, (utcMs) => {
      expect(shiftDays(shiftDays(utcMs, 1, 'utc'), -1, 'utc')).toBe(
        Math.floor(utcMs / 1000) * 1000,
      );
    }),
  );
});

test.each([
  [' 2027 ', 2027],
  ['−3000', -3000],
  ['763 bc', -762],
  ['763 B.C.E.', -762],
  ['AD 50', 50],
  ['1054 CE', 1054],
  ['２０２７', 2027],
])('the year "%s" is %s', (text, value) => expect(parseYear(text)).toEqual({ value }));

test.each(['', '3001', '0 BC', '-5 BC', 'AD 5 BC', '20.5', 'soon'])(
  'the year "%s" is refused',
  (text) => expect(parseYear(text)).toEqual({ cause: expect.any(String) }),
);

test('the years 1800 to 2200 are precise', () => {
  const years = [1799, 1800, 2200, 2201];
  expect(years.map((year) => isApproximate(Date.UTC(year, 5)))).toEqual([true, false, false, true]);
});
