import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { locateByGps, useGpsStore } from '@/stores/gps.store';

import { Button } from './Button';
import { Label } from './Label';

/** Offers both ways to give a location, wherever one is missing. */
export function LocationPrompt(): ReactElement {
  const locating = useGpsStore((state) => state.locating);
  const refusal = useGpsStore((state) => state.refusal);
  return (
    <View testID="location-prompt" className="gap-3">
      {refusal ? (
        <Label role="alert" variant="caption" tone="warning">
          {refusal} Enter your location instead.
        </Label>
      ) : (
        <Label variant="caption" tone="muted">
          Your location sets the horizon and what is above it. It stays on this device.
        </Label>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={locating ? 'Locating…' : 'Use GPS'}
          icon="crosshairs-gps"
          variant={refusal ? 'secondary' : 'primary'}
          className="grow"
          disabled={locating}
          onPress={locateByGps}
        />
        <Button
          label="Enter manually"
          variant={refusal ? 'primary' : 'secondary'}
          className="grow"
          onPress={() => router.push('/locations')}
        />
      </View>
    </View>
  );
}
