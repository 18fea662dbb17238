import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { SkyControl } from '@/components/SkyControl';
import { Touchable } from '@/components/Touchable';
import { toggleAr } from '@/stores/ar.store';
import { useSettingsStore } from '@/stores/settings.store';

const ICON_PT = 28;

interface RailProps {
  upright: boolean;
}

export function Rail({ upright }: RailProps): ReactElement {
  const ar = useSettingsStore((settings) => settings.ar);
  return (
    <SkyControl
      name="rail"
      className={`items-center gap-1 self-center rounded-full bg-panel/90 p-1.5 ${upright ? '' : 'flex-row'}`}
    >
      <Touchable
        role="switch"
        aria-label="AR"
        aria-checked={ar}
        onPress={toggleAr}
        className={`h-14 w-14 items-center justify-center rounded-full border-2 bg-primary ${ar ? 'border-accent' : 'border-primary'}`}
      >
        <Icon name={ar ? 'camera-off' : 'camera'} size={22} />
        <Label variant="caption" maxScale={1}>
          AR
        </Label>
      </Touchable>
      <Touchable
        aria-label="Settings"
        onPress={() => router.push('/settings')}
        className="h-14 w-14 items-center justify-center"
      >
        <Icon name="cog" size={ICON_PT} tone="muted" />
      </Touchable>
    </SkyControl>
  );
}
