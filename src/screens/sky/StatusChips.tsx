import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatClock, formatMoment, formatOffset } from '@/astro/format-time';
import { Chip } from '@/components/Chip';
import { openFromSky, openObject } from '@/components/navigation';
import { SkyControl } from '@/components/SkyControl';
import { useLargeText } from '@/components/typography';
import { useSkyObject } from '@/stores/catalog.store';
import { useLocationStore } from '@/stores/location.store';
import { changeSettings, useSettingsStore } from '@/stores/settings.store';
import { goLive, useSimUtcMs, useTimeStore } from '@/stores/time.store';

import { formatLatLon } from '../locations/format-site';
import { isApproximate } from '../time/time-picking';

const CLOCK_REFRESH_MS = 5000;
const PLAYING_REFRESH_MS = 500;

interface StatusChipsProps {
  /** A sheet leaves little sky, so only the time is shown. */
  cramped: boolean;
}

function PlaceChip(): ReactElement {
  const largeText = useLargeText();
  const place = useLocationStore(
    ({ active, site }) => active?.name ?? (site && formatLatLon(site.latDeg, site.lonDeg)),
  );
  return (
    <Chip
      testID="place-chip"
      icon={place ? 'map-marker' : 'map-marker-off'}
      tone={place ? 'muted' : 'warning'}
      label={largeText ? undefined : (place ?? 'No location')}
      accessibilityLabel={`Location: ${place ?? 'none'}. Change`}
      onPress={() => router.push('/locations')}
    />
  );
}

function TimeChip({ cramped }: StatusChipsProps): ReactElement {
  const live = useTimeStore((state) => state.live);
  const zone = useSettingsStore((settings) => settings.timeZone);
  const utcMs = useSimUtcMs(live ? CLOCK_REFRESH_MS : PLAYING_REFRESH_MS);
  if (live) {
    const clock = `${formatClock(utcMs, zone)} ${formatOffset(utcMs, zone)}`;
    return (
      <Chip
        testID="time-chip"
        icon="clock-outline"
        tone="accent"
        label={clock}
        accessibilityLabel={`Live, ${clock}. Change`}
        onPress={() => openFromSky('/time')}
      />
    );
  }
  const badge = isApproximate(utcMs) ? 'Not live, approx.' : 'Not live';
  const moment = formatMoment(utcMs, zone);
  return (
    <Chip
      testID="time-chip"
      icon="restore"
      tone="warning"
      label={cramped ? undefined : moment}
      badge={badge}
      accessibilityLabel={`${badge}: ${moment}. Return to now`}
      onPress={goLive}
    />
  );
}

function TargetChip(): ReactElement | null {
  const target = useSkyObject(useSettingsStore((settings) => settings.targetId));
  if (!target) return null;
  return (
    <Chip
      testID="target-chip"
      icon="crosshairs"
      tone="accent"
      label={target.name}
      accessibilityLabel={`Target: ${target.name}. Show details`}
      onPress={() => openObject(target.id)}
      clear={{ label: 'Clear target', onPress: () => changeSettings({ targetId: null }) }}
    />
  );
}

/** When and where the sky is seen, and what is being looked for. */
export function StatusChips({ cramped }: StatusChipsProps): ReactElement {
  return (
    <SkyControl name="status" className="max-w-full flex-row flex-wrap gap-x-2 self-start">
      <TimeChip cramped={cramped} />
      {!cramped && <PlaceChip />}
      {!cramped && <TargetChip />}
    </SkyControl>
  );
}
