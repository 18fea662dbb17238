import { readdirSync, readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { serveSite } from '../scripts/browser';
import { expect, expectOnlyRed, openApp, test } from './support';
import { skyAtRest, viewedField } from './support/sky';

const NIGHT = 'lat=48&lon=11&time=2027-08-02T22:05:00Z&twinkle=0&night=1';

test.use({ viewport: { width: 320, height: 568 } });

async function expectWorkingSky(page: Page): Promise<void> {
  await expect(page.getByTestId('rail')).toBeVisible();
  await expect(page.getByTestId('time-chip')).not.toContainText('Not live');
  await skyAtRest(page);
  const { fovDeg } = await viewedField(page);
  await page.mouse.move(160, 250);
  await page.mouse.wheel(0, -200);
  await expect.poll(async () => (await viewedField(page)).fovDeg).toBeLessThan(fovDeg);
}

test('a screen that always throws shows the cause in red, and leads back to the sky', async ({
  page,
}) => {
  // React writes text as it renders, and only the Calendar writes “ZHR”.
  await page.addInitScript(() => {
    const create = document.createTextNode.bind(document);
    const { set } = Object.getOwnPropertyDescriptor(Node.prototype, 'textContent')!;
    const check = (text: string) => {
      if (text.includes('ZHR')) throw new Error('Broken text');
      return text;
    };
    document.createTextNode = (text) => create(check(String(text)));
    Object.defineProperty(Node.prototype, 'textContent', {
      set(text) {
        set!.call(this, check(String(text)));
      },
    });
  });
  await page.goto(`/calendar?${NIGHT}`);
  await expect(page.getByTestId('fault-page')).toContainText('The cause: Broken text');
  await expectOnlyRed(page);
  await page.getByRole('button', { name: 'Back to the sky' }).click();
  await expectWorkingSky(page);
});

test('an error in a frame of the sky does the same', async ({ page, faults }) => {
  await openApp(page, `/?${NIGHT}`);
  await skyAtRest(page);
  await page.evaluate(() => {
    const { prototype } = globalThis.CanvasKit.PictureRecorder;
    const { beginRecording } = prototype;
    prototype.beginRecording = () => {
      prototype.beginRecording = beginRecording;
      throw new Error('Broken frame');
    };
  });
  await page.mouse.move(160, 250);
  await page.mouse.wheel(0, -100);
  await expect(page.getByTestId('fault-page')).toContainText('The cause: Broken frame');
  expect(faults.splice(0)).toEqual([expect.stringContaining('Broken frame')]);
  await expectOnlyRed(page);
  await page.getByRole('button', { name: 'Back to the sky' }).click();
  await expectWorkingSky(page);
});

test('a request or a socket to another origin counts as a fault', async ({ page, faults }) => {
  const other = await serveSite();
  await page.goto('/metadata.json');
  await page.evaluate(async (origin) => {
    await fetch(origin).catch(() => undefined);
    new WebSocket(origin.replace('http', 'ws'));
  }, other.origin);
  await expect.poll(() => faults.length).toBe(2);
  other.close();
  expect(faults.splice(0).join()).toMatch(/Left the origin.*Web socket/);
});

test("every spec runs under that guard, and none on Playwright's bare test", () => {
  const unguarded = readdirSync('e2e')
    .filter((name) => name.endsWith('.spec.ts'))
    .filter(
      (name) =>
        !/\{[^}]*\btest\b[^}]*\} from '\.\/support'/.test(readFileSync(`e2e/${name}`, 'utf8')),
    );
  expect(unguarded).toEqual([]);
});
