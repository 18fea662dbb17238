import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { rotate, separationDeg, type Vec3 } from '@/astro/vector';
import { CompassWarning } from '@/attitude/compass-warning';
import { matrixOf, multiply, NO_TURN } from '@/attitude/quaternion';

import { replay } from './recording';

const PHONE_COLUMN = 10;
const TRUTH_COLUMN = 14;
const SCORED_FROM_S = 5;
const BAD_ERROR_DEG = 15;

interface Sample {
  errorDeg: number;
  phoneErrorDeg: number;
  banner: boolean;
}

/** Multiplying by no turn renormalises a quaternion that was rounded for the file. */
const cameraOf = (q: readonly number[], at = 0): Vec3 =>
  rotate(matrixOf(multiply([q[at]!, q[at + 1]!, q[at + 2]!, q[at + 3]!], NO_TURN)), [0, 0, -1]);

function samplesOf(path: string): Sample[] {
  const warning = new CompassWarning();
  return replay(path).flatMap(({ values, attitude }) => {
    if (!attitude) return [];
    const banner = warning.next(values[0]!, attitude.headingAccuracyDeg);
    const truth = cameraOf(values, TRUTH_COLUMN);
    if (values[0]! < SCORED_FROM_S || Number.isNaN(truth[0])) return [];
    const errorDeg = separationDeg(cameraOf(attitude.quaternion), truth);
    const phoneErrorDeg = separationDeg(cameraOf(values, PHONE_COLUMN), truth);
    return [{ errorDeg, phoneErrorDeg, banner }];
  });
}

const mean = (values: number[]): number => values.reduce((a, b) => a + b, 0) / values.length;

function median(values: number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return mean(sorted.slice(Math.floor(middle), Math.ceil(middle) + 1));
}

const bannerShare = (samples: Sample[]): string =>
  samples.length > 0 ? `${(100 * mean(samples.map((s) => Number(s.banner)))).toFixed(1)} %` : 'n/a';

/** Scores every recording in a folder against its truth, beside the phone's own fusion. */
export function scoreFolder(folder: string): string[] {
  const recordings = readdirSync(folder)
    .filter((name) => name.endsWith('.csv'))
    .map((name) => ({ name, samples: samplesOf(join(folder, name)) }));
  if (recordings.length === 0) throw new Error(`${folder} holds no .csv recording.`);

  const line = (label: string, namePart: string, average = mean): string => {
    const chosen = recordings.filter(({ name }) => name.includes(namePart));
    const cell = (key: 'errorDeg' | 'phoneErrorDeg'): string => {
      const deg = average(chosen.map(({ samples }) => mean(samples.map((s) => s[key]))));
      return (Number.isNaN(deg) ? 'n/a' : `${deg.toFixed(1)}°`).padStart(8);
    };
    return label.padEnd(34) + cell('errorDeg') + cell('phoneErrorDeg');
  };
  const bannerLine = (label: string, namePart: string): string => {
    const all = recordings.filter(({ name }) => name.includes(namePart)).flatMap((r) => r.samples);
    const hit = bannerShare(all.filter((s) => s.errorDeg > BAD_ERROR_DEG));
    const falsely = bannerShare(all.filter((s) => s.errorDeg <= BAD_ERROR_DEG));
    return `banner, ${label}: ${hit} of the time above ${BAD_ERROR_DEG}° of error, ${falsely} of the rest`;
  };
  return [
    `${'mean error'.padEnd(34)}     app   phone`,
    ...recordings.map(({ name }) => line(name, name)),
    line('clean, median', 'clean', median),
    line('disturbed, mean', 'disturbed'),
    line('all, mean', ''),
    bannerLine('clean', 'clean'),
    bannerLine('disturbed', 'disturbed'),
    bannerLine('all', ''),
  ];
}
