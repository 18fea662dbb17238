import { bodyAt } from '../bodies';
import { type TimeZoneChoice, utcMsFromCivil } from '../civil-time';
import { skyFrameAt } from '../frames';
import type { Site } from '../site';
import { MS_PER_DAY } from '../time';
import { type Eclipse, eclipsesBetween } from './eclipses';
import { type LocalEclipse, localEclipse } from './local-eclipse';
import { isSupermoon, type Phase, phasesBetween } from './phases';
import { bestWatch, type ShowerPeak, showerPeaksBetween, type ShowerWatch } from './shower-peaks';
import type { Shower } from './showers';

interface EventBase {
  utcMs: number;
  /** The moment to show, and the id of the object to look at. */
  viewUtcMs: number;
  objectId: string;
}

export interface PhaseEvent extends EventBase {
  kind: 'phase';
  phase: Phase;
  supermoon: boolean;
}

export interface ShowerEvent extends EventBase {
  kind: 'shower';
  shower: Shower;
  /** Null with no site. */
  watch: ShowerWatch | null;
  moonLitFraction: number;
  moonDown: boolean;
}

export interface EclipseEvent extends EventBase {
  kind: 'eclipse';
  eclipse: Eclipse;
  /** Null with no site, or one that the shadow misses. */
  local: LocalEclipse | null;
}

export type SkyEvent = PhaseEvent | ShowerEvent | EclipseEvent;

function phaseEvent(phase: Phase): PhaseEvent {
  const { utcMs } = phase;
  return {
    kind: 'phase',
    utcMs,
    viewUtcMs: utcMs,
    objectId: 'moon',
    phase,
    supermoon: isSupermoon(phase),
  };
}

function showerEvent(peak: ShowerPeak, site: Site | null): ShowerEvent {
  const watch = site && bestWatch(peak, site);
  const viewUtcMs = watch?.utcMs ?? peak.utcMs;
  const moon = bodyAt('moon', skyFrameAt(viewUtcMs, site));
  return {
    ...peak,
    kind: 'shower',
    viewUtcMs,
    objectId: peak.shower.id,
    watch,
    moonLitFraction: moon.illuminatedFraction,
    moonDown: site !== null && moon.apparentEnu[2] < 0,
  };
}

function eclipseEvent(eclipse: Eclipse, site: Site | null): EclipseEvent {
  const local = site && localEclipse(eclipse, site);
  const utcMs = local?.best?.utcMs ?? eclipse.utcMs;
  return { kind: 'eclipse', utcMs, viewUtcMs: utcMs, objectId: 'moon', eclipse, local };
}

const monthStartMs = (year: number, month: number, zone: TimeZoneChoice): number =>
  utcMsFromCivil({ year, month, day: 1, hour: 0, minute: 0, second: 0 }, zone);

/** In order of time. The year is astronomical and January is 1. */
export function eventsInMonth(
  year: number,
  month: number,
  site: Site | null,
  zone: TimeZoneChoice,
): SkyEvent[] {
  const startMs = monthStartMs(year, month, zone);
  const endMs =
    month === 12 ? monthStartMs(year + 1, 1, zone) : monthStartMs(year, month + 1, zone);
  return [
    ...phasesBetween(startMs, endMs).map(phaseEvent),
    ...showerPeaksBetween(startMs, endMs).map((peak) => showerEvent(peak, site)),
    // An eclipse's local time can lie across the month's edge from its greatest moment.
    ...eclipsesBetween(startMs - MS_PER_DAY, endMs + MS_PER_DAY)
      .map((eclipse) => eclipseEvent(eclipse, site))
      .filter(({ utcMs }) => utcMs >= startMs && utcMs < endMs),
  ].sort((a, b) => a.utcMs - b.utcMs);
}
