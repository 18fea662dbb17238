import { Observer, Rotation_EQJ_HOR } from 'astronomy-engine';
import * as fc from 'fast-check';

import { anyDirection, anySite, anyUtcMs } from '../../test/arbitraries';
import {
  apparentEnuFromEqj,
  apparentEnuOf,
  eqjFromApparentEnu,
  movedEqj,
  placeOf,
} from './apparent';
import { constellationAbbrAt } from './constellation-at';
import { GALACTIC_FROM_EQJ, skyFrameAt } from './frames';
import { BODY_IDS } from './locus';
import { astroTimeAt } from './time';
import type { Mat3 } from './vector';
import {
  enuFromAltAz,
  IDENTITY,
  raDecFromVector,
  rotate,
  rotateBack,
  separationDeg,
  vectorFromRaDec,
} from './vector';

const ARCSEC = 1 / 3600;

describe('frames', () => {
  it("agrees with astronomy-engine's own horizon in any year", () => {
    fc.assert(
      fc.property(anyUtcMs, anySite, anyDirection, (utcMs, site, eqj) => {
        const observer = new Observer(site.latDeg, site.lonDeg, site.elevM);
        const columns = Rotation_EQJ_HOR(astroTimeAt(utcMs), observer).rot as unknown as Mat3;
        const [north, west, up] = rotateBack(columns, eqj);
        const enu = rotate(skyFrameAt(utcMs, site).enuFromEqj, eqj);
        expect(separationDeg(enu, [-west, north, up])).toBeLessThan(0.05 * ARCSEC);
      }),
    );
  });

  it('has no horizon without a site, but has one at latitude and longitude 0', () => {
    const frame = skyFrameAt(0, null);
    expect(frame.enuFromEqj).toEqual(IDENTITY);
    expect(placeOf('moon', frame)).toMatchObject({ horizontal: null, airless: null });
    expect(
      placeOf('moon', skyFrameAt(0, { latDeg: 0, lonDeg: 0, elevM: 0 })).horizontal,
    ).not.toBeNull();
  });

  it('puts the galactic centre and pole on the axes', () => {
    const galactic = (raDeg: number, decDeg: number) =>
      rotate(GALACTIC_FROM_EQJ, vectorFromRaDec(raDeg, decDeg));
    expect(separationDeg(galactic(266.40499, -28.93617), [1, 0, 0])).toBeLessThan(ARCSEC);
    expect(separationDeg(galactic(192.85948, 27.12825), [0, 0, 1])).toBeLessThan(ARCSEC);
  });
});

describe('apparent places', () => {
  it('finds again what was drawn', () => {
    fc.assert(
      fc.property(anyUtcMs, fc.option(anySite), anyDirection, (utcMs, site, eqj) => {
        const frame = skyFrameAt(utcMs, site);
        const back = eqjFromApparentEnu(frame, apparentEnuFromEqj(frame, eqj));
        expect(separationDeg(back, eqj)).toBeLessThan(0.01 * ARCSEC);
      }),
    );
  });

  it('shows the altitude and azimuth at which an object is drawn', () => {
    const anyLocus = fc.oneof(fc.constantFrom(...BODY_IDS), anyDirection.map(raDecFromVector));
    fc.assert(
      fc.property(anyUtcMs, anySite, anyLocus, (utcMs, site, locus) => {
        const frame = skyFrameAt(utcMs, site);
        const { altDeg, azDeg } = placeOf(locus, frame).horizontal!;
        expect(
          separationDeg(enuFromAltAz(altDeg, azDeg), apparentEnuOf(locus, frame)),
        ).toBeLessThan(0.01 * ARCSEC);
      }),
    );
  });

  it('carries a star across the pole', () => {
    const moved = movedEqj({ raDeg: 30, decDeg: 89.999, pmDecMasPerYr: 72 }, 100);
    expect(separationDeg(moved, vectorFromRaDec(210, 89.999))).toBeLessThan(0.01 * ARCSEC);
  });
});

it.each([
  [88.793, 7.407, 'Ori'],
  [186.65, -63.099, 'Cru'],
  [359.999, 0, 'Psc'],
  [0, 90, 'UMi'],
  [0, -90, 'Oct'],
])('finds RA %d°, Dec %d° in %s', (raDeg, decDeg, abbr) => {
  expect(constellationAbbrAt(vectorFromRaDec(raDeg, decDeg))).toBe(abbr);
});
