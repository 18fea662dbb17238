import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Label } from '@/components/Label';
import { useFontScale } from '@/components/use-font-scale';

import type { Fact } from './object-facts';

/** At the default text size: a third of the sheet on a 375 pt phone, and half of it on 320 pt. */
const COLUMN_PT = { narrow: 106, wide: 135 };

/** No column is held wider than the narrowest sheet. */
const WIDEST_COLUMN_PT = 200;

interface FactGridProps {
  facts: readonly Fact[];
  columns?: keyof typeof COLUMN_PT;
}

/** As many columns as the sheet's width and the text size allow. */
export function FactGrid({ facts, columns = 'narrow' }: FactGridProps): ReactElement {
  const minWidth = Math.min(COLUMN_PT[columns] * useFontScale(), WIDEST_COLUMN_PT);
  return (
    <View className="flex-row flex-wrap gap-y-2">
      {facts.map(({ label, value, note }) => (
        <View
          key={label}
          accessible
          testID={`fact-${label}`}
          className="max-w-full pr-2"
          style={{ minWidth }}
        >
          <Label variant="caption" tone="muted">
            {label}
          </Label>
          <Label style={{ fontVariant: ['tabular-nums'] }}>
            {value}
            {note && <Label variant="caption" tone="muted">{` ${note}`}</Label>}
          </Label>
        </View>
      ))}
    </View>
  );
}
