import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useSettingsStore } from '@/stores/settings.store';

/** The system's bars cannot be made red, so night mode hides them. */
export function SystemBars(): ReactElement {
  const nightMode = useSettingsStore((settings) => settings.nightMode);
  return (
    <>
      <StatusBar style="light" hidden={nightMode} />
      <NavigationBar hidden={nightMode} />
    </>
  );
}
