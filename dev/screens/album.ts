import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import type { Page, ViewportSize } from 'playwright-core';

export const USUAL_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
export const UPRIGHT = [USUAL_PHONE, SMALL_PHONE];
export const SIDEWAYS = [
  { width: 844, height: 390 },
  { width: 568, height: 320 },
];
export const DESKTOP = [{ width: 1280, height: 800 }];

// Sheets and the page camera move in JavaScript, and tell nobody when they stop.
const MOTION_MS = 700;
const REPAINT_MS = 150;

/** The numbered pictures of one journey. Opening it empties its folder. */
export class Album {
  private states = 0;

  constructor(readonly folder: string) {
    rmSync(folder, { recursive: true, force: true });
    mkdirSync(folder, { recursive: true });
  }

  /** Takes what the page shows at each size, in both themes. */
  async add(page: Page, name: string, sizes: ViewportSize[]): Promise<void> {
    const number = String(++this.states).padStart(2, '0');
    const take = async (width: number, theme: string): Promise<Buffer> =>
      page.screenshot({
        path: path.join(this.folder, `${number}-${name}.${theme}-${width}.png`),
      });

    for (const size of sizes) {
      await page.setViewportSize(size);
      await page.waitForTimeout(MOTION_MS);
      await take(size.width, 'light');
      await page.emulateMedia({ colorScheme: 'dark' });
      await page.waitForTimeout(REPAINT_MS);
      await take(size.width, 'dark');
      await page.emulateMedia({ colorScheme: 'light' });
    }
    await page.setViewportSize(USUAL_PHONE);
    await page.waitForTimeout(REPAINT_MS);
  }
}
