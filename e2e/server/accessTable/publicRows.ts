import { bodyOf, signUp, uniqueEmail } from '../../../dev/accounts';
import { everyone, type Row } from './row';

const password = 'a new password';

async function mailedCode({ server }, path: string, email: string) {
  await bodyOf(server.api.post(path, { email }));
  const { code } = await server.inbox.next(email, /sign-in|reset/);
  return { email, code };
}

async function newRefreshToken({ server }) {
  const { refreshToken } = await signUp(server, { confirmed: false });
  return { body: { refreshToken } };
}

/** What these routes are sent is all that counts, so they are called with no login. */
const withProof: Omit<Row, 'answers'>[] = [
  {
    route: 'POST /auth/signup',
    request: () => ({
      body: { name: 'Example Person', email: uniqueEmail(), password },
    }),
  },
  {
    route: 'POST /auth/login',
    request: ({ owner }) => ({
      body: { email: owner.email, password: owner.password },
    }),
  },
  {
    route: 'POST /auth/magic-link',
    request: () => ({ body: { email: uniqueEmail() } }),
  },
  {
    route: 'POST /auth/forgot-password',
    request: () => ({ body: { email: uniqueEmail() } }),
  },
  {
    route: 'POST /auth/magic-link/redeem',
    request: async scene => ({
      body: await mailedCode(scene, '/auth/magic-link', uniqueEmail()),
    }),
  },
  {
    route: 'POST /auth/reset-password',
    async request(scene) {
      const { email } = await signUp(scene.server);
      const proof = await mailedCode(scene, '/auth/forgot-password', email);
      return { body: { proof, password } };
    },
  },
  { route: 'POST /auth/refresh', request: newRefreshToken },
  { route: 'POST /auth/logout', request: newRefreshToken },
];

function withGuess(route: string, status: number, bodyFor): Row {
  return {
    route,
    when: 'with a guess',
    request: scene => ({ body: bodyFor(scene) }),
    answers: everyone(status),
  };
}

function openToAll(route: string, rest = '', status = 200): Row {
  return {
    route,
    request: () => ({ params: { '*': rest } }),
    answers: { nobody: status },
  };
}

export const publicRows: Row[] = [
  ...withProof.map(row => ({ ...row, answers: { nobody: 200 } })),
  withGuess('POST /auth/login', 401, ({ owner }) => ({
    email: owner.email,
    password,
  })),
  withGuess('POST /auth/magic-link/redeem', 400, () => ({ token: 'a guess' })),
  withGuess('POST /auth/reset-password', 400, () => ({
    proof: { token: 'a guess' },
    password,
  })),
  withGuess('POST /auth/refresh', 401, ({ owner }) => ({
    refreshToken: owner.accessToken,
  })),

  ...[
    '/',
    '/verify',
    '/health',
    '/capabilities',
    '/signing/disclosure',
    '/openapi.json',
    '/reference',
    '/reference/json',
    '/reference/yaml',
    '/reference/static/index.html',
    '/reference/static/swagger-initializer.js',
    '/.well-known/apple-app-site-association',
    '/.well-known/assetlinks.json',
  ].map(path => openToAll(`GET ${path}`)),
  openToAll('GET /open/*', 'team'),
  openToAll('GET /reference/static/*', 'index.css'),
  // The pages are not built for these tests.
  openToAll('GET /assets/*', 'sign.js', 404),
];
