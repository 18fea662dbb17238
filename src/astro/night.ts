import { apparentEnuOf } from './apparent';
import { type SkyFrame, skyFrameAt } from './frames';
import type { Locus } from './locus';
import { type RiseSet, riseSetFrom } from './rise-set';
import type { Site } from './site';
import { MS_PER_DAY, MS_PER_HOUR } from './time';
import { altAzFromEnu, clamp } from './vector';

const CURVE_STEPS = 48;
const HALF_DAY_MS = MS_PER_DAY / 2;
/** Starts before the earliest true noon, and outlasts the Moon's 25-hour round. */
const EVENTS_LEAD_MS = 12.5 * MS_PER_HOUR;
const EVENTS_SPAN_MS = 26 * MS_PER_HOUR;
/** The Sun's altitude at the end of day, and of civil, nautical and astronomical twilight. */
const TWILIGHT_ENDS_DEG = [0, -6, -12, -18];

/** In fractions of the way from the night's start to its end. */
export interface LightSpan {
  from: number;
  to: number;
}

/** A night with the day that leads to it: sunrise to sunrise, or noon to noon where there is none. */
export interface Night {
  site: Site;
  startUtcMs: number;
  endUtcMs: number;
  /** By the mean Sun at the site, whatever the device's time zone. */
  midnightUtcMs: number;
  /** Evenly spaced from start to end. */
  frames: SkyFrame[];
  /** When the Sun is above each twilight's end. They overlap, most of all by day. */
  lightSpans: LightSpan[];
}

const morningAfter = (midnightUtcMs: number, site: Site): number =>
  riseSetFrom('sun', site, midnightUtcMs, HALF_DAY_MS).riseUtcMs ?? midnightUtcMs + HALF_DAY_MS;

/** With refraction. The frame must have a site. */
export const altitudeDeg = (locus: Locus, frame: SkyFrame): number =>
  altAzFromEnu(apparentEnuOf(locus, frame)).altDeg;

export const altitudesDeg = (locus: Locus, frames: readonly SkyFrame[]): number[] =>
  frames.map((frame) => altitudeDeg(locus, frame));

function spansAbove(curveDeg: number[], limitDeg: number): LightSpan[] {
  const spans: LightSpan[] = [];
  let from = curveDeg[0]! > limitDeg ? 0 : null;
  for (let step = 0; step < CURVE_STEPS; step++) {
    const before = curveDeg[step]! - limitDeg;
    const after = curveDeg[step + 1]! - limitDeg;
    if (before > 0 === after > 0) continue;
    const crossing = (step + before / (before - after)) / CURVE_STEPS;
    if (from !== null) spans.push({ from, to: crossing });
    from = after > 0 ? crossing : null;
  }
  return from === null ? spans : [...spans, { from, to: 1 }];
}

function computeNight(utcMs: number, site: Site): Night {
  const solarOffsetMs = Math.round((site.lonDeg / 360) * MS_PER_DAY);
  const lastMidnightMs =
    Math.floor((utcMs + solarOffsetMs) / MS_PER_DAY) * MS_PER_DAY - solarOffsetMs;
  const morningMs = morningAfter(lastMidnightMs, site);
  const isOver = utcMs >= morningMs;
  const midnightUtcMs = isOver ? lastMidnightMs + MS_PER_DAY : lastMidnightMs;
  const startUtcMs = isOver ? morningMs : morningAfter(lastMidnightMs - MS_PER_DAY, site);
  const endUtcMs = isOver ? morningAfter(midnightUtcMs, site) : morningMs;
  const frames = Array.from({ length: CURVE_STEPS + 1 }, (_, step) =>
    skyFrameAt(startUtcMs + ((endUtcMs - startUtcMs) * step) / CURVE_STEPS, site),
  );
  const sunDeg = altitudesDeg('sun', frames);
  const lightSpans = TWILIGHT_ENDS_DEG.flatMap((limitDeg) => spansAbove(sunDeg, limitDeg));
  return { site, startUtcMs, endUtcMs, midnightUtcMs, frames, lightSpans };
}

let latest: Night | undefined;

/** The night under way, or by day the coming one. The same object is returned until it ends. */
export function nightAt(utcMs: number, site: Site): Night {
  if (latest?.site !== site || utcMs < latest.startUtcMs || utcMs >= latest.endUtcMs) {
    latest = computeNight(utcMs, site);
  }
  return latest;
}

/** From 0 at the night's start to 1 at its end. */
export const fractionOfNight = (night: Night, utcMs: number): number =>
  clamp((utcMs - night.startUtcMs) / (night.endUtcMs - night.startUtcMs), 0, 1);

/** The first rise, transit and set from the noon before the night. */
export const riseSetIn = (night: Night, locus: Locus): RiseSet =>
  riseSetFrom(locus, night.site, night.midnightUtcMs - EVENTS_LEAD_MS, EVENTS_SPAN_MS);
