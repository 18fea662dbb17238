import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { SkyControl } from '@/components/SkyControl';
import { useArStore } from '@/stores/ar.store';
import { useLocationStore } from '@/stores/location.store';
import { useSettingsStore } from '@/stores/settings.store';

import { AR_MESSAGES } from './ar-messages';
import { AlignmentChip, IdentifyPill } from './ArChips';
import { CameraNotice, SensorNotice } from './ArNotices';

/** AR's share of the sky's chrome: a column that its parent places. */
export function ArOverlay(): ReactElement | null {
  const ar = useSettingsStore((state) => state.ar);
  const hasSite = useLocationStore((state) => state.site !== null);
  const steering = useArStore((state) => state.steering);
  if (!ar) return null;
  if (!hasSite) return <Notice testID="ar-no-location" message={AR_MESSAGES['no-location']} />;

  return (
    <>
      <SkyControl name="ar-notices" className="max-w-full gap-2">
        <SensorNotice />
        <CameraNotice />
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
