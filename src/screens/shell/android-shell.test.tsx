import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { getWarnings } from 'react-native-css-interop/test';

import { storage } from '@/services/storage.service';

import { colorsNotRed, launch, perform, pressBack } from '../../../test/android-app';
import { PLAN, SETUP } from '../../../test/planning';

const QUERY = '?lat=48&lon=11&time=2027-08-02T22:05:00Z';
const ROUTES = [
  ...['/', '/search', '/object/M31', '/time', '/calendar', '/locations', '/settings', '/about'],
  ...['/equipment', `/equipment/${SETUP.id}`, '/frame', '/mosaic', '/plans', '/nowhere'],
];

beforeAll(async () => {
  await storage.equipment.save(SETUP);
  await storage.plans.save(PLAN);
});

test.each(ROUTES)('%s opens with styles that a phone accepts, all red at night', async (route) => {
  const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  await launch(`${route}${QUERY}&night=1&object=M31`);

  expect(colorsNotRed()).toEqual([]);
  expect([...getWarnings()]).toEqual([]);
  for (const complaint of complaints) expect(complaint.mock.calls).toEqual([]);
});

test('night mode recolours what is already on screen', async () => {
  await launch(`/${QUERY}&night=0`);
  const railColor = () =>
    StyleSheet.flatten(screen.getByTestId('rail').props.style).backgroundColor;
  expect(colorsNotRed()).toContain(railColor());
  await perform(() => fireEvent.press(screen.getByRole('switch', { name: 'Night mode' })));
  expect(railColor()).toBeDefined();
  expect(colorsNotRed()).toEqual([]);
});

describe('the Back button', () => {
  test.each(['/settings', '/time'])('leads from a linked %s to the sky', async (route) => {
    const app = await launch(route);
    await pressBack();
    expect(app.getPathname()).toBe('/');
  });

  test('closes the night keys, then the page that names a plan, then the sheet', async () => {
    const app = await launch(`/${QUERY}&night=1`);
    await perform(() => router.push(`/mosaic?plan=${PLAN.id}`));
    await perform(() => fireEvent.press(screen.getByText('Save plan')));
    await perform(() => fireEvent(screen.getByLabelText('Name'), 'focus'));
    await perform(() => fireEvent.press(screen.getByRole('button', { name: 'x' })));

    await pressBack();
    expect(screen.queryByTestId('keypad')).toBeNull();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(`${PLAN.name}x`);
    await pressBack();
    expect(screen.getByTestId('sheet')).toBeOnTheScreen();
    await pressBack();
    expect(app.getPathname()).toBe('/');
  });
});
