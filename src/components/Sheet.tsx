import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useViewStore } from '@/stores/view.store';

import { IconButton } from './IconButton';
import { Label } from './Label';
import { backToSky } from './navigation';
import { Scroller } from './Scroller';
import { useLandscape } from './use-landscape';

const MARGIN_PT = 8;

interface SheetProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** A translucent panel beside a sky that stays in use: below it in portrait, right in landscape. */
export function Sheet({ title, subtitle, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const landscape = useLandscape();
  useEffect(() => () => useViewStore.setState({ sheetRect: null }), []);

  const corner = { right: insets.right + MARGIN_PT, bottom: insets.bottom + MARGIN_PT };
  const place = landscape
    ? { ...corner, top: insets.top + MARGIN_PT, width: '42%' as const, maxWidth: 400 }
    : { ...corner, left: insets.left + MARGIN_PT, maxHeight: '50%' as const };

  return (
    <View
      // On the web a layout event follows only a change of size, so start afresh after a turn.
      key={String(landscape)}
      testID="sheet"
      className="absolute overflow-hidden rounded-panel bg-panel/90"
      style={place}
      onLayout={({ nativeEvent: { layout } }) => useViewStore.setState({ sheetRect: layout })}
    >
      <View className="flex-row items-start pl-4 pr-1 pt-1">
        <View className="flex-1 py-2">
          <Label role="heading" variant="title">
            {title}
          </Label>
          {subtitle ? (
            <Label variant="caption" tone="muted">
              {subtitle}
            </Label>
          ) : null}
        </View>
        <IconButton icon="close" label="Close" onPress={backToSky} />
      </View>
      <Scroller>
        <View className="gap-3 px-4 pb-4">{children}</View>
      </Scroller>
    </View>
  );
}
