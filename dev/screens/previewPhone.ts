import type { Browser, Page } from 'playwright-core';

export interface PreviewPhoneOptions {
  width?: number;
  height?: number;
  dark?: boolean;
}

/** The preview in a phone-sized window, driven by what a user sees. */
export class PreviewPhone {
  readonly page: Page;

  private constructor(page: Page) {
    this.page = page;
  }

  static async open(
    browser: Browser,
    url: string,
    { width = 390, height = 844, dark = false }: PreviewPhoneOptions = {},
  ): Promise<PreviewPhone> {
    const page = await browser.newPage({
      viewport: { width, height },
      colorScheme: dark ? 'dark' : 'light',
      deviceScaleFactor: 2,
    });
    page.on('pageerror', error => console.error(error));
    await page.goto(url);
    return new PreviewPhone(page);
  }

  async tap(
    name: string | RegExp,
    role: Parameters<Page['getByRole']>[0] = 'button',
  ): Promise<void> {
    await this.page.getByRole(role, { name, exact: true }).last().click();
  }

  async fillIn(label: string, text: string): Promise<void> {
    await this.page.getByLabel(label, { exact: true }).last().fill(text);
  }

  async see(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).last().waitFor();
  }

  /** Taps a control that opens a picker, and picks these files. */
  async pick(
    control: string | RegExp,
    files: Parameters<Page['setInputFiles']>[1],
  ): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(control);
    await (await chooser).setFiles(files);
  }

  async signIn({
    email,
    password,
  }: {
    email: string;
    password: string;
  }): Promise<void> {
    await this.fillIn('Email', email);
    await this.fillIn('Password', password);
    await this.tap('Sign in');
    await this.see('this year');
  }
}
