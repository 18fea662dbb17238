import type { RefObject } from 'react';
import { Keyboard, type View } from 'react-native';
import { create } from 'zustand';

import type { TextEdit } from './text-edit';

/** The field that the app's own keys are typing into. */
export interface KeypadTarget {
  layout: 'text' | 'coordinate' | 'number';
  view: RefObject<View | null>;
  edit: (change: TextEdit) => void;
  finish: () => void;
}

export const useKeypad = create<{ target: KeypadTarget | null }>(() => ({ target: null }));

/** Puts away the system's keyboard or the app's keys, whichever is up. */
export function hideKeys(): void {
  Keyboard.dismiss();
  useKeypad.getState().target?.finish();
}
