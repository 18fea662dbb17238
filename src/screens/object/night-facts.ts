import type { TimeZoneChoice } from '@/astro/civil-time';
import { formatClock, formatDate, formatOffset, nearestMinuteMs } from '@/astro/format-time';
import type { RiseSet } from '@/astro/rise-set';

import type { Fact } from './object-facts';

/** In the order that they happen. Each time has its offset, which can change during a night. */
export function riseSetFacts(events: RiseSet, zone: TimeZoneChoice): Fact[] {
  const { riseUtcMs, transitUtcMs, setUtcMs, upAtStart } = events;
  const times: [label: string, utcMs: number | null][] = [
    ['Rise', riseUtcMs],
    ['Transit', transitUtcMs],
    ['Set', setUtcMs],
  ];
  const facts: Fact[] = times
    .flatMap(([label, utcMs]) => (utcMs === null ? [] : [{ label, utcMs: nearestMinuteMs(utcMs) }]))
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
