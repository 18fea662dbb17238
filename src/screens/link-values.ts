import type { z } from 'zod';

import { parseIsoUtc } from '@/astro/civil-time';
import type { Site } from '@/astro/site';
import { clampUtcMs } from '@/astro/time';
import type { Typed } from '@/astro/typed-number';
import { parseDecimal, parseLatitude, parseLongitude } from '@/astro/typed-number';
import type { Settings } from '@/services/records';
import { checked, locationSchema, numberBetween, settingsSchema } from '@/services/records';
import type { ViewRequest } from '@/sky/scene';

interface LinkValues {
  settings: Partial<Settings>;
  view: Pick<ViewRequest, 'azDeg' | 'altDeg' | 'fovDeg'>;
  site?: Site;
  utcMs?: number;
  targetId?: string;
  /** One sentence for each value that was left out. */
  faults: string[];
}

type Reader<T> = (text: string) => Typed<T>;

const SWITCHES = [
  ['night', 'nightMode'],
  ['atmosphere', 'atmosphere'],
  ['twinkle', 'twinkle'],
  ['lines', 'lines'],
  ['names', 'names'],
  ['ar', 'ar'],
] as const;

const VIEW_ANGLES = [
  ['az', 'azDeg', numberBetween(0, 360, '°')],
  ['alt', 'altDeg', numberBetween(-90, 90, '°')],
  ['fov', 'fovDeg', numberBetween(1, 120, '°')],
] as const;

const MAX_QUOTED_LENGTH = 30;

export function linkFault(name: string, text: string, cause: string): string {
  const quoted = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
  return `Ignored “${name}=${quoted}” in the link. ${cause}`;
}

const numberReader =
  (parse: Reader<number>, rule: z.ZodType<number>): Reader<number> =>
  (text) =>
    checked(parse(text), rule);

const readSwitch: Reader<boolean> = (text) =>
  text === '0' || text === '1' ? { value: text === '1' } : { cause: 'Use 0 or 1.' };

const readTime: Reader<number> = (text) => {
  const utcMs = parseIsoUtc(text);
  return utcMs !== null && utcMs === clampUtcMs(utcMs)
    ? { value: utcMs }
    : { cause: 'Use a time like 2027-08-02T22:05:00Z, in the years −3000 to 3000.' };
};

/** The good values of a link's query. Names that it does not know belong to the routes. */
export function parseLink(url: string): LinkValues {
  const query = new URLSearchParams(/^[^?#]*\?([^#]*)/.exec(url)?.[1] ?? '');
  const link: LinkValues = { settings: {}, view: {}, faults: [] };

  function read<T>(name: string, reader: Reader<T>): T | undefined {
    const text = query.get(name)?.trim();
    if (text === undefined) return undefined;
    const typed = reader(text);
    if ('value' in typed) return typed.value;
    link.faults.push(linkFault(name, text, typed.cause));
    return undefined;
  }

  const pairedWith = (partner: string, reader: Reader<number>): Reader<number> =>
    query.has(partner) ? reader : () => ({ cause: `It needs “${partner}” too.` });
  const { lat, lon } = locationSchema.shape;
  const latDeg = read('lat', pairedWith('lon', numberReader(parseLatitude, lat)));
  const lonDeg = read('lon', pairedWith('lat', numberReader(parseLongitude, lon)));
  if (latDeg !== undefined && lonDeg !== undefined) link.site = { latDeg, lonDeg, elevM: 0 };

  link.utcMs = read('time', readTime);
  link.targetId = query.get('target')?.trim();

  const limitMag = read('limit', numberReader(parseDecimal, settingsSchema.shape.limitMag));
  if (limitMag !== undefined) link.settings.limitMag = limitMag;
  for (const [name, setting] of SWITCHES) {
    const on = read(name, readSwitch);
    if (on !== undefined) link.settings[setting] = on;
  }
  for (const [name, angle, rule] of VIEW_ANGLES) {
    const angleDeg = read(name, numberReader(parseDecimal, rule));
    if (angleDeg !== undefined) link.view[angle] = angleDeg;
  }
  return link;
}
