import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { Slot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConfirmationHost } from '@/components/ConfirmationHost';
import { ICON_FONT } from '@/components/Icon';
import { Keypad } from '@/components/Keypad';
import { Theme } from '@/components/Theme';
import { FONT_FILES } from '@/components/typography';
import { useSettingsStore } from '@/stores/settings.store';
import { loadStoredData } from '@/stores/startup';
import { useViewStore } from '@/stores/view.store';

import { CameraFeed } from '../ar/CameraFeed';
import { SkyCanvas } from '../sky/SkyCanvas';
import { SkyChrome } from '../sky/SkyChrome';
import { useLinkValues } from '../use-link-values';

/** Nothing is drawn before the settings are known, so that night mode never starts with a flash. */
function useStarted(): boolean {
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  const [dataLoaded, setDataLoaded] = useState(false);
  useEffect(() => {
    void loadStoredData().then(() => setDataLoaded(true));
  }, []);
  return dataLoaded && (fontsLoaded || fontError !== null);
}

/**
 * The sky stays mounted and the route lies over it. A native stack would swallow the touches that
 * are meant for the sky beside a sheet.
 */
export function AppShell(): ReactElement | null {
  useLinkValues();
  const started = useStarted();
  const covered = useViewStore((state) => state.covered);
  const nightMode = useSettingsStore((settings) => settings.nightMode);
  if (!started) return null;

  return (
    <GestureHandlerRootView>
      {/* The system's bars cannot be made red. */}
      <StatusBar style="light" hidden={nightMode} />
      <NavigationBar hidden={nightMode} />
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
