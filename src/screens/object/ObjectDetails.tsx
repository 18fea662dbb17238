import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { skyFrameAt } from '@/astro/frames';
import type { SkyObject } from '@/catalog/sky-object';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { LocationPrompt } from '@/components/LocationPrompt';
import { turnUnlessInAr } from '@/components/navigation';
import { useLocationStore } from '@/stores/location.store';
import { useSettingsStore } from '@/stores/settings.store';
import { useSimUtcMs } from '@/stores/time.store';
import { useViewStore } from '@/stores/view.store';

import { PlanningActions } from '../planning/PlanningActions';
import { FactGrid } from './FactGrid';
import { NightDetails } from './NightDetails';
import { factsOf } from './object-facts';
import { sentenceOf } from './object-sentence';
import { TargetButton } from './TargetButton';

const REFRESH_MS = 1000;

interface ObjectDetailsProps {
  object: SkyObject;
}

export function ObjectDetails({ object }: ObjectDetailsProps): ReactElement {
  const site = useLocationStore((state) => state.site);
  const frame = skyFrameAt(useSimUtcMs(REFRESH_MS), site);
  const coordinateUnit = useSettingsStore((settings) => settings.coordinateUnit);
  const { horizon, facts, coordinates } = factsOf(object, frame, coordinateUnit);

  useEffect(() => {
    useViewStore.setState({ selectedId: object.id });
    return () => useViewStore.setState({ selectedId: null });
  }, [object.id]);

  // The sheet may have opened over the object.
  useEffect(() => turnUnlessInAr(object.locus), [object.locus]);

  return (
    <>
      <Label>{sentenceOf(object, frame)}</Label>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {horizon && (
          <View className="max-w-full flex-row items-center gap-1.5">
            <Icon
              name={horizon === 'above' ? 'eye-outline' : 'eye-off-outline'}
              size={18}
              tone={horizon === 'above' ? 'accent' : 'muted'}
            />
            <Label variant="caption" className="shrink">
              {horizon === 'above' ? 'Above the horizon' : 'Below the horizon'}
            </Label>
          </View>
        )}
        <TargetButton object={object} />
      </View>
      {facts.length > 0 && <FactGrid facts={facts} />}
      <PlanningActions objectId={object.id} />
      {site && <NightDetails locus={object.locus} site={site} utcMs={frame.utcMs} />}
      <FactGrid facts={coordinates} columns="wide" />
      {!site && <LocationPrompt />}
    </>
  );
}
