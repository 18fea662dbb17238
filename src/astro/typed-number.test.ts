import * as fc from 'fast-check';

import { parseDecimal, parseLatitude, parseLongitude, parseWhole } from './typed-number';

test.each([
  ['48,5', 48.5],
  [' −33.9 ', -33.9],
  ['33.9 S', -33.9],
  ['s 33.9°', -33.9],
  ["48°30'", 48.5],
  ['48° 30′ 36″ N', 48.51],
  ['48:30', 48.5],
  ['-0 30', -0.5],
  ['0', 0],
  ['４８．５', 48.5],
  ['٤٨٫٥', 48.5],
  ['\u200e-33.9', -33.9],
  ['-3.39E+01', -33.9],
])('reads the latitude %j', (text, deg) => {
  expect(parseLatitude(text)).toEqual({ value: expect.closeTo(deg, 9) });
});

test.each([
  ['', /Enter a number/],
  ['.', /no digits/],
  ['1,2,3', /one decimal point/],
  ['48 E', /N or S/],
  ['-48 S', /not both/],
  ["48°60'", /under 60/],
  ['48.1 11.5', /one coordinate/],
  ['(33.9)', /minus sign before/],
  ['33.9-', /minus sign before/],
  ['1e3', /not a number/],
])('says what is wrong with the latitude %j', (text, cause) => {
  expect(parseLatitude(text)).toEqual({ cause: expect.stringMatching(cause) });
});

test('a whole number may group its thousands, but has no decimals', () => {
  for (const text of ['6000', '6,000', '6.000', '6 000', '6000.0', '6,000.00'])
    expect(parseWhole(text)).toEqual({ value: 6000 });
  for (const text of ['6.5', '0.500'])
    expect(parseWhole(text)).toEqual({ cause: 'Enter a whole number.' });
});

test.each(['1,520.5', '1.520,5', '1\u00a0520,5', "1'520.5", '1.5205E+03'])(
  'the decimal %j is 1520.5',
  (text) => expect(parseDecimal(text)).toEqual({ value: 1520.5 }),
);

test.each(['1.520.5', '15,20.5', '1 52'])('the decimal %j is refused', (text) =>
  expect(parseDecimal(text)).toEqual({ cause: expect.any(String) }),
);

test('a decimal reads the same with a point or a comma', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -1e7, max: 1e7 }),
      fc.constantFrom('.', ','),
      (thousandths, mark) => {
        const value = thousandths / 1000;
        expect(parseDecimal(` ${value.toFixed(3).replace('.', mark)} `)).toEqual({ value });
      },
    ),
  );
});

test('degrees, minutes and seconds add up, and west is negative', () => {
  const sixtieths = fc.nat(59);
  fc.assert(
    fc.property(fc.nat(179), sixtieths, sixtieths, (d, m, s) => {
      const value = expect.closeTo(-(d * 3600 + m * 60 + s) / 3600, 9);
      expect(parseLongitude(`${d}°${m}'${s}" W`)).toEqual({ value });
    }),
  );
});

test('any text gives a finite number or a cause', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0159.,-+ °\'":NSEWx') });
  const parsers = fc.constantFrom(parseDecimal, parseWhole, parseLatitude, parseLongitude);
  fc.assert(
    fc.property(texts, parsers, (text, parse) => {
      const typed = parse(text);
      return 'cause' in typed ? typed.cause !== '' : Number.isFinite(typed.value);
    }),
  );
});
