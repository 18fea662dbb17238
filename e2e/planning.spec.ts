import { readFile } from 'node:fs/promises';

import type { Download, Page } from '@playwright/test';

import { manyPlans, PLAN, SETUP } from '../test/planning';
import {
  button,
  expect,
  expectOnlyRed,
  openApp,
  press,
  setFontScale,
  storeBeforeLaunch,
  test,
} from './support';
import { skyAtRest, viewedField } from './support/sky';

const STILL = 'time=2027-01-15T21:00:00Z&twinkle=0';
const KEY = 'star-chart/planning';

const seed = (page: Page, plans = [PLAN], equipment = [SETUP]) =>
  storeBeforeLaunch(page.context(), 'planning', { equipment, plans });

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

test('the rail frames the target, and its centre can be moved and put back', async ({ page }) => {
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
  await press(page, 'Put the centre back');
  await expect(center).toHaveText(before);
  await press(page, 'Start mosaic');
  await expect(page.getByRole('heading', { name: 'M42 mosaic' })).toBeVisible();
  await expect(page.getByText('Rotation 359°')).toBeVisible();
});

test('with no target, a link frames the middle of its view', async ({ page }) => {
  await seed(page);
  await openApp(page, `/frame?lat=48&lon=11&az=180&alt=30&${STILL}`);
  // Due south at 30°, seen from 48° north.
  await expect(page.getByTestId('frame-center')).toContainText('−12°');
});

test('the view fits a telescope, and opens fully for a 10 mm lens', async ({ page }) => {
  const lens = { id: 'lens', name: 'Lens', focal_mm: 10, sensor_w_mm: 22.3, sensor_h_mm: 14.9 };
  await seed(page, [], [SETUP, { ...SETUP, ...lens }]);
  await openApp(page, `/frame?object=HIP11767&lat=48&lon=11&night=1&${STILL}`);
  await expect(page.getByTestId('sheet')).toContainText('2.24° × 1.49°');
  const fovDeg = async () => (await viewedField(page)).fovDeg;
  await skyAtRest(page);
  await expect.poll(fovDeg).toBeLessThan(10);
  await page.getByRole('radio', { name: 'Lens' }).click();
  await expect(page.getByTestId('sheet')).toContainText('96.2° × 73.4°');
  await expect.poll(fovDeg).toBe(120);
  await expectOnlyRed(page);
});

test('a refused save or export says so, loses nothing, and can be tried again', async ({
  page,
}) => {
  await seed(page, []);
  await openApp(page, `/mosaic?object=M31&night=1&${STILL}`);
  await press(page, 'Increase Rows');
  await page.evaluate(() => {
    const failOnce = (owner: object, name: string): void => {
      const working = Reflect.get(owner, name);
      Reflect.set(owner, name, () => {
        Reflect.set(owner, name, working);
        throw new Error('refused');
      });
    };
    failOnce(URL, 'createObjectURL');
    failOnce(Storage.prototype, 'setItem');
  });
  const toast = page.getByTestId('toast');

  await press(page, 'Export');
  await expect(toast).toContainText('Could not export the plan');
  await expectOnlyRed(page);
  expect((await exportFiles(page)).rows).toHaveLength(7);
  await expect(toast).toBeHidden();

  await press(page, 'Save plan');
  await page.getByRole('textbox').fill('Tall');
  await press(page, 'Save');
  await expect(toast).toContainText('Could not save the plan');
  await expectOnlyRed(page);
  await press(page, 'Save');
  await press(page, 'Saved plans');
  await expect(button(page, /^Tall/)).toContainText('3 × 2');
  await press(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Tall' })).toBeVisible();
});

test('edits outlast their screen until they are saved or discarded, and a plan follows its setup', async ({
  page,
}) => {
  await seed(page);
  await openApp(page, `/mosaic?plan=${PLAN.id}&${STILL}`);
  const sheet = page.getByTestId('sheet');
  const focal = page.getByRole('textbox', { name: 'Focal length' });
  await press(page, '+15°');
  await press(page, /^Equipment/);

  async function typeAndReturn(text: string): Promise<void> {
    await focal.fill(text);
    await press(page, 'Back');
    await expect(button(page, /^Refractor/)).toContainText('unsaved changes');
    await press(page, /^Refractor/);
    await expect(focal).toHaveValue(text);
  }
  await press(page, /^Refractor/);
  await typeAndReturn('900');
  await press(page, 'Discard changes');
  await expect(focal).toHaveValue('600');
  await typeAndReturn('1,200 mm');
  await press(page, 'Save setup');
  await expect(button(page, /^Refractor/)).toContainText('1.12° × 0.74°');
  await press(page, 'Back');

  await expect(sheet).toContainText('2.92° × 1.34° · not saved');
  await expect(sheet).toContainText('Rotation 15°');
  await press(page, 'Discard changes');
  await expect(sheet).toContainText('Rotation 0°');
  await expect(sheet).not.toContainText('not saved');
});

test('Save and Export are in sight in landscape, and in reach with doubled text', async ({
  page,
}) => {
  await seed(page, [
    { ...PLAN, rotation_deg: 344 },
    { ...PLAN, id: 'long', name: 'Wm '.repeat(13).trim() },
  ]);
  await page.setViewportSize({ width: 844, height: 390 });
  await openApp(page, `/mosaic?plan=${PLAN.id}&${STILL}`);
  for (const name of ['Increase Rows', '+15°', 'Save plan', 'Export']) {
    await expect(button(page, name)).toBeInViewport({ ratio: 0.99 });
  }
  await press(page, 'Saved plans');
  await page.setViewportSize({ width: 320, height: 568 });
  await setFontScale(page, 2);
  await press(page, /^Wm/);
  for (const name of ['Increase Overlap', '+15°', 'Export', 'Download for N.I.N.A.']) {
    await button(page, name).scrollIntoViewIfNeeded();
    await expect(button(page, name)).toBeInViewport({ ratio: 0.95 });
  }
});

test('of 1,000 plans only those in sight are drawn, and one can be deleted', async ({ page }) => {
  await seed(page, manyPlans(1000));
  await openApp(page, '/plans?night=1');
  await press(page, 'Delete Plan 1');
  await expectOnlyRed(page);
  await press(page, 'Delete');
  await expect(button(page, 'Delete Plan 1')).toBeHidden();
  await page.mouse.move(150, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    expect(await page.getByText(/^Plan [6-9]\d$/).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [100] });
  expect(await page.getByText(/^Plan \d+$/).count()).toBeLessThan(60);
});
