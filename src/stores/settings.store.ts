import { create } from 'zustand';

import type { Settings } from '@/services/records';
import { DEFAULT_SETTINGS } from '@/services/records';
import { storage } from '@/services/storage.service';

import { reportedWrite } from './notice.store';

/** The values in effect: the saved ones, under a link's, under changes still being written. */
export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS);

let saved = DEFAULT_SETTINGS;
const fromLink: Partial<Settings> = {};
const beingWritten = new Set<Partial<Settings>>();

function publish(): void {
  useSettingsStore.setState(Object.assign({}, saved, fromLink, ...beingWritten));
}

export async function loadSettings(): Promise<void> {
  saved = await storage.settings.get();
  publish();
}

/** Takes effect at once, and is undone with an error if it cannot be saved. */
export async function changeSettings(patch: Partial<Settings>): Promise<boolean> {
  beingWritten.add(patch);
  publish();
  const write = storage.settings.save(patch).then(() => {
    saved = { ...saved, ...patch };
    for (const key of Object.keys(patch)) delete fromLink[key as keyof Settings];
  });
  const written = await reportedWrite('save the change', write);
  beingWritten.delete(patch);
  publish();
  return written;
}

/** Holds until the app closes or the user changes that setting. Nothing is saved. */
export function overrideSettings(patch: Partial<Settings>): void {
  Object.assign(fromLink, patch);
  publish();
}
