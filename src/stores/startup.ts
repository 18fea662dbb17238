import { storage } from '@/services/storage.service';

import { loadLocations } from './location.store';
import { showToast } from './notice.store';
import { loadPlanning } from './planning.store';
import { loadSettings } from './settings.store';

const FAULTS = {
  damaged: 'are damaged',
  newer: 'come from a newer version of the app',
  unreachable: 'could not be read',
};

async function loadAndReport(name: keyof typeof storage, load: () => Promise<void>): Promise<void> {
  const fault = await load().then(storage[name].fault, () => 'unreachable' as const);
  if (fault)
    showToast(`Your saved ${name} ${FAULTS[fault]}. They are kept, but not used.`, 'error');
}

/** Never rejects: what cannot be read is reported, and the app starts without it. */
export async function loadStoredData(): Promise<void> {
  await Promise.all([
    loadAndReport('settings', loadSettings),
    loadAndReport('locations', loadLocations),
    loadAndReport('plans', loadPlanning),
  ]);
}
