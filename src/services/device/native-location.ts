import * as Location from 'expo-location';

import { FIX_MAX_AGE_MS, FIX_TIMEOUT_MS, type LocationResult, siteOfFix } from './device';

/** A watch, because the one-shot call has no timeout and cannot be cancelled. */
function nextFix(signal?: AbortSignal): Promise<LocationResult> {
  return new Promise((resolve) => {
    const giveUp = (): void => finish({ refusal: 'timeout' });
    const fail = (): void => finish({ refusal: 'unavailable' });
    const timer = setTimeout(giveUp, FIX_TIMEOUT_MS);
    const watch = Location.watchPositionAsync(
      // Below High, Android prefers the network to GPS, and there is none in the field.
      { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false },
      ({ coords }) => finish({ site: siteOfFix(coords) }),
      fail,
    ).catch(fail);
    signal?.addEventListener('abort', giveUp);

    function finish(result: LocationResult): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', giveUp);
      void watch.then((subscription) => subscription?.remove());
      resolve(result);
    }
  });
}

export async function locateNatively(signal?: AbortSignal): Promise<LocationResult> {
  try {
    // With location switched off, iOS reports the permission as denied too.
    if (!(await Location.hasServicesEnabledAsync())) return { refusal: 'disabled' };
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return { refusal: 'denied' };
    const recent = await Location.getLastKnownPositionAsync({ maxAge: FIX_MAX_AGE_MS });
    if (recent) return { site: siteOfFix(recent.coords) };
    return signal?.aborted ? { refusal: 'timeout' } : await nextFix(signal);
  } catch {
    return { refusal: 'unavailable' };
  }
}
