import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { type ColorToken, usePalette } from './palette';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT = MaterialCommunityIcons.font;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorToken;
}

/** Decoration only: the control around it carries the accessible name. */
export function Icon({ name, size = 22, tone = 'ink' }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
