import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorToken, usePalette } from './palette';
import { type TextVariant, useTextStyle } from './typography';

interface LabelProps extends TextProps {
  variant?: TextVariant;
  tone?: ColorToken;
  /** Caps the system's text size, for text that would otherwise cover the sky. */
  maxScale?: number;
}

/** All of the app's text. */
export function Label({
  variant = 'body',
  tone = 'ink',
  maxScale,
  style,
  ...text
}: LabelProps): ReactElement {
  const color = usePalette()[tone];
  const textStyle = useTextStyle(variant, maxScale);
  return <Text allowFontScaling={false} style={[textStyle, { color }, style]} {...text} />;
}
