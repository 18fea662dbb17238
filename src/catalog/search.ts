import { BODY_IDS } from '@/astro/locus';

import { CONSTELLATIONS } from './constellations';
import { MESSIER_OBJECTS } from './messier';
import { listedStars } from './named-stars';
import { knownObject } from './objects';
import { RADIANTS } from './radiants';
import { fold, readingsOf } from './search-text';
import type { SkyObject } from './sky-object';

/** Everyday names that the catalogs lack, by id. An asterism leads to its constellation. */
const NICKNAMES: Readonly<Record<string, string[]>> = {
  HIP11767: ['North Star', 'Pole Star'],
  HIP32349: ['Dog Star'],
  HIP26311: ["Orion's Belt"],
  UMa: ['Big Dipper', 'Plough', 'Great Bear'],
  UMi: ['Little Dipper', 'Little Bear'],
  Cru: ['Southern Cross'],
  Cyg: ['Northern Cross'],
  Sgr: ['Teapot'],
  Sco: ['Scorpio'],
  Peg: ['Great Square'],
  M44: ['Praesepe'],
  M45: ['Seven Sisters', 'Subaru'],
  venus: ['Morning Star', 'Evening Star'],
};

/** An object and its folded names, each between bars, so that one scan finds any kind of match. */
interface Entry {
  object: SkyObject;
  keys: string;
}

function entryOf(object: SkyObject, names: (string | null)[]): Entry {
  const all = names.concat(NICKNAMES[object.id] ?? []);
  return { object, keys: `|${all.map((name) => fold(name ?? '')).join('|')}|` };
}

/** "α¹ Cen" is also found as "α Cen". */
function starNames({ name, otherName }: SkyObject): (string | null)[] {
  const names = [name, otherName].filter((text) => text && !text.startsWith('HIP '));
  const numbered = names.find((text) => /[¹²³⁴-⁹]/.test(text!));
  return numbered ? [...names, numbered.replace(/[¹²³⁴-⁹]/, '')] : names;
}

let entries: Entry[] | undefined;

/** In the order that breaks ties. Built on first use. */
const allEntries = (): Entry[] =>
  (entries ??= [
    ...BODY_IDS.map((id) => entryOf(knownObject(id)!, [id])),
    ...MESSIER_OBJECTS.map((m) => entryOf(m, [m.name, m.otherName, m.ngc, String(m.number)])),
    ...CONSTELLATIONS.map((object) => entryOf(object, [object.name, object.id])),
    ...RADIANTS.map((object) => entryOf(object, [object.name])),
    ...listedStars().map((star) => entryOf(star, starNames(star))),
  ]);

/** Builds the index ahead of the first keystroke. */
export const prepareSearch = (): void => void allEntries();

/** Exact names first, then names that start with the text, then those that hold it, then types. */
export function searchByName(query: string, limit: number): SkyObject[] {
  const readings = readingsOf(query);
  const all = allEntries();
  const ranks: SkyObject[][] = [[], [], [], []];
  for (const reading of readings) {
    const exact = `|${reading}|`;
    const start = `|${reading}`;
    for (let index = 0; index < all.length; index++) {
      const entry = all[index]!;
      if (!entry.keys.includes(reading)) continue;
      const exactAt = entry.keys.indexOf(exact);
      // An object's own name comes before another's second name.
      if (exactAt >= 0) ranks[exactAt === 0 ? 0 : 1]!.push(entry.object);
      else ranks[entry.keys.includes(start) ? 2 : 3]!.push(entry.object);
    }
  }
  const type = query.trim().toLowerCase();
  const ofType = type.length > 3 ? all.filter(({ object }) => isOfType(object, type)) : [];
  const found = new Set([...ranks.flat(), ...ofType.map(({ object }) => object)]);
  return [...found].slice(0, limit);
}

const isOfType = ({ kind, typeLabel }: SkyObject, type: string): boolean =>
  kind !== 'star' && typeLabel.includes(type);
