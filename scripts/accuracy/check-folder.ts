import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';

import { rounded } from '@/astro/format-number';

import { causeOf } from '../command';
import { bodiesChecker, farBodiesChecker } from './bodies';
import type { Checker, Measure, Row } from './checker';
import { declinationChecker } from './declination';
import { eclipsesChecker, localEclipsesChecker, phasesChecker } from './events';
import { mosaicChecker } from './mosaic';
import { riseSetChecker } from './rise-set';
import { farStarsChecker, starsChecker } from './stars';

const CHECKERS: readonly Checker[] = [
  starsChecker,
  farStarsChecker,
  bodiesChecker,
  farBodiesChecker,
  riseSetChecker,
  declinationChecker,
  phasesChecker,
  eclipsesChecker,
  localEclipsesChecker,
  mosaicChecker,
];

export interface FileReport {
  name: string;
  /** False when no checker knows the file's columns. */
  checked: boolean;
  rowCount: number;
  worst: Measure[];
  failures: string[];
}

export const formatAmount = (amount: number, unit = '″'): string =>
  `${rounded(amount, unit ? 2 : 4)}${unit}`;

async function checkRows(checker: Checker, rows: Row[], report: FileReport): Promise<void> {
  const worst = new Map<string, Measure>();
  for (const [index, row] of rows.entries()) {
    try {
      for (const measure of await checker.measure(row)) {
        const { label, error, tolerance, unit } = measure;
        if (error >= (worst.get(label)?.error ?? 0)) worst.set(label, measure);
        // Written this way round so that NaN fails.
        if (error <= tolerance) continue;
        report.failures.push(
          `row ${index + 1}: ${label} is ${formatAmount(error, unit)} off, past ${formatAmount(tolerance, unit)}`,
        );
      }
    } catch (error) {
      report.failures.push(`row ${index + 1}: ${causeOf(error)}`);
    }
  }
  report.worst = [...worst.values()];
}

async function checkFile(folder: string, name: string): Promise<FileReport> {
  const report: FileReport = { name, checked: true, rowCount: 0, worst: [], failures: [] };
  try {
    const rows = parse<Row>(await readFile(join(folder, name)), {
      bom: true,
      columns: true,
      skip_empty_lines: true,
      trim: true,
    });
    const first = rows[0];
    if (!first) throw new Error('the file has no rows');
    report.rowCount = rows.length;
    const checker = CHECKERS.find(({ columns }) => columns.every((column) => column in first));
    if (checker) await checkRows(checker, rows, report);
    else report.checked = false;
  } catch (error) {
    report.failures.push(causeOf(error));
  }
  return report;
}

/** Checks each CSV file in a folder. Its columns, not its name, say what kind it is. */
export async function checkFolder(folder: string): Promise<FileReport[]> {
  const names = (await readdir(folder)).filter((name) => /\.csv$/i.test(name)).sort();
  const reports: FileReport[] = [];
  for (const name of names) reports.push(await checkFile(folder, name));
  if (!reports.some(({ checked }) => checked)) {
    throw new Error(`${folder} has no CSV file of a kind that docs/accuracy.md describes.`);
  }
  return reports;
}
