import type { Page } from '@playwright/test';

import { expect, openApp, screenshotPixels } from './index';

export const skyAtRest = (page: Page) =>
  page.locator('[data-testid=sky][aria-busy=false]').waitFor();

/** Opens the sky without twinkle and returns its pixels once everything has loaded. */
export async function openSky(page: Page, query: string) {
  await openApp(page, `/?twinkle=0&${query}`);
  await skyAtRest(page);
  return screenshotPixels(page);
}

export async function viewedField(page: Page) {
  const label = await page.getByTestId('sky').getAttribute('aria-label');
  const numbers = label.match(/-?[\d.]+(?=°)/g).map(Number);
  expect(numbers).toHaveLength(3);
  return { azDeg: numbers[0], altDeg: numbers[1], fovDeg: numbers[2] };
}

/** Mean brightness (0 to 255) round a point, and the light's centre and second moments there. */
export function lightAround({ width, data }, x: number, y: number, radius: number) {
  let [count, sum, sx, sy, sxx, syy, sxy] = [0, 0, 0, 0, 0, 0, 0];
  for (let row = Math.round(y - radius); row <= y + radius; row++) {
    for (let column = Math.round(x - radius); column <= x + radius; column++) {
      const [dx, dy] = [column + 0.5 - x, row + 0.5 - y];
      if (Math.hypot(dx, dy) > radius) continue;
      const at = 4 * (row * width + column);
      const value = (data[at] + data[at + 1] + data[at + 2]) / 3;
      count++;
      sum += value;
      sx += value * dx;
      sy += value * dy;
      sxx += value * dx * dx;
      syy += value * dy * dy;
      sxy += value * dx * dy;
    }
  }
  // Position angle: from up, toward the left.
  const axisDeg = ((Math.atan2(2 * sxy, syy - sxx) * 90) / Math.PI + 180) % 180;
  return { mean: sum / count, dx: sx / sum, dy: sy / sum, axisDeg };
}
