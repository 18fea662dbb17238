import { expect, expectOnlyRed, openApp, setFontScale, SKY, test } from './support';

test('the chips show the place, lead back to live time and clear the target', async ({ page }) => {
  await openApp(page, `/?${SKY}&target=M31`);
  await expect(page.getByTestId('place-chip')).toContainText('48');

  const time = page.getByTestId('time-chip');
  await expect(time).toContainText('2 Aug 2027, 22:05 UTC');
  await time.getByText('Not live').click();
  await expect(time).not.toContainText('Not live');

  await expect(page.getByTestId('target-chip')).toContainText('M31');
  await page.getByRole('button', { name: 'Clear target' }).click();
  await expect(page.getByTestId('target-chip')).toBeHidden();
});

test('the location card can be put away, and returns when AR needs it', async ({ page }) => {
  await openApp(page, '/?twinkle=0');
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByTestId('location-prompt')).toBeHidden();
  await page.getByRole('switch', { name: 'AR' }).click();
  await page.getByRole('button', { name: 'Enter manually' }).click();
  await expect(page.getByRole('heading', { name: 'Locations', exact: true })).toBeVisible();
});

test('settings survive a restart', async ({ page }) => {
  await openApp(page, '/settings');
  await page.getByRole('switch', { name: 'Atmosphere' }).click();
  await page.getByRole('radio', { name: 'City' }).click();
  await page.getByRole('button', { name: 'Increase Lens trim' }).click();
  await expect(page.getByText('101%')).toBeVisible();

  await openApp(page, '/settings');
  await expect(page.getByRole('switch', { name: 'Atmosphere' })).not.toBeChecked();
  await expect(page.getByRole('radio', { name: 'City' })).toBeChecked();
  await expect(page.getByText('101%')).toBeVisible();
});

test('Settings and About are all red at night, and Back leads to the sky', async ({ page }) => {
  await openApp(page, `/settings?${SKY}&night=1`);
  await expectOnlyRed(page);
  await page.getByRole('button', { name: /^About/ }).click();
  await expect(page.getByText('Tycho-2 Catalogue').first()).toBeVisible();
  await expectOnlyRed(page);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('place-chip')).toBeVisible();
});

test('controls stay on a small screen and large enough with double-size text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/settings');
  await setFontScale(page, 2);
  await expect(page.getByText('Atmosphere')).toHaveCSS('font-size', '32px');

  for (const control of await page.locator('[role=button], [role=switch], [role=radio]').all()) {
    const box = (await control.boundingBox())!;
    expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
    expect(box.x + box.width).toBeLessThanOrEqual(320);
  }
});

test('an unknown address offers the way back', async ({ page }) => {
  await openApp(page, '/nowhere?twinkle=0');
  await page.getByRole('button', { name: 'Back to the sky' }).click();
  await expect(page.getByTestId('place-chip')).toBeVisible();
});
