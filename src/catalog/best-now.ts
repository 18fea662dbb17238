import { bodyAt } from '@/astro/bodies';
import type { SkyFrame } from '@/astro/frames';
import type { BodyId } from '@/astro/locus';
import { altitudesDeg } from '@/astro/night';

import { CONSTELLATIONS } from './constellations';
import { MESSIER_OBJECTS } from './messier';
import { namedStars } from './named-stars';
import { knownObject } from './objects';
import type { SkyObject } from './sky-object';

/** Tuned: how much brighter than the limit an object must be to be easy to find. */
const EASY_MARGIN_MAG = 0.5;
const BRIGHT_PLANETS: readonly BodyId[] = ['mercury', 'venus', 'mars', 'jupiter', 'saturn'];
const THINNEST_VISIBLE_MOON = 0.02;

export const magnitudeAt = (object: SkyObject, frame: SkyFrame): number | null =>
  typeof object.locus === 'string' ? bodyAt(object.locus, frame).vmag : object.vmag;

/** Tuned: the faintest magnitude that shows, from Venus by day to the site's limit at night. */
function faintestVisibleMag(frame: SkyFrame, limitMag: number): number {
  if (!frame.site) return limitMag;
  const sunAltDeg = altitudesDeg('sun', [frame])[0]!;
  return Math.min(limitMag, Math.max(-3.5, -2 - 0.6 * sunAltDeg));
}

/**
 * What a beginner can find by eye at this moment: the Moon and planets, then deep-sky objects, stars
 * and constellations. Never the Sun. Without a site, the horizon and daylight are left out of it.
 */
export function bestToSee(frame: SkyFrame, limitMag: number): SkyObject[] {
  const easyMag = faintestVisibleMag(frame, limitMag) - EASY_MARGIN_MAG;
  // A well-known figure needs its stars of second magnitude.
  const vmagOf = (object: SkyObject): number => magnitudeAt(object, frame) ?? 2;
  const pick = (objects: readonly SkyObject[], lowestDeg: number, count: number): SkyObject[] =>
    objects
      .filter((object) => vmagOf(object) <= easyMag)
      .filter(({ locus }) => !frame.site || altitudesDeg(locus, [frame])[0]! >= lowestDeg)
      .sort((a, b) => vmagOf(a) - vmagOf(b))
      .slice(0, count);

  const moonShows = bodyAt('moon', frame).illuminatedFraction >= THINNEST_VISIBLE_MOON;
  const bodies = moonShows ? ['moon', ...BRIGHT_PLANETS] : BRIGHT_PLANETS;
  const wellKnown = CONSTELLATIONS.filter(({ rank }) => rank === 1);
  return [
    ...pick(
      bodies.map((id) => knownObject(id)!),
      5,
      6,
    ),
    ...pick(MESSIER_OBJECTS, 20, 5),
    ...pick(namedStars().slice(0, 25), 15, 3),
    ...pick(wellKnown, 40, 3),
  ];
}
