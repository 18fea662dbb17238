import { device } from '@/services/device.service';
import type { MemoryStore } from '@/services/memory-store';

import { locateByGps, useGpsStore } from './gps.store';
import { saveLocation, useLocationStore } from './location.store';

jest.mock('@react-native-async-storage/async-storage', () => {
  const services = jest.requireActual<{ MemoryStore: typeof MemoryStore }>(
    '@/services/memory-store',
  );
  return new services.MemoryStore();
});
jest.mock('@/services/device.service', () => ({ device: {} }));

test('a place typed during a slow search ends the search, and stays in use', async () => {
  let giveFix = () => {};
  device.location = (signal) =>
    new Promise((resolve) => {
      giveFix = () => resolve({ site: { latDeg: -33.9, lonDeg: 151.2, elevM: 0 } });
      signal?.addEventListener('abort', () => resolve({ refusal: 'timeout' }));
    });
  const search = locateByGps();
  await saveLocation({ name: 'Home', lat: 48, lon: 11, elev_m: 520, is_gps: false });
  giveFix();
  await search;

  expect(useLocationStore.getState().active?.name).toBe('Home');
  expect(useGpsStore.getState()).toEqual({ locating: false, refusal: null });
});
