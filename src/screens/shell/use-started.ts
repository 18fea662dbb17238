import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { ICON_FONT } from '@/components/Icon';
import { FONT_FILES } from '@/components/typography';
import { showToast } from '@/stores/notice.store';
import { loadStoredData } from '@/stores/startup';

import { useLinkValues } from '../use-link-values';

const FONT_FAULT = 'A font could not be read, so text or icons may look wrong. Reinstall the app.';

const loadFonts = (): Promise<void> =>
  loadAsync({ ...FONT_FILES, ...ICON_FONT }).catch(() => showToast(FONT_FAULT, 'error'));

// Once a run, so that its notices do not come again after a crash.
let start: Promise<unknown> | undefined;

/** Nothing is drawn before the settings are known, so that night mode never starts with a flash. */
export function useStarted(): boolean {
  useLinkValues();
  const [started, setStarted] = useState(false);
  useEffect(() => {
    start ??= Promise.all([loadFonts(), loadStoredData()]);
    void start.then(() => setStarted(true));
  }, []);
  return started;
}
