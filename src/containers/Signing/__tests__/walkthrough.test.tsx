import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  choose,
  drawStroke,
  fillIn,
  tap,
} from '../../../../e2e/app/support/actions';
import { field } from '../../../../e2e/app/support/documents';
import { useServer } from '../../../../e2e/app/support/server';
import {
  agreeSignAndFinish,
  drawSignature,
  finish,
  openFromDashboard,
  sendToTenant,
} from '../../../../e2e/app/support/signing';

const server = useServer();

async function startSigning(otherFields = [], details = {}) {
  const request = await sendToTenant(server, {
    fieldsFor: tenant =>
      [{}, ...otherFields].map((other, index) =>
        field(tenant, { y: 0.1 + index * 0.06, ...other }),
      ),
    ...details,
  });
  const phone = await openFromDashboard(server, request);
  await tap('Agree and continue');
  const values = async () =>
    (await request.stored()).fields.map(({ value }) => value);
  return { ...request, phone, values };
}

describe('before consent', () => {
  it('keeps the fields closed', async () => {
    await openFromDashboard(server, await sendToTenant(server));

    await tap('Signature, empty');

    expect(
      await screen.findByText('Agree to sign electronically first.'),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Drawing area')).toBeNull();
  });

  it("shows the sender's message", async () => {
    const message = 'Please sign by Friday.';

    await openFromDashboard(server, await sendToTenant(server, { message }));

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('lets the signer download the document', async () => {
    const phone = await openFromDashboard(server, await sendToTenant(server));

    await tap('More options');
    await tap('Download document');

    await waitFor(() =>
      expect(phone.exported).toMatchObject([{ name: 'Lease.pdf' }]),
    );
  });
});

describe('the pad', () => {
  it('signs with a typed name in the chosen hand', async () => {
    const { values } = await startSigning();

    await tap('Sign here');
    await tap('Type');
    await tap('Formal hand', 'radio');
    await tap('Adopt and sign');
    await finish();

    expect(await values()).toEqual([
      { kind: 'typed', text: 'Example Tenant', font: 'great_vibes' },
    ]);
  });

  it('undoes one stroke at a time', async () => {
    const { values } = await startSigning();
    await tap('Sign here');
    await drawStroke();
    await drawStroke();

    await tap('Undo last stroke');
    await tap('Adopt and sign');
    await finish();

    expect((await values())[0].strokes).toHaveLength(1);
  });

  it('saves a signature for reuse', async () => {
    const { account } = await startSigning();
    await tap('Sign here');
    await drawStroke();

    await tap('Save for reuse', 'switch');
    await tap('Adopt and sign');
    await finish();

    expect((await account.get('/saved-signatures')).items).toMatchObject([
      { signature: { kind: 'drawn' } },
    ]);
  });
});

describe('the way through the fields', () => {
  it('takes three taps with a default signature', async () => {
    const request = await sendToTenant(server);
    const signature = { kind: 'typed', text: 'E. Tenant', font: 'caveat' };
    await request.account.post('/saved-signatures', {
      kind: 'signature',
      signature,
    });
    await openFromDashboard(server, request);

    await tap('Agree and continue');
    await tap('Sign here');
    await finish();

    expect((await request.stored()).fields[0].value).toEqual(signature);
  });

  it('signs a further field in one tap', async () => {
    await startSigning([{}]);
    await drawSignature();

    await tap('Signature, empty');

    expect(screen.getByText('2 of 2 done')).toBeOnTheScreen();
  });

  it('goes to a field on page 60 of 80 with Next', async () => {
    await startSigning([{ page: 60 }], { pages: 80 });

    await tap('Next');

    expect(await screen.findByTestId('page-60')).toBeOnTheScreen();
  });

  it('fills in every kind of answer', async () => {
    const { values } = await startSigning([
      { type: 'text', label: 'Employer' },
      { type: 'checkbox', label: 'No pets' },
      { type: 'dropdown', label: 'Term', options: ['6 months', '1 year'] },
      { type: 'name' },
    ]);
    await drawSignature();

    await fillIn('Employer', 'Example Ltd');
    await tap('Next');
    await tap('No pets', 'checkbox');
    await tap('Next');
    await choose('Term', '1 year');
    await finish();

    expect((await values()).slice(1)).toEqual([
      'Example Ltd',
      'true',
      '1 year',
      'Example Tenant',
    ]);
  });

  it('takes several lines in a tall text field', async () => {
    await startSigning([{ type: 'text', label: 'Address', h: 0.1 }]);

    await tap('Next');

    expect(screen.getByLabelText('Address')).toHaveProp('multiline', true);
  });

  it('says what the last empty field lacks', async () => {
    await startSigning([{ type: 'text', label: 'Employer' }]);
    await drawSignature();

    await tap('Next');

    expect(screen.getByRole('alert')).toHaveTextContent(/Employer/);
  });

  it('leads to an optional field on request', async () => {
    await startSigning([{ type: 'text', label: 'Note', required: false }]);

    await tap('1 optional');

    expect(screen.getByLabelText('Note (optional)')).toBeOnTheScreen();
  });
});

describe('Finish', () => {
  it('leads back to a text that does not fit', async () => {
    const tooLong = 'Example Ltd '.repeat(100).trim();
    await startSigning([{ type: 'text', label: 'Employer', y: 0.01, h: 0.02 }]);
    await fillIn('Employer', tooLong);
    await tap('Next');
    await drawSignature();

    await tap('Finish');

    expect(await screen.findByLabelText('Employer')).toHaveDisplayValue(
      tooLong,
    );
  });

  it('keeps the values through a lost connection', async () => {
    const { phone, values } = await startSigning();
    await drawSignature();
    await act(() => phone.network.goOffline());
    expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();

    await act(() => phone.network.restore());
    await finish();

    expect(await values()).toMatchObject([{ kind: 'drawn' }]);
  });

  it('shows the outcome though its reply was lost', async () => {
    const { phone } = await startSigning();
    await drawSignature();
    const button = await screen.findByRole('button', { name: 'Finish' });
    phone.network.loseReplies();
    await fireEvent.press(button);
    await screen.findAllByText(/cannot reach its server/);

    await act(phone.network.restore);

    expect(await screen.findByText('You have signed')).toBeOnTheScreen();
  });

  it('goes through after the session has lapsed', async () => {
    const { values } = await startSigning();
    await drawSignature();

    await server.advanceClock({ days: 1 });
    await finish();

    expect(await values()).toMatchObject([{ kind: 'drawn' }]);
  });

  it('offers the sealed copy once it exists', async () => {
    const phone = await openFromDashboard(server, await sendToTenant(server));
    await agreeSignAndFinish();

    await tap('Share');

    await waitFor(() => expect(phone.exported).toHaveLength(1));
    expect(phone.exported[0].bytes.includes('ETSI.CAdES.detached')).toBe(true);
  });
});
