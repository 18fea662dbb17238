import type { Page } from '@playwright/test';

import { expect, openApp, press, setFontScale, test } from './support';

const TIME = '2027-01-15T21:00:00Z';
const SIRIUS = `/object/HIP32349?time=${TIME}&twinkle=0`;
/** Covers the refraction, nutation and aberration that `siriusFrom` leaves out. */
const TOLERANCE_DEG = 0.06;

/** Plain spherical trigonometry on Sirius's mean place for 2027.0, apart from the app's code. */
function siriusFrom(latDeg: number, lonDeg: number): { Altitude: number; Azimuth: number } {
  const { sin, cos, asin, atan2, PI } = Math;
  const rad = PI / 180;
  const days = (Date.parse(TIME) - Date.parse('2000-01-01T12:00:00Z')) / 86_400_000;
  const hourAngle = (280.46062 + 360.98564737 * days + lonDeg - 101.585) * rad;
  const [lat, dec] = [latDeg * rad, -16.755 * rad];
  const west = cos(dec) * sin(hourAngle);
  const south = cos(dec) * cos(hourAngle) * sin(lat) - sin(dec) * cos(lat);
  return {
    Altitude: asin(sin(lat) * sin(dec) + cos(lat) * cos(dec) * cos(hourAngle)) / rad,
    Azimuth: 180 + atan2(west, south) / rad,
  };
}

async function expectSiriusFrom(page: Page, latDeg: number, lonDeg: number): Promise<void> {
  for (const [fact, expectedDeg] of Object.entries(siriusFrom(latDeg, lonDeg))) {
    const errorDeg = async () => {
      const text = await page.getByTestId(`fact-${fact}`).innerText();
      return Math.abs(parseFloat(text.replace(fact, '').replace('−', '-')) - expectedDeg);
    };
    await expect.poll(errorDeg, fact).toBeLessThan(TOLERANCE_DEG);
  }
}

const rows = (page: Page) => page.getByTestId('saved-location');
const field = (page: Page, name: string) => page.getByRole('textbox', { name });

async function enter(page: Page, lat: string, lon: string, name = ''): Promise<void> {
  await field(page, 'Latitude').fill(lat);
  await field(page, 'Longitude').fill(lon);
  await field(page, 'Name').fill(name);
  await press(page, 'Save location');
}

test('acceptance check 2: with location denied, a typed place sets Alt/Az and is saved', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await openApp(page, SIRIUS);
  await expect(page.getByTestId('fact-Magnitude')).toBeVisible();
  await expect(page.getByTestId('fact-Altitude')).toHaveCount(0);

  await press(page, 'Enter manually');
  await expect(field(page, 'Latitude')).toBeVisible();
  await press(page, 'Use GPS');
  await expect(page.getByText(/denied\. Enter your latitude and longitude/)).toBeVisible();
  await enter(page, '48.0', '11.0');
  await expect(rows(page)).toHaveText([/In use · 48.00°\sN, 11.00°\sE/]);
  await press(page, 'Back');
  await expect(page.getByText('Above the horizon')).toBeVisible();
  await expectSiriusFrom(page, 48, 11);

  await expect(page.getByTestId('sky')).toHaveAccessibleName(/Azimuth/);

  await page.reload();
  await expectSiriusFrom(page, 48, 11);
  await openApp(page, '/locations');
  await expect(rows(page)).toHaveText([/In use · 48.00°\sN, 11.00°\sE/]);
});

test('a GPS fix and a typed place can be chosen and deleted', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -33.9, longitude: 18.4 });
  await openApp(page, '/locations');
  await press(page, 'Use GPS');
  await expect(rows(page)).toHaveText([/GPS position.*In use · 33.90°\sS, 18.40°\sE/]);

  await enter(page, '91', '', 'Home');
  await expect(page.getByText('Must be between −90° and 90°.')).toBeVisible();
  await expect(page.getByText(/Enter a number/)).toBeVisible();
  await enter(page, "48°30'", '11,5 W', 'Home');
  await expect(rows(page).last()).toContainText(/In use · 48.50°\sN, 11.50°\sW/);

  await page.getByText('GPS position').last().click();
  await expect(rows(page).first()).toContainText('In use');
  await press(page, 'Delete Home');
  await press(page, 'Cancel');
  await press(page, 'Delete GPS position');
  await press(page, 'Delete');
  await expect(rows(page)).toHaveText([/Home/]);
  await openApp(page, '/');
  await expect(page.getByTestId('location-prompt')).toBeVisible();
});

test("a link's place is never saved, and its bad values are named", async ({ page }) => {
  await openApp(page, '/locations');
  await enter(page, '48', '11');
  await expect(rows(page)).toHaveCount(1);

  await openApp(page, `${SIRIUS}&lat=-20&lon=90&limit=99&target=M999`);
  await expectSiriusFrom(page, -20, 90);
  await expect(page.getByTestId('toast')).toContainText(/limit=99[^]*target=M999/);
  await openApp(page, SIRIUS);
  await expectSiriusFrom(page, 48, 11);
});

test('a failed save shows an error and keeps what was typed', async ({ page }) => {
  await openApp(page, '/locations');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await enter(page, '48', '11');
  await expect(page.getByTestId('toast')).toContainText('Could not save the location');
  await expect(field(page, 'Latitude')).toHaveValue('48');
  await expect(rows(page)).toHaveCount(0);
});

test('a refused save scrolls to the first wrong field', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/locations');
  await setFontScale(page, 2);
  await field(page, 'Elevation').fill('high');
  await press(page, 'Save location');
  await expect(page.getByRole('alert')).toHaveCount(3);
  await expect(field(page, 'Latitude')).toBeInViewport({ ratio: 0.99 });
});

test('a change of screen does not prolong a message', async ({ page }) => {
  await page.clock.install();
  await openApp(page, '/settings');
  await page.getByRole('button', { name: /^Locations/ }).click();
  await page.clock.pauseAt(Date.now() + 600_000);
  await enter(page, '48', '11');
  await expect(page.getByTestId('toast')).toBeVisible();
  await page.clock.fastForward(3000);
  await press(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.clock.fastForward(1500);
  await expect(page.getByTestId('toast')).toBeHidden();
});

test('a location is saved without randomUUID, which plain HTTP hides', async ({ page }) => {
  await page.addInitScript(() => Reflect.deleteProperty(Crypto.prototype, 'randomUUID'));
  await openApp(page, '/locations');
  await enter(page, '48', '11');
  await expect(rows(page)).toHaveCount(1);
});
