import { router } from 'expo-router';

import { useViewStore } from '@/stores/view.store';

/** Opens an object's details. One that is already open is replaced, so Back leads to the sky. */
export function openObject(id: string): void {
  const href = `/object/${encodeURIComponent(id)}`;
  if (useViewStore.getState().sheetRect) router.replace(href);
  else router.push(href);
}

export const backToSky = (): void => router.dismissTo('/');

/** A screen opened by a link has nothing behind it but the sky. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
