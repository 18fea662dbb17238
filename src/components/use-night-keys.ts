import { type RefObject, useEffect, useRef, useState } from 'react';
import type { TextInput, TextInputProps, View } from 'react-native';

import { useSettingsStore } from '@/stores/settings.store';

import { type KeypadTarget, useKeypad } from './keypad-state';
import type { TextSelection } from './text-edit';

interface NightKeys {
  nightMode: boolean;
  /** The keys are typing into this field. */
  typing: boolean;
  openKeys: () => void;
  viewRef: RefObject<View | null>;
  inputRef: RefObject<TextInput | null>;
  caretProps: Pick<TextInputProps, 'selection' | 'onSelectionChange'>;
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
  const selected = useRef<TextSelection>({ start: Infinity, end: Infinity });
  // Held only from a key until the input reports back, so that it never fights a finger.
  const [placed, setPlaced] = useState<TextSelection>();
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
        edit(change) {
          const edited = change(latest.current.value, selected.current);
          inputRef.current?.focus();
          selected.current = { start: edited.caret, end: edited.caret };
          setPlaced(selected.current);
          latest.current.onChangeText(edited.text);
        },
        finish() {
          inputRef.current?.blur();
          useKeypad.setState({ target: null });
        },
      },
    });
  }

  const caretProps: NightKeys['caretProps'] = {
    selection: nightMode ? placed : undefined,
    onSelectionChange({ nativeEvent }) {
      selected.current = nativeEvent.selection;
      setPlaced(undefined);
    },
  };

  return { nightMode, typing, openKeys, viewRef, inputRef, caretProps };
}
