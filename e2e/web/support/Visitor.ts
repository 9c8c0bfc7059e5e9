import axe from 'axe-core';
import { readFile } from 'node:fs/promises';
import type { Locator, Page } from 'playwright-core';
import { expect } from 'vitest';

export const PATIENCE = { timeout: 30_000 };

/** A person at a browser, who finds things by what they say. */
export class Visitor {
  taps = 0;

  constructor(
    readonly page: Page,
    private readonly hasTouch: boolean,
  ) {}

  button(name: string) {
    // The last, because an open sheet comes after the page that it covers.
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  async tap(...names: string[]) {
    for (const name of names) {
      this.taps += 1;
      await this.button(name)[this.hasTouch ? 'tap' : 'click']();
    }
  }

  type(name: string, text: string) {
    return this.page.getByRole('textbox', { name }).fill(text);
  }

  sees(text: string) {
    const shown = () => this.page.locator('body').innerText();
    return expect.poll(shown, PATIENCE).toContain(text);
  }

  /** Waits until all of it is inside the reader, with nothing to scroll. */
  hasInView(target: Locator) {
    const margin = async () => {
      const view = await this.reader.boundingBox();
      const box = await target.boundingBox();
      return Math.min(
        box.x - view.x,
        box.y - view.y,
        view.x + view.width - box.x - box.width,
        view.y + view.height - box.y - box.height,
      );
    };
    return expect.poll(margin, PATIENCE).toBeGreaterThanOrEqual(0);
  }

  get reader() {
    return this.page.getByRole('region', { name: 'Document' });
  }

  get pad() {
    return this.page.getByRole('img', { name: 'Drawing pad' });
  }

  async draw() {
    await this.pad.hover({ position: { x: 40, y: 90 } });
    await this.page.mouse.down();
    await this.pad.hover({ position: { x: 120, y: 30 } });
    await this.pad.hover({ position: { x: 220, y: 100 } });
    await this.page.mouse.up();
  }

  /** Puts fingers down, moves them through each further step, and lifts them. */
  async touch(steps: { x: number; y: number }[][]) {
    const devTools = await this.page.context().newCDPSession(this.page);
    const send = (type, touchPoints) =>
      devTools.send('Input.dispatchTouchEvent', { type, touchPoints });

    for (const [index, fingers] of steps.entries()) {
      await send(index === 0 ? 'touchStart' : 'touchMove', fingers);
    }
    await send('touchEnd', []);
  }

  /** Consents, and signs the first field with the name as it is offered. */
  agreeAndSign() {
    return this.tap(
      'Agree and continue',
      'Sign here',
      'Type',
      'Adopt and sign',
    );
  }

  async download(buttonName: string) {
    const started = this.page.waitForEvent('download');
    await this.tap(buttonName);
    const download = await started;

    return {
      name: download.suggestedFilename(),
      bytes: await readFile(await download.path()),
    };
  }

  async accessibilityViolations() {
    await this.page.evaluate(axe.source);
    const { violations } = await this.page.evaluate(
      runOnly => window.axe.run({ runOnly, preload: false }),
      ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
    );
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}`),
    );
  }
}
