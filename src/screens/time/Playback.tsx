import type { ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SIDEREAL_DAY } from '@/astro/time';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { Segmented } from '@/components/Segmented';
import { useLargeText } from '@/components/typography';
import { setRate, setSimTime, simUtcMs, useTimeStore } from '@/stores/time.store';

const STEPS = [
  { value: MS_PER_MINUTE, label: '1 min' },
  { value: MS_PER_HOUR, label: '1 h' },
  { value: MS_PER_DAY, label: '1 day' },
  { value: MS_PER_SIDEREAL_DAY, label: '1 sidereal day' },
];

const SPEEDS = [
  { value: 1, label: '1×' },
  { value: 60, label: '1 min/s' },
  { value: 3600, label: '1 h/s' },
  { value: 86_400, label: '1 day/s' },
];

// Outlives the sheet, since time plays on behind it.
const useChoices = create(() => ({ stepMs: MS_PER_HOUR, speed: 60 }));

export function Playback(): ReactElement {
  const { stepMs, speed } = useChoices();
  const live = useTimeStore((state) => state.live);
  const rate = useTimeStore((state) => state.rate);
  const largeText = useLargeText();
  const playing = !live && rate !== 0;
  const step = (steps: number) => (): void => setSimTime(simUtcMs() + steps * stepMs);

  function chooseSpeed(chosen: number): void {
    useChoices.setState({ speed: chosen });
    if (playing) setRate(chosen);
  }

  return (
    <>
      <View className={`gap-2 ${largeText ? '' : 'flex-row'}`}>
        <View
          className={`flex-row items-center rounded-control border border-edge bg-raised ${largeText ? '' : 'flex-1'}`}
        >
          <IconButton icon="minus" label="Step back" onPress={step(-1)} />
          <Label variant="strong" className="shrink grow text-center">
            {STEPS.find(({ value }) => value === stepMs)!.label}
          </Label>
          <IconButton icon="plus" label="Step forward" onPress={step(1)} />
        </View>
        <Button
          label={playing ? 'Pause' : 'Play'}
          icon={playing ? 'pause' : 'play'}
          variant="secondary"
          className="min-w-28"
          onPress={() => setRate(playing ? 0 : speed)}
        />
      </View>
      <Label variant="caption" tone="muted" className="-mb-2">
        Step size
      </Label>
      <Segmented
        label="Step size"
        options={STEPS}
        value={stepMs}
        onChange={(chosen) => useChoices.setState({ stepMs: chosen })}
      />
      <Label variant="caption" tone="muted" className="-mb-2">
        Play rate
      </Label>
      <Segmented label="Play rate" options={SPEEDS} value={speed} onChange={chooseSpeed} />
    </>
  );
}
