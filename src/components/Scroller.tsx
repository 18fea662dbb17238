import { type ReactElement, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { useSettingsStore } from '@/stores/settings.store';

import { useKeypad } from './keypad-state';

const FIELD_MARGIN_PT = 4;

interface ScrollerProps {
  children: ReactNode;
}

/** Scrolls without the system's grey bar at night, and keeps a field clear of the app's keys. */
export function Scroller({ children }: ScrollerProps): ReactElement {
  const nightMode = useSettingsStore((settings) => settings.nightMode);
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offsetPt = useRef(0);

  function revealField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!content.current) return;
    useKeypad.getState().target?.view.current?.measureLayout(content.current, (_x, y, _w, h) => {
      const neededPt = y + h + FIELD_MARGIN_PT - layout.height;
      if (neededPt > offsetPt.current) scroll.current?.scrollTo({ y: neededPt, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={!nightMode}
      overScrollMode={nightMode ? 'never' : 'auto'}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        offsetPt.current = nativeEvent.contentOffset.y;
      }}
      onLayout={revealField}
    >
      <View ref={content} collapsable={false}>
        {children}
      </View>
    </ScrollView>
  );
}
