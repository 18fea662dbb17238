// Renders the views by which the sky's look is judged: `npm run gallery -- [NAME...]`.
import { chromium } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE_VIEWPORT, serveSite } from './browser';

const SUMMER = 'lat=48&lon=11&time=2027-08-02T22:05:00Z';
const WINTER = 'lat=30&lon=11&time=2027-01-06T21:30:00Z';
const AUTUMN = 'lat=48&lon=11&time=2027-10-28T21:00:00Z';

const VIEWS: Record<string, string> = {
  'milky-way': `${SUMMER}&az=180&alt=35&fov=82`,
  orion: `${WINTER}&az=172&alt=58&fov=60`,
  crux: 'lat=-30&lon=-70&time=2027-03-08T02:30:00Z&az=165&alt=42&fov=110',
  pole: `${AUTUMN}&az=0&alt=42&fov=80`,
  wide: `${SUMMER}&az=200&alt=40&fov=120`,
  m31: `${AUTUMN}&target=M31&fov=6`,
  m42: `${WINTER}&target=M42&fov=3`,
  m45: `${WINTER}&target=M45&fov=4`,
  m13: `${SUMMER}&target=M13&fov=1.2`,
  m51: `${SUMMER}&target=M51&fov=1`,
  'one-degree': `${SUMMER}&target=HIP100453&fov=1`,
  sunset: 'lat=48&lon=11&time=2027-08-02T19:05:00Z&az=298&alt=25&fov=90',
  noon: 'lat=48&lon=11&time=2027-01-20T11:20:00Z&az=180&alt=28&fov=90',
  city: `${SUMMER}&az=180&alt=35&fov=82&limit=4`,
  crescent: 'lat=48&lon=11&time=2027-03-12T18:40:00Z&target=moon&fov=1.6',
  totality: 'lat=25.6872&lon=32.6396&time=2027-08-02T10:05:19Z&target=sun&fov=5',
  'lunar-eclipse': 'lat=48&lon=11&time=2028-12-31T16:52:00Z&target=moon&fov=1.6',
};

async function renderGallery(names: string[]): Promise<void> {
  const site = await serveSite();
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const deviceScaleFactor = Number(process.env.PIXEL_RATIO ?? 3);
  const page = await browser.newPage({ viewport: PHONE_VIEWPORT, deviceScaleFactor });
  page.on('pageerror', console.error);
  try {
    for (const name of names) {
      await page.goto(`${site.origin}/?twinkle=0&${VIEWS[name]}`);
      await page.locator('[data-testid=sky][aria-busy=false]').waitFor({ timeout: 90_000 });
      await page.screenshot({ path: `gallery/${name}.png` });
      console.log(`gallery/${name}.png`);
    }
  } finally {
    await browser.close();
    await site.close();
  }
}

const asked = process.argv.slice(2);
void renderGallery(asked.length > 0 ? asked : Object.keys(VIEWS));
