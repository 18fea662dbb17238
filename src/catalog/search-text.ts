import { GENITIVES } from './genitives';

const GREEK_LETTERS = 'αβγδεζηθικλμνξοπρστυφχψω';
const GREEK_NAMES = (
  'alpha beta gamma delta epsilon zeta eta theta iota kappa lambda mu ' +
  'nu xi omicron pi rho sigma tau upsilon phi chi psi omega'
).split(' ');

/** Drops case, accents, spaces and punctuation, and turns superscripts into digits. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9α-ω]/g, '');

const FOLDED_GENITIVES = Object.entries(GENITIVES).map(([abbr, genitive]) => ({
  abbr: fold(abbr),
  genitive: fold(genitive),
}));

/** "alphacanismaj" gives "αcma", and "61cygni" gives "61cyg". */
function designationsIn(folded: string): string[] {
  const greek = GREEK_NAMES.findIndex((name) => folded.startsWith(name));
  const lettered =
    greek < 0 ? folded : GREEK_LETTERS[greek] + folded.slice(GREEK_NAMES[greek]!.length);
  const match = /^([α-ω]\d?|\d+)([a-z]{2,})$/.exec(lettered);
  if (!match) return [lettered];
  const meant = FOLDED_GENITIVES.filter(({ genitive }) => genitive.startsWith(match[2]!));
  return [lettered, ...meant.map(({ abbr }) => match[1] + abbr)];
}

/** The folded keys that a typed text may stand for. None when it has no letter or digit. */
export function readingsOf(query: string): string[] {
  const folded = fold(query.replace(/^\s*the\s+(?=\S)/i, ''));
  if (!folded) return [];
  const numbered = folded.replace(/^messier/, 'm').replace(/^(m|ngc|ic)0+/, '$1');
  return [...new Set([folded, numbered, ...designationsIn(folded)])];
}

/** The star id meant by "hip 32349", "TYC 5949 2777 1", "tyc5949-2777" or "5949-2777-1". */
export function starIdIn(query: string): string | null {
  const parts: string[] =
    query
      .normalize('NFKD')
      .toLowerCase()
      .match(/[a-z]+|\d+/g) ?? [];
  const match = /^(?:hip (\d+)|(?:(?:tyc|tycho) )?(\d+) (\d+)(?: (\d+))?)$/.exec(parts.join(' '));
  if (!match) return null;
  if (match[1]) return `HIP${Number(match[1])}`;
  return `TYC${Number(match[2])}-${Number(match[3])}-${Number(match[4] ?? 1)}`;
}
