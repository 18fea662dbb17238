import { placeOf } from '@/astro/apparent';
import type { TimeZoneChoice } from '@/astro/civil-time';
import { formatClock, formatDate, formatOffset } from '@/astro/format-time';
import type { SkyFrame } from '@/astro/frames';
import { isUp, type RiseSet } from '@/astro/rise-set';
import type { SkyObject } from '@/catalog/sky-object';

import type { Fact } from './object-facts';

const DIRECTIONS = 'north northeast east southeast south southwest west northwest'.split(' ');

/** In the order that they happen. Each time has its offset, which can change during a night. */
export function riseSetFacts(events: RiseSet, zone: TimeZoneChoice): Fact[] {
  const { riseUtcMs, transitUtcMs, setUtcMs, upAtStart } = events;
  const times: [label: string, utcMs: number | null][] = [
    ['Rise', riseUtcMs],
    ['Transit', transitUtcMs],
    ['Set', setUtcMs],
  ];
  const facts: Fact[] = times
    .flatMap(([label, utcMs]) => (utcMs === null ? [] : [{ label, utcMs }]))
    .sort((a, b) => a.utcMs - b.utcMs)
    .map(({ label, utcMs }) => ({
      label,
      value: formatClock(utcMs, zone),
      note: `${formatOffset(utcMs, zone)}\n${formatDate(utcMs, zone)}`,
    }));
  if (riseUtcMs === null && setUtcMs === null) {
    return [{ label: 'Rise and set', value: upAtStart ? 'Up all day' : 'Does not rise' }, ...facts];
  }
  if (riseUtcMs === null) facts.push({ label: 'Rise', value: 'Stays down' });
  if (setUtcMs === null) facts.push({ label: 'Set', value: 'Stays up' });
  return facts;
}

function whereToLook({ locus }: SkyObject, frame: SkyFrame): string {
  const { horizontal } = placeOf(locus, frame);
  if (!horizontal) return '';
  if (!isUp(locus, frame)) return ', now out of sight';
  if (horizontal.altDeg >= 80) return ', now almost overhead';
  const height = horizontal.altDeg < 25 ? 'low' : horizontal.altDeg < 55 ? 'halfway up' : 'high';
  return `, now ${height} in the ${DIRECTIONS[Math.round(horizontal.azDeg / 45) % 8]}`;
}

function whatItIs({ kind, name, typeLabel }: SkyObject): string {
  if (kind === 'sun') return 'The Sun is our own star';
  if (kind === 'moon') return 'The Moon is Earth’s natural satellite';
  return `${name} is ${/^[aeiou]/i.test(typeLabel) ? 'an' : 'a'} ${typeLabel}`;
}

/** "M31 is a spiral galaxy, now halfway up in the northeast." */
export function sentenceOf(object: SkyObject, frame: SkyFrame): string {
  const warning = object.kind === 'sun' ? ' Never look at it without a solar filter.' : '';
  return `${whatItIs(object)}${whereToLook(object, frame)}.${warning}`;
}
