import {
  KM_PER_AU,
  NextGlobalSolarEclipse,
  NextLunarEclipse,
  SearchGlobalSolarEclipse,
  SearchLunarEclipse,
} from 'astronomy-engine';

import { angularRadiusDeg, geocentricEqjAu, RADIUS_KM } from '@/astro/bodies';
import type { EclipseDiscs } from '@/astro/events/eclipse-discs';
import { depthOf, lunarDiscsAt, magnitudeOf } from '@/astro/events/eclipse-discs';
import { ECLIPSE_YEARS } from '@/astro/events/eclipse-years';
import { rounded } from '@/astro/format-number';
import { EARTH_RADIUS_KM } from '@/astro/frames';
import { astroTimeAt } from '@/astro/time';
import type { Vec3 } from '@/astro/vector';
import { addScaled, dot, length, normalize, scale, separationDeg } from '@/astro/vector';

import { writeTable } from './write-table';

const EARTH_RADIUS_AU = EARTH_RADIUS_KM / KM_PER_AU;
const POLAR_SHARE = 1 - 1 / 298.257;
/** To the valleys of the limb, through which the last sunlight passes. */
const MOON_VALLEY_RADIUS_KM = 1736.65;

const stretched = (v: Vec3, factor: number): Vec3 => [v[0], v[1], v[2] * factor];

/** As seen where the shadow's axis meets the Earth, or from the point nearest to the axis. */
function greatestSolarDiscs(utcMs: number): EclipseDiscs & { central: boolean } {
  const sun = geocentricEqjAu('sun', utcMs);
  const moon = geocentricEqjAu('moon', utcMs);
  // Stretched along its axis, the Earth is a sphere.
  const sunward = normalize(stretched(addScaled(sun, moon, -1), 1 / POLAR_SHARE));
  const onAxis = stretched(moon, 1 / POLAR_SHARE);
  const nearest = addScaled(onAxis, sunward, -dot(onAxis, sunward));
  const central = length(nearest) < EARTH_RADIUS_AU;
  const surface = central
    ? addScaled(nearest, sunward, Math.sqrt(EARTH_RADIUS_AU ** 2 - dot(nearest, nearest)))
    : scale(normalize(nearest), EARTH_RADIUS_AU);
  const toSun = addScaled(sun, stretched(surface, POLAR_SHARE), -1);
  const toMoon = addScaled(moon, stretched(surface, POLAR_SHARE), -1);
  return {
    central,
    radiusDeg: angularRadiusDeg(RADIUS_KM.sun, length(toSun)),
    coverRadiusDeg: angularRadiusDeg(MOON_VALLEY_RADIUS_KM, length(toMoon)),
    outerRadiusDeg: angularRadiusDeg(RADIUS_KM.moon, length(toMoon)),
    apartDeg: separationDeg(toSun, toMoon),
  };
}

function rowOf(family: 'solar' | 'lunar', peak: Date, discs: EclipseDiscs, magnitude: number) {
  return {
    id: `${family}-${peak.toISOString().slice(0, 10)}`,
    kind: `${family}_${depthOf(discs)}`,
    max_utc: new Date(Math.round(peak.getTime() / 1000) * 1000).toISOString(),
    magnitude: rounded(magnitude, 3),
  };
}

export function buildEclipses(): void {
  const start = astroTimeAt(Date.UTC(ECLIPSE_YEARS.first, 0));
  const end = astroTimeAt(Date.UTC(ECLIPSE_YEARS.last + 1, 0));
  const rows = [];
  for (
    let { peak } = SearchGlobalSolarEclipse(start);
    peak.ut < end.ut;
    { peak } = NextGlobalSolarEclipse(peak)
  ) {
    const discs = greatestSolarDiscs(peak.date.getTime());
    const magnitude = discs.central ? discs.coverRadiusDeg / discs.radiusDeg : magnitudeOf(discs);
    rows.push(rowOf('solar', peak.date, discs, magnitude));
  }
  for (
    let { peak } = SearchLunarEclipse(start);
    peak.ut < end.ut;
    { peak } = NextLunarEclipse(peak)
  ) {
    const discs = lunarDiscsAt(peak.date.getTime());
    rows.push(rowOf('lunar', peak.date, discs, magnitudeOf(discs)));
  }
  rows.sort((a, b) => (a.max_utc < b.max_utc ? -1 : 1));
  writeTable('eclipses', `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`);
}
