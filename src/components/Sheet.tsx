import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useViewStore } from '@/stores/view.store';

import { IconButton } from './IconButton';
import { Label } from './Label';
import { backToSky, goBack } from './navigation';
import { Scroller } from './Scroller';
import { TITLE_MAX_SCALE, useLargeText } from './typography';
import { useHardwareBack } from './use-hardware-back';
import { useLandscape } from './use-landscape';

const MARGIN_PT = 8;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** A button that stays in sight beside the title. */
  action?: ReactNode;
  children: ReactNode;
}

/** A translucent panel beside a sky that stays in use: below it in portrait, right in landscape. */
export function Sheet({ title, subtitle, action, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const landscape = useLandscape();
  useHardwareBack(goBack);
  const largeText = useLargeText();
  const view = useRef<View>(null);
  const window = useWindowDimensions();

  const report = useCallback(() => {
    view.current?.measure((x, y, width, height) => {
      if (view.current) useViewStore.setState({ sheetRect: { x, y, width, height } });
    });
  }, []);

  // On the web a layout event follows only a change of size, not of place.
  useEffect(report, [report, window]);
  useEffect(() => () => useViewStore.setState({ sheetRect: null }), []);

  const corner = { right: insets.right + MARGIN_PT, bottom: insets.bottom + MARGIN_PT };
  const maxHeight = largeText ? ('62%' as const) : ('50%' as const);
  const place = landscape
    ? { ...corner, top: insets.top + MARGIN_PT, width: '42%' as const, maxWidth: 400 }
    : { ...corner, left: insets.left + MARGIN_PT, maxHeight };
  const subtitleLabel = subtitle ? (
    <Label variant="caption" tone="muted">
      {subtitle}
    </Label>
  ) : null;

  return (
    <View
      ref={view}
      testID="sheet"
      className="absolute overflow-hidden rounded-panel border border-edge bg-panel/90"
      style={place}
      onLayout={report}
    >
      <View className="flex-row items-center gap-1 border-b border-edge py-1 pl-4 pr-1">
        <View className="flex-1 py-1">
          <Label role="heading" variant="title" maxScale={TITLE_MAX_SCALE} numberOfLines={2}>
            {title}
          </Label>
          {!largeText && subtitleLabel}
        </View>
        {action}
        <IconButton icon="close" label="Close" onPress={backToSky} />
      </View>
      <Scroller>
        <View className="gap-3 px-4 pb-4 pt-3">
          {largeText && subtitleLabel}
          {children}
        </View>
      </Scroller>
    </View>
  );
}
