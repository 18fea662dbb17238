import { Slot } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConfirmationHost } from '@/components/ConfirmationHost';
import { Keypad } from '@/components/Keypad';
import { Theme } from '@/components/Theme';
import { useViewStore } from '@/stores/view.store';

import { CameraFeed } from '../ar/CameraFeed';
import { SkyCanvas } from '../sky/SkyCanvas';
import { SkyChrome } from '../sky/SkyChrome';
import { useRethrowUncaught } from './crash';
import { SystemBars } from './SystemBars';
import { useStarted } from './use-started';

/**
 * The sky stays mounted and the route lies over it. A native stack would swallow the touches that
 * are meant for the sky beside a sheet.
 */
export function AppShell(): ReactElement | null {
  useRethrowUncaught();
  const started = useStarted();
  const covered = useViewStore((state) => state.covered);
  if (!started) return null;

  return (
    <GestureHandlerRootView>
      <SystemBars />
      <Theme>
        <View testID="app" className="flex-1 bg-well">
          <View aria-hidden={covered} className="absolute inset-0">
            <CameraFeed />
            <SkyCanvas />
            <SkyChrome />
          </View>
          <View pointerEvents="box-none" className="absolute inset-0">
            {/* The route gives up the room that the keys take, so they never hide a field. */}
            <View pointerEvents="box-none" className="flex-1">
              <Slot />
            </View>
            <Keypad />
          </View>
          <ConfirmationHost />
        </View>
      </Theme>
    </GestureHandlerRootView>
  );
}
