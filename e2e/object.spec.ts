import { expect, openApp, screenshotPixels, setFontScale, SKY, test } from './support';
import { openSky, skyAtRest } from './support/sky';

test('the object sheet gives the details and sets and clears the target', async ({ page }) => {
  await openApp(page, `/object/m31?${SKY}`);
  const sheet = page.getByTestId('sheet');
  await expect(sheet).toContainText('Andromeda Galaxy · Spiral galaxy');
  await expect(sheet).toContainText('Above the horizon');
  await expect(page.getByTestId('fact-RA / Dec (J2000)')).toContainText('00h 42m 44');

  await sheet.getByRole('button', { name: 'Set as target' }).click();
  await expect(sheet).toBeHidden();

  await openApp(page, `/object/M31?${SKY}`);
  await sheet.getByRole('button', { name: 'Clear target' }).click();
  await expect(sheet.getByRole('button', { name: 'Set as target' })).toBeVisible();
});

test('Settings can give coordinates in decimal degrees', async ({ page }) => {
  await openApp(page, '/settings');
  await page.getByRole('radio', { name: 'Decimal degrees' }).click();
  await openApp(page, `/object/M31?${SKY}`);
  await expect(page.getByTestId('fact-RA / Dec (J2000)')).toContainText(/10\.68\d\d°\s41\.26\d\d°/);
});

test('sky labels keep their size when Settings says not to scale them', async ({ page }) => {
  async function labelPixels(): Promise<number> {
    const { data, width } = await screenshotPixels(page);
    let count = 0;
    for (let at = 4 * 250 * width; at < 4 * 650 * width; at += 4) {
      if (data[at + 1] > 130 && data[at + 1] > data[at] + 25 && data[at + 1] > data[at + 2])
        count++;
    }
    return count;
  }
  await openSky(page, 'lat=48&lon=11&time=2027-01-01T00:00:00Z&target=M44&fov=14&lines=0');
  await setFontScale(page, 2);
  await expect(page.getByTestId('time-chip').getByText('Not live', { exact: true })).toHaveCSS(
    'font-size',
    '26px',
  );
  await skyAtRest(page);
  const scaled = await labelPixels();

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Scale sky labels' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await skyAtRest(page);
  await expect.poll(labelPixels).toBeLessThan(scaled / 2);
  expect(await labelPixels()).toBeGreaterThan(0);
});

test('a Tycho id is looked up in the star files', async ({ page }) => {
  await openApp(page, `/object/TYC5949-2777-1?${SKY}`);
  await expect(page.getByRole('heading', { name: 'Sirius' })).toBeVisible();
  await expect(page.getByTestId('sheet')).toContainText('Below the horizon');
});

test('an unknown id is named, with a way back', async ({ page }) => {
  await openApp(page, `/object/M111?${SKY}`);
  const sheet = page.getByTestId('sheet');
  await expect(sheet).toContainText('Nothing in the catalog has the id “M111”');
  await sheet.getByRole('button', { name: 'Back to the sky' }).click();
  await expect(sheet).toBeHidden();
});

test('the open sheet follows a change of time', async ({ page }) => {
  await openApp(page, '/object/moon?lat=48&lon=11&time=2001-01-10T00:00:00Z&twinkle=0');
  const facts = ['Altitude', 'RA / Dec (J2000)'].map((name) => page.getByTestId(`fact-${name}`));
  const before = await Promise.all(facts.map((fact) => fact.textContent()));
  await page.getByTestId('time-chip').click();
  await expect(page.getByTestId('time-chip')).not.toContainText('Not live');
  for (const [i, fact] of facts.entries()) await expect(fact).not.toHaveText(before[i]);
});
