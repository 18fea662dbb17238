import type { SkyObject } from '@/catalog/sky-object';

import { changeSettings, useSettingsStore } from './settings.store';
import { turnView } from './view.store';

export function setTarget(targetId: string | null): void {
  void changeSettings({ targetId });
}

/** In AR the phone decides where the view points, and the arrow leads the way. */
export function goToTarget({ id, locus }: SkyObject): void {
  setTarget(id);
  if (!useSettingsStore.getState().ar) turnView({ locus });
}
