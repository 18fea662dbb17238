import * as fc from 'fast-check';

import { movedEqj } from '@/astro/apparent';
import type { FixedLocus } from '@/astro/locus';
import type { Vec3 } from '@/astro/vector';
import { separationDeg, vectorFromRaDec } from '@/astro/vector';

import { diskReader } from '../../scripts/disk-reader';
import type { AssetReader } from './asset-reader';
import type { Cell } from './cube-grid';
import { cellContaining, childCells, eqjFromFacePoint } from './cube-grid';
import type { StarBatch } from './star-catalog';
import { StarCatalog } from './star-catalog';
import { STAR_FILES } from './star-layout';

const STAR_COUNT = 2_556_922;
const ALL = 20;
const ORION = cellContaining(vectorFromRaDec(84, -1), 5);

const catalog = new StarCatalog(diskReader, (path) => {
  throw new Error(`${path} is faulty`);
});

async function starsIn(
  cell: Cell,
  limitMag: number,
  years = 0,
  from = catalog,
  slackRad = 0,
): Promise<StarBatch> {
  const task = from.inCell(cell, limitMag, years, slackRad);
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    if (step.value) await step.value;
  }
}

const wholeSky = (level: number): Cell[] =>
  level === 0
    ? [0, 1, 2, 3, 4, 5].map((face) => ({ face, level, column: 0, row: 0 }))
    : wholeSky(level - 1).flatMap(childCells);

async function countOver(
  cells: Cell[],
  limitMag: number,
  years: number,
  slackRad = 0,
): Promise<number> {
  let count = 0;
  for (const cell of cells)
    count += (await starsIn(cell, limitMag, years, catalog, slackRad)).count;
  return count;
}

const eqjAt = ({ face }: Cell, { a, b }: StarBatch, i: number): Vec3 =>
  eqjFromFacePoint(face, a[i]!, b[i]!);

const magnitudesOf = ({ vmag, count }: StarBatch): Float32Array => vmag.subarray(0, count);

function watchedReader(): { reader: AssetReader; bytesByPath: Map<string, number> } {
  const bytesByPath = new Map<string, number>();
  const read: AssetReader['read'] = async (path, offset, length) => {
    const bytes = await diskReader.read(path, offset, length);
    bytesByPath.set(path, (bytesByPath.get(path) ?? 0) + bytes.length);
    return bytes;
  };
  return { reader: { read }, bytesByPath };
}

describe('the packed files', () => {
  it('stay within 34 MB, 4 MB each and 400 KB for the bright stars', async () => {
    const sizes = await Promise.all(
      STAR_FILES.map(async ({ path }) => (await diskReader.read(path)).length),
    );
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(34e6);
    expect(Math.max(...sizes)).toBeLessThanOrEqual(4e6);
    expect(sizes[0]).toBeLessThanOrEqual(400e3);
  });

  it('hold every star, and reading them all leaves the cache bounded', async () => {
    expect(await countOver(wholeSky(3), ALL, 0)).toBe(STAR_COUNT);
    expect(catalog.cachedBytes).toBeLessThanOrEqual(16e6);
  });
});

describe('stars in a cell', () => {
  it.each([-5000, 27, 1000])('are each in exactly one cell, %d years from 2000', async (years) => {
    const count = await countOver(wholeSky(0), 8.5, 0);
    expect(await countOver(wholeSky(2), 8.5, years)).toBe(count);
    expect(await countOver(wholeSky(4), 8.5, years)).toBe(count);
    expect(await countOver(wholeSky(4), 8.5, years, 0.001)).toBe(count);
  });

  it('are those of its four children', async () => {
    const index = fc.constantFrom(0, 1, 37, 64, 126, 127);
    const cells = fc.record({ face: fc.nat(5), level: fc.constant(7), column: index, row: index });
    await fc.assert(
      fc.asyncProperty(cells, fc.integer({ min: -5000, max: 1000 }), async (cell, years) => {
        const { count } = await starsIn(cell, ALL, years);
        expect(await countOver(childCells(cell), ALL, years)).toBe(count);
      }),
    );
  });

  it("follow Barnard's Star to its place in the year −3000", async () => {
    const locus = {
      raDeg: 269.45207389,
      decDeg: 4.69327996,
      pmRaMasPerYr: -798.8,
      pmDecMasPerYr: 10277.3,
    };
    const moved = movedEqj(locus, -5000);
    const cell = cellContaining(moved, 8);
    const batch = await starsIn(cell, ALL, -5000);
    const handles = [...batch.handles.subarray(0, batch.count)];
    const objects = await Promise.all(handles.map((handle) => catalog.objectOf(handle)));
    const found = objects.findIndex((object) => object?.id === 'HIP87937');
    expect(3600 * separationDeg(eqjAt(cell, batch, found), moved)).toBeLessThan(3);
    expect(batch.fastestMasPerYr).toBeCloseTo(10308, 0);
  });

  // Corner cells take in stars from two other faces.
  const CORNERS = [0, 1, 2, 3, 4, 5].map((face) => ({ face, level: 5, column: 0, row: 31 }));
  const POLE = cellContaining([0, 0, 1], 5);

  it.each([ORION, POLE, ...CORNERS])('are where their objects are, in %j', async (cell) => {
    const batch = await starsIn(cell, ALL, 500);
    expect(batch.count).toBeGreaterThan(100);
    for (let i = 0; i < batch.count; i++) {
      const object = await catalog.objectOf(batch.handles[i]!);
      const moved = movedEqj(object!.locus as FixedLocus, 500);
      expect(3600 * separationDeg(eqjAt(cell, batch, i), moved)).toBeLessThan(0.2);
      expect(Math.abs(object!.vmag! - batch.vmag[i]!)).toBeLessThan(0.041);
    }
  });

  it('stop at the limit', async () => {
    const vmag = magnitudesOf(await starsIn(ORION, ALL));
    for (const limit of [3, 7.5, 8.8, 10.5, 11.4, 12]) {
      expect((await starsIn(ORION, limit)).count).toBe(
        vmag.filter((v) => v <= limit + 1e-4).length,
      );
    }
  });

  it('come from one file in a wide view', async () => {
    const { reader, bytesByPath } = watchedReader();
    await starsIn(wholeSky(2)[5]!, 7.5, 27, new StarCatalog(reader, jest.fn()));
    expect([...bytesByPath.keys()]).toEqual(['stars/bright.bin']);
  });
});

describe('look-up', () => {
  it('gives the catalog row of a faint star, without scanning the sky', async () => {
    const { reader, bytesByPath } = watchedReader();
    const star = await new StarCatalog(reader, jest.fn()).byTyc(1, 8, 1);
    expect(star).toMatchObject({ id: 'TYC1-8-1', locus: { pmRaMasPerYr: -16, pmDecMasPerYr: -9 } });
    expect(star!.vmag).toBeCloseTo(12.146, 1);
    const published = vectorFromRaDec(2.31750494, 2.23184345);
    expect(3600 * separationDeg(movedEqj(star!.locus as FixedLocus, 0), published)).toBeLessThan(
      0.2,
    );
    expect([...bytesByPath.values()].reduce((sum, bytes) => sum + bytes)).toBeLessThan(500e3);
  });

  it('finds the same star by HIP and by TYC', async () => {
    expect(await catalog.byTyc(5949, 2777, 1)).toMatchObject({ name: 'Sirius', vmag: -1.44 });
    const star = await catalog.byHip(1);
    expect(star).toMatchObject({ id: 'HIP1', otherName: 'TYC 1-381-1' });
    expect(await catalog.byTyc(1, 381, 1)).toEqual(star);
  });

  it('leads from a merged component to its star', async () => {
    expect(await catalog.byTyc(2457, 2407, 2)).toMatchObject({ name: 'Castor', vmag: 1.58 });
  });

  it('finds nothing for numbers that are not in use', async () => {
    const tycs: [number, number, number][] = [
      [1, 8, 2],
      [0, 8, 1],
      [9538, 1, 1],
      [1, 7, 5],
      [1, 99999, 1],
    ];
    for (const tyc of tycs) expect(await catalog.byTyc(...tyc)).toBeNull();
    for (const hip of [0, 120_000, 120_405, 1.5]) expect(await catalog.byHip(hip)).toBeNull();
  });
});

describe('a faulty file', () => {
  const faults: [string, (bytes: Uint8Array, offset: number) => Uint8Array][] = [
    [
      'is missing',
      () => {
        throw new Error('No such file');
      },
    ],
    ['is cut short', (bytes) => bytes.subarray(4)],
    ['is zeroed', (bytes) => bytes.fill(0)],
    ['has a wrong table', (bytes) => bytes.reverse()],
    [
      'has wrong bits in its tiles',
      (bytes, offset) => bytes.map((byte, i) => (offset > 0 && i % 256 === 9 ? byte ^ 1 : byte)),
    ],
  ];

  it.each(faults)('that %s is reported once, and the other files still draw', async (_, damage) => {
    let damaged = true;
    const read: AssetReader['read'] = async (path, offset = 0, length) => {
      const bytes = await diskReader.read(path, offset, length);
      return damaged && path === 'stars/mag9.bin' ? damage(bytes, offset) : bytes;
    };
    const onFault = jest.fn();
    const faulty = new StarCatalog({ read }, onFault);
    const whole = await starsIn(ORION, ALL, 27);

    const vmag = magnitudesOf(await starsIn(ORION, ALL, 27, faulty));
    expect(onFault.mock.calls).toEqual([['stars/mag9.bin']]);
    expect(vmag.length).toBeLessThan(whole.count);
    expect(vmag.filter((v) => v > 10.2)).toEqual(magnitudesOf(whole).filter((v) => v > 10.2));

    damaged = false;
    expect(await starsIn(ORION, ALL, 27, faulty)).toEqual(whole);
  });
});
