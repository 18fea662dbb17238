import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { Site } from '@/astro/site';
import { newRecordId } from '@/services/record-id';
import type { SavedLocation } from '@/services/records';
import { storage } from '@/services/storage.service';

import { reportedWrite } from './notice.store';
import { changeSettings, useSettingsStore } from './settings.store';

interface LocationState {
  locations: readonly SavedLocation[];
  /** A link's place. It is never saved, and gives way when the user chooses one. */
  linkSite: Site | null;
  /** The saved location in use; null while a link's place is. */
  active: SavedLocation | null;
  /** Where the sky is seen from. Null is "unknown", never 0, 0. */
  site: Site | null;
}

export const useLocationStore = create<LocationState>(() => ({
  locations: [],
  linkSite: null,
  active: null,
  site: null,
}));

function publish(change: Partial<Pick<LocationState, 'locations' | 'linkSite'>>): void {
  const { locations, linkSite, site: previous } = { ...useLocationStore.getState(), ...change };
  const { activeLocationId } = useSettingsStore.getState();
  const active = linkSite ? null : (locations.find(({ id }) => id === activeLocationId) ?? null);
  const site = active ? { latDeg: active.lat, lonDeg: active.lon, elevM: active.elev_m } : linkSite;
  // An unchanged site keeps its identity, so that nothing computed for it is redone.
  useLocationStore.setState({ ...change, active, site: shallow(site, previous) ? previous : site });
}

useSettingsStore.subscribe((settings, previous) => {
  if (settings.activeLocationId !== previous.activeLocationId) publish({});
});

export async function loadLocations(): Promise<void> {
  publish({ locations: await storage.locations.list() });
}

export const setLinkSite = (linkSite: Site): void => publish({ linkSite });

export async function chooseLocation(id: string): Promise<void> {
  if (await changeSettings({ activeLocationId: id })) publish({ linkSite: null });
}

/** Saves a location and observes from it. With an id it replaces the one that has it. */
export async function saveLocation(
  place: Omit<SavedLocation, 'id'>,
  id = newRecordId(),
): Promise<boolean> {
  const write = storage.locations.save({ ...place, id }).then(loadLocations);
  const written = await reportedWrite('save the location', write);
  if (written) await chooseLocation(id);
  return written;
}

/** Deleting the location in use leaves none: the app never guesses where the user is. */
export async function deleteLocation(id: string): Promise<void> {
  await reportedWrite('delete the location', storage.locations.remove(id).then(loadLocations));
}
