import * as fc from 'fast-check';

import { anyUtcMs } from '../../test/arbitraries';
import { civilFromUtcMs, parseIsoUtc, utcMsFromCivil } from './civil-time';
import { formatClock, formatDate, formatMonth, formatOffset } from './format-time';
import { astroTimeAt, clampUtcMs, MAX_UTC_MS, MIN_UTC_MS, MS_PER_DAY, MS_PER_MINUTE } from './time';

const msFromJulianDay = (jd: number): number => (jd - 2440587.5) * MS_PER_DAY;

const setZone = (offsetMinutesAt: (utcMs: number) => number) =>
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function (this: Date) {
    return -offsetMinutesAt(this.getTime());
  });

afterEach(() => jest.restoreAllMocks());

describe('the calendar', () => {
  // All but the first two are from Meeus, Astronomical Algorithms, chapter 7.
  it.each([
    [2299160.5, '15 Oct 1582'],
    [2299159.5, '4 Oct 1582 (Julian)'],
    [2451545, '1 Jan 2000'],
    [2026871.8, '10 Apr AD 837 (Julian)'],
    [1676496.5, '31 Dec 124 BC (Julian)'],
    [1355866.5, '29 Feb 1001 BC (Julian)'],
  ])('reads Julian day %d as %s', (jd, text) => {
    expect(formatDate(msFromJulianDay(jd), 'utc')).toBe(text);
  });

  it('spans the years −3000 to 3000', () => {
    expect(formatDate(clampUtcMs(-Infinity), 'utc')).toBe('1 Jan 3001 BC (Julian)');
    expect(civilFromUtcMs(MIN_UTC_MS - 1, 'utc').year).toBe(-3001);
    expect(formatDate(MAX_UTC_MS, 'utc')).toBe('31 Dec 3000');
    expect(formatMonth(-762, 6)).toBe('June 763 BC');
  });

  it("agrees with Meeus's formula 7.1 for the Julian day in any year", () => {
    fc.assert(
      fc.property(anyUtcMs, (utcMs) => {
        const { year, month, day, hour, minute, second, julian } = civilFromUtcMs(utcMs, 'utc');
        const [y, m] = month > 2 ? [year, month] : [year - 1, month + 12];
        const leapDays = julian ? 0 : 2 - Math.floor(y / 100) + Math.floor(y / 400);
        const jd =
          Math.floor(365.25 * (y + 4716)) + Math.floor(30.6001 * (m + 1)) + day + leapDays - 1524.5;
        expect(msFromJulianDay(jd) / 1000 + hour * 3600 + minute * 60 + second).toBe(
          Math.floor(utcMs / 1000),
        );
      }),
      { numRuns: 1000 },
    );
  });

  it('turns any moment into fields and back', () => {
    setZone(() => 345);
    fc.assert(
      fc.property(anyUtcMs, fc.constantFrom('utc', 'local'), (utcMs, zone) => {
        expect(utcMsFromCivil(civilFromUtcMs(utcMs, zone), zone)).toBe(
          Math.floor(utcMs / 1000) * 1000,
        );
      }),
      { numRuns: 1000 },
    );
  });
});

describe('time zones', () => {
  it.each([
    [0, '22:05 UTC', '2 Aug 2027'],
    [120, '00:05 UTC+2', '3 Aug 2027'],
    [-210, '18:35 UTC−3:30', '2 Aug 2027'],
  ])('shows an offset of %d minutes', (offsetMinutes, clock, date) => {
    setZone(() => offsetMinutes);
    const utcMs = Date.UTC(2027, 7, 2, 22, 5, 59);
    expect(`${formatClock(utcMs, 'local')} ${formatOffset(utcMs, 'local')}`).toBe(clock);
    expect(formatDate(utcMs, 'local')).toBe(date);
    expect(formatClock(utcMs, 'utc')).toBe('22:05');
  });

  it('reads a skipped time as later, and a repeated one as the first', () => {
    const spring = Date.UTC(2027, 2, 28, 1);
    const autumn = Date.UTC(2027, 9, 31, 1);
    setZone((utcMs) => (utcMs >= spring && utcMs < autumn ? 120 : 60));
    const halfPastTwo = { year: 2027, hour: 2, minute: 30, second: 0 };
    expect(utcMsFromCivil({ ...halfPastTwo, month: 3, day: 28 }, 'local')).toBe(
      spring + 30 * MS_PER_MINUTE,
    );
    expect(utcMsFromCivil({ ...halfPastTwo, month: 10, day: 31 }, 'local')).toBe(
      autumn - 30 * MS_PER_MINUTE,
    );
  });
});

describe('parseIsoUtc', () => {
  it('reads whatever toISOString writes', () => {
    fc.assert(
      fc.property(anyUtcMs, (utcMs) => parseIsoUtc(new Date(utcMs).toISOString()) === utcMs),
    );
  });

  it.each([
    [' 2027-08-02t22:05z ', '2027-08-02T22:05:00Z'],
    ['2027-08-02 22:05', '2027-08-02T22:05:00Z'],
    ['2027-08-02', '2027-08-02T00:00:00Z'],
    ['2027-08-02T18:35-03:30', '2027-08-02T22:05:00Z'],
    ['0033-04-01T12:00:00Z', '0033-04-01T12:00:00Z'],
    ['-0762-06-07T08:00:00Z', '-000762-06-07T08:00:00Z'],
  ])('reads "%s"', (text, iso) => {
    expect(parseIsoUtc(text)).toBe(Date.parse(iso));
  });

  it.each([
    '',
    'tonight',
    '2027',
    '8/2/2027',
    '2027-02-29',
    '2027-13-01',
    '2027-08-02T24:00Z',
    '2027-08-02T22:05Zx',
    '+999999-01-01',
  ])('refuses "%s"', (text) => {
    expect(parseIsoUtc(text)).toBeNull();
  });
});

it.each([
  [1975, 45.5],
  [2005, 64.7],
  [2027, 69],
  [2100, 92],
])('takes ΔT in %d as %d s', (year, seconds) => {
  const { tt, ut } = astroTimeAt(Date.UTC(year, 0));
  expect((tt - ut) * 86_400).toBeCloseTo(seconds, 0);
});
