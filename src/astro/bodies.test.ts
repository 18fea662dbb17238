import { Body, Equator, Libration, Observer } from 'astronomy-engine';
import * as fc from 'fast-check';

import { anyBetween, anySite, anyUtcMs } from '../../test/arbitraries';
import { bodyAt } from './bodies';
import { coveredFraction } from './discs';
import { skyFrameAt } from './frames';
import { BODY_IDS } from './locus';
import { earthShadowAt, moonFixedFromEqj } from './moon';
import { astroTimeAt, MS_PER_DAY } from './time';
import { raDecFromVector, rotate, scale, separationDeg, vectorFromRaDec } from './vector';

const anyPresentMs = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2060, 0) });

describe('bodies', () => {
  it.each(BODY_IDS)('interpolates %s within 1″ of the direct call', (id) => {
    const body = Object.values(Body).find((name) => name.toLowerCase() === id)!;
    // Far from the present, the Moon is corrected and so differs on purpose.
    fc.assert(
      fc.property(id === 'moon' ? anyPresentMs : anyUtcMs, anySite, (utcMs, site) => {
        const observer = new Observer(site.latDeg, site.lonDeg, site.elevM);
        const { ra, dec } = Equator(body, astroTimeAt(utcMs), observer, false, true);
        const { apparentEqj } = bodyAt(id, skyFrameAt(utcMs, site));
        expect(separationDeg(apparentEqj, vectorFromRaDec(ra * 15, dec)) * 3600).toBeLessThan(1);
      }),
      { numRuns: 300 },
    );
  });

  it('gives the same answer whatever was asked before', () => {
    const frame = skyFrameAt(Date.UTC(2027, 7, 2), null);
    const first = bodyAt('mars', frame);
    for (let year = 1900; year < 1920; year++) bodyAt('mars', skyFrameAt(Date.UTC(year, 0), null));
    expect(bodyAt('mars', frame)).toEqual(first);
  });

  it("matches Meeus's examples 41.a and 48.a of phases", () => {
    const venus = bodyAt('venus', skyFrameAt(Date.UTC(1992, 11, 20), null));
    expect(venus.illuminatedFraction).toBeCloseTo(0.647, 2);
    expect(venus.vmag).toBeCloseTo(-4.2, 0);
    const moon = bodyAt('moon', skyFrameAt(Date.UTC(1992, 3, 12), null));
    expect(moon.illuminatedFraction).toBeCloseTo(0.6786, 3);
  });

  it('covers the Sun at Luxor on 2 August 2027, and not a day later', () => {
    const covered = (utcMs: number): number => {
      const frame = skyFrameAt(utcMs, { latDeg: 25.69, lonDeg: 32.64, elevM: 80 });
      const sun = bodyAt('sun', frame);
      const moon = bodyAt('moon', frame);
      return coveredFraction(
        sun.radiusDeg,
        moon.radiusDeg,
        separationDeg(sun.apparentEqj, moon.apparentEqj),
      );
    };
    expect(covered(Date.UTC(2027, 7, 2, 10, 5))).toBe(1);
    expect(covered(Date.UTC(2027, 7, 2, 10, 5) + MS_PER_DAY)).toBe(0);
  });
});

describe('the Moon', () => {
  it('turns its face to the Earth by the libration', () => {
    fc.assert(
      fc.property(anyPresentMs, (utcMs) => {
        const frame = skyFrameAt(utcMs, null);
        const toEarth = rotate(
          moonFixedFromEqj(frame),
          scale(bodyAt('moon', frame).apparentEqj, -1),
        );
        const { elon, elat } = Libration(astroTimeAt(utcMs));
        expect(separationDeg(toEarth, vectorFromRaDec(elon, elat))).toBeLessThan(0.1);
      }),
    );
  });

  it("keeps its north pole near the ecliptic's", () => {
    const pole = raDecFromVector(moonFixedFromEqj(skyFrameAt(0, null))[2]);
    expect(Math.abs(pole.decDeg - 66.56)).toBeLessThan(1.6);
  });

  // Magnitudes from DE405, with Danjon's rule.
  it.each([
    ['2028-12-31T16:52:07Z', 'umbraRadiusDeg', 1.2465],
    ['2026-08-28T04:12:56Z', 'umbraRadiusDeg', 0.9301],
    ['2027-02-20T23:12:57Z', 'penumbraRadiusDeg', 0.9267],
  ] as const)('is eclipsed at %s as deeply from any site', (iso, edge, magnitude) => {
    fc.assert(
      fc.property(fc.option(anySite), (site) => {
        const frame = skyFrameAt(Date.parse(iso), site);
        const moon = bodyAt('moon', frame);
        const shadow = earthShadowAt(frame);
        const depthDeg =
          shadow[edge] + moon.radiusDeg - separationDeg(shadow.centerEqj, moon.apparentEqj);
        expect(depthDeg / (2 * moon.radiusDeg)).toBeCloseTo(magnitude, 2);
      }),
    );
  });
});

describe('coveredFraction', () => {
  it.each([
    [1, 1, 2, 0],
    [1, 1, 1, 0.391],
    [1, 1, 0, 1],
    [1, 0.5, 0.2, 0.25],
    [1, 3, 2, 1],
  ])('of radius %d by radius %d at %d apart is %d', (radius, cover, separation, fraction) => {
    expect(coveredFraction(radius, cover, separation)).toBeCloseTo(fraction, 3);
  });

  it('finds the same shared area from either disc', () => {
    fc.assert(
      fc.property(anyBetween(0.1, 1), anyBetween(0.1, 1), anyBetween(0, 2), (a, b, apart) => {
        expect(coveredFraction(a, b, apart) * a * a).toBeCloseTo(
          coveredFraction(b, a, apart) * b * b,
          6,
        );
      }),
    );
  });
});
