import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { endSteering, followCamera, followSensors, useArStore } from '@/stores/ar.store';
import { useLocationStore } from '@/stores/location.store';
import { useSettingsStore } from '@/stores/settings.store';
import { useViewStore } from '@/stores/view.store';

function subscribeAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isInForeground = (): boolean => AppState.currentState !== 'background';

/** Runs the sensors and the camera for just as long as AR can be seen, and says whether it can. */
export function useArSession(): boolean {
  const ar = useSettingsStore((state) => state.ar);
  const nightMode = useSettingsStore((state) => state.nightMode);
  const site = useLocationStore((state) => state.site);
  const covered = useViewStore((state) => state.covered);
  const camera = useArStore((state) => state.camera);
  const steering = useArStore((state) => state.steering);
  const inForeground = useSyncExternalStore(subscribeAppState, isInForeground);

  const on = ar && site !== null;
  const visible = on && inForeground && !covered;
  // The preview cannot be tinted red, so night mode goes without it.
  const wantsFeed = on && !nightMode;
  const feedShowing = wantsFeed && visible && steering && camera === 'granted';

  useEffect(() => (on ? () => endSteering() : undefined), [on]);
  useEffect(() => (visible ? followSensors(site) : undefined), [visible, site]);
  // Not tied to `visible`: Android's prompt sends the app to the background, which would ask again.
  useEffect(() => (wantsFeed ? followCamera() : undefined), [wantsFeed]);
  useEffect(() => useArStore.setState({ feedShowing }), [feedShowing]);

  return visible;
}
