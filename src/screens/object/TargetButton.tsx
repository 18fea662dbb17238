import type { ReactElement } from 'react';

import type { SkyObject } from '@/catalog/sky-object';
import { Button } from '@/components/Button';
import { goToTarget } from '@/components/navigation';
import { changeSettings, useSettingsStore } from '@/stores/settings.store';

interface TargetButtonProps {
  object: SkyObject;
}

export function TargetButton({ object }: TargetButtonProps): ReactElement {
  const isTarget = useSettingsStore((state) => state.targetId === object.id);
  if (isTarget) {
    return (
      <Button
        label="Clear target"
        variant="secondary"
        onPress={() => changeSettings({ targetId: null })}
      />
    );
  }
  return <Button label="Set as target" icon="crosshairs" onPress={() => goToTarget(object)} />;
}
