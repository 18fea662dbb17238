import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDec, formatRa } from '@/astro/format-angle';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';

import type { DraftProps } from './plan-draft';

export function CenterRow({ draft, start, onChange }: DraftProps): ReactElement {
  const { center_ra, center_dec } = start;
  return (
    <View className="flex-row items-center pr-1">
      <Label testID="frame-center" variant="caption" tone="muted" className="flex-1">
        Centre {formatRa(draft.center_ra)}, {formatDec(draft.center_dec)} (J2000). Tap the sky to
        move it. Rotation runs east from north.
      </Label>
      <IconButton
        icon="image-filter-center-focus"
        label="Put the centre back"
        disabled={draft.center_ra === center_ra && draft.center_dec === center_dec}
        onPress={() => onChange({ center_ra, center_dec })}
      />
    </View>
  );
}
