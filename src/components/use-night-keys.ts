import { type RefObject, useEffect, useRef } from 'react';
import type { TextInput, View } from 'react-native';

import { useSettingsStore } from '@/stores/settings.store';

import { type KeypadTarget, useKeypad } from './keypad-state';

interface NightKeys {
  nightMode: boolean;
  /** The keys are typing into this field. */
  typing: boolean;
  openKeys: () => void;
  viewRef: RefObject<View | null>;
  inputRef: RefObject<TextInput | null>;
}

/** Joins a field to the app's own keys. They outlast its focus, which a key takes on the web. */
export function useNightKeys(
  layout: KeypadTarget['layout'],
  text: { value: string; onChangeText: (text: string) => void },
): NightKeys {
  const nightMode = useSettingsStore((settings) => settings.nightMode);
  const viewRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const latest = useRef(text);
  const typing = useKeypad((state) => state.target?.view === viewRef);

  useEffect(() => {
    latest.current = text;
  });
  useEffect(
    () => () => {
      if (useKeypad.getState().target?.view === viewRef) useKeypad.setState({ target: null });
    },
    [nightMode],
  );

  function openKeys(): void {
    if (!nightMode) return;
    useKeypad.setState({
      target: {
        layout,
        view: viewRef,
        edit: (change) => latest.current.onChangeText(change(latest.current.value)),
        finish() {
          inputRef.current?.blur();
          useKeypad.setState({ target: null });
        },
      },
    });
  }

  return { nightMode, typing, openKeys, viewRef, inputRef };
}
