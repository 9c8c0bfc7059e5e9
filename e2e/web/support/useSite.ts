import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { beforeAll, expect, onTestFinished } from 'vitest';

import { type Account, signUp } from '../../../dev/accounts';
import { launchChromium } from '../../../dev/chromium';
import { useTestServer } from '../../../server/src/__tests__/support/useTestServer';
import { sendDocument } from '../../../server/src/documents/__tests__/support/drafts';
import { invitationToken } from '../../../server/src/documents/__tests__/support/signing';
import { Visitor } from './Visitor';

export const PHONE = {
  viewport: { width: 320, height: 640 },
  isMobile: true,
  hasTouch: true,
};
export const DESKTOP = { viewport: { width: 1280, height: 800 } };
export const SCREENS = Object.entries({ phone: PHONE, desktop: DESKTOP });

/** Whatever a test is about, these fail it. */
function watchForFaults(page: Page, origin: string) {
  const faults: string[] = [];
  page.on('pageerror', error => faults.push(`Uncaught: ${error.message}`));
  page.on('request', request => {
    if (new URL(request.url()).origin !== origin) {
      faults.push(`Called a third party: ${request.url()}`);
    }
  });
  page.on('console', message => {
    if (message.text().includes('Content Security Policy')) {
      faults.push(message.text());
    }
  });
  return faults;
}

/** The real server, a sender and a Chromium, for the tests of one file. */
export function useSite() {
  const server = useTestServer({ office: false });
  let browser: Browser;
  let sender: Account;

  beforeAll(async () => {
    [browser, sender] = await Promise.all([launchChromium(), signUp(server)]);
    return () => browser.close();
  });

  async function linkOf(recipient: { email: string }) {
    return `/sign/${await invitationToken(server, recipient)}`;
  }

  return {
    server,
    linkOf,
    get sender() {
      return sender;
    },

    /** Sends a document, and answers with its first recipient's link too. */
    async send(draft: Parameters<typeof sendDocument>[1] = {}) {
      const document = await sendDocument(sender, draft);
      return { ...document, link: await linkOf(document.recipients[0]) };
    },

    async visit(path: string, screen: BrowserContextOptions = PHONE) {
      const page = await browser.newPage({
        reducedMotion: 'reduce',
        ...screen,
      });
      const faults = watchForFaults(page, server.url);
      onTestFinished(async () => {
        await page.close();
        expect(faults).toEqual([]);
      });

      await page.goto(`${server.url}${path}`, {
        waitUntil: 'domcontentloaded',
      });
      return new Visitor(page, screen.hasTouch ?? false);
    },
  };
}
