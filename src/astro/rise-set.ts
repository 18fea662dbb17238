import { placeOf } from './apparent';
import { bodyAt } from './bodies';
import { type SkyFrame, skyFrameAt } from './frames';
import type { Locus } from './locus';
import type { Site } from './site';
import { MS_PER_DAY, MS_PER_HOUR } from './time';
import { turnBetween } from './time-search';
import { enuFromAltAz, RAD_PER_DEG } from './vector';

/** The almanacs' value. */
const HORIZON_REFRACTION_DEG = 34 / 60;
const STEP_MS = MS_PER_HOUR;

/** The first of each event in a span of time. Null where there is none. */
export interface RiseSet {
  riseUtcMs: number | null;
  /** The upper transit, also when it is below the horizon. */
  transitUtcMs: number | null;
  setUtcMs: number | null;
  /** Tells "never sets" from "never rises". */
  upAtStart: boolean;
}

interface Sample {
  utcMs: number;
  /** Positive while the upper limb is up. In sines, which stay smooth at the zenith. */
  height: number;
  /** Positive east of the meridian. */
  east: number;
}

function sampleOf(locus: Locus, frame: SkyFrame): Sample {
  const { altDeg, azDeg } = placeOf(locus, frame).airless!;
  const enu = enuFromAltAz(altDeg, azDeg);
  const limbDeg = locus === 'sun' || locus === 'moon' ? bodyAt(locus, frame).radiusDeg : 0;
  const height = enu[2] + Math.sin((HORIZON_REFRACTION_DEG + limbDeg) * RAD_PER_DEG);
  return { utcMs: frame.utcMs, height, east: enu[0] };
}

/** Whether the object is between its rise and its set. The frame must have a site. */
export const isUp = (locus: Locus, frame: SkyFrame): boolean => sampleOf(locus, frame).height > 0;

/** Hourly samples, plus each peak and trough, so that a pass of a few minutes is not missed. */
function samplesOver(at: (utcMs: number) => Sample, startMs: number, endMs: number): Sample[] {
  const samples = [at(startMs - STEP_MS), at(startMs)];
  const turns: Sample[] = [];
  for (let utcMs = startMs; utcMs < endMs + STEP_MS; utcMs += STEP_MS) {
    const next = at(utcMs + STEP_MS);
    const middle = samples[samples.length - 1]!.height;
    const before = middle - samples[samples.length - 2]!.height;
    const after = next.height - middle;
    if (before * after < 0) {
      turns.push(at(utcMs + (STEP_MS * (before + after)) / (2 * (before - after))));
    }
    samples.push(next);
  }
  return samples.concat(turns).sort((a, b) => a.utcMs - b.utcMs);
}

export function riseSetFrom(
  locus: Locus,
  site: Site,
  startMs: number,
  spanMs = MS_PER_DAY,
): RiseSet {
  const at = (utcMs: number): Sample => sampleOf(locus, skyFrameAt(utcMs, site));
  const samples = samplesOver(at, startMs, startMs + spanMs);

  function firstTurnTrue(holds: (sample: Sample) => boolean): number | null {
    const index = samples.findIndex(
      (sample, i) => sample.utcMs > startMs && holds(sample) && !holds(samples[i - 1]!),
    );
    if (index < 0) return null;
    const [, utcMs] = turnBetween(
      (ms) => holds(at(ms)),
      samples[index - 1]!.utcMs,
      samples[index]!.utcMs,
    );
    return utcMs <= startMs + spanMs ? Math.round(utcMs) : null;
  }

  return {
    riseUtcMs: firstTurnTrue((sample) => sample.height > 0),
    transitUtcMs: firstTurnTrue((sample) => sample.east < 0),
    setUtcMs: firstTurnTrue((sample) => sample.height <= 0),
    upAtStart: at(startMs).height > 0,
  };
}
