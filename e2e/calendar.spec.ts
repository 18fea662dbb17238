import { expect, openApp, test } from './support';
import { viewedField } from './support/sky';

test('acceptance check 7: the Perseids are listed in August, and a tap goes to the radiant', async ({
  page,
}) => {
  await openApp(page, '/calendar?lat=48&lon=11&time=2027-08-01T12:00:00Z&twinkle=0');
  await expect(page.getByRole('button', { name: /Total solar eclipse/ })).toContainText(
    'Visible from here: partial, 51% covered',
  );
  const perseids = page.getByRole('button', { name: /Perseids peak/ });
  await expect(perseids).toContainText('ZHR about 100');
  await perseids.click();

  // RA 48°, Dec +58° from there at 01:30 UTC on 13 August, by spherical trigonometry.
  await expect(async () => {
    const { azDeg, altDeg } = await viewedField(page);
    expect(Math.hypot(azDeg - 51.76, altDeg - 57.13)).toBeLessThan(1);
  }).toPass();
  await page.getByRole('button', { name: 'Calendar' }).click();
  await expect(page.getByTestId('day-note')).toHaveText(
    /On 13 Aug 2027 the Moon is 8\d% lit.*active:.*Perseids/,
  );
});

test('the calendar says what it lacks without a location and after 2100', async ({ page }) => {
  await openApp(page, '/calendar?time=2100-09-15T12:00:00Z&twinkle=0');
  await expect(page.getByRole('button', { name: /Total solar eclipse/ })).toContainText(
    'Set a location',
  );
  await expect(page.getByTestId('location-prompt').last()).toBeVisible();
  await page.getByRole('button', { name: 'Next year' }).click();
  await expect(page.getByTestId('calendar-month')).toContainText('2101');
  await expect(page.getByText('Eclipses are listed only for 2000–2100.')).toBeVisible();
  await expect(page.getByRole('button', { name: /Full Moon/ })).toBeVisible();
});
