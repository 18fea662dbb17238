import { BODY_IDS, type BodyId } from '@/astro/locus';

import { CONSTELLATIONS } from './constellations';
import { MESSIER_OBJECTS } from './messier';
import { listedStar } from './named-stars';
import { RADIANTS } from './radiants';
import type { SkyObject } from './sky-object';

type StarNumber = { hip: number } | { tyc: [number, number, number] };

const BODY_TYPE_LABELS = { sun: 'star', moon: 'natural satellite', planet: 'planet' };

function bodyObject(id: BodyId): SkyObject {
  const kind = id === 'sun' || id === 'moon' ? id : 'planet';
  return {
    id,
    kind,
    name: id.charAt(0).toUpperCase() + id.slice(1),
    otherName: null,
    typeLabel: BODY_TYPE_LABELS[kind],
    locus: id,
    vmag: null,
    sizeArcmin: null,
  };
}

/** Ids are typed into links, so case and spaces do not count. */
const keyOf = (id: string): string => id.replace(/\s/g, '').toLowerCase();

const OBJECTS_BY_KEY = new Map(
  [...BODY_IDS.map(bodyObject), ...MESSIER_OBJECTS, ...CONSTELLATIONS, ...RADIANTS].map(
    (object) => [keyOf(object.id), object],
  ),
);

/** The catalog number in an id such as HIP32349 or TYC5949-2777-1. */
export function starNumberIn(id: string): StarNumber | null {
  const match = /^(?:hip(\d+)|tyc(\d+)-(\d+)-(\d+))$/.exec(keyOf(id));
  if (!match) return null;
  return match[1]
    ? { hip: Number(match[1]) }
    : { tyc: [Number(match[2]), Number(match[3]), Number(match[4])] };
}

/** Finds what needs no file: bodies, Messier objects, constellations, radiants and listed stars. */
export function knownObject(id: string): SkyObject | null {
  const number = starNumberIn(id);
  if (number) return 'hip' in number ? listedStar(number.hip) : null;
  return OBJECTS_BY_KEY.get(keyOf(id)) ?? null;
}
