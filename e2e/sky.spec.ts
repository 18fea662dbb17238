import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

import { expect, expectOnlyRed, openApp, screenshotPixels, setFontScale, test } from './support';
import { lightAround, openSky, skyAtRest, viewedField } from './support/sky';

const SUMMER = 'lat=48&lon=11&time=2027-08-02T22:05:00Z';
const RAD = Math.PI / 180;

function countPixels({ data, width }, matches, top = 150, bottom = 650) {
  let count = 0;
  for (let at = 4 * top * width; at < 4 * bottom * width; at += 4) {
    if (matches(data[at], data[at + 1], data[at + 2])) count++;
  }
  return count;
}
const isStar = (r, g, b) => Math.min(r, g, b) > 170;
const isFigure = (r, g, b) => b > 90 && b > 1.4 * r;

test('acceptance check 1: a fresh install draws stars and constellations, and pans offline', async ({
  page,
  context,
}) => {
  const before = await openSky(page, '');
  expect(countPixels(before, isStar)).toBeGreaterThan(50);
  expect(countPixels(before, isFigure)).toBeGreaterThan(200);
  const start = await viewedField(page);
  await context.setOffline(true);
  await page.mouse.move(120, 400);
  await page.mouse.down();
  await page.mouse.move(200, 400, { steps: 3 });
  await expect
    .poll(async () => Math.abs((await viewedField(page)).azDeg - start.azDeg))
    .toBeGreaterThan(3);
  expect(countPixels(await screenshotPixels(page), isStar)).toBeGreaterThan(50);
});

test('a 2° field shows its magnitude 11 stars within 2 px of their catalog places', async ({
  page,
}) => {
  // Raw Tycho-2 rows and a textbook gnomonic projection: none of the app's code.
  const rows = parse(readFileSync('test/fixtures/tycho2-near-hip54035.csv'), { columns: true });
  const moved = (row) => ({
    ra: (+row.ra_deg + (27 * row.pm_ra_mas) / 3.6e6 / Math.cos(row.dec_deg * RAD)) * RAD,
    dec: (+row.dec_deg + (27 * row.pm_dec_mas) / 3.6e6) * RAD,
  });
  const center = moved(rows.find((row) => row.hip === '54035'));
  const focalPx = 422 / Math.tan(RAD);
  const stars = rows
    .filter((row) => row.vt_mag > 10.5)
    .map(moved)
    .map(({ ra, dec }) => {
      const across = Math.cos(dec) * Math.cos(ra - center.ra);
      const depth = Math.sin(center.dec) * Math.sin(dec) + Math.cos(center.dec) * across;
      return {
        x: 195 - (focalPx * Math.cos(dec) * Math.sin(ra - center.ra)) / depth,
        y:
          422 -
          (focalPx * (Math.cos(center.dec) * Math.sin(dec) - Math.sin(center.dec) * across)) /
            depth,
      };
    })
    .filter(({ x, y }) => x > 8 && x < 382 && y > 190 && y < 560);
  expect(stars.length).toBeGreaterThanOrEqual(4);

  const pixels = await openSky(page, 'time=2027-01-01T06:00:00Z&target=HIP54035&fov=2&lines=0');
  for (const { x, y } of stars) {
    const light = lightAround(pixels, x, y, 6);
    expect(lightAround(pixels, x, y, 2).mean).toBeGreaterThan(40);
    expect(Math.hypot(light.dx, light.dy)).toBeLessThan(2);
  }
});

test('the wheel zooms, and a tap identifies a star', async ({ page }) => {
  await openSky(page, `${SUMMER}&target=HIP97649&fov=40`);
  await page.mouse.move(195, 422);
  await page.mouse.wheel(0, -400);
  await expect.poll(async () => (await viewedField(page)).fovDeg).toBeLessThan(30);
  await page.mouse.click(197, 420);
  await expect(page).toHaveURL(/object\/HIP97649/);
});

test('M31 lies at its position angle', async ({ page }) => {
  const pixels = await openSky(page, 'time=2027-01-01T00:00:00Z&target=M31&fov=8&lines=0');
  expect(Math.abs(lightAround(pixels, 195, 422, 130).axisDeg - 35)).toBeLessThan(5);
});

// An evening crescent: the Sun has set, down to the right in the north and down to the left in the south.
for (const [hemisphere, site, side] of [
  ['northern', 'lat=48&lon=11', 1],
  ['southern', 'lat=-40&lon=11', -1],
] as const) {
  test(`the Moon's lit limb faces the Sun in the ${hemisphere} hemisphere`, async ({ page }) => {
    const pixels = await openSky(
      page,
      `${site}&time=2027-03-13T18:30:00Z&target=moon&fov=2&atmosphere=0`,
    );
    const { dx, dy } = lightAround(pixels, 195, 422, 105);
    expect(dx * side).toBeGreaterThan(8);
    expect(dy).toBeGreaterThan(0);
  });
}

test('acceptance check 11: sky labels grow with the system font size', async ({ page }) => {
  const isDeepSkyInk = (r, g, b) => g > 130 && g > r + 25 && g > b;
  const normal = countPixels(
    await openSky(page, 'lat=48&lon=11&time=2027-01-01T00:00:00Z&target=M44&fov=14&lines=0'),
    isDeepSkyInk,
  );
  await setFontScale(page, 2);
  await expect
    .poll(async () => countPixels(await screenshotPixels(page), isDeepSkyInk))
    .toBeGreaterThan(2 * normal);
});

test('night mode leaves only dim red in a sky with the Sun in it', async ({ page }) => {
  await openSky(page, 'lat=48&lon=11&time=2027-01-20T11:20:00Z&az=180&alt=22&fov=60&night=1');
  await expectOnlyRed(page);
});

test('missing and cut-off files give one notice, and the other layers still draw', async ({
  page,
}) => {
  await page.route(/stars\/bright/, (route) => route.fulfill({ status: 404 }));
  await page.route(/milky_way/, (route) => route.fulfill({ body: 'RIFF0000WEBP' }));
  await openApp(page, `/?twinkle=0&${SUMMER}&az=180&alt=35&fov=82`);
  await expect(page.getByText(/could not be read/i)).toHaveCount(1);
  await skyAtRest(page);
  expect(countPixels(await screenshotPixels(page), isFigure)).toBeGreaterThan(200);
});

test('each pinch zooms on from the last', async ({ page, context }) => {
  await openSky(page, `${SUMMER}&az=180&alt=35&fov=100`);
  const cdp = await context.newCDPSession(page);
  const spread = (type, halfPx) =>
    cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-1, 1].map((side, id) => ({ id, x: 195, y: 422 + side * halfPx })),
    });
  // Each spread is fourfold, less the travel by which the gesture is recognised.
  for (const belowDeg of [70, 45]) {
    await spread('touchStart', 50);
    for (const halfPx of [60, 75, 90, 120, 200]) await spread('touchMove', halfPx);
    await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect.poll(async () => (await viewedField(page)).fovDeg).toBeLessThan(belowDeg);
  }
});

test.describe('on a phone’s dense screen', () => {
  test.use({ deviceScaleFactor: 3 });

  // Each point is the middle of a constellation's name, which has the dimmest ink.
  for (const { when, view, x, y } of [
    { when: 'by day', view: 'time=2027-01-03T09:00:00Z&az=190&alt=20&fov=85', x: 103, y: 554 },
    { when: 'at sunset', view: 'time=2027-08-02T19:05:00Z&az=298&alt=25&fov=90', x: 289, y: 605 },
  ]) {
    test(`a label at the horizon keeps a contrast of 4.5 ${when}`, async ({ page }) => {
      const { data, width } = await openSky(page, `lat=48&lon=11&${view}`);
      const linear = (at) => ((data[at] / 255 + 0.055) / 1.055) ** 2.4;
      const luminances = [];
      for (let row = 3 * (y - 3); row < 3 * (y + 3); row++) {
        for (let column = 3 * (x - 20); column < 3 * (x + 20); column++) {
          const at = 4 * (row * width + column);
          luminances.push(0.2126 * linear(at) + 0.7152 * linear(at + 1) + 0.0722 * linear(at + 2));
        }
      }
      const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
      expect(contrast).toBeGreaterThan(4.5);
    });
  }
});
