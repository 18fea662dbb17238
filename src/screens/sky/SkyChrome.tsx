import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SkyControl } from '@/components/SkyControl';
import { ToastHost } from '@/components/ToastHost';
import { useLargeText } from '@/components/typography';
import { useLandscape } from '@/components/use-landscape';
import { useLocationStore } from '@/stores/location.store';
import { useNoticeStore } from '@/stores/notice.store';
import { useSettingsStore } from '@/stores/settings.store';
import { useViewStore } from '@/stores/view.store';

import { ArOverlay } from '../ar/ArOverlay';
import { NoLocationCard } from './NoLocationCard';
import { Rail } from './Rail';
import { StatusChips } from './StatusChips';

/** In a lower strip of sky, two rows of chips would reach the object in its middle. */
const ROOMY_PT = 300;

/** The controls over the sky, in the room that the safe area and an open sheet leave. */
export function SkyChrome(): ReactElement | null {
  const { top, left, right, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const landscape = useLandscape();
  const largeText = useLargeText();
  const covered = useViewStore((state) => state.covered);
  const sheet = useViewStore((state) => state.sheetRect);
  const hasSite = useLocationStore((state) => state.site !== null);
  const ar = useSettingsStore((settings) => settings.ar);
  const hasToast = useNoticeStore((state) => state.toast !== null);
  const [cardDismissed, setCardDismissed] = useState(false);
  if (covered) return null;

  const room = {
    top,
    left,
    right: sheet && landscape ? width - sheet.x : right,
    bottom: sheet && !landscape ? height - sheet.y : bottom,
  };
  const cramped = sheet !== null && (largeText || height - room.top - room.bottom < ROOMY_PT);
  const asksForSite = !hasSite && !sheet && (ar || !cardDismissed);

  return (
    <View pointerEvents="box-none" className="absolute flex-row gap-2 px-3 pb-3 pt-1" style={room}>
      {landscape && <Rail upright />}
      <View pointerEvents="box-none" className="flex-1 gap-2">
        <StatusChips cramped={cramped} />
        {hasToast && (
          <SkyControl name="toast" className="w-full max-w-[440px] self-center">
            <ToastHost />
          </SkyControl>
        )}
        <View pointerEvents="box-none" className="flex-1 items-center justify-end gap-2">
          {asksForSite ? (
            <NoLocationCard onDismiss={ar ? undefined : () => setCardDismissed(true)} />
          ) : (
            <ArOverlay />
          )}
        </View>
        {!landscape && !sheet && <Rail upright={false} />}
      </View>
    </View>
  );
}
