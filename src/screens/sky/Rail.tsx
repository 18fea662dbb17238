import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { SkyControl } from '@/components/SkyControl';
import { Touchable } from '@/components/Touchable';
import { toggleAr } from '@/stores/ar.store';
import { changeSettings, useSettingsStore } from '@/stores/settings.store';
import { useViewStore } from '@/stores/view.store';

const LONGEST_PT = 366;
const EDGE_PT = 2;

/** A sheet that is open beside the rail is replaced, so that Back leads to the sky. */
const open = (href: string) => (): void =>
  useViewStore.getState().sheetRect ? router.replace(href) : router.push(href);

interface RailProps {
  upright: boolean;
}

/** Seven 44 pt buttons fit 320 pt only by reaching into the margins of the sky's controls. */
export function Rail({ upright }: RailProps): ReactElement {
  const ar = useSettingsStore((settings) => settings.ar);
  const nightMode = useSettingsStore((settings) => settings.nightMode);
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const lengthPt = Math.min(LONGEST_PT, (upright ? height - top - bottom : width) - 2 * EDGE_PT);
  return (
    <SkyControl name="rail" className={`self-center ${upright ? '-mb-3 -mt-1' : '-mx-3'}`}>
      <View
        testID="rail"
        className={`items-center justify-between rounded-full bg-panel/90 p-1 ${upright ? '' : 'flex-row'}`}
        style={upright ? { height: lengthPt } : { width: lengthPt }}
      >
        <Touchable
          role="switch"
          aria-label="AR"
          aria-checked={ar}
          onPress={toggleAr}
          className={`h-11 w-11 items-center justify-center rounded-full border-2 bg-primary ${ar ? 'border-accent' : 'border-primary'}`}
        >
          <Icon name={ar ? 'camera-off' : 'camera'} size={16} />
          <Label variant="caption" maxScale={1}>
            AR
          </Label>
        </Touchable>
        <IconButton icon="magnify" label="Search" tone="muted" onPress={open('/search')} />
        <IconButton icon="clock-outline" label="Time" tone="muted" onPress={open('/time')} />
        <Touchable
          role="switch"
          aria-label="Night mode"
          aria-checked={nightMode}
          onPress={() => changeSettings({ nightMode: !nightMode })}
          className={`items-center justify-center rounded-full ${nightMode ? 'bg-primary' : ''}`}
        >
          <Icon name="weather-night" size={24} tone={nightMode ? 'ink' : 'muted'} />
        </Touchable>
        <IconButton icon="crop-free" label="FOV overlay" tone="muted" onPress={open('/frame')} />
        <IconButton
          icon="calendar-month"
          label="Calendar"
          tone="muted"
          onPress={open('/calendar')}
        />
        <IconButton icon="cog" label="Settings" tone="muted" onPress={open('/settings')} />
      </View>
    </SkyControl>
  );
}
