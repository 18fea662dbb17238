import { router } from 'expo-router';

import type { Locus } from '@/astro/locus';
import type { SkyObject } from '@/catalog/sky-object';
import { changeSettings, useSettingsStore } from '@/stores/settings.store';
import { turnView, useViewStore } from '@/stores/view.store';

/** A sheet that is already open is replaced, so that Back leads to the sky. */
export function openFromSky(href: string): void {
  if (useViewStore.getState().sheetRect) router.replace(href);
  else router.push(href);
}

export const openObject = (id: string): void => openFromSky(`/object/${encodeURIComponent(id)}`);

export const backToSky = (): void => router.dismissTo('/');

/** In AR the phone decides where the view points, and the arrow leads the way. */
export function turnUnlessInAr(locus: Locus): void {
  if (!useSettingsStore.getState().ar) turnView({ locus });
}

/** Makes the object the target, and leaves the open screen to look at it. */
export function goToTarget({ id, locus }: SkyObject): void {
  void changeSettings({ targetId: id });
  turnUnlessInAr(locus);
  backToSky();
}

/** A screen opened by a link has nothing behind it but the sky. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
