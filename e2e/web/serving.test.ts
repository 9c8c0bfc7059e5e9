import { describe, expect, it } from 'vitest';

import { signUp } from '../../dev/accounts';
import { useTestServer } from '../../server/src/__tests__/support/useTestServer';
import {
  aRecipient,
  sendDocument,
} from '../../server/src/documents/__tests__/support/drafts';
import { invitationToken } from '../../server/src/documents/__tests__/support/signing';

const IOS_APP_ID = 'ABCDE12345.app.paraph.mobile';
const FINGERPRINT = Array(32).fill('AB').join(':');

const server = useTestServer({
  office: false,
  config: { iosAppId: IOS_APP_ID, androidCertFingerprints: [FINGERPRINT] },
});

async function send(authentication = {}) {
  const sender = await signUp(server);
  const recipient = aRecipient(authentication);
  const { id } = await sendDocument(sender, {
    message: 'A private note',
    recipients: [recipient],
  });
  const token = await invitationToken(server, recipient);

  return {
    token,
    get: (path = '') => server.api.get(`/sign/${token}${path}`),
    revoke: () => sender.post(`/documents/${id}/revoke`, { reason: 'Wrong' }),
  };
}

describe('the signing page', () => {
  it('cannot be framed, cached, or named as a referrer', async () => {
    const { headers } = await (await send()).get();

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-security-policy': expect.stringContaining(
        "frame-ancestors 'none'",
      ),
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });

  it('leaves its token out of the log', async () => {
    const { token, get } = await send();

    await get();
    await get('/pages/1/text');

    const log = server.logLines.join('');
    expect(log).toContain('/sign/:token');
    expect(log).not.toContain(token);
  });

  it('has scripts that come compressed and are cached for good', async () => {
    const { bytes: html } = await (await send()).get();
    const [script] = /\/assets\/[\w-]+\.js/.exec(String(html));

    const { headers } = await server.api
      .withHeaders({ 'accept-encoding': 'gzip, br' })
      .get(script);

    expect(headers.get('content-encoding')).toBe('br');
    expect(headers.get('cache-control')).toContain('immutable');
  });
});

describe('a link alone', () => {
  const PAGE_PARTS = ['/pages/1/image?width=200', '/pages/1/text'];

  it.each(PAGE_PARTS)('does not get %s past a code', async part => {
    const { get } = await send({ authType: 'email_otp' });

    expect((await get(part)).status).toBe(404);
  });

  it('gets only the invitation in the HTML where a code is needed', async () => {
    const { get } = await send({ authType: 'email_otp' });

    const html = String((await get()).bytes);

    expect(html).toContain('Lease');
    expect(html).not.toContain('A private note');
  });

  it.each(PAGE_PARTS)('no longer gets %s after a revoke', async part => {
    const { get, revoke } = await send();

    await revoke();

    expect((await get(part)).status).toBe(410);
  });
});

describe('mailed links open the app', () => {
  it('on iOS', async () => {
    const { body } = await server.api.get(
      '/.well-known/apple-app-site-association',
    );

    expect(body.applinks.details).toEqual([
      {
        appIDs: [IOS_APP_ID],
        components: [{ '/': '/open/*' }, { '/': '/sign/*' }],
      },
    ]);
  });

  it('on Android', async () => {
    const { body } = await server.api.get('/.well-known/assetlinks.json');

    expect(body[0].target).toMatchObject({
      package_name: 'app.paraph.mobile',
      sha256_cert_fingerprints: [FINGERPRINT],
    });
  });
});
