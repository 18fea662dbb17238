import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

export function NoEquipment(): ReactElement {
  return (
    <EmptyState
      icon="telescope"
      title="Add your first setup"
      message="A setup is a telescope or lens with its camera. The chart draws what it will frame."
    >
      <Button label="Add setup" icon="plus" onPress={() => router.push('/equipment/new')} />
    </EmptyState>
  );
}
