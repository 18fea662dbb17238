import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row with a switch. Drawn here because the system's switch cannot be made all red. */
export function Toggle({ label, detail, value, onChange }: ToggleProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-2 rounded-control border border-edge bg-panel py-3 pl-4 pr-3"
    >
      <RowText title={label} detail={detail} />
      <View
        className={`w-12 rounded-full border p-0.5 ${value ? 'items-end border-accent bg-primary' : 'items-start border-line bg-raised'}`}
      >
        <View className={`h-6 w-6 rounded-full ${value ? 'bg-ink' : 'bg-hint'}`} />
      </View>
    </Touchable>
  );
}
