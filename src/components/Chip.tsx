import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import type { ColorToken } from './palette';
import { Touchable } from './Touchable';
import { OVER_SKY_MAX_SCALE } from './typography';

interface ChipProps {
  /** Left out where there is room only for the icon or the badge. */
  label?: string;
  icon?: IconName;
  /** The icon's colour. */
  tone?: ColorToken;
  /** A word that flags an unusual state. */
  badge?: string;
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Adds a cross at the end. */
  clear?: { label: string; onPress: () => void };
  testID?: string;
}

/** A status over the sky. The pill is drawn slimmer than its 44 pt touch target. */
export function Chip({
  label,
  icon,
  tone = 'muted',
  badge,
  onPress,
  accessibilityLabel,
  clear,
  testID,
}: ChipProps): ReactElement {
  const row = `min-h-11 shrink flex-row items-center justify-center gap-1.5 py-2 pl-3 ${clear ? '' : 'pr-3'}`;
  const content = (
    <>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      {(label || badge) && (
        <Label variant="caption" maxScale={OVER_SKY_MAX_SCALE} numberOfLines={3} className="shrink">
          {label}
          {label && badge && ' '}
          {badge && (
            <Label variant="caption" tone="warning" maxScale={OVER_SKY_MAX_SCALE}>
              {badge}
            </Label>
          )}
        </Label>
      )}
    </>
  );
  return (
    <View testID={testID} className="max-w-full flex-row">
      <View className="absolute inset-x-0 inset-y-1.5 rounded-panel border border-edge bg-panel/90" />
      {onPress ? (
        <Touchable aria-label={accessibilityLabel} onPress={onPress} className={row}>
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={accessibilityLabel} className={row}>
          {content}
        </View>
      )}
      {clear && (
        <Touchable
          aria-label={clear.label}
          onPress={clear.onPress}
          className="items-center justify-center"
        >
          <Icon name="close" size={18} tone="muted" />
        </Touchable>
      )}
    </View>
  );
}
