import { expect, openApp, test } from './support';
import { lightAround, openSky, skyAtRest, viewedField } from './support/sky';

const EXTREMES = {
  'the north pole in year −3000': 'lat=90&lon=0&time=-003000-01-02T00:00:00Z&az=0&alt=90&fov=120',
  'the south pole in year 3000': 'lat=-90&lon=180&time=3000-06-30T00:00:00Z&az=0&alt=-90&fov=120',
  'an absurd link': 'lat=999&lon=x&time=never&az=1e99&alt=NaN&fov=-4&limit=99&target=%00',
};

for (const [name, query] of Object.entries(EXTREMES)) {
  test(`the sky draws for ${name}`, async ({ page }) => {
    const pixels = await openSky(page, query);
    expect((await viewedField(page)).fovDeg).toBeGreaterThanOrEqual(1);
    expect(lightAround(pixels, 195, 422, 150).mean).toBeGreaterThan(1);
  });
}

test('random taps and drags leave a working app', async ({ page }) => {
  let seed = 2027;
  const random = (size) => ((seed = (seed * 48271) % 2147483647) / 2147483647) * size;
  await openApp(page, '/?lat=48&lon=11&time=2027-08-02T22:05:00Z&twinkle=0');
  await skyAtRest(page);
  for (let step = 0; step < 30; step++) {
    await page.mouse.move(random(390), step % 6 === 5 ? 805 : random(844));
    await page.mouse.down();
    if (step % 3 === 0) await page.mouse.move(random(390), random(844), { steps: 2 });
    await page.mouse.up();
  }
  await expect(page.getByTestId('app')).toBeVisible();
  await expect(page.getByTestId('sky')).toHaveAttribute('aria-label', /field [\d.]+°/);
});
