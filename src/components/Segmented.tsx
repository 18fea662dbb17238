import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Label } from './Label';
import { Touchable } from './Touchable';

interface SegmentedProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice of a few. The segments wrap when large text leaves no room. */
export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-1 rounded-control border border-edge bg-panel p-1"
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={options.length === 2 && { minWidth: '48%' }}
            className={`grow items-center justify-center rounded-control border px-2 py-1 ${chosen ? 'border-accent bg-primary' : 'border-panel'}`}
          >
            <Label variant="strong" tone={chosen ? 'ink' : 'muted'} className="text-center">
              {option.label}
            </Label>
          </Touchable>
        );
      })}
    </View>
  );
}
