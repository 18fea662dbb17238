import * as fc from 'fast-check';

import { anyBetween } from '../../test/arbitraries';
import {
  compassPoint,
  formatAngularSize,
  formatDec,
  formatDegrees,
  formatMagnitude,
  formatRa,
} from './format-angle';

it.each([
  [formatRa(83.82208), '05h 35m 17.3s'],
  [formatRa(359.99999), '00h 00m 00.0s'],
  [formatRa(-15), '23h 00m 00.0s'],
  [formatDec(-5.39111), '−05° 23′ 28″'],
  [formatDec(-0.5), '−00° 30′ 00″'],
  [formatDec(-0.00001), '+00° 00′ 00″'],
  [formatDec(89.99999), '+90° 00′ 00″'],
  [formatDegrees(-12.46, 1), '−12.5°'],
  [formatDegrees(-0.04, 1), '0.0°'],
  [formatAngularSize(0.752), '45.1″'],
  [formatAngularSize(0.9999), '1′'],
  [formatAngularSize(31.24), '31.2′'],
  [formatAngularSize(190), '3.2°'],
  [compassPoint(355), 'N'],
  [compassPoint(200), 'SSW'],
  [compassPoint(-90), 'W'],
  [formatMagnitude(-1.44), '−1.4'],
])('writes %s', (text, expected) => {
  expect(text).toBe(expected);
});

it('writes a declination that reads back within half a second, and never 60', () => {
  fc.assert(
    fc.property(anyBetween(-90, 90), (deg) => {
      const [, sign, d, m, s] = /^([+−])(\d\d)° ([0-5]\d)′ ([0-5]\d)″$/.exec(formatDec(deg))!;
      const arcsec = (sign === '+' ? 1 : -1) * (Number(d) * 3600 + Number(m) * 60 + Number(s));
      expect(Math.abs(arcsec - deg * 3600)).toBeLessThanOrEqual(0.5);
    }),
  );
});
