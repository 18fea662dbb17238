import type { RefObject } from 'react';
import type { View } from 'react-native';
import { create } from 'zustand';

const DIGITS = '1234567890';

/** With Delete and Done (and Shift for text), each fills whole rows of seven. */
export const KEYPAD_CHARACTERS = {
  text: `abcdefghijklmnopqrstuvwxyz${DIGITS}-. `,
  coordinate: `${DIGITS}.-°' NSEW`,
  number: `${DIGITS}.-`,
};

/** The field that the app's own keys are typing into. */
export interface KeypadTarget {
  layout: keyof typeof KEYPAD_CHARACTERS;
  view: RefObject<View | null>;
  edit: (change: (text: string) => string) => void;
  finish: () => void;
}

export const useKeypad = create<{ target: KeypadTarget | null }>(() => ({ target: null }));
