import type { Page } from '@playwright/test';

import { MAX_UTC_MS, MIN_UTC_MS } from '../src/astro/time';
import { PLAN, SETUP } from '../test/planning';
import { expect, openApp, press, SKY, storeBeforeLaunch, test } from './support';
import { lightAround, openSky, skyAtRest, viewedField } from './support/sky';

const FIRST_MOMENT = `lat=90&lon=0&time=${new Date(MIN_UTC_MS).toISOString()}`;
const LAST_MOMENT = `lat=-90&lon=180&time=${new Date(MAX_UTC_MS).toISOString()}`;
const ABSURD = 'lat=999&lon=x&time=never&az=1e99&alt=NaN&fov=-4&limit=99&target=%00';
const HOME = { id: 'home', name: 'Home', lat: 48, lon: 11, elev_m: 520, is_gps: false };

async function expectSoundText(page: Page): Promise<void> {
  expect(await page.locator('body').innerText()).not.toMatch(
    /NaN|undefined|Infinity|Something went wrong|^\s*$/,
  );
}

test.beforeEach(({ context }) =>
  storeBeforeLaunch(context, 'planning', { equipment: [SETUP], plans: [PLAN] }),
);

for (const [name, query] of Object.entries({
  'the north pole in year −3000': `${FIRST_MOMENT}&az=0&alt=90&fov=120`,
  'the south pole in year 3000': `${LAST_MOMENT}&az=0&alt=-90&fov=120`,
  'an absurd link': ABSURD,
})) {
  test(`the sky draws for ${name}`, async ({ page }) => {
    const pixels = await openSky(page, query);
    expect((await viewedField(page)).fovDeg).toBeGreaterThanOrEqual(1);
    expect(lightAround(pixels, 195, 422, 150).mean).toBeGreaterThan(1);
  });
}

test.describe('on a small screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const query of [FIRST_MOMENT, LAST_MOMENT]) {
    test(`each screen holds at ${query}`, async ({ page }) => {
      for (const [route, text] of [
        ['/search?', /Best to see now|too bright/],
        ['/object/moon?', 'Altitude'],
        ['/calendar?', 'Full Moon'],
        ['/time?', 'less precise'],
        ['/mosaic?object=moon&', 'Centre'],
      ] as const) {
        await openApp(page, `${route}${query}&twinkle=0`);
        await expect(page.getByTestId('app')).toContainText(text);
        await expectSoundText(page);
      }
    });
  }

  test('time that plays past its end stops there', async ({ page }) => {
    await openApp(page, '/time?time=3000-12-31T23:59:00Z&twinkle=0');
    await page.getByRole('button', { name: 'Play', exact: true }).click();
    await expect(page.getByRole('button', { name: 'Pause' })).toBeHidden();
    await expect(page.getByTestId('sheet')).toContainText('31 Dec 3000, 23:59');
  });

  test('an absurd address gets a message', async ({ page }) => {
    for (const [link, message] of [
      ['/frame?object=M31&object=M42&', 'No object has the id “M31,M42”'],
      ['/object/%E0%A4%A?', 'Object not found'],
      ['/equipment/constructor?', 'That setup is no longer saved'],
      ['/_sitemap?', 'This link leads nowhere'],
    ]) {
      await openApp(page, `${link}twinkle=0`);
      await expect(page.getByTestId('app')).toContainText(message);
    }
  });

  test('two tabs keep every location, beside a damaged one', async ({ page, context }) => {
    await storeBeforeLaunch(context, 'locations', [{ ...HOME, id: 'bad', lat: 999 }, HOME]);
    const tabs = [page, await context.newPage()];
    for (const tab of tabs) await openApp(tab, '/locations');
    await expect(page.getByTestId('toast')).toContainText('locations are damaged');
    for (const [index, tab] of tabs.entries()) {
      await tab.getByRole('textbox', { name: 'Latitude' }).fill(`${index}`);
      await tab.getByRole('textbox', { name: 'Longitude' }).fill('0');
      await press(tab, 'Save location');
      await expect(tab.getByTestId('saved-location')).toHaveCount(2 + index);
    }
    expect(await page.evaluate(() => localStorage['star-chart/locations'])).toContain('999');
  });

  test('withdrawing location access keeps the last fix', async ({ page, context }) => {
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: -33.9, longitude: 18.4 });
    await openApp(page, '/locations');
    await press(page, 'Use GPS');
    await expect(page.getByTestId('saved-location')).toContainText('In use');
    await context.clearPermissions();
    await context.grantPermissions([]);
    await press(page, 'Use GPS');
    await expect(page.getByText(/Location access was denied/)).toBeVisible();
    await expect(page.getByTestId('saved-location')).toContainText('In use');
  });

  test('random taps and drags leave a working app', async ({ page }) => {
    let seed = 2027;
    const random = (size: number) => ((seed = (seed * 48271) % 2147483647) / 2147483647) * size;
    await openApp(page, `/?${SKY}`);
    await skyAtRest(page);
    for (let step = 0; step < 60; step++) {
      // Points picked blindly would seldom meet a control.
      const controls = await page.locator('[role=button], [role=switch]').evaluateAll((all) =>
        all
          .map((control) => control.getBoundingClientRect())
          .map(({ x, y, width, height }) => [x + width / 2, y + height / 2])
          .filter(([, y]) => y > 0 && y < innerHeight),
      );
      const [x, y] =
        step % 2 ? [random(320), random(568)] : controls[Math.floor(random(controls.length))];
      await page.mouse.move(x, y);
      await page.mouse.down();
      if (step % 4 === 1) await page.mouse.move(random(320), random(568), { steps: 2 });
      await page.mouse.up();
      await expectSoundText(page);
    }
    await expect(page.getByTestId('sky')).toHaveAttribute('aria-label', /field [\d.]+°/);
  });
});
