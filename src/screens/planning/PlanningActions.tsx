import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';

const ACTIONS = [
  { label: 'Frame with FOV', icon: 'crop-free', pathname: '/frame' },
  { label: 'Start mosaic', icon: 'view-grid-outline', pathname: '/mosaic' },
] as const;

interface PlanningActionsProps {
  objectId: string;
}

export function PlanningActions({ objectId }: PlanningActionsProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {ACTIONS.map(({ pathname, ...button }) => (
        <Button
          key={pathname}
          variant="secondary"
          className="grow"
          onPress={() => router.push({ pathname, params: { object: objectId } })}
          {...button}
        />
      ))}
    </View>
  );
}
