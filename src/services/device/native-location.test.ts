import * as Location from 'expo-location';

import { FIX_TIMEOUT_MS } from './device';
import { locateNatively } from './native-location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const gps = Location as unknown as Record<keyof typeof Location, jest.Mock>;
const removeWatch = jest.fn();
const FIX = { coords: { latitude: 0, longitude: -78.5, altitude: 2850.4 } };
const SITE = { latDeg: 0, lonDeg: -78.5, elevM: 2850 };

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  gps.hasServicesEnabledAsync.mockResolvedValue(true);
  gps.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  gps.getLastKnownPositionAsync.mockResolvedValue(null);
  gps.watchPositionAsync.mockResolvedValue({ remove: removeWatch });
});

test('a recent fix answers without waking the GPS', async () => {
  gps.getLastKnownPositionAsync.mockResolvedValue(FIX);
  expect(await locateNatively()).toEqual({ site: SITE });
  expect(gps.watchPositionAsync).not.toHaveBeenCalled();
});

test.each([
  ['a fix', () => gps.watchPositionAsync.mock.calls[0][1](FIX), { site: SITE }],
  ['an error', () => gps.watchPositionAsync.mock.calls[0][2]('lost'), { refusal: 'unavailable' }],
  ['a long silence', () => jest.advanceTimersByTime(FIX_TIMEOUT_MS), { refusal: 'timeout' }],
  ['cancelling', (search: AbortController) => search.abort(), { refusal: 'timeout' }],
])('%s ends the search and stops the GPS', async (_name, happen, expected) => {
  const search = new AbortController();
  const result = locateNatively(search.signal);
  await jest.advanceTimersByTimeAsync(1);
  happen(search);
  expect(await result).toEqual(expected);
  expect(removeWatch).toHaveBeenCalledTimes(1);
});

test.each([
  ['disabled', () => gps.hasServicesEnabledAsync.mockResolvedValue(false)],
  ['denied', () => gps.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false })],
  ['unavailable', () => gps.watchPositionAsync.mockRejectedValue(new Error('No provider'))],
])('a refusal names its cause: %s', async (refusal, arrange) => {
  arrange();
  expect(await locateNatively()).toEqual({ refusal });
});
