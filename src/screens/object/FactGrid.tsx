import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Label } from '@/components/Label';
import { useFontScale } from '@/components/use-font-scale';

import type { Fact } from './object-facts';

/** Above this text size, a coordinate no longer fits half of the sheet. */
const TWO_COLUMN_MAX_SCALE = 1.15;

interface FactGridProps {
  facts: readonly Fact[];
}

export function FactGrid({ facts }: FactGridProps): ReactElement {
  const column = useFontScale() > TWO_COLUMN_MAX_SCALE ? 'w-full' : 'w-1/2';
  return (
    <View className="flex-row flex-wrap gap-y-2">
      {facts.map(({ label, value }) => (
        <View key={label} accessible testID={`fact-${label}`} className={column}>
          <Label variant="caption" tone="muted">
            {label}
          </Label>
          <Label style={{ fontVariant: ['tabular-nums'] }}>{value}</Label>
        </View>
      ))}
    </View>
  );
}
