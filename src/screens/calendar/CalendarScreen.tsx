import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { civilFromUtcMs } from '@/astro/civil-time';
import { ECLIPSE_YEARS } from '@/astro/events/eclipse-years';
import { listsEclipsesIn } from '@/astro/events/eclipses';
import { eventsInMonth, type SkyEvent } from '@/astro/events/month';
import { formatMonth } from '@/astro/format-time';
import { MAX_UTC_MS, MIN_UTC_MS } from '@/astro/time';
import { clamp } from '@/astro/vector';
import { knownObject } from '@/catalog/objects';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { ListRow } from '@/components/ListRow';
import { LocationPrompt } from '@/components/LocationPrompt';
import { goToTarget } from '@/components/navigation';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useLocationStore } from '@/stores/location.store';
import { useSettingsStore } from '@/stores/settings.store';
import { setSimTime, useSimUtcMs } from '@/stores/time.store';

import { dayNote, eventDetail, eventTitle } from './event-text';

const REFRESH_MS = 60_000;
const PHASE_ICONS = {
  new: 'moon-new',
  first_quarter: 'moon-first-quarter',
  full: 'moon-full',
  last_quarter: 'moon-last-quarter',
} as const;

const monthCount = ({ year, month }: { year: number; month: number }): number =>
  year * 12 + month - 1;
const FIRST_MONTH = monthCount(civilFromUtcMs(MIN_UTC_MS, 'utc'));
const LAST_MONTH = monthCount(civilFromUtcMs(MAX_UTC_MS, 'utc'));

function iconOf(event: SkyEvent): IconName {
  if (event.kind === 'phase') return PHASE_ICONS[event.phase.name];
  return event.kind === 'shower' ? 'meteor' : 'circle-opacity';
}

function showEvent({ viewUtcMs, objectId }: SkyEvent): void {
  setSimTime(viewUtcMs);
  goToTarget(knownObject(objectId)!);
}

export function CalendarScreen(): ReactElement {
  const site = useLocationStore((state) => state.site);
  const zone = useSettingsStore((settings) => settings.timeZone);
  const skyUtcMs = useSimUtcMs(REFRESH_MS);
  const [chosen, setChosen] = useState<number | null>(null);
  const skyMonth = monthCount(civilFromUtcMs(skyUtcMs, zone));
  const shown = clamp(chosen ?? skyMonth, FIRST_MONTH, LAST_MONTH);
  const year = Math.floor(shown / 12);
  const month = shown - year * 12 + 1;
  const events = useMemo(() => eventsInMonth(year, month, site, zone), [year, month, site, zone]);

  const step = (months: number, icon: IconName, label: string): ReactElement => (
    <IconButton
      icon={icon}
      label={label}
      disabled={shown === (months < 0 ? FIRST_MONTH : LAST_MONTH)}
      onPress={() => setChosen(shown + months)}
    />
  );

  return (
    <Screen title="Calendar">
      <View className="flex-row items-center">
        {step(-12, 'chevron-double-left', 'Previous year')}
        {step(-1, 'chevron-left', 'Previous month')}
        <Label
          testID="calendar-month"
          role="heading"
          aria-live="polite"
          variant="heading"
          maxScale={1.3}
          className="flex-1 text-center"
        >
          {formatMonth(year, month)}
        </Label>
        {step(1, 'chevron-right', 'Next month')}
        {step(12, 'chevron-double-right', 'Next year')}
      </View>
      {shown === skyMonth && (
        <Label testID="day-note" tone="muted">
          {dayNote(skyUtcMs, zone)}
        </Label>
      )}
      {!listsEclipsesIn(year) && (
        <Notice
          message={`Eclipses are listed only for ${ECLIPSE_YEARS.first}–${ECLIPSE_YEARS.last}.`}
        />
      )}
      <View className="gap-2">
        {events.map((event) => (
          <ListRow
            key={`${event.kind} ${event.objectId} ${event.utcMs}`}
            icon={iconOf(event)}
            title={eventTitle(event)}
            detail={eventDetail(event, site !== null, zone)}
            onPress={() => showEvent(event)}
          />
        ))}
      </View>
      {!site && <LocationPrompt />}
    </Screen>
  );
}
