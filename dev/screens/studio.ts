import type { Browser } from 'playwright-core';

import {
  startTestServer,
  type TestServer,
} from '../../server/src/__tests__/support/testServer';
import { servePreview } from '../preview/startPreview';
import type { ReceivedMail } from '../standIns/inbox';
import { type Album, USUAL_PHONE } from './album';
import { PreviewPhone } from './previewPhone';

/** What a journey has to itself: an empty server, and as many phones as it likes. */
export interface Studio {
  server: TestServer;
  openApp: () => Promise<PreviewPhone>;
  openWebPage: (address: string) => Promise<PreviewPhone>;
  openMail: (mail: ReceivedMail) => Promise<PreviewPhone>;
}

export type Journey = (studio: Studio) => Promise<void>;

interface Equipment {
  browser: Browser;
  album: Album;
  previewBuild: string;
  pixelRatio: number;
}

/** Runs a journey. If it gets stuck, its last pictures show where. */
export async function runJourney(
  journey: Journey,
  { browser, album, previewBuild, pixelRatio }: Equipment,
): Promise<void> {
  const server = await startTestServer({
    config: { allowsPrivateWebhooks: true },
  });
  const preview = await servePreview({
    apiUrl: server.url,
    port: 0,
    outDir: previewBuild,
  });
  const phones: PreviewPhone[] = [];

  async function open(url: string): Promise<PreviewPhone> {
    const page = await browser.newPage({
      viewport: USUAL_PHONE,
      deviceScaleFactor: pixelRatio,
    });
    page.on('pageerror', console.error);
    await page.goto(url);
    const phone = new PreviewPhone(page, album);
    phones.push(phone);
    return phone;
  }

  try {
    await journey({
      server,
      openApp: () => open(preview.url),
      openWebPage: address => open(new URL(address, server.url).href),
      openMail: async ({ html }) => {
        const phone = await open('about:blank');
        await phone.page.setContent(html);
        return phone;
      },
    });
  } catch (error) {
    for (const phone of phones) {
      await phone.picture('stuck', [USUAL_PHONE]);
    }
    throw error;
  } finally {
    await Promise.all(phones.map(({ page }) => page.close()));
    await preview.close();
    await server.close();
  }
}
