import { callJson } from './server';

/** Calls the API as `token`, and throws on a refusal. */
export function clientFor(server, getToken) {
  const call = method => async (path, body) =>
    callJson(server.url + path, { method, body, token: getToken() });
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

/** A confirmed account, with a client to arrange and check things as it. */
export async function createAccount(server, details = {}) {
  const { user, email, password, ...tokens } = await server.control(
    'sign-up',
    details,
  );
  let { accessToken } = tokens;

  return {
    user,
    name: user.name,
    email,
    password,
    ...clientFor(server, () => accessToken),
    /** Needed again after a test has moved the clock past the token's life. */
    logIn: async () => {
      const session = await callJson(`${server.url}/auth/login`, {
        method: 'POST',
        body: { email, password },
      });
      accessToken = session.accessToken;
      return session;
    },
  };
}
