import { vars } from 'nativewind';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { type Palette, usePalette } from './palette';

const channelsOf = (hex: string): string =>
  [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16)).join(' ');

const variablesOf = (palette: Palette): Record<string, string> =>
  Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, channelsOf(hex)]));

interface ThemeProps {
  children: ReactNode;
}

/** Gives the Tailwind colour tokens their day or night values. A modal needs its own. */
export function Theme({ children }: ThemeProps): ReactElement {
  const palette = usePalette();
  const variables = useMemo(() => vars(variablesOf(palette)), [palette]);
  return (
    <View className="flex-1 overflow-hidden" style={variables}>
      {children}
    </View>
  );
}
