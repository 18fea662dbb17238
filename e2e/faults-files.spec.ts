import type { Route } from '@playwright/test';

import {
  expect,
  expectOnlyRed,
  openApp,
  press,
  screenshotPixels,
  SKY,
  storeBeforeLaunch,
  test,
} from './support';
import { lightAround, skyAtRest } from './support/sky';

test.use({ viewport: { width: 320, height: 568 } });

const ON_M31 = `${SKY}&target=M31&fov=2`;

/** Each kind of bundled file, and a link's query that needs it. */
const QUERY_BY_FILE = {
  'stars/bright': SKY,
  'stars/mag': ON_M31,
  'stars/ids': `${SKY}&target=TYC2801-2063-1`,
  'pictures/milky_way': SKY,
  'pictures/m31': ON_M31,
  'pictures/moon': 'lat=48&lon=11&time=2027-08-17T23:00:00Z&twinkle=0&target=moon&fov=2',
  'fonts/Inter': SKY,
  MaterialCommunityIcons: SKY,
};

const DAMAGE = {
  missing: (route: Route) => route.fulfill({ status: 404 }),
  'cut short': async (route: Route) => {
    const whole = await (await route.fetch()).body();
    await route.fulfill({ body: whole.subarray(0, whole.length / 100) });
  },
};

for (const [file, query] of Object.entries(QUERY_BY_FILE)) {
  for (const [state, answer] of Object.entries(DAMAGE)) {
    test(`${file}, ${state}, is reported and the sky draws`, async ({ page }) => {
      await page.route(new RegExp(file), answer);
      await openApp(page, `/?${query}`);
      await expect(page.getByTestId('toast')).toContainText('could not be read');
      await skyAtRest(page);
      expect(lightAround(await screenshotPixels(page), 160, 340, 100).mean).toBeGreaterThan(1);
    });
  }
}

test('a cut-off CanvasKit is named, in red at night', async ({ page, context, faults }) => {
  await storeBeforeLaunch(context, 'settings', { nightMode: true });
  await page.route(/canvaskit\.wasm/, (route) => route.fulfill({ body: '\0asm' }));
  await page.goto('/?twinkle=0');
  await expect(page.getByTestId('fault-page')).toContainText('canvaskit.wasm is missing');
  await expectOnlyRed(page);
  // CanvasKit's loader leaves a rejection of its own unhandled.
  expect(faults.splice(0)).toEqual([expect.stringContaining('Aborted')]);

  await page.unrouteAll();
  await press(page, 'Reload');
  await skyAtRest(page);
});

test('a missing icon font is reported, and the app runs', async ({ page }) => {
  await page.route(/MaterialCommunityIcons/, DAMAGE.missing);
  await openApp(page, '/settings');
  await expect(page.getByTestId('toast')).toContainText('A font could not be read');
  await expect(page.getByRole('switch', { name: 'Night mode' })).toBeVisible();
});
