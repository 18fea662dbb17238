import { bodyAt } from '@/astro/bodies';
import type { TimeZoneChoice } from '@/astro/civil-time';
import type { EclipseEvent, ShowerEvent, SkyEvent } from '@/astro/events/month';
import { activeShowers } from '@/astro/events/shower-peaks';
import { formatClock, formatDate, formatMoment, nearestMinuteMs } from '@/astro/format-time';
import { skyFrameAt } from '@/astro/frames';
import { clamp } from '@/astro/vector';

const PHASE_TITLES = {
  new: 'New Moon',
  first_quarter: 'First quarter',
  full: 'Full Moon',
  last_quarter: 'Last quarter',
};
const DEPTH_TITLES = {
  total: 'Total',
  annular: 'Annular',
  partial: 'Partial',
  penumbral: 'Penumbral',
};
/** With the Sun higher than this, twilight hides meteors. */
const BRIGHT_SKY_SUN_ALT_DEG = -6;

const percent = (fraction: number): string => `${Math.round(fraction * 100)}%`;

/** The Moon and the meteors at the sky's own date, which may fall between two events. */
export function dayNote(utcMs: number, zone: TimeZoneChoice): string {
  const lit = percent(bodyAt('moon', skyFrameAt(utcMs, null)).illuminatedFraction);
  const showers = activeShowers(utcMs).map(({ name }) => name);
  const meteors = showers.length > 0 ? ` Showers active: ${showers.join(', ')}.` : '';
  return `On ${formatDate(utcMs, zone)} the Moon is ${lit} lit.${meteors}`;
}

export function eventTitle(event: SkyEvent): string {
  if (event.kind === 'shower') return `${event.shower.name} peak`;
  if (event.kind === 'phase')
    return `${PHASE_TITLES[event.phase.name]}${event.supermoon ? ' (supermoon)' : ''}`;
  const { depth, body } = event.eclipse;
  return `${DEPTH_TITLES[depth]} ${body === 'sun' ? 'solar' : 'lunar'} eclipse`;
}

function showerNote(event: ShowerEvent, zone: TimeZoneChoice): string {
  const { shower, watch, moonLitFraction, moonDown } = event;
  const rate = `ZHR about ${shower.zhr} meteors an hour. Moon ${percent(moonLitFraction)} lit.`;
  if (!watch) return rate;
  if (watch.sunAltDeg > BRIGHT_SKY_SUN_ALT_DEG) return `${rate} The sky does not get dark here.`;
  if (watch.radiantAltDeg < 0)
    return `${rate} The radiant is below the horizon while it is dark here.`;
  const bestUtcMs = nearestMinuteMs(watch.utcMs);
  const when = `${formatDate(bestUtcMs, zone)} at ${formatClock(bestUtcMs, zone)}`;
  return `${rate} Best on ${when}, with the Moon ${moonDown ? 'down' : 'up'}.`;
}

function eclipseNote({ eclipse, local }: EclipseEvent, zone: TimeZoneChoice): string {
  if (!local?.best) return 'Not visible from here.';
  const { depth, obscuration } = local.best;
  const body = eclipse.body === 'sun' ? 'Sun' : 'Moon';
  // A partial eclipse must not round to none or all.
  const share = percent(clamp(obscuration, 0.01, 0.99));
  const covered = depth === 'partial' || depth === 'annular' ? `, ${share} covered` : '';
  const clock = (utcMs: number): string => formatClock(nearestMinuteMs(utcMs), zone);
  return [
    `Visible from here: ${depth}${covered}.`,
    `From ${clock(local.beginUtcMs)} to ${clock(local.endUtcMs)}.`,
    !local.upAtBegin && `The ${body} rises after the start.`,
    !local.upAtEnd && `The ${body} sets before the end.`,
    eclipse.body === 'sun' && 'Use a solar filter.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** The moment on one line, and what to expect on the next. */
export function eventDetail(event: SkyEvent, located: boolean, zone: TimeZoneChoice): string {
  const when = formatMoment(nearestMinuteMs(event.utcMs), zone);
  if (event.kind === 'shower') return `${when}\n${showerNote(event, zone)}`;
  if (event.kind === 'eclipse')
    return `${when}\n${located ? eclipseNote(event, zone) : 'Set a location to see if it is visible.'}`;
  const distanceKm = Math.round(event.phase.distanceKm / 100) * 100;
  return event.supermoon ? `${when}\n${distanceKm.toLocaleString('en-US')} km away.` : when;
}
