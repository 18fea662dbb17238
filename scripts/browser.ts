import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { delimiter, join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';
import sirv from 'sirv';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function chromiumOnPath(): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return CHROMIUM_NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(
    existsSync,
  );
}

/** Software WebGL and a fake camera. With no Chromium on PATH, Playwright uses its own. */
export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: chromiumOnPath(),
  args: [
    '--use-angle=swiftshader',
    '--enable-unsafe-swiftshader',
    '--use-fake-device-for-media-stream',
    // Subpixel text would put green and blue fringes in screenshots.
    '--disable-lcd-text',
  ],
};

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export interface ServedSite {
  origin: string;
  close: () => void;
}

/** Serves a web build on a free loopback port, with every route answered by index.html. */
export async function serveSite(dir = process.env.SITE_DIR ?? 'dist'): Promise<ServedSite> {
  if (!existsSync(join(dir, 'index.html'))) {
    throw new Error(`No web build in ${dir}. Run "npm run build:web" first.`);
  }
  const server = createServer(sirv(dir, { single: true, dotfiles: true }));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
