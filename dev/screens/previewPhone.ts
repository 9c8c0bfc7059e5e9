import type { Locator, Page, Route } from 'playwright-core';

import type { DeviceScript } from '../device/standInDevice';
import { type Album, UPRIGHT } from './album';
import { SIGNATURE_STROKES } from './signatureStrokes';

// The preview puts it there, for its console.
declare const phone: DeviceScript;

type Role = Parameters<Page['getByRole']>[0];

export interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Requests that are being kept waiting. Either ending lets later ones through. */
interface HeldRequests {
  release: () => Promise<void>;
  refuse: (status: number, code: string, message: string) => Promise<void>;
}

/** The preview or a web page in a phone-sized window, driven by what a user sees. */
export class PreviewPhone {
  constructor(
    readonly page: Page,
    private readonly album: Album,
  ) {}

  picture(name: string, sizes = UPRIGHT): Promise<void> {
    return this.album.add(this.page, name, sizes);
  }

  /** Opens a sheet, takes its picture and closes it. */
  async pictureSheet(control: string | RegExp, name: string): Promise<void> {
    await this.tap(control);
    await this.picture(name);
    await this.tap('Close');
  }

  /** Opens a screen, takes its picture and comes back. */
  async pictureScreen(control: string | RegExp, name: string): Promise<void> {
    await this.tap(control);
    await this.untilLoaded();
    await this.picture(name);
    await this.tap('Back');
  }

  control(name: string | RegExp, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  async tap(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await this.control(name, role).click();
  }

  async fillIn(label: string, text: string): Promise<void> {
    await this.page
      .getByLabel(label, { exact: true })
      .filter({ visible: true })
      .last()
      .fill(text);
  }

  async see(text: string | RegExp): Promise<void> {
    await this.text(text).waitFor();
  }

  /** Waits for skeletons and pages alike. */
  async untilLoaded(): Promise<void> {
    await this.page
      .getByLabel(/^Loading/)
      .filter({ visible: true })
      .first()
      .waitFor({ state: 'hidden' });
  }

  async scrollTo(text: string | RegExp): Promise<void> {
    await this.text(text).evaluate(element => element.scrollIntoView());
  }

  /** Taps a control that opens a picker, and picks these files. */
  async pick(control: string, ...files: PickedFile[]): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap(control),
    ]);
    await chooser.setFiles(files);
  }

  async drawSignature(): Promise<void> {
    const { mouse } = this.page;
    const pad = this.control(/^Drawing/, 'img');
    await pad.hover();
    const box = await pad.evaluate(element => element.getBoundingClientRect());

    for (const stroke of SIGNATURE_STROKES) {
      for (const [index, [x, y]] of stroke.entries()) {
        await mouse.move(box.x + x * box.width, box.y + y * box.height);
        if (index === 0) {
          await mouse.down();
        }
      }
      await mouse.up();
    }
  }

  async signIn(login: { email: string; password: string }): Promise<void> {
    await this.fillIn('Email', login.email);
    await this.fillIn('Password', login.password);
    await this.tap('Sign in');
    await this.control('Home', 'tab').waitFor();
  }

  /** Hands the app a mailed link, as the phone would. */
  async openInApp(link: string): Promise<void> {
    const url = `paraph:/${new URL(link).pathname}`;
    await this.page.evaluate(opened => phone.openLink(opened), url);
  }

  async answerPermissions(answer: DeviceScript['permission']): Promise<void> {
    await this.page.evaluate(given => (phone.permission = given), answer);
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.page.context().setOffline(isOffline);
  }

  async hold(urls: RegExp): Promise<HeldRequests> {
    const held: Route[] = [];
    let isHolding = true;
    await this.page.route(urls, route =>
      isHolding ? held.push(route) : route.fallback(),
    );
    const end = async (answer: (route: Route) => unknown): Promise<void> => {
      isHolding = false;
      await Promise.allSettled(held.map(answer));
    };
    return {
      release: () => end(route => route.continue()),
      refuse: (status, code, message) =>
        end(route => route.fulfill({ status, json: { code, message } })),
    };
  }

  private text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }
}
