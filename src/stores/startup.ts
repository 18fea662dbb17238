import { storage } from '@/services/storage.service';

import { loadLocations } from './location.store';
import { showToast } from './notice.store';
import { loadPlanning } from './planning.store';
import { loadSettings } from './settings.store';

const FAULTS = {
  damaged: 'are damaged. What could not be read is kept, but not used.',
  newer: 'come from a newer version of the app. They are kept, but not used.',
  unreachable: 'could not be read. They are kept, but not used.',
};

async function loadAndReport(
  name: string,
  part: keyof typeof storage,
  load: () => Promise<void>,
): Promise<void> {
  const fault = await load().then(storage[part].fault, () => 'unreachable' as const);
  if (fault) showToast(`Your saved ${name} ${FAULTS[fault]}`, 'error');
}

/** Never rejects: what cannot be read is reported, and the app starts without it. */
export async function loadStoredData(): Promise<void> {
  await Promise.all([
    loadAndReport('settings', 'settings', loadSettings),
    loadAndReport('locations', 'locations', loadLocations),
    loadAndReport('setups and plans', 'plans', loadPlanning),
  ]);
}
