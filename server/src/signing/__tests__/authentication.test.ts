import { later } from '@paraph/domain/rules/time';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { type Account, bodyOf, signUp } from '../../../../dev/accounts';
import { useTestServer } from '../../__tests__/support/useTestServer';
import {
  actionsIn,
  aRecipient,
  eventsIn,
  readDocument,
  sendDocument,
} from '../../documents/__tests__/support/drafts';
import { invitationToken } from '../../documents/__tests__/support/signing';

const server = useTestServer();
let owner: Account;
let phones = 0;

beforeAll(async () => {
  // Early in a UTC day, so that the daily cap does not reset in mid-test.
  server.clock.set('2027-06-01T01:00:00Z');
  owner = await signUp(server);
});

async function invite(authType) {
  const phone = `+1202555${String(100 + phones++).padStart(4, '0')}`;
  const tenant = aRecipient({ authType, phone, accessCode: 'open sesame' });
  const { id } = await sendDocument(owner, { recipients: [tenant] });
  const token = await invitationToken(server, tenant);
  const ask = () => server.api.post('/signing/code', { token });
  const open = async (code?) =>
    (await server.api.post('/signing/open', { token, code })).body.code ??
    'opened';

  return {
    id,
    tenant,
    token,
    ask,
    open,
    guessWrong: times =>
      Promise.all(Array.from({ length: times }, () => open('0000000'))),
    async getCode() {
      await bodyOf(ask());
      const message =
        authType === 'sms_otp'
          ? server.sms.next(phone)
          : server.inbox.next(tenant.email, /signing code/);
      return (await message).code;
    },
  };
}

const countOf = (outcomes, wanted) =>
  outcomes.filter(outcome => outcome === wanted).length;

describe('a link', () => {
  it('changes nothing by being looked at', async () => {
    const { id, token } = await invite('none');

    await bodyOf(server.api.post('/signing/invitation', { token }));

    expect(await actionsIn(owner, id)).toEqual(['created', 'sent', 'invited']);
  });

  it('records the first opening as viewed', async () => {
    const { id, open } = await invite('none');

    await Promise.all([open(), open()]);

    expect(await eventsIn(owner, id, 'viewed')).toMatchObject([
      { actor: 'Example Tenant', ip: '127.0.0.1' },
    ]);
  });

  it.each([0, 46, 60])('is invalid with character %i changed', async at => {
    const { token } = await invite('none');
    const changed =
      token.slice(0, at) +
      (token[at] === 'A' ? 'B' : 'A') +
      token.slice(at + 1);

    expect(
      await server.api.post('/signing/open', { token: changed }),
    ).toMatchObject({ status: 404, body: { code: 'link_invalid' } });
  });

  it('is not itself a signing session', async () => {
    const { id, token } = await invite('access_code');

    expect((await server.as(token).get(`/documents/${id}`)).status).toBe(401);
  });

  it('shows only the end of the phone that a code goes to', async () => {
    const { tenant, token } = await invite('sms_otp');

    const { body } = await server.api.post('/signing/invitation', { token });

    expect(body.codeDestination).toBe(`••• ${tenant.phone.slice(-3)}`);
  });
});

describe('an access code', () => {
  it('is asked for', async () => {
    const { open } = await invite('access_code');

    expect(await open()).toBe('code_required');
  });

  it('opens with stray spaces around it, and is recorded', async () => {
    const { id, open } = await invite('access_code');

    await open(' open sesame ');

    expect(await eventsIn(owner, id, 'authenticated')).toMatchObject([
      { detail: 'By access code' },
    ]);
  });

  it('locks the recipient out for 15 minutes after five wrong ones', async () => {
    const { open, guessWrong } = await invite('access_code');
    await guessWrong(5);

    server.clock.advance({ minutes: 14 });
    expect(await open('open sesame')).toBe('locked_out');
    server.clock.advance({ minutes: 1 });
    expect(await open('open sesame')).toBe('opened');
  });

  it('gets no more guesses by guessing in parallel', async () => {
    const { id, guessWrong } = await invite('access_code');

    const outcomes = await guessWrong(20);

    expect(countOf(outcomes, 'wrong_code')).toBe(4);
    expect(await eventsIn(owner, id, 'locked_out')).toHaveLength(1);
  });

  it('tells the sender of a lock-out', async () => {
    const { id, guessWrong } = await invite('access_code');

    await guessWrong(5);

    const { items } = await bodyOf(owner.get('/notifications'));
    expect(items[0]).toMatchObject({
      documentId: id,
      text: 'Example Tenant is locked out of "Lease"',
    });
  });

  it('needs attention from a lock-out until the recipient gets in', async () => {
    const { id, open, guessWrong } = await invite('access_code');
    await guessWrong(5);
    server.clock.advance({ minutes: 15 });
    expect((await readDocument(owner, id)).attention).toEqual(['locked_out']);

    await open('open sesame');

    expect((await readDocument(owner, id)).attention).toEqual([]);
  });
});

describe.each(['email_otp', 'sms_otp'])('a code by %s', authType => {
  it('opens once', async () => {
    const { open, getCode } = await invite(authType);
    const code = await getCode();

    const outcomes = await Promise.all([open(code), open(code)]);

    expect(outcomes.sort()).toEqual(['code_expired', 'opened']);
  });

  it('is invalidated by five wrong attempts, so that a resend is needed', async () => {
    const { open, getCode, guessWrong } = await invite(authType);
    const code = await getCode();

    await guessWrong(5);

    expect(await open(code)).toBe('code_invalidated');
    server.clock.advance({ seconds: 30 });
    expect(await open(await getCode())).toBe('opened');
  });
});

describe('a one-time code', () => {
  it('may be typed in two groups, on the fifth attempt', async () => {
    const { open, getCode, guessWrong } = await invite('sms_otp');
    const code = await getCode();
    await guessWrong(4);

    expect(await open(`${code.slice(0, 3)} ${code.slice(3)}`)).toBe('opened');
  });

  it('gets no more guesses by guessing in parallel', async () => {
    const { getCode, guessWrong } = await invite('sms_otp');
    await getCode();

    expect(countOf(await guessWrong(20), 'wrong_code')).toBe(4);
  });

  it('lapses after ten minutes', async () => {
    const { open, getCode } = await invite('sms_otp');
    const code = await getCode();

    server.clock.advance({ minutes: 10 });

    expect(await open(code)).toBe('code_expired');
  });

  it('is replaced by the next one', async () => {
    const { open, getCode } = await invite('sms_otp');
    const first = await getCode();
    server.clock.advance({ seconds: 30 });

    await getCode();

    expect(await open(first)).toBe('wrong_code');
  });

  it('is sent once in 30 seconds, however many ask at once', async () => {
    const { tenant, ask } = await invite('sms_otp');

    const replies = await Promise.all([ask(), ask(), ask()]);
    await server.idle();

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 429, 429]);
    expect(server.sms.to(tenant.phone)).toHaveLength(1);
  });

  it('can be sent again after 30 seconds, and no sooner', async () => {
    const { ask } = await invite('sms_otp');
    const start = server.clock.now();
    const now = vi.spyOn(server.clock, 'now');
    onTestFinished(() => now.mockRestore());
    const askAfter = async seconds => {
      now.mockReturnValue(later(start, { seconds }));
      return (await ask()).status;
    };

    expect([await askAfter(0), await askAfter(29), await askAfter(30)]).toEqual(
      [200, 429, 200],
    );
  });

  it('is sent at most ten times a day', async () => {
    const { ask } = await invite('sms_otp');
    for (let sent = 0; sent < 10; sent++) {
      await bodyOf(ask());
      server.clock.advance({ seconds: 30 });
    }

    expect((await ask()).body.code).toBe('too_many_codes');
    server.clock.advance({ days: 1 });
    expect((await ask()).status).toBe(200);
  });
});
