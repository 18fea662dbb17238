import { placeOf } from '@/astro/apparent';
import { bodyAt } from '@/astro/bodies';
import { constellationAbbrAt } from '@/astro/constellation-at';
import {
  compassPoint,
  formatAngularSize,
  formatDec,
  formatDegrees,
  formatMagnitude,
  formatRa,
} from '@/astro/format-angle';
import { rounded } from '@/astro/format-number';
import type { SkyFrame } from '@/astro/frames';
import { isUp } from '@/astro/rise-set';
import { type AltAz, type RaDec, vectorFromRaDec } from '@/astro/vector';
import { MESSIER_OBJECTS } from '@/catalog/messier';
import { knownObject } from '@/catalog/objects';
import type { SkyObject } from '@/catalog/sky-object';
import type { Settings } from '@/services/records';

export interface Fact {
  label: string;
  value: string;
  /** Follows the value in smaller type. */
  note?: string;
}

interface ObjectFacts {
  /** Null without a location. */
  horizon: 'above' | 'below' | null;
  facts: Fact[];
  coordinates: Fact[];
}

type CoordinateUnit = Settings['coordinateUnit'];

/** So that 359.999° reads 0.00°, not 360.00°. */
const formatTurn = (deg: number, digits: number): string =>
  formatDegrees(rounded(deg, digits) % 360, digits);

const raDecText = ({ raDeg, decDeg }: RaDec, unit: CoordinateUnit): string =>
  unit === 'decimal'
    ? `${formatTurn(raDeg, 4)}\n${formatDegrees(decDeg, 4)}`
    : `${formatRa(raDeg)}\n${formatDec(decDeg)}`;

const horizontalFacts = ({ altDeg, azDeg }: AltAz): Fact[] => [
  { label: 'Altitude', value: formatDegrees(altDeg, 2) },
  { label: 'Azimuth', value: `${formatTurn(azDeg, 2)} ${compassPoint(azDeg)}` },
];

function appearanceFacts(object: SkyObject, frame: SkyFrame): Fact[] {
  const body = typeof object.locus === 'string' ? bodyAt(object.locus, frame) : null;
  const messier = MESSIER_OBJECTS.find(({ id }) => id === object.id);
  const vmag = body?.vmag ?? object.vmag;
  const facts: Fact[] = [];
  if (vmag !== null) facts.push({ label: 'Magnitude', value: formatMagnitude(vmag) });
  if (body) facts.push({ label: 'Size', value: formatAngularSize(body.radiusDeg * 120) });
  if (body && object.kind !== 'sun') {
    facts.push({ label: 'Illuminated', value: `${Math.round(body.illuminatedFraction * 100)}%` });
  }
  if (messier) {
    const axesArcmin = new Set([messier.majorArcmin, messier.minorArcmin]);
    facts.push({ label: 'Size', value: [...axesArcmin].map(formatAngularSize).join(' × ') });
    if (messier.ngc && messier.ngc !== object.otherName) {
      facts.push({ label: 'Also listed as', value: messier.ngc });
    }
  }
  return facts;
}

function constellationFacts(object: SkyObject, j2000: RaDec): Fact[] {
  if (object.kind === 'constellation') return [];
  const abbr = constellationAbbrAt(vectorFromRaDec(j2000.raDeg, j2000.decDeg));
  return [{ label: 'Constellation', value: knownObject(abbr)?.name ?? abbr }];
}

/** What the object sheet lists, for the frame's time and place. */
export function factsOf(
  object: SkyObject,
  frame: SkyFrame,
  unit: CoordinateUnit = 'sexagesimal',
): ObjectFacts {
  const { j2000, ofDate, horizontal } = placeOf(object.locus, frame);
  return {
    horizon: horizontal && (isUp(object.locus, frame) ? 'above' : 'below'),
    facts: [
      ...(horizontal ? horizontalFacts(horizontal) : []),
      ...appearanceFacts(object, frame),
      ...constellationFacts(object, j2000),
    ],
    coordinates: [
      { label: 'RA / Dec (J2000)', value: raDecText(j2000, unit) },
      { label: 'RA / Dec (of date)', value: raDecText(ofDate, unit) },
    ],
  };
}

/** Such as "Spiral galaxy". */
export const typeOf = ({ typeLabel }: SkyObject): string =>
  typeLabel.charAt(0).toUpperCase() + typeLabel.slice(1);

/** Such as "Andromeda Galaxy · Spiral galaxy". */
export const subtitleOf = (object: SkyObject): string =>
  object.otherName ? `${object.otherName} · ${typeOf(object)}` : typeOf(object);
