import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { LocationPrompt } from '@/components/LocationPrompt';
import { SkyControl } from '@/components/SkyControl';

interface NoLocationCardProps {
  /** Left out while the card cannot be put away. */
  onDismiss?: () => void;
}

export function NoLocationCard({ onDismiss }: NoLocationCardProps): ReactElement {
  return (
    <SkyControl
      name="no-location"
      className="w-full max-w-[400px] shrink rounded-panel border border-edge bg-panel/90"
    >
      <ScrollView showsVerticalScrollIndicator={false}>
        <View className="min-h-12 flex-row items-center pl-4 pr-1">
          <Label role="heading" variant="heading" className="flex-1 py-2">
            Where are you?
          </Label>
          {onDismiss && (
            <IconButton icon="close" label="Not now" tone="muted" onPress={onDismiss} />
          )}
        </View>
        <View className="px-4 pb-4">
          <LocationPrompt />
        </View>
      </ScrollView>
    </SkyControl>
  );
}
