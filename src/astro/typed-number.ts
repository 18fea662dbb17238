/** What a piece of typed text means, or a sentence that says why it means nothing. */
export type Typed<T = number> = { value: T } | { cause: string };

const UNSIGNED = String.raw`(?:\d+(?:[.,]\d*)?|[.,]\d+)`;
const DECIMAL = new RegExp(`^[+-]?${UNSIGNED}$`);
const WHOLE = /^[+-]?(?:\d+|[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*)$/;
const SEXAGESIMAL = new RegExp(
  `^([+-]?)(${UNSIGNED})(?:[°: ]+(${UNSIGNED})(?:[': ]+(${UNSIGNED}) ?"?| ?')?| ?°)?$`,
);

/** Phone keyboards and pasted text bring their own minus signs, quotes and spaces. */
const tidy = (text: string): string =>
  text
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^([+-]) /, '$1');

const numberOf = (digits: string): number => Number(digits.replace(',', '.')) || 0;

function refusal(tidyText: string, example: string): Typed {
  if (tidyText === '') return { cause: `Enter a number, such as ${example}.` };
  if (!/\d/.test(tidyText)) return { cause: `This has no digits. Write it like ${example}.` };
  if (/[.,]\d*[.,]/.test(tidyText)) return { cause: 'Use only one decimal point or comma.' };
  return { cause: `This is not a number. Write it like ${example}.` };
}

/** A point or a comma marks the decimals. */
export function parseDecimal(text: string): Typed {
  const tidyText = tidy(text);
  return DECIMAL.test(tidyText) ? { value: numberOf(tidyText) } : refusal(tidyText, '6.5');
}

/** A point, comma or space groups the thousands. */
export function parseWhole(text: string): Typed {
  const tidyText = tidy(text);
  if (WHOLE.test(tidyText)) return { value: numberOf(tidyText.replace(/[., ']/g, '')) };
  return DECIMAL.test(tidyText) ? { cause: 'Enter a whole number.' } : refusal(tidyText, '500');
}

function parseCoordinate(text: string, positive: string, negative: string): Typed {
  const tidyText = tidy(text).toUpperCase();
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
