import { placeOf } from '@/astro/apparent';
import type { SkyFrame } from '@/astro/frames';
import { isUp } from '@/astro/rise-set';
import type { SkyObject } from '@/catalog/sky-object';

const DIRECTIONS = 'north northeast east southeast south southwest west northwest'.split(' ');

function whereToLook({ locus }: SkyObject, frame: SkyFrame): string {
  const { horizontal } = placeOf(locus, frame);
  if (!horizontal) return '';
  if (!isUp(locus, frame)) return ', now out of sight';
  if (horizontal.altDeg >= 80) return ', now almost overhead';
  const height = horizontal.altDeg < 30 ? 'low' : horizontal.altDeg < 55 ? 'halfway up' : 'high';
  return `, now ${height} in the ${DIRECTIONS[Math.round(horizontal.azDeg / 45) % 8]}`;
}

function whatItIs({ kind, name, typeLabel }: SkyObject): string {
  if (kind === 'sun') return 'The Sun is our own star';
  if (kind === 'moon') return 'The Moon is Earth’s natural satellite';
  return `${name} is ${/^[aeiou]/i.test(typeLabel) ? 'an' : 'a'} ${typeLabel}`;
}

/** "M31 is a spiral galaxy, now halfway up in the northeast." */
export function sentenceOf(object: SkyObject, frame: SkyFrame): string {
  const warning = object.kind === 'sun' ? ' Never look at it without a solar filter.' : '';
  return `${whatItIs(object)}${whereToLook(object, frame)}.${warning}`;
}
