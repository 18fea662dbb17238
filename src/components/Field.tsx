import { type ReactElement, useState } from 'react';
import { type KeyboardTypeOptions, Platform, TextInput, View } from 'react-native';

import { Label } from './Label';
import { usePalette } from './palette';
import { useTextStyle } from './typography';
import { useNightKeys } from './use-night-keys';

// The plain number pads have no minus sign on iOS, and no letters for N, S, E and W anywhere.
const KEYBOARDS = {
  text: 'default',
  decimal: Platform.select({
    ios: 'numbers-and-punctuation',
    android: 'numeric',
    default: 'default',
  }),
  coordinate: Platform.select({ ios: 'numbers-and-punctuation', default: 'default' }),
} satisfies Record<string, KeyboardTypeOptions>;

const NIGHT_LAYOUTS = { text: 'text', decimal: 'number', coordinate: 'coordinate' } as const;

interface FieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  kind?: keyof typeof KEYBOARDS;
  error?: string | null;
  placeholder?: string;
  onSubmitEditing?: () => void;
  testID?: string;
}

export function Field({ label, kind = 'text', error, ...input }: FieldProps): ReactElement {
  const palette = usePalette();
  const textStyle = useTextStyle('body');
  const [focused, setFocused] = useState(false);
  const { nightMode, typing, openKeys, viewRef, inputRef } = useNightKeys(
    NIGHT_LAYOUTS[kind],
    input,
  );
  const restingBorder = error ? 'border-warning' : 'border-line';
  return (
    <View ref={viewRef} collapsable={false} className="gap-1.5">
      <Label variant="strong">{label}</Label>
      <TextInput
        ref={inputRef}
        showSoftInputOnFocus={!nightMode}
        contextMenuHidden={nightMode}
        caretHidden={nightMode}
        spellCheck={false}
        aria-label={label}
        allowFontScaling={false}
        autoCorrect={false}
        keyboardType={KEYBOARDS[kind]}
        keyboardAppearance="dark"
        disableFullscreenUI
        placeholderTextColor={palette.muted}
        selectionColor={palette.accent}
        onFocus={() => {
          setFocused(true);
          openKeys();
        }}
        onBlur={() => setFocused(false)}
        className={`min-h-12 rounded-control border bg-well px-3 py-2 web:outline-none ${focused || typing ? 'border-accent' : restingBorder}`}
        style={[textStyle, { color: palette.ink }]}
        {...input}
      />
      {error ? (
        <Label role="alert" variant="caption" tone="warning">
          {error}
        </Label>
      ) : null}
    </View>
  );
}
