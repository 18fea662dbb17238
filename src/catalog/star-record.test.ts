import * as fc from 'fast-check';

import { FASTEST_MAS_PER_YR, SLOW_MAS_PER_YR, STAR_LAYERS } from './star-layout';
import { blankRecord, packRecord, readRecord, STEPS_PER_TILE } from './star-record';
import { tycCode } from './tyc';

test.each(STAR_LAYERS)('a record of layer %# reads back as it was packed', (layer) => {
  const fastest = layer.swift ? FASTEST_MAS_PER_YR : SLOW_MAS_PER_YR;
  const motion = fc.integer({ min: -fastest, max: fastest });
  const stars = fc.record({
    u: fc.nat(STEPS_PER_TILE - 1),
    v: fc.nat(STEPS_PER_TILE - 1),
    pmRaMasPerYr: motion,
    pmDecMasPerYr: motion,
    vmag: fc.double({ min: layer.baseMag + layer.magStep, max: layer.maxMag, noNaN: true }),
    bv: fc.double({ min: -0.4, max: 2, noNaN: true }),
    tyc: fc
      .tuple(fc.integer({ min: 1, max: 9537 }), fc.nat(12121), fc.integer({ min: 1, max: 4 }))
      .map((parts) => tycCode(...parts)),
  });
  fc.assert(
    fc.property(stars, (star) => {
      const read = blankRecord();
      readRecord(Int32Array.from(packRecord(star, layer)), 0, layer, read);
      expect({ ...read, vmag: star.vmag, bv: star.bv }).toEqual(star);
      expect(Math.abs(read.vmag - star.vmag)).toBeLessThan(0.51 * layer.magStep);
      expect(Math.abs(read.bv - star.bv)).toBeLessThan(0.02);
    }),
  );
});
