import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkFolder } from './check-folder';

const FIXTURES = join(__dirname, '../../test/fixtures/reference');
const [HEADER, SUN_ROW] = readFileSync(join(FIXTURES, 'bodies.csv'), 'utf8').split('\n') as [
  string,
  string,
];

async function checkFiles(files: Record<string, string>) {
  const folder = mkdtempSync(join(tmpdir(), 'accuracy-'));
  try {
    for (const [name, text] of Object.entries(files)) writeFileSync(join(folder, name), text);
    return await checkFolder(folder);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

it('meets every tolerance of the reference files', async () => {
  const reports = await checkFolder(FIXTURES);
  expect(reports.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['bodies-far.csv', 'bodies.csv', 'stars-far.csv', 'stars.csv']),
  );
  for (const report of reports) expect(report).toMatchObject({ checked: true, failures: [] });
});

it('knows a file by its columns, and lists other kinds as not checked', async () => {
  expect(
    await checkFiles({ 'a.CSV': `\uFEFF${HEADER}\r\n${SUN_ROW}\r\n`, 'stars.csv': 'x,y\n1,2' }),
  ).toMatchObject([{ checked: true, rowCount: 1, failures: [] }, { checked: false }]);
});

it.each([
  [SUN_ROW.replace('16:56:37', '16:56:38'), /^row 1: Sun, alt\/az is [\d.]+″ off, past 5″$/],
  [SUN_ROW.replace('Sun', 'Pluto'), /row 1: the app has no body "Pluto"/],
  [SUN_ROW.replace(',48.0,', ',,'), /row 1: lat "" is not a number/],
  [SUN_ROW.replace('2027-10', '2027-13'), /is not an ISO 8601 time/],
  ['Sun,1', /Invalid Record Length/],
  ['', /no rows/],
])('names the cause of failure in row "%s"', async (row, cause) => {
  const [report] = await checkFiles({ 'bodies.csv': `${HEADER}\n${row}` });
  expect(report!.failures).toEqual([expect.stringMatching(cause)]);
});

it('gives the error of a rise in seconds', async () => {
  const [header, row] = readFileSync(join(FIXTURES, 'riseset.csv'), 'utf8').split('\n');
  const [report] = await checkFiles({ 'riseset.csv': `${header}\n${row}` });
  expect(report!.worst.map(({ unit }) => unit)).toContain(' s');
});

it('refuses a folder with nothing to check', async () => {
  await expect(checkFiles({ 'other.csv': 'x\n1' })).rejects.toThrow('no CSV file');
});
