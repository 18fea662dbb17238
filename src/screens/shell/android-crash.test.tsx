import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';

import { useTimeStore } from '@/stores/time.store';

import { colorsNotRed, launch, perform } from '../../../test/android-app';

test('a fatal error shows its cause in red, and the way back puts the link aside', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  ErrorUtils.setGlobalHandler(jest.fn());
  const app = await launch('/?lat=48&lon=11&time=2027-08-02T22:05:00Z&night=1');
  await perform(() => router.push('/time'));

  await perform(() => ErrorUtils.getGlobalHandler()(new Error('Broken frame'), true));
  expect(screen.getByText(/The cause: Broken frame/)).toBeOnTheScreen();
  expect(colorsNotRed()).toEqual([]);

  await perform(() => fireEvent.press(screen.getByText('Back to the sky')));
  expect(await screen.findByTestId('rail')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/');
  expect(useTimeStore.getState().live).toBe(true);
});
