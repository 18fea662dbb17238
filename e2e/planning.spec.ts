import { readFile } from 'node:fs/promises';

import type { Download, Page } from '@playwright/test';

import { PLAN, SETUP } from '../test/planning';
import { expect, expectOnlyRed, openApp, test } from './support';

const STILL = 'time=2027-01-15T21:00:00Z&twinkle=0';
const KEY = 'star-chart/planning';

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();

/** Stores a setup and plans before the first launch only. */
async function seed(page: Page, plans = [PLAN]): Promise<void> {
  const text = JSON.stringify({ version: 1, data: { equipment: [SETUP], plans } });
  await page.addInitScript(
    ({ key, text }) => localStorage.getItem(key) ?? localStorage.setItem(key, text),
    { key: KEY, text },
  );
}

async function addSetup(page: Page, focalMm: string): Promise<void> {
  await openApp(page, '/equipment');
  await expect(page.getByText('Add your first setup')).toBeVisible();
  await press(page, 'Add setup');
  for (const [name, text] of Object.entries({
    Name: 'Refractor',
    'Focal length': focalMm,
    'Sensor width': '23,5',
    'Sensor height': '15.6',
    'Image width': '6000',
    'Image height': '4000',
  })) {
    await page.getByRole('textbox', { name }).fill(text);
  }
}

async function exportFiles(page: Page): Promise<{ rows: string[]; json: string }> {
  const downloads: Download[] = [];
  page.on('download', (download) => downloads.push(download));
  await press(page, 'Export');
  await expect.poll(() => downloads.length).toBe(2);
  const textOf = async (ending: string) =>
    readFile(
      await downloads.find((one) => one.suggestedFilename().endsWith(ending))!.path(),
      'utf8',
    );
  return { rows: (await textOf('.csv')).trim().split('\r\n'), json: await textOf('.json') };
}

test('acceptance check 3: a setup shows its field and pixel scale', async ({ page }) => {
  await addSetup(page, '600');
  await expect(page.getByTestId('optics')).toHaveText('2.24° × 1.49° · 1.35″/px');
  await press(page, 'Save setup');
  await expect(page.getByRole('button', { name: /^Refractor/ })).toContainText('1.35″/px');
});

test('acceptance check 4: a focal length of 5 mm blocks saving', async ({ page }) => {
  await addSetup(page, '5');
  await press(page, 'Save setup');
  await expect(page.getByText('Must be between 10 mm and 10000 mm.')).toBeVisible();
  expect(await page.evaluate((key) => localStorage.getItem(key), KEY)).toBeNull();
});

test('acceptance check 6: a 2 × 3 mosaic exports six panels', async ({ page }) => {
  await seed(page, []);
  await openApp(page, `/object/M31?${STILL}`);
  await press(page, 'Start mosaic');
  await press(page, 'Increase Columns');
  const { rows, json } = await exportFiles(page);
  expect(rows).toHaveLength(7);
  expect(rows[0]).toBe('panel,ra,dec,rotation');
  const [, ra, dec, rotation] = rows[1]!.split(',').map(Number);
  expect([ra, dec, rotation]).toEqual([13.09, 41.84, 1.59].map((deg) => expect.closeTo(deg, 1)));
  expect(JSON.parse(json)).toMatchObject({
    equipment: SETUP,
    plan: { rows: 2, cols: 3, overlap_pct: 20 },
    panels: { length: 6 },
  });
});

test('a plan keeps its rotation while another is opened, in red at night', async ({ page }) => {
  await seed(page, [{ ...PLAN, id: 'turned', name: 'Turned', rotation_deg: 36 }, PLAN]);
  await openApp(page, `/mosaic?plan=turned&night=1&${STILL}`);
  for (const name of ['+1°', 'Save plan', 'Replace Turned', 'Saved plans', /^Andromeda/]) {
    await press(page, name);
  }
  await expect(page.getByText('Rotation 0°')).toBeVisible();
  await expectOnlyRed(page);
  await press(page, 'Saved plans');
  await expect(page.getByRole('button', { name: /^Turned/ })).toContainText('37°');
  await press(page, /^Turned/);
  expect(JSON.parse((await exportFiles(page)).json).plan.rotation_deg).toBe(37);
});

test('acceptance check 10: a deleted setup takes its plan along', async ({ page }) => {
  await seed(page);
  await openApp(page, '/equipment');
  await press(page, 'Delete Refractor');
  await expect(page.getByTestId('confirmation')).toContainText('1 mosaic plan will be deleted');
  await press(page, 'Delete');
  await expect(page.getByText('Add your first setup')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Add your first setup')).toBeVisible();
  await openApp(page, '/plans');
  await expect(page.getByText('No plans yet')).toBeVisible();
});

test('the rail frames the target, and a tap on the sky moves the centre', async ({ page }) => {
  await seed(page);
  await openApp(page, `/?target=M42&fov=5&${STILL}`);
  await press(page, 'FOV overlay');
  await press(page, '−1°');
  await expect(page.getByText('Rotation 359°')).toBeVisible();
  const center = page.getByTestId('frame-center');
  await expect(center).toContainText('05h 35m');
  const before = await center.innerText();
  await page.mouse.click(120, 220);
  await expect(center).not.toHaveText(before);
});
