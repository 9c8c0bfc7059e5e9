import { describe, expect, it } from 'vitest';

import { bodyOf, signUp, uniqueEmail } from '../../../../dev/accounts';
import { refusal } from '../../__tests__/support/refusal';
import { useTestServer } from '../../__tests__/support/useTestServer';
import { readUser } from '../users';

const server = useTestServer();

const logIn = (email, password) =>
  server.api.post('/auth/login', { email, password });

async function unconfirmed() {
  const account = await signUp(server, { confirmed: false });
  const { code, link } = await server.inbox.next(account.email);
  return { account, code, token: link.split('/').pop() };
}

describe('signing up', () => {
  it('gives an unconfirmed account on the free plan', async () => {
    const { account } = await unconfirmed();

    expect(account.user).toMatchObject({ emailConfirmed: false, teamId: null });
    expect(await bodyOf(account.get('/usage'))).toMatchObject({
      sentCount: 0,
      limit: 300,
    });
  });

  it('mails a code, which is in the subject too, and a link', async () => {
    const { email } = await signUp(server, { confirmed: false });

    const mail = await server.inbox.next(email);

    expect(mail.subject.match(/\d{6}/)?.[0]).toBe(mail.code);
    expect(mail.link).toContain(`${server.url}/open/confirm-email/`);
  });

  it('hashes the password with Argon2id', async () => {
    const { user } = await signUp(server);

    const { passwordHash } = await readUser(server.services.db, user.id);

    expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  it('refuses an email that has an account, however it is typed', async () => {
    const { email, password } = await signUp(server);
    const again = {
      name: 'Example',
      email: ` ${email.toUpperCase()}`,
      password,
    };

    expect(await server.api.post('/auth/signup', again)).toMatchObject(
      refusal(409, 'email_taken'),
    );
  });

  it('says why a password is too short', async () => {
    const { body } = await server.api.post('/auth/signup', {
      name: 'Example',
      email: uniqueEmail(),
      password: 'short',
    });

    expect(body.message).toBe('A password needs at least 8 characters.');
  });
});

describe('confirming the email', () => {
  it('makes the same access token count as confirmed', async () => {
    const { account, code } = await unconfirmed();
    const client = server.as(account.accessToken);

    await client.post('/auth/verify-email', { code });

    expect((await bodyOf(client.get('/me'))).emailConfirmed).toBe(true);
  });

  it('works by the link as well', async () => {
    const { account, token } = await unconfirmed();

    const user = await bodyOf(account.post('/auth/verify-email', { token }));

    expect(user.emailConfirmed).toBe(true);
  });

  it('can be repeated after a lost reply', async () => {
    const { account, code } = await unconfirmed();
    await account.post('/auth/verify-email', { code });

    expect((await account.post('/auth/verify-email', { code })).status).toBe(
      200,
    );
  });

  it('does not count from another account, and leaves the link good', async () => {
    const { account, token } = await unconfirmed();
    const other = await unconfirmed();

    expect(
      await other.account.post('/auth/verify-email', { token }),
    ).toMatchObject(refusal(403, 'wrong_account'));
    expect((await account.post('/auth/verify-email', { token })).status).toBe(
      200,
    );
  });

  it('works with a code that was sent again', async () => {
    const { account } = await unconfirmed();
    server.clock.advance({ hours: 1 });

    await account.post('/auth/verify-email/resend');

    const { code } = await server.inbox.next(account.email);
    expect((await account.post('/auth/verify-email', { code })).status).toBe(
      200,
    );
  });

  it('gives a link that signs nobody in', async () => {
    const { token } = await unconfirmed();

    expect(
      await server.api.post('/auth/magic-link/redeem', { token }),
    ).toMatchObject(refusal(400, 'link_invalid'));
  });
});

describe('signing in with a password', () => {
  it('takes the email however it is typed', async () => {
    const { email, password, user } = await signUp(server);

    const session = await bodyOf(logIn(`${email.toUpperCase()} `, password));

    expect(session.user).toEqual(user);
  });

  it('takes an accented password from any keyboard', async () => {
    const { email, password } = await signUp(server, {
      password: 'crème brûlée',
    });

    expect((await logIn(email, password.normalize('NFD'))).status).toBe(200);
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const { email } = await signUp(server);

    const wrong = await logIn(email, 'not the password');
    const unknown = await logIn(uniqueEmail(), 'not the password');

    expect(wrong).toMatchObject(refusal(401, 'wrong_credentials'));
    expect(unknown.body).toEqual(wrong.body);
  });
});

describe('the profile', () => {
  it('changes the name and keeps the rest', async () => {
    const account = await signUp(server);

    await account.patch('/me', { name: ' Example  Landlord ' });

    expect(await bodyOf(account.get('/me'))).toEqual({
      ...account.user,
      name: 'Example Landlord',
    });
  });

  it('keeps notification preferences', async () => {
    const account = await signUp(server);
    const notificationPreferences = {
      ...account.user.notificationPreferences,
      signed: { email: false, app: false },
    };

    await account.patch('/me', { notificationPreferences });

    expect(await bodyOf(account.get('/me'))).toMatchObject({
      notificationPreferences,
    });
  });

  it('lets neither the email nor the role be edited', async () => {
    const account = await signUp(server);

    const user = await bodyOf(
      account.patch('/me', { email: uniqueEmail(), role: 'admin' }),
    );

    expect(user).toEqual(account.user);
  });
});

describe('a common password', () => {
  const password = 'Sunshine1';

  it('is refused at sign-up', async () => {
    await expect(signUp(server, { password })).rejects.toThrow(
      'common_password',
    );
  });

  it('is refused as a change', async () => {
    const account = await signUp(server);

    expect(
      await account.post('/me/password', {
        currentPassword: account.password,
        password,
      }),
    ).toMatchObject(refusal(400, 'common_password'));
  });

  it('is refused at a reset, which leaves the code unspent', async () => {
    const { email } = await signUp(server);
    await server.api.post('/auth/forgot-password', { email });
    const { code } = await server.inbox.next(email, /reset/);
    const resetTo = password =>
      server.api.post('/auth/reset-password', {
        proof: { email, code },
        password,
      });

    expect(await resetTo(password)).toMatchObject(
      refusal(400, 'common_password'),
    );
    expect((await resetTo('a new password')).status).toBe(200);
  });
});
