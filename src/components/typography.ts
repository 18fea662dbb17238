import type { TextStyle } from 'react-native';

import { useFontScale } from './use-font-scale';

export const FONT_FILES = {
  Inter_400Regular: require('@assets/fonts/Inter_400Regular.ttf'),
  Inter_600SemiBold: require('@assets/fonts/Inter_600SemiBold.ttf'),
};

const VARIANTS = {
  title: { fontFamily: 'Inter_600SemiBold', sizePt: 20 },
  heading: { fontFamily: 'Inter_600SemiBold', sizePt: 16 },
  body: { fontFamily: 'Inter_400Regular', sizePt: 16 },
  strong: { fontFamily: 'Inter_600SemiBold', sizePt: 14 },
  caption: { fontFamily: 'Inter_400Regular', sizePt: 13 },
} satisfies Record<string, { fontFamily: keyof typeof FONT_FILES; sizePt: number }>;

export type TextVariant = keyof typeof VARIANTS;

/** Chips and messages grow no further with the text size, or they would hide the sky. */
export const OVER_SKY_MAX_SCALE = 2;
/** A title does not scroll away, so it grows only to the size of doubled body text. */
export const TITLE_MAX_SCALE = 1.6;

/** From here on, what stood side by side is stacked, and ornaments give their room to the text. */
export const useLargeText = (): boolean => useFontScale() > 1.3;

const LINE_HEIGHT = 1.35;

/** Already scaled by the system's text size: use it with `allowFontScaling={false}`. */
export function useTextStyle(variant: TextVariant, maxScale = Infinity): TextStyle {
  const { fontFamily, sizePt } = VARIANTS[variant];
  const fontSize = sizePt * Math.min(useFontScale(), maxScale);
  return { fontFamily, fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT) };
}
