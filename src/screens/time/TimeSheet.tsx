import type { ReactElement } from 'react';

import { formatMoment } from '@/astro/format-time';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useSettingsStore } from '@/stores/settings.store';
import { goLive, useSimUtcMs, useTimeStore } from '@/stores/time.store';

import { Playback } from './Playback';
import { isApproximate } from './time-picking';
import { TimePicker } from './TimePicker';
import { YearField } from './YearField';

export function TimeSheet(): ReactElement {
  const zone = useSettingsStore((settings) => settings.timeZone);
  const live = useTimeStore((state) => state.live);
  const utcMs = useSimUtcMs(live ? 1000 : 250);
  const moment = formatMoment(utcMs, zone);
  return (
    <Sheet
      title="Time"
      subtitle={live ? `Live · ${moment}` : moment}
      action={<Button label="Now" className="min-w-16" disabled={live} onPress={goLive} />}
    >
      <TimePicker utcMs={utcMs} zone={zone} />
      {isApproximate(utcMs) && (
        <Notice
          testID="precision-notice"
          tone="warning"
          message="Positions are less precise outside 1800–2200, the Moon's most of all."
        />
      )}
      <Playback />
      <YearField zone={zone} />
    </Sheet>
  );
}
