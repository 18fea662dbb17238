import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { openFromSky } from '@/components/navigation';
import { SkyControl } from '@/components/SkyControl';
import { Touchable } from '@/components/Touchable';
import { toggleAr } from '@/stores/ar.store';
import { changeSettings, useSettingsStore } from '@/stores/settings.store';

const LONGEST_PT = 366;
const EDGE_PT = 2;

interface RailLinkProps {
  icon: IconName;
  label: string;
  href: string;
}

function RailLink({ href, ...button }: RailLinkProps): ReactElement {
  const isOpen = usePathname() === href;
  return (
    <IconButton {...button} tone={isOpen ? 'accent' : 'muted'} onPress={() => openFromSky(href)} />
  );
}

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
        className={`items-center justify-between rounded-full border border-edge bg-panel/90 p-[3px] ${upright ? '' : 'flex-row'}`}
        style={upright ? { height: lengthPt } : { width: lengthPt }}
      >
        <Touchable
          role="switch"
          aria-label="AR"
          aria-checked={ar}
          onPress={toggleAr}
          className={`h-11 w-11 items-center justify-center rounded-full border-2 bg-primary ${ar ? 'border-accent' : 'border-transparent'}`}
        >
          <Icon name={ar ? 'camera-off' : 'camera'} size={16} />
          <Label variant="caption" maxScale={1}>
            AR
          </Label>
        </Touchable>
        <RailLink icon="magnify" label="Search" href="/search" />
        <RailLink icon="clock-outline" label="Time" href="/time" />
        <Touchable
          role="switch"
          aria-label="Night mode"
          aria-checked={nightMode}
          onPress={() => changeSettings({ nightMode: !nightMode })}
          className={`items-center justify-center rounded-full border-2 ${nightMode ? 'border-accent bg-primary' : 'border-transparent'}`}
        >
          <Icon name="weather-night" size={24} tone={nightMode ? 'ink' : 'muted'} />
        </Touchable>
        <RailLink icon="crop-free" label="FOV overlay" href="/frame" />
        <RailLink icon="calendar-month" label="Calendar" href="/calendar" />
        <RailLink icon="cog" label="Settings" href="/settings" />
      </View>
    </SkyControl>
  );
}
