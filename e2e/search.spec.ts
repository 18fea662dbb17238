import { expect, openApp, SKY, test } from './support';
import { viewedField } from './support/sky';

test('a tap on M31 makes it the target and turns the view', async ({ page }) => {
  await openApp(page, `/?${SKY}&az=200&alt=60`);
  await page.getByRole('button', { name: 'Search' }).click();
  await expect(page.getByRole('heading', { name: 'Best to see now' })).toBeVisible();
  await expect(page.getByLabel('Name or catalog id')).toBeFocused();
  await page.keyboard.type('m 31');
  const row = page.getByTestId('search-result');
  await expect(row).toHaveCount(1);
  await expect(row).toHaveText(/^M31 Andromeda GalaxySpiral galaxy · mag.3\.\dUp now/);
  await expect(row.getByTestId('altitude-curve')).toBeVisible();
  await row.click();
  await expect(page.getByTestId('target-chip')).toContainText('M31');
  await expect.poll(async () => (await viewedField(page)).azDeg).toBeLessThan(70);
});

test('by day Search offers tonight, and its field stays in sight', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/search?lat=48&lon=11&time=2027-01-06T12:00:00Z&twinkle=0');
  const rows = page.getByTestId('search-result');
  const field = page.getByLabel('Name or catalog id');
  await expect(rows.filter({ hasText: 'Pleiades' })).toContainText('At nightfall');
  await rows.last().scrollIntoViewIfNeeded();
  await expect(field).toBeInViewport();

  await field.fill('globular');
  await expect(rows.first()).toContainText('Globular cluster');
  await expect(rows.first()).toBeInViewport({ ratio: 0.99 });
  await page.getByRole('button', { name: 'Clear text' }).click();
  await expect(page.getByRole('heading', { name: 'Tonight' })).toBeVisible();
});

test('Tycho ids are found, and a miss says so', async ({ page }) => {
  await openApp(page, `/search?${SKY}`);
  const field = page.getByLabel('Name or catalog id');
  for (const miss of ['zzzz', 'TYC 99999 1 1', 'hip 0']) {
    await field.fill('TYC 5949 2777 1');
    await expect(page.getByTestId('search-result')).toHaveText([/^Sirius.*Below the horizon/]);
    await field.fill(miss);
    await expect(page.getByText('No objects found')).toBeVisible();
  }
});

test.describe('in Vienna time', () => {
  test.use({ timezoneId: 'Europe/Vienna' });

  test('the sheet gives each time with its own offset when the clocks change', async ({ page }) => {
    await openApp(page, '/object/sun?lat=47.07&lon=15.44&time=2021-03-27T20:00:00Z&twinkle=0');
    await expect(page.getByTestId('fact-Transit')).toContainText('12:04 UTC+1');
    await expect(page.getByTestId('fact-Rise')).toContainText(/06:4\d UTC\+2\s28 Mar 2021/);
  });
});
