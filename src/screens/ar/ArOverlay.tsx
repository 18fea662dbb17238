import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Scroller } from '@/components/Scroller';
import { SkyControl } from '@/components/SkyControl';
import { useArStore } from '@/stores/ar.store';
import { useLocationStore } from '@/stores/location.store';
import { useSettingsStore } from '@/stores/settings.store';

import { AlignmentChip, IdentifyPill } from './ArChips';
import { CameraNotice, SensorNotice } from './ArNotices';

/** Fills its parent's column from both ends, which leaves the middle of the view free for aiming. */
export function ArOverlay(): ReactElement | null {
  const ar = useSettingsStore((state) => state.ar);
  const hasSite = useLocationStore((state) => state.site !== null);
  const steering = useArStore((state) => state.steering);
  if (!ar || !hasSite) return null;

  return (
    <>
      <SkyControl name="ar-notices" className="mb-auto max-w-full shrink">
        <Scroller>
          <View className="gap-2">
            <SensorNotice />
            <CameraNotice />
          </View>
        </Scroller>
      </SkyControl>
      {steering && (
        <SkyControl name="ar-chips" className="max-w-full items-center">
          <AlignmentChip />
          <IdentifyPill />
        </SkyControl>
      )}
    </>
  );
}
