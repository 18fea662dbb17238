import { rounded } from '@/astro/format-number';
import type { StarRow } from '@/catalog/table-rows';

import { readCelestial, readFigures } from '../read-input';
import type { Star } from '../tycho-rows';

interface StarNames {
  name?: string;
  bayer?: string;
  flam?: string;
  /** The constellation's abbreviation. */
  c?: string;
}

const IAU_SPELLINGS: Record<string, string> = { Shedar: 'Schedar' };
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** α1 becomes α¹. The source also holds blanks and a stray "undefined3". */
const bayerLetter = (text = ''): string | null =>
  /^\p{L}\d?$/u.test(text)
    ? text.replace(/\d/, (digit) => SUPERSCRIPTS.charAt(Number(digit)))
    : null;

/** The stars with a proper name, Bayer letter or Flamsteed number, and those of the figures. */
export function starRows(stars: Star[]): StarRow[] {
  const starsByHip = new Map<number, Star>();
  for (const star of stars) if (star.hip !== null) starsByHip.set(star.hip, star);
  const namesByHip = readCelestial<Record<string, StarNames>>('starnames.json');
  const figures = readFigures();
  const figureHips = new Set(Object.values(figures).flat(2));
  const missing = [...figureHips].filter((hip) => !starsByHip.has(hip));
  if (missing.length) throw new Error(`The catalog lacks figure stars: HIP ${missing.join(', ')}.`);

  const takenNames = new Set<string>();
  const rows: StarRow[] = [];
  for (const [hip, star] of [...starsByHip].sort(([, a], [, b]) => a.vmag - b.vmag)) {
    const { name = '', bayer, flam, c: abbr = '' } = namesByHip[hip] ?? {};
    // Where the source gives one name to several stars, the brightest keeps it.
    const properName = name && !takenNames.has(name) ? (IAU_SPELLINGS[name] ?? name) : null;
    takenNames.add(name);
    const letter = bayerLetter(bayer);
    const prefix = letter ?? flam;
    const designation = prefix && abbr in figures ? `${prefix} ${abbr}` : null;
    if (!properName && !designation && !figureHips.has(hip)) continue;
    rows.push([
      hip,
      rounded(star.raDeg, 6),
      rounded(star.decDeg, 6),
      star.pmRaMasPerYr,
      star.pmDecMasPerYr,
      star.vmag,
      properName,
      designation && letter,
      designation,
    ]);
  }
  return rows;
}
