import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { formatClock, nearestMinuteMs } from '@/astro/format-time';
import type { Locus } from '@/astro/locus';
import { nightAt, riseSetIn } from '@/astro/night';
import type { Site } from '@/astro/site';
import { AltitudeCurve } from '@/components/AltitudeCurve';
import { Label } from '@/components/Label';
import { useSettingsStore } from '@/stores/settings.store';

import { FactGrid } from './FactGrid';
import { riseSetFacts } from './night-facts';

const TICKS = [0, 0.5, 1];

interface NightDetailsProps {
  locus: Locus;
  site: Site;
  utcMs: number;
}

export function NightDetails({ locus, site, utcMs }: NightDetailsProps): ReactElement {
  const zone = useSettingsStore((settings) => settings.timeZone);
  const night = nightAt(utcMs, site);
  const facts = useMemo(() => riseSetFacts(riseSetIn(night, locus), zone), [night, locus, zone]);
  const { startUtcMs, endUtcMs } = night;
  return (
    <>
      <View className="gap-1">
        <Label variant="caption" tone="muted">
          Altitude today and tonight, 0° to 90°
        </Label>
        <AltitudeCurve locus={locus} night={night} utcMs={utcMs} heightPt={64} />
        <View aria-hidden className="flex-row justify-between">
          {TICKS.map((tick) => (
            <Label key={tick} variant="caption" tone="muted">
              {formatClock(nearestMinuteMs(startUtcMs + tick * (endUtcMs - startUtcMs)), zone)}
            </Label>
          ))}
        </View>
      </View>
      <FactGrid facts={facts} />
    </>
  );
}
