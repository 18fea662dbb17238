import { router } from 'expo-router';

import { useViewStore } from '@/stores/view.store';

/** A sheet that is already open is replaced, so that Back leads to the sky. */
export function openFromSky(href: string): void {
  if (useViewStore.getState().sheetRect) router.replace(href);
  else router.push(href);
}

export const openObject = (id: string): void => openFromSky(`/object/${encodeURIComponent(id)}`);

export const backToSky = (): void => router.dismissTo('/');

/** A screen opened by a link has nothing behind it but the sky. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
