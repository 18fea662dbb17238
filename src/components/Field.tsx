import { type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';
import { type KeyboardTypeOptions, Platform, TextInput, View } from 'react-native';

import { Label } from './Label';
import { usePalette } from './palette';
import { RevealField } from './Scroller';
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
  /** The page's search box: it takes the focus, and only screen readers get its label. */
  search?: boolean;
  /** A button beside the input. */
  trailing?: ReactNode;
  onSubmitEditing?: () => void;
}

export function Field({
  label,
  kind = 'text',
  error,
  search,
  trailing,
  ...input
}: FieldProps): ReactElement {
  const palette = usePalette();
  const textStyle = useTextStyle('body');
  const [focused, setFocused] = useState(false);
  const { nightMode, typing, openKeys, viewRef, inputRef, caretProps } = useNightKeys(
    NIGHT_LAYOUTS[kind],
    input,
  );
  const reveal = useContext(RevealField);
  useEffect(() => {
    if (error) reveal?.(viewRef);
  }, [error, reveal, viewRef]);
  useEffect(() => {
    if (typing) reveal?.(viewRef);
  }, [typing, reveal, viewRef]);

  const restingBorder = error ? 'border-warning' : 'border-line';
  return (
    <View ref={viewRef} collapsable={false} className="gap-1.5">
      {!search && <Label variant="strong">{label}</Label>}
      <View className="flex-row items-center gap-2">
        <TextInput
          ref={inputRef}
          showSoftInputOnFocus={!nightMode}
          contextMenuHidden={nightMode}
          autoFocus={search}
          enterKeyHint={search ? 'search' : undefined}
          spellCheck={false}
          aria-label={label}
          allowFontScaling={false}
          autoCorrect={false}
          keyboardType={KEYBOARDS[kind]}
          keyboardAppearance="dark"
          disableFullscreenUI
          placeholderTextColor={palette.hint}
          selectionColor={palette.accent}
          onFocus={() => {
            setFocused(true);
            openKeys();
          }}
          onBlur={() => setFocused(false)}
          className={`min-h-12 min-w-0 flex-1 rounded-control border bg-well px-3 py-2 web:outline-none ${focused || typing ? 'border-accent' : restingBorder}`}
          style={[textStyle, { color: palette.ink }]}
          {...caretProps}
          {...input}
        />
        {trailing}
      </View>
      {error ? (
        <Label role="alert" variant="caption" tone="warning">
          {error}
        </Label>
      ) : null}
    </View>
  );
}
