import { button, expect, openApp, press, setFontScale, test } from './support';

test('the Time sheet picks, steps, plays and returns to now', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/?lat=48&lon=11&time=2027-01-31T22:05:00Z&twinkle=0&atmosphere=0');
  const sheet = page.getByTestId('sheet');

  for (const control of await page.getByTestId('rail').locator('> *').all()) {
    const { x, width } = (await control.boundingBox())!;
    expect([x >= 0, width >= 44, x + width <= 320]).toEqual([true, true, true]);
  }
  await press(page, 'Time');
  await press(page, 'Next month');
  await expect(sheet).toContainText('28 Feb 2027, 22:05 UTC');
  await page.getByRole('radio', { name: '1 sidereal day' }).click();
  await press(page, 'Step forward');
  await expect(sheet).toContainText('1 Mar 2027, 22:01 UTC');
  await expect(page.getByTestId('precision-notice')).toBeHidden();

  const year = page.getByRole('textbox', { name: 'Year' });
  await year.fill('3001');
  await year.press('Enter');
  await expect(sheet).toContainText('Must be between −3000 and 3000.');
  await year.fill('-762');
  await year.press('Enter');
  await expect(sheet).toContainText('1 Mar 763 BC (Julian), 22:01 UTC');
  await expect(page.getByTestId('precision-notice')).toBeVisible();

  await press(page, 'Play');
  await expect(sheet).not.toContainText('22:01');
  await expect(page.getByTestId('time-chip')).toContainText('Not live');
  await press(page, 'Now');
  await expect(sheet).toContainText('Live ·');
  await expect(page.getByTestId('time-chip')).not.toContainText('Not live');
});

test('the Time sheet leaves room for its controls at double text size', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/?lat=48&lon=11&twinkle=0&atmosphere=0');
  await setFontScale(page, 2);
  await page.getByTestId('time-chip').click();
  for (const name of ['Now', 'Next day', 'Previous minute', 'Step forward']) {
    await expect(button(page, name)).toBeInViewport({ ratio: 0.9 });
  }
  await page.getByRole('textbox', { name: 'Year' }).fill('AD 1054');
  await button(page, 'Go').click();
  await expect(page.getByTestId('sheet')).toContainText('1054 (Julian)');
  await expect(button(page, 'Now')).toBeInViewport({ ratio: 0.99 });
});

test('a turn of the phone keeps what was typed, and the chips beside the sheet', async ({
  page,
}) => {
  await openApp(page, '/time?lat=48&lon=11&time=2027-01-31T22:05:00Z&twinkle=0');
  const year = page.getByRole('textbox', { name: 'Year' });
  await year.fill('1054');
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByTestId('rail')).toBeVisible();
  await expect(async () => {
    const chip = (await page.getByTestId('time-chip').boundingBox())!;
    const sheet = (await page.getByTestId('sheet').boundingBox())!;
    expect(chip.width).toBeGreaterThan(100);
    expect(chip.x + chip.width).toBeLessThan(sheet.x);
  }).toPass();
  await expect(year).toHaveValue('1054');
});
