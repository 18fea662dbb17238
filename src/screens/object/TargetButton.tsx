import type { ReactElement } from 'react';

import type { SkyObject } from '@/catalog/sky-object';
import { Button } from '@/components/Button';
import { backToSky } from '@/components/navigation';
import { useSettingsStore } from '@/stores/settings.store';
import { goToTarget, setTarget } from '@/stores/target.store';

interface TargetButtonProps {
  object: SkyObject;
}

export function TargetButton({ object }: TargetButtonProps): ReactElement {
  const isTarget = useSettingsStore((state) => state.targetId === object.id);
  if (isTarget) {
    return <Button label="Clear target" variant="secondary" onPress={() => setTarget(null)} />;
  }
  const showInSky = (): void => {
    goToTarget(object);
    backToSky();
  };
  return <Button label="Set as target" icon="crosshairs" onPress={showInSky} />;
}
