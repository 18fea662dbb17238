import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';

import { layOutMosaic } from '@/astro/mosaic';
import { fieldOfView } from '@/astro/optics';
import { separationDeg, vectorFromRaDec } from '@/astro/vector';

import { anyBetween } from '../../test/arbitraries';
import { PLAN, SETUP } from '../../test/planning';
import { planFiles } from './plan-files';
import { sharing } from './sharing.service';

const mockCache = new Map<string, string>();
const mockShare = jest.fn();
jest.mock('expo-sharing', () => ({ shareAsync: (uri: string) => mockShare(uri, mockCache.size) }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: function File(folder: string, name: string) {
    const uri = `${folder}/${name}`;
    return { uri, create: jest.fn(), write: (text: string) => mockCache.set(uri, text) };
  },
}));

test('the CSV has J2000 degrees and the angle of each panel', () => {
  expect(planFiles(SETUP, PLAN).csv.text.split('\r\n').slice(0, 3)).toEqual([
    'panel,ra,dec,rotation',
    '1,13.093498,41.839649,1.589',
    '2,10.684700,41.864821,0.000',
  ]);
});

test.each([
  [83.8221, -0.5, '05:35:17.3,-00:30:00'],
  [359.9999999, -0.000001, '00:00:00.0,+00:00:00'],
])('N.I.N.A. gets hours and a plain minus at %s, %s', (center_ra, center_dec, cells) => {
  const { nina } = planFiles(SETUP, { ...PLAN, rows: 1, cols: 1, center_ra, center_dec });
  expect(nina.text).toBe(`Pane,RA,DEC,Position Angle (East)\r\nAndromeda 1,${cells},0.000\r\n`);
});

test('all three files hold the panels that are drawn, anywhere on the sky', () => {
  const fromColons = (cell: string): number =>
    (cell.startsWith('-') ? -1 : 1) *
    cell.split(':').reduceRight((rest, part) => Math.abs(Number(part)) + rest / 60, 0);
  const anyPlace = fc.record({
    center_ra: anyBetween(0, 359.999999),
    center_dec: fc.oneof(anyBetween(-90, 90), anyBetween(-1, 1), fc.constantFrom(-90, 90)),
    rotation_deg: fc.integer({ min: 0, max: 359 }),
  });
  fc.assert(
    fc.property(anyPlace, (place) => {
      const plan = { ...PLAN, ...place };
      const { csv, json, nina } = planFiles(SETUP, plan);
      const rows = parse<Record<string, number>>(csv.text, { columns: true, cast: true });
      const panes: string[][] = parse(nina.text, { fromLine: 2 });
      expect(JSON.parse(json.text).panels).toMatchObject(rows);
      layOutMosaic(fieldOfView(SETUP), plan).panels.forEach(({ centerEqj }, index) => {
        const arcsecFrom = (raDeg: number, decDeg: number): number =>
          3600 * separationDeg(centerEqj, vectorFromRaDec(raDeg, decDeg));
        const { ra, dec, rotation } = rows[index]!;
        const [, hours, degrees, angle] = panes[index]!;
        expect(arcsecFrom(ra!, dec!)).toBeLessThan(0.01);
        expect(arcsecFrom(15 * fromColons(hours!), fromColons(degrees!))).toBeLessThan(1);
        expect(Number(angle)).toBe(rotation);
      });
    }),
  );
});

test('any name gives safe file names and whole CSV rows', () => {
  const awkward = fc.constantFrom('../a/b', '"A", B\nC', '=1+1', '...', 'Überblick 星');
  fc.assert(
    fc.property(fc.oneof(awkward, fc.string({ unit: 'binary' })), (name) => {
      const files = planFiles(SETUP, { ...PLAN, name });
      for (const file of Object.values(files)) {
        expect(file.name).toMatch(/^[\p{L}\p{N}][\p{L}\p{N}\p{M}-]*\.(csv|json)$/u);
      }
      expect(files.nina.text.trim().split(/,|\r\n/)).toHaveLength(7 * 4);
      expect(JSON.parse(files.json.text).plan.name).toBe(name);
    }),
  );
});

test('a phone writes both files before it opens one sheet, and passes on a refusal', async () => {
  const { csv, json } = planFiles(SETUP, PLAN);
  await sharing.exportFiles([csv, json]);
  expect(mockShare.mock.calls).toEqual([['cache/Andromeda-panels.csv', 2]]);
  expect(mockCache.get('cache/Andromeda-panels.json')).toBe(json.text);
  mockShare.mockRejectedValueOnce(new Error('refused'));
  await expect(sharing.offer(json)).rejects.toThrow('refused');
});

test('a phone opens no sheet when a file cannot be written', async () => {
  mockShare.mockClear();
  jest.spyOn(mockCache, 'set').mockImplementationOnce(() => {
    throw new Error('disk full');
  });
  const { csv, json } = planFiles(SETUP, PLAN);
  await expect(sharing.exportFiles([csv, json])).rejects.toThrow('disk full');
  expect(mockShare).not.toHaveBeenCalled();
});
