/** What a piece of typed text means, or a sentence that says why it means nothing. */
export type Typed<T = number> = { value: T } | { cause: string };

const UNSIGNED = String.raw`(?:\d+(?:[.,]\d*)?|[.,]\d+)`;
const DECIMAL = new RegExp(`^[+-]?${UNSIGNED}$`);
/** "1,234.5", "1.234,5" or "1 234,5". */
const GROUPED = /^[+-]?[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/;
/** The sign keeps "11E30", an eastern longitude, from being read as a power of ten. */
const SCIENTIFIC = /^[+-]?\d(?:[.,]\d+)?e[+-]\d\d?$/i;
const WHOLE = /^[+-]?(?:\d+|[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*)$/;
const SEXAGESIMAL = new RegExp(
  `^([+-]?)(${UNSIGNED})(?:[°: ]+(${UNSIGNED})(?:[': ]+(${UNSIGNED}) ?"?| ?')?| ?°)?$`,
);

/** Phone keyboards and pasted text bring their own digits, minus signs, quotes and spaces. */
const tidy = (text: string): string =>
  text
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^([+-]) /, '$1');

const numberOf = (digits: string): number => Number(digits.replace(',', '.')) || 0;

function refusal(tidyText: string, example: string): Typed {
  if (tidyText === '') return { cause: `Enter a number, such as ${example}.` };
  if (!/\d/.test(tidyText)) return { cause: `This has no digits. Write it like ${example}.` };
  if (/^\(.*\)$|^[^-]+-$/.test(tidyText)) return { cause: 'Put a minus sign before the number.' };
  if (/[.,]\d*[.,]/.test(tidyText)) return { cause: 'Use only one decimal point or comma.' };
  return { cause: `This is not a number. Write it like ${example}.` };
}

function decimalOf(tidyText: string): number | null {
  if (DECIMAL.test(tidyText) || SCIENTIFIC.test(tidyText)) return numberOf(tidyText);
  const groupMark = GROUPED.exec(tidyText)?.[1];
  return groupMark ? numberOf(tidyText.split(groupMark).join('')) : null;
}

/** A lone point or comma marks the decimals. */
export function parseDecimal(text: string, example = '6.5'): Typed {
  const tidyText = tidy(text);
  const value = decimalOf(tidyText);
  return value === null ? refusal(tidyText, example) : { value };
}

/** A point, comma or space before three digits groups the thousands. */
export function parseWhole(text: string, example = '500'): Typed {
  const tidyText = tidy(text);
  if (WHOLE.test(tidyText)) return { value: numberOf(tidyText.replace(/[., ']/g, '')) };
  const value = decimalOf(tidyText);
  if (value === null) return refusal(tidyText, example);
  return Number.isInteger(value) ? { value } : { cause: 'Enter a whole number.' };
}

function parseCoordinate(text: string, positive: string, negative: string): Typed {
  const tidyText = tidy(text).toUpperCase();
  if (SCIENTIFIC.test(tidyText)) return { value: numberOf(tidyText) };
  const letter = /^[NSEW]|[NSEW]$/.exec(tidyText)?.[0];
  const parts = SEXAGESIMAL.exec(letter ? tidyText.replace(letter, '').trim() : tidyText);
  if (!parts) return refusal(tidyText, `48.5 or 48°30′ ${positive}`);

  const [, sign, degrees = '', minutes = '', seconds = ''] = parts;
  if (letter && letter !== positive && letter !== negative) {
    return { cause: `Use ${positive} or ${negative} here, not ${letter}.` };
  }
  if (letter && sign) return { cause: `Use a sign or ${letter}, not both.` };
  if ((minutes && /[.,]/.test(degrees)) || (seconds && /[.,]/.test(minutes))) {
    return { cause: 'Enter one coordinate, with decimals only in its last part.' };
  }
  if (numberOf(minutes) >= 60 || numberOf(seconds) >= 60) {
    return { cause: 'Minutes and seconds must be under 60.' };
  }
  const sizeDeg = numberOf(degrees) + numberOf(minutes) / 60 + numberOf(seconds) / 3600;
  return { value: sign === '-' || letter === negative ? 0 - sizeDeg : sizeDeg };
}

/** Degrees north, from `48,5`, `−33.9`, `33.9 S` or `48°30'`. The caller checks the range. */
export const parseLatitude = (text: string): Typed => parseCoordinate(text, 'N', 'S');

/** Degrees east, in the notations of {@link parseLatitude}. */
export const parseLongitude = (text: string): Typed => parseCoordinate(text, 'E', 'W');
