import { describe, expect, it } from 'vitest';

import { bodyOf, signUp } from '../../../dev/accounts';
import { waitUntil } from '../../../dev/waitUntil';
import { refusal } from './support/refusal';
import { useTestServer } from './support/useTestServer';

const server = useTestServer();

async function postRaw(path, body, headers = {}) {
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
  });
  return { status: response.status, body: await response.json() };
}

describe('a refusal', () => {
  it('names a value of the wrong kind', async () => {
    const { body } = await server.api.post('/auth/refresh', {
      refreshToken: 7,
    });

    expect(body).toEqual({
      code: 'invalid_request',
      message:
        'Check "refreshToken". Invalid input: expected string, received number.',
    });
  });

  it('gives the problem inside a choice of shapes', async () => {
    const { body } = await server.api.post('/auth/magic-link/redeem', {
      email: 'tenant@example.com',
    });

    expect(body.message).toBe('Enter the 6-digit code.');
  });

  it('says that JSON is broken', async () => {
    expect(await postRaw('/auth/login', '{"email":')).toMatchObject(
      refusal(400, 'invalid_json'),
    );
  });

  it('asks for JSON where a form was sent', async () => {
    const asForm = { 'content-type': 'application/x-www-form-urlencoded' };

    expect(await postRaw('/auth/login', 'email=a', asForm)).toMatchObject(
      refusal(415, 'not_json'),
    );
  });

  it('meets a body over 16 KB from a caller with no login', async () => {
    const email = 'a'.repeat(16 * 1024);

    expect(await server.api.post('/auth/login', { email })).toMatchObject(
      refusal(413, 'too_large'),
    );
  });

  it('meets a body of a million tiny values', async () => {
    const account = await signUp(server);

    expect(
      await account.patch('/me', { name: Array(1e6).fill(0) }),
    ).toMatchObject(refusal(413, 'too_large'));
  });

  it('asks for a login before it looks at the body', async () => {
    expect(await postRaw('/team', '{')).toMatchObject(
      refusal(401, 'unauthorized'),
    );
  });

  it('has the same shape for an unknown route', async () => {
    expect(await server.api.get('/no-such-route')).toMatchObject(
      refusal(404, 'not_found'),
    );
  });

  it('has the same shape for a garbled address', async () => {
    expect(await server.api.delete('/webhooks/%E0%A4%A')).toMatchObject(
      refusal(400, 'invalid_request'),
    );
  });
});

it.each(['application/json', 'application/x-www-form-urlencoded'])(
  'takes an empty body that is labelled %s',
  async type => {
    const { accessToken } = await signUp(server);
    const headers = {
      authorization: `Bearer ${accessToken}`,
      'content-type': type,
    };

    expect(
      (await postRaw('/auth/verify-email/resend', '', headers)).status,
    ).toBe(200);
  },
);

it.each(['/documents', '/notifications'])(
  'takes a blank limit and cursor as not given to %s',
  async path => {
    const account = await signUp(server);

    expect(await bodyOf(account.get(`${path}?limit=&cursor=`))).toEqual({
      items: [],
      nextCursor: null,
    });
  },
);

it('logs who was refused, and why', async () => {
  const account = await signUp(server, { confirmed: false });
  const logged = () => server.logLines.map(line => JSON.parse(line));

  await account.post('/team', { name: 'Example Lettings' });

  const { reqId } = await waitUntil('the line of the request', () =>
    logged().find(line => line.caller?.userId === account.user.id),
  );
  expect(logged()).toContainEqual(
    expect.objectContaining({ reqId, code: 'email_unconfirmed' }),
  );
});

it('lets no cache keep a reply', async () => {
  const account = await signUp(server);

  expect((await account.get('/me')).headers.get('cache-control')).toBe(
    'no-store',
  );
});

it.each(['/health', '/me', '/no-such-page'])(
  'lets no other site frame the reply to %s',
  async path => {
    const { headers } = await server.api.get(path);

    expect(headers.get('x-frame-options')).toBe('DENY');
  },
);

it('believes no forwarded address unless a proxy is trusted', async () => {
  await server.api
    .withHeaders({ 'x-forwarded-for': '192.0.2.1' })
    .get('/capabilities');

  const line = await waitUntil('its log line', () =>
    server.logLines.find(text => text.includes('/capabilities')),
  );
  expect(JSON.parse(line).ip).toBe('127.0.0.1');
});

it('refuses requests past the scaled rate limit', async ({
  onTestFinished,
}) => {
  const strict = await server.startTwin({ config: { rateLimitScale: 0.0001 } });
  onTestFinished(strict.close);

  await bodyOf(strict.api.get('/capabilities'));

  expect(await strict.api.get('/me')).toMatchObject(
    refusal(429, 'too_many_requests'),
  );
});

describe('the OpenAPI document', () => {
  const readPaths = async () =>
    (await bodyOf(server.api.get('/openapi.json'))).paths;

  it('describes a body by its zod schema', async () => {
    const { requestBody } = (await readPaths())['/auth/signup'].post;

    expect(requestBody.content['application/json'].schema).toMatchObject({
      required: ['name', 'email', 'password'],
      properties: { password: { type: 'string', minLength: 8 } },
    });
  });

  it('says who may call a route', async () => {
    const paths = await readPaths();

    expect(paths['/usage'].get.security).toEqual([
      { account: [] },
      { apiKey: [] },
    ]);
    expect(paths['/auth/login'].post.security).toEqual([]);
  });

  it('has a reference page that loads nothing from elsewhere', async () => {
    const page = String((await server.api.get('/reference')).bytes);

    expect(page).toContain('<title>Paraph API</title>');
    expect(page).not.toMatch(/https?:/);
  });
});
