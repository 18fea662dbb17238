import {
  createContext,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import { ScrollView, View } from 'react-native';

import { useSettingsStore } from '@/stores/settings.store';

import { hideKeys, useKeypad } from './keypad-state';

const FIELD_MARGIN_PT = 4;

type FieldView = RefObject<View | null>;

/** Scrolls a field into sight. Of several that ask at once, the first is shown. */
export const RevealField = createContext<((field: FieldView) => void) | null>(null);

interface ScrollerProps {
  /** For a list that answers typed text: it returns to its top for each, and a drag hides the keys. */
  query?: string;
  children: ReactNode;
}

/** Scrolls without the system's grey bar at night, and keeps a field clear of the app's keys. */
export function Scroller({ query, children }: ScrollerProps): ReactElement {
  const nightMode = useSettingsStore((settings) => settings.nightMode);
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ topPt: 0, heightPt: 0 });
  const asking = useRef<FieldView[]>([]);
  const revealed = useRef<FieldView>(null);

  const reveal = useCallback((field: FieldView) => {
    if (asking.current.push(field) > 1) return;
    requestAnimationFrame(() => {
      asking.current = [];
      revealed.current = field;
      if (!content.current) return;
      field.current?.measureLayout(content.current, (_x, y, _width, height) => {
        const { topPt, heightPt } = viewport.current;
        const toPt = Math.max(Math.min(topPt, y), y + height + FIELD_MARGIN_PT - heightPt);
        if (toPt !== topPt) scroll.current?.scrollTo({ y: toPt, animated: false });
      });
    });
  }, []);

  useEffect(() => {
    if (query !== undefined) scroll.current?.scrollTo({ y: 0, animated: false });
  }, [query]);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={!nightMode}
      overScrollMode={nightMode ? 'never' : 'auto'}
      scrollEventThrottle={16}
      onScrollBeginDrag={query === undefined ? undefined : hideKeys}
      onScroll={({ nativeEvent }) => {
        viewport.current.topPt = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.heightPt = nativeEvent.layout.height;
        const typedInto = useKeypad.getState().target?.view;
        if (typedInto && typedInto === revealed.current) reveal(typedInto);
      }}
    >
      <View ref={content} collapsable={false}>
        <RevealField value={reveal}>{children}</RevealField>
      </View>
    </ScrollView>
  );
}
