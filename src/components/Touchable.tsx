import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: at least 44 pt each way, dimmed while pressed or disabled. */
export function Touchable({ className = '', ...pressable }: PressableProps): ReactElement {
  const state = pressable.disabled ? 'opacity-40' : '';
  return (
    <Pressable
      role="button"
      className={`min-h-11 min-w-11 active:opacity-60 ${state} ${className}`}
      {...pressable}
    />
  );
}
