import { act, screen, waitFor } from '@testing-library/react-native';

import { fillIn, tap } from '../../../../e2e/app/support/actions';
import { useServer } from '../../../../e2e/app/support/server';
import {
  agreeSignAndFinish,
  drawSignature,
  finish,
  openFromDashboard,
  openFromLink,
  sendToTenant,
} from '../../../../e2e/app/support/signing';

const server = useServer();

const WITH_ACCESS_CODE = {
  as: { authType: 'access_code', accessCode: 'blue-door' },
};

const consentButton = () =>
  screen.findByRole('button', { name: 'Agree and continue' });

async function giveAccessCode(code) {
  await fillIn('Access code', code);
  await tap('Open document');
}

function revoke({ sender, document }) {
  return sender.post(`/documents/${document.id}/revoke`, {
    reason: 'Let to someone else',
  });
}

it('lets someone with no account sign from their link', async () => {
  const request = await sendToTenant(server);
  await openFromLink(server, request);

  await agreeSignAndFinish();

  expect((await request.stored()).recipients[0].state).toBe('signed');
});

it('lets a reviewer approve', async () => {
  const request = await sendToTenant(server, { as: { role: 'reviewer' } });
  await openFromDashboard(server, request, 'Review');

  await tap('Agree and continue');
  await tap('Approve');
  await tap('Approve document');

  await screen.findByText('You have approved');
  expect((await request.stored()).recipients[0].state).toBe('reviewed');
});

it('says what has become of a Decline whose reply was lost', async () => {
  const phone = await openFromLink(server, await sendToTenant(server));
  await tap('More options');
  await tap('Decline');
  await fillIn('Reason', 'The rent is wrong');
  phone.network.loseReplies();
  await tap('Decline document');
  await screen.findAllByText(/cannot reach its server/);

  await act(phone.network.restore);

  expect(await screen.findByText('Document declined')).toBeOnTheScreen();
});

describe('a completed document that has a code', () => {
  async function reopenSigned() {
    const request = await sendToTenant(server, WITH_ACCESS_CODE);
    const phone = await openFromDashboard(server, request);
    await giveAccessCode('blue-door');
    await agreeSignAndFinish();
    await server.idle();
    await tap('Done');
    await tap('Lease');
    await tap('Read document');
    await giveAccessCode('blue-door');
    return phone;
  }

  it('can be read once the code is given again', async () => {
    await reopenSigned();

    await tap('Read document');

    expect(await screen.findByTestId('page-1')).toBeOnTheScreen();
  });

  it('gives its audit trail once the code is given again', async () => {
    const { exported } = await reopenSigned();

    await tap('Download audit trail');

    await waitFor(() =>
      expect(exported).toMatchObject([{ name: 'Lease (audit trail).pdf' }]),
    );
  });
});

describe('a code', () => {
  it('is taken however long the signer looked for it', async () => {
    await openFromDashboard(
      server,
      await sendToTenant(server, WITH_ACCESS_CODE),
    );
    await screen.findByLabelText('Access code');
    await server.advanceClock({ hours: 1 });

    await giveAccessCode('blue-door');

    expect(await consentButton()).toBeOnTheScreen();
  });

  it('says when an access code is wrong', async () => {
    await openFromDashboard(
      server,
      await sendToTenant(server, WITH_ACCESS_CODE),
    );

    await giveAccessCode('red-door');

    expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
  });

  it('opens with a mailed code', async () => {
    const request = await sendToTenant(server, {
      as: { authType: 'email_otp' },
    });
    await openFromLink(server, request);

    await tap('Send the code');
    const { code } = await server.nextMail(request.tenant.email, /\d{6}/);
    await fillIn('6-digit code', code);

    expect(await consentButton()).toBeOnTheScreen();
  });

  it('keeps the values when a lapsed session asks for it again', async () => {
    const request = await sendToTenant(server, WITH_ACCESS_CODE);
    await openFromLink(server, request);
    await giveAccessCode('blue-door');
    await tap('Agree and continue');
    await drawSignature();
    await server.advanceClock({ days: 1 });

    await tap('Finish');
    await giveAccessCode('blue-door');
    await finish();

    expect((await request.stored()).fields[0].value.kind).toBe('drawn');
  });
});

describe('a request that has ended', () => {
  it('says that it was revoked while the signer was at it', async () => {
    const request = await sendToTenant(server);
    await openFromLink(server, request);
    await tap('Agree and continue');
    await drawSignature();

    await revoke(request);
    await tap('Finish');

    expect(await screen.findByText('Document revoked')).toBeOnTheScreen();
  });

  it('tells an account holder of a revoke as it happens', async () => {
    const request = await sendToTenant(server);
    await openFromDashboard(server, request);
    await tap('Agree and continue');

    await revoke(request);

    expect(
      await screen.findByText(/has withdrawn this request/),
    ).toBeOnTheScreen();
  });

  it('says that it was revoked while the signer was at the code', async () => {
    const request = await sendToTenant(server, WITH_ACCESS_CODE);
    await openFromLink(server, request);
    await screen.findByLabelText('Access code');

    await revoke(request);
    await giveAccessCode('blue-door');

    expect(
      await screen.findByRole('heading', { name: 'Document revoked' }),
    ).toBeOnTheScreen();
  });

  it('says that its link was revoked', async () => {
    const request = await sendToTenant(server);
    await server.idle();
    await revoke(request);

    await openFromLink(server, request);

    expect(await screen.findByText('Document revoked')).toBeOnTheScreen();
  });

  it('says that its link has expired', async () => {
    const request = await sendToTenant(server, { expiresInDays: 1 });
    await server.idle();
    await server.advanceClock({ days: 2 });

    await openFromLink(server, request);

    expect(await screen.findByText('Document expired')).toBeOnTheScreen();
  });

  it('says that its link went to someone else', async () => {
    const request = await sendToTenant(server);
    await server.idle();
    await request.sender.post(`/documents/${request.document.id}/reassign`, {
      recipientId: request.tenant.id,
      name: 'Example Guarantor',
      email: 'guarantor@example.com',
      reason: 'Signs in their place',
    });

    await openFromLink(server, request);

    expect(
      await screen.findByText(/has replaced this invitation/),
    ).toBeOnTheScreen();
  });
});
