import { FIX_MAX_AGE_MS, FIX_TIMEOUT_MS, type LocationResult, siteOfFix } from './device';

export const locateInBrowser = (signal?: AbortSignal): Promise<LocationResult> =>
  new Promise((resolve) => {
    signal?.addEventListener('abort', () => resolve({ refusal: 'timeout' }));
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ site: siteOfFix(coords) }),
      (error) => {
        if (error.code === error.PERMISSION_DENIED) resolve({ refusal: 'denied' });
        else resolve({ refusal: error.code === error.TIMEOUT ? 'timeout' : 'unavailable' });
      },
      { enableHighAccuracy: true, maximumAge: FIX_MAX_AGE_MS, timeout: FIX_TIMEOUT_MS },
    );
  });
