import { bodyAt } from '@/astro/bodies';
import type { SkyFrame } from '@/astro/frames';
import type { BodyId } from '@/astro/locus';
import { altitudeDeg, nightAt } from '@/astro/night';

import { CONSTELLATIONS } from './constellations';
import { MESSIER_OBJECTS } from './messier';
import { namedStars } from './named-stars';
import { knownObject } from './objects';
import type { SkyObject } from './sky-object';

/** Tuned: how much brighter than the limit an object must be to be easy to find. */
const EASY_MARGIN_MAG = 0.5;
const BRIGHT_PLANETS: readonly BodyId[] = ['mercury', 'venus', 'mars', 'jupiter', 'saturn'];
/** The end of nautical twilight, when the constellations are out. */
const DARK_SUN_ALT_DEG = -12;
const THINNEST_VISIBLE_MOON = 0.02;

interface Quota {
  lowestDeg: number;
  count: number;
}

export const magnitudeAt = (object: SkyObject, frame: SkyFrame): number | null =>
  typeof object.locus === 'string' ? bodyAt(object.locus, frame).vmag : object.vmag;

/** Tuned: the faintest magnitude that shows, from Venus by day to 4 under a full Moon. */
function faintestVisibleMag(frame: SkyFrame, limitMag: number): number {
  if (!frame.site) return limitMag;
  const sunAltDeg = altitudeDeg('sun', frame);
  const moonUp = altitudeDeg('moon', frame) > 0;
  const moonlitMag = moonUp ? 7 - 3 * bodyAt('moon', frame).illuminatedFraction : Infinity;
  return Math.min(limitMag, moonlitMag, Math.max(-3.5, -2 - 0.6 * sunAltDeg));
}

/**
 * What a beginner can find by eye at this moment: the Moon and planets, then stars, deep-sky objects
 * and constellations. Never the Sun. Without a site, the horizon and daylight are left out of it.
 */
export function bestToSee(frame: SkyFrame, limitMag: number): SkyObject[] {
  const easyMag = faintestVisibleMag(frame, limitMag) - EASY_MARGIN_MAG;
  // A well-known figure needs its stars of second magnitude.
  const vmagOf = (object: SkyObject): number => magnitudeAt(object, frame) ?? 2;
  const pick = (objects: readonly SkyObject[], { lowestDeg, count }: Quota): SkyObject[] =>
    objects
      .filter((object) => vmagOf(object) <= easyMag)
      .filter(({ locus }) => !frame.site || altitudeDeg(locus, frame) >= lowestDeg)
      .sort((a, b) => vmagOf(a) - vmagOf(b))
      .slice(0, count);

  const moonShows = bodyAt('moon', frame).illuminatedFraction >= THINNEST_VISIBLE_MOON;
  const bodyIds = moonShows ? ['moon', ...BRIGHT_PLANETS] : BRIGHT_PLANETS;
  const bodies = bodyIds.map((id) => knownObject(id)!);
  const wellKnown = CONSTELLATIONS.filter(({ rank }) => rank === 1);
  return [
    ...pick(bodies, { lowestDeg: 5, count: 6 }),
    ...pick(namedStars().slice(0, 25), { lowestDeg: 15, count: 3 }),
    ...pick(MESSIER_OBJECTS, { lowestDeg: 20, count: 5 }),
    ...pick(wellKnown, { lowestDeg: 40, count: 3 }),
  ];
}

/** The coming evening's first dark moment, to half an hour. Null once past, or if there is none. */
export function nightfallAfter({ utcMs, site }: SkyFrame): SkyFrame | null {
  if (!site) return null;
  const { frames } = nightAt(utcMs, site);
  const dark = frames.find((frame) => altitudeDeg('sun', frame) <= DARK_SUN_ALT_DEG);
  return dark && dark.utcMs > utcMs ? dark : null;
}
