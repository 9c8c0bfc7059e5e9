import { describe, expect, it } from 'vitest';

import { bodyOf, signUp, uniqueEmail } from '../../../../dev/accounts';
import { databaseText } from '../../__tests__/support/databaseText';
import { refusal } from '../../__tests__/support/refusal';
import { useTestServer } from '../../__tests__/support/useTestServer';

const server = useTestServer();

const redeem = proof => server.api.post('/auth/magic-link/redeem', proof);
const logIn = (email, password) =>
  server.api.post('/auth/login', { email, password });
const reset = proof =>
  server.api.post('/auth/reset-password', {
    proof,
    password: 'a new password',
  });

async function ask(path, email, subject) {
  await bodyOf(server.api.post(path, { email }));
  const { code, link } = await server.inbox.next(email, subject);
  return { email, code, link, token: link.split('/').pop() };
}
const askToSignIn = (email = uniqueEmail()) =>
  ask('/auth/magic-link', email, /sign-in/);
const askToReset = email => ask('/auth/forgot-password', email, /password/);

function guessWrong({ email, code }, times) {
  const wrong = code === '000000' ? '111111' : '000000';
  return Promise.all(
    Array.from({ length: times }, () => redeem({ email, code: wrong })),
  );
}

describe('a magic link', () => {
  it('signs in to an existing account, and leaves its password', async () => {
    const account = await signUp(server);
    const { token } = await askToSignIn(account.email);

    expect((await bodyOf(redeem({ token }))).user).toEqual(account.user);
  });

  it('makes a confirmed account for a new address', async () => {
    const { email, code } = await askToSignIn();

    const { user } = await bodyOf(redeem({ email, code }));

    expect(user).toMatchObject({
      email,
      emailConfirmed: true,
      hasPassword: false,
    });
  });

  it('is still good after a mail scanner has opened it', async () => {
    const { link, token } = await askToSignIn();

    await server.api.get(link);

    expect((await redeem({ token })).status).toBe(200);
  });

  it('works once, even if its code and link arrive together', async () => {
    const { email, code, token } = await askToSignIn();

    const replies = await Promise.all([
      redeem({ token }),
      redeem({ email, code }),
    ]);

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('lapses after 10 minutes', async () => {
    const { email, code, token } = await askToSignIn();

    server.clock.advance({ minutes: 10 });

    expect(await redeem({ token })).toMatchObject(refusal(400, 'link_invalid'));
    expect(await redeem({ email, code })).toMatchObject(
      refusal(400, 'code_expired'),
    );
  });

  it('takes the right code at the fifth try', async () => {
    const { email, code } = await askToSignIn();

    await guessWrong({ email, code }, 4);

    expect((await redeem({ email, code })).status).toBe(200);
  });

  it('voids its code after five wrong tries', async () => {
    const { email, code } = await askToSignIn();

    await guessWrong({ email, code }, 5);

    expect(await redeem({ email, code })).toMatchObject(
      refusal(400, 'code_invalidated'),
    );
  });

  it("keeps its link through a stranger's wrong codes", async () => {
    const mail = await askToSignIn();

    await guessWrong(mail, 5);

    expect((await redeem({ token: mail.token })).status).toBe(200);
  });

  it('is not sent again within 30 seconds', async () => {
    const { email } = await askToSignIn();

    expect(await server.api.post('/auth/magic-link', { email })).toMatchObject(
      refusal(429, 'resend_too_soon'),
    );
  });

  it('is voided by the next one', async () => {
    const { email, token } = await askToSignIn();
    server.clock.advance({ seconds: 30 });

    await askToSignIn(email);

    expect(await redeem({ token })).toMatchObject(refusal(400, 'link_invalid'));
  });

  it('arrives after the mail server has put it off', async () => {
    const email = uniqueEmail();
    server.inbox.defer(email);
    await server.api.post('/auth/magic-link', { email });
    await server.idle();

    server.inbox.accept(email);
    await server.retryJobs();

    const { code } = await server.inbox.next(email);
    expect((await redeem({ email, code })).status).toBe(200);
  });

  it('cannot be read from the database or the log', async () => {
    const { code, link, token } = await askToSignIn();
    await server.api.get(link);
    await server.idle();

    const kept = (await databaseText(server)) + server.logLines.join('');

    expect(kept).not.toContain(token);
    expect(kept).not.toMatch(new RegExp(`[">\\s]${code}["<\\s]`));
  });

  it('shuts out a stranger who had signed up with the address', async () => {
    const stranger = await signUp(server, { confirmed: false });
    const { token } = await askToSignIn(stranger.email);

    await bodyOf(redeem({ token }));

    expect((await stranger.get('/me')).status).toBe(401);
    expect((await logIn(stranger.email, stranger.password)).status).toBe(401);
  });
});

describe('a password reset', () => {
  it('replaces the password', async () => {
    const { email, password } = await signUp(server);
    const { code } = await askToReset(email);

    await bodyOf(reset({ email, code }));

    expect((await logIn(email, password)).status).toBe(401);
    expect((await logIn(email, 'a new password')).status).toBe(200);
  });

  it('signs out every earlier device', async () => {
    const account = await signUp(server);
    const { token } = await askToReset(account.email);

    await bodyOf(reset({ token }));

    expect((await account.get('/me')).status).toBe(401);
  });

  it('confirms the address', async () => {
    const { email } = await signUp(server, { confirmed: false });
    const { token } = await askToReset(email);

    expect((await bodyOf(reset({ token }))).user.emailConfirmed).toBe(true);
  });

  it('keeps its link if the new password is refused', async () => {
    const { token } = await askToReset((await signUp(server)).email);

    await server.api.post('/auth/reset-password', {
      proof: { token },
      password: 'short',
    });

    expect((await reset({ token })).status).toBe(200);
  });

  it('tells only the mailbox that an address has no account', async () => {
    const email = uniqueEmail();

    await bodyOf(server.api.post('/auth/forgot-password', { email }));

    expect(await server.inbox.next(email)).toMatchObject({
      text: expect.stringContaining('no Paraph account uses it'),
      code: '',
      link: '',
    });
  });
});
