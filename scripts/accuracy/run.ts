import { join } from 'node:path';

import { callerPath, runCommand } from '../command';
import type { FileReport } from './check-folder';
import { checkFolder, formatAmount } from './check-folder';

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

runCommand(async ([folder = FIXTURES]) => {
  const reports = await checkFolder(callerPath(folder));
  reports.forEach(print);
  if (reports.some(({ failures }) => failures.length > 0)) process.exitCode = 1;
});
