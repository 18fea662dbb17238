import { expect, openApp, test } from './support';

const SKY = 'lat=48&lon=11&time=2027-08-02T22:05:00Z&twinkle=0';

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
