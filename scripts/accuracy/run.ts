import { join, resolve } from 'node:path';

import type { FileReport } from './check-folder';
import { causeOf, checkFolder, formatAmount } from './check-folder';

const FIXTURES = join(__dirname, '../../test/fixtures/reference');

function print({ name, checked, rowCount, worst, failures }: FileReport): void {
  if (!checked) {
    console.log(`${name}: not checked (no checker for its columns)`);
    return;
  }
  console.log(`${name}: ${failures.length > 0 ? 'FAILED' : 'ok'}, ${rowCount} rows`);
  for (const { label, error, tolerance, unit } of worst) {
    const amount = formatAmount(error, unit).padStart(9);
    console.log(`  ${label.padEnd(42)} worst ${amount}  of ${formatAmount(tolerance, unit)}`);
  }
  for (const failure of failures) console.log(`  FAILED ${failure}`);
}

// npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
checkFolder(resolve(process.env.INIT_CWD ?? '.', process.argv[2] ?? FIXTURES)).then(
  (reports) => {
    reports.forEach(print);
    if (reports.some(({ failures }) => failures.length > 0)) process.exitCode = 1;
  },
  (error: unknown) => {
    console.error(causeOf(error));
    process.exitCode = 1;
  },
);
