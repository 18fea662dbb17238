import { readdirSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { expect, expectOnlyRed, openApp, SKY, test } from './support';

/** Read from the folder, so that no new screen escapes the check. */
const ROUTES = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file.replace(/(\/?index)?\.tsx$/, '')}`)
  .map((route) => route.replace('[id]', route.startsWith('/object') ? 'M31' : 'new'));

async function pressKeys(page: Page, names: string[]): Promise<void> {
  for (const name of names) {
    await page.getByTestId('keypad').getByRole('button', { name, exact: true }).click();
  }
}

test.use({ viewport: { width: 320, height: 568 } });

for (const route of ROUTES) {
  test(`acceptance check 8: ${route} is all red at night`, async ({ page }) => {
    await openApp(page, `${route}?${SKY}&night=1&object=M31`);
    await expect(page.getByRole('button').first()).toBeVisible();
    if (await page.getByTestId('time-chip').isVisible()) {
      await expect(page.getByTestId('sky')).toHaveAttribute('aria-busy', 'false', {
        timeout: 30_000,
      });
    }
    await page.keyboard.press('Tab');
    await expectOnlyRed(page);

    const field = page.getByRole('textbox').last();
    if (!(await field.isVisible())) return;
    await field.fill('?'.repeat(50));
    await field.press('Enter');
    await field.selectText();
    await expect(page.getByTestId('keypad')).toBeVisible();
    await expectOnlyRed(page);
  });
}

test('acceptance check 8: night mode outlasts a restart, with keys, errors and messages', async ({
  page,
}) => {
  await openApp(page, '/settings');
  await page.getByRole('radio', { name: 'Feet' }).click();
  await page.getByRole('switch', { name: 'Night mode' }).click();
  await expectOnlyRed(page);

  await openApp(page, '/locations');
  await page.getByRole('button', { name: 'Save location' }).click();
  await expect(page.getByRole('alert').first()).toBeVisible();
  for (const [name, keys, text] of [
    ['Latitude', ['4', '9', 'Backspace', '8', 'S'], '48S'],
    ['Longitude', ['-', '7'], '-7'],
    ['Elevation (ft)', ['9', '0'], '90'],
    ['Name', ['Shift', 'H', 'i'], 'Hi'],
  ] as const) {
    const field = page.getByRole('textbox', { name });
    await field.click();
    await pressKeys(page, [...keys]);
    await expect(field).toHaveValue(text);
    await expect(field).toBeInViewport({ ratio: 0.99 });
    await expectOnlyRed(page);
  }
  await page.getByRole('button', { name: 'Save location' }).click();
  await expect(page.getByTestId('saved-location')).toContainText('90 ft');
  await expect(page.getByTestId('keypad')).toBeHidden();
  await expectOnlyRed(page);
  await page.getByRole('button', { name: 'Delete Hi' }).click();
  await expect(page.getByText('Delete Hi?')).toBeVisible();
  await expectOnlyRed(page);
});

test('the night keys open with Search and edit at the caret', async ({ page }) => {
  await openApp(page, `/search?${SKY}&night=1`);
  const field = page.getByRole('textbox');
  await pressKeys(page, ['m', '3', '1']);
  await expect(field).toHaveValue('m31');
  await field.press('ArrowLeft');
  await pressKeys(page, ['Backspace', '1', '0']);
  await expect(field).toHaveValue('m101');
  await expect(page.getByTestId('search-result')).toBeInViewport({ ratio: 0.99 });

  await page.getByRole('button', { name: 'Clear text' }).click();
  await pressKeys(page, ['m', '1', '3']);
  await page.getByTestId('search-result').click();
  await expect(page.getByTestId('target-chip')).toContainText('M13');
  await expect(page.getByTestId('keypad')).toBeHidden();
});
