import type { ReactElement } from 'react';
import { View } from 'react-native';

import { civilFromUtcMs, type TimeZoneChoice } from '@/astro/civil-time';
import { formatFixed, twoDigits } from '@/astro/format-number';
import { formatMonth } from '@/astro/format-time';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/astro/time';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { setSimTime, simUtcMs } from '@/stores/time.store';

import { shiftDays, shiftMonths } from './time-picking';

/** Five wheels fit a 320 pt screen up to here. The sheet repeats the moment at full size. */
const WHEEL_MAX_SCALE = 1.4;

interface WheelProps {
  unit: string;
  text: string;
  shift: (utcMs: number, steps: number) => number;
}

function Wheel({ unit, text, shift }: WheelProps): ReactElement {
  const move = (steps: number) => (): void => setSimTime(shift(simUtcMs(), steps));
  return (
    <View className="grow">
      <IconButton icon="chevron-up" tone="muted" label={`Next ${unit}`} onPress={move(1)} />
      <Label variant="heading" maxScale={WHEEL_MAX_SCALE} className="text-center">
        {text}
      </Label>
      <IconButton icon="chevron-down" tone="muted" label={`Previous ${unit}`} onPress={move(-1)} />
    </View>
  );
}

interface TimePickerProps {
  utcMs: number;
  zone: TimeZoneChoice;
}

/** The system's pickers reach neither the year −3000 nor pure red. */
export function TimePicker({ utcMs, zone }: TimePickerProps): ReactElement {
  const { year, month, day, hour, minute } = civilFromUtcMs(utcMs, zone);
  return (
    <View className="flex-row flex-wrap items-center rounded-control border border-edge bg-raised">
      <Wheel unit="day" text={twoDigits(day)} shift={(ms, n) => shiftDays(ms, n, zone)} />
      <Wheel
        unit="month"
        text={formatMonth(year, month).slice(0, 3)}
        shift={(ms, n) => shiftMonths(ms, n, zone)}
      />
      <Wheel
        unit="year"
        text={formatFixed(year, 0)}
        shift={(ms, n) => shiftMonths(ms, 12 * n, zone)}
      />
      <Wheel unit="hour" text={twoDigits(hour)} shift={(ms, n) => ms + n * MS_PER_HOUR} />
      <Label aria-hidden variant="heading" maxScale={WHEEL_MAX_SCALE} className="-mx-1">
        :
      </Label>
      <Wheel unit="minute" text={twoDigits(minute)} shift={(ms, n) => ms + n * MS_PER_MINUTE} />
    </View>
  );
}
