import type { ReactElement } from 'react';
import { View } from 'react-native';

import { clamp } from '@/astro/vector';

import { IconButton } from './IconButton';
import { Label } from './Label';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  format: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step,
  format,
  onChange,
}: StepperProps): ReactElement {
  const move = (steps: number): void => {
    // Dividing by the inverse gives 0.3 where multiplying by 0.1 would not.
    const onGrid = (Math.round(value / step) + steps) / (1 / step);
    onChange(clamp(onGrid, min, max));
  };
  return (
    <View className="flex-row flex-wrap items-center justify-between rounded-control border border-edge bg-panel py-1 pl-4 pr-1">
      <Label className="shrink py-2">{label}</Label>
      <View className="ml-auto flex-row items-center">
        <IconButton
          icon="minus"
          label={`Decrease ${label}`}
          disabled={value <= min}
          onPress={() => move(-1)}
        />
        <Label variant="heading" aria-live="polite" className="min-w-12 text-center">
          {format(value)}
        </Label>
        <IconButton
          icon="plus"
          label={`Increase ${label}`}
          disabled={value >= max}
          onPress={() => move(1)}
        />
      </View>
    </View>
  );
}
