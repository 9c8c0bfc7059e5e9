import { act, screen, waitFor } from '@testing-library/react-native';

import { fillIn, tap } from '../../../../e2e/app/support/actions';
import { recipient, sendDocument } from '../../../../e2e/app/support/documents';
import { useServer } from '../../../../e2e/app/support/server';
import {
  moveUp,
  openDraft,
  startRecipient,
} from '../../../components/drafts/__tests__/support/sendFlow';

const server = useServer();

const tenant = recipient({ name: 'Example Tenant' });
const landlord = recipient({ name: 'Example Landlord' });
const both = { recipients: [tenant, landlord] };

describe('the form', () => {
  it('tidies an email and a phone as people type them', async () => {
    const { expectOnServer } = await openDraft(server, { recipients: [] });

    await startRecipient('Example Agent', ' Agent@Example.com ');
    await tap('SMS code', 'radio');
    await fillIn('Phone', '+1 (202) 555-0143');
    await tap('Save');

    await expectOnServer({
      recipients: [
        {
          email: 'agent@example.com',
          phone: '+12025550143',
          authType: 'sms_otp',
        },
      ],
    });
  });

  it('says that a phone number needs its country code', async () => {
    await openDraft(server);

    await startRecipient('Example Agent', 'agent@example.com');
    await fillIn('Phone', '202 555 0143');
    await tap('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/country code/);
  });

  it('refuses an email that is on the document, whatever its case', async () => {
    await openDraft(server, both);

    await startRecipient('Example Agent', tenant.email.toUpperCase());
    await tap('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /already has this email/,
    );
  });

  it('takes an access code once it is long enough', async () => {
    const { expectOnServer } = await openDraft(server);
    await tap('Example Tenant');
    await tap('Access code', 'radio');

    await fillIn('Their access code', '123');
    await tap('Save');
    await screen.findByText('An access code has 4 to 20 characters.');
    await fillIn('Their access code', '1234');
    await tap('Save');

    await expectOnServer({
      recipients: [{ authType: 'access_code', hasAccessCode: true }],
    });
  });

  it('suggests a recent recipient as the user types', async () => {
    const { account, expectOnServer } = await openDraft(server, {
      recipients: [],
    });
    await sendDocument(server, account, { ...both, title: 'Earlier lease' });

    await tap('Add recipient');
    await fillIn('Name', 'landl');
    await tap(`${landlord.name}, ${landlord.email}`);
    await tap('Save');

    await expectOnServer({
      recipients: [{ name: landlord.name, email: landlord.email }],
    });
  });
});

describe('the list', () => {
  it('adds the sender in a colour of their own', async () => {
    const { account, expectOnServer } = await openDraft(server);

    await tap('Add me');

    await expectOnServer({
      recipients: [
        { colourIndex: 0 },
        { email: account.email, colourIndex: 1, order: 2 },
      ],
    });
  });

  it('lets a screen reader change the order', async () => {
    const { expectOnServer } = await openDraft(server, {
      ...both,
      enforceOrder: true,
    });

    await moveUp('Example Landlord');

    await expectOnServer({
      recipients: [
        { id: landlord.id, order: 1 },
        { id: tenant.id, order: 2 },
      ],
    });
  });

  it('gives "Same step as previous" an equal number', async () => {
    const { expectOnServer } = await openDraft(server, {
      ...both,
      enforceOrder: true,
    });

    await tap('Example Landlord');
    await tap('Same step as previous', 'switch');
    await tap('Save');

    await expectOnServer({ recipients: [{ order: 1 }, { order: 1 }] });
  });
});

describe('fields that lose their signer', () => {
  it('can go to another signer when someone is removed', async () => {
    const { expectOnServer } = await openDraft(server, both);

    await tap('Example Tenant');
    await tap('Remove recipient');
    await tap('Give them to Example Landlord');

    await expectOnServer({
      recipients: [{ id: landlord.id, order: 1 }],
      fields: [{ recipientId: landlord.id }, { recipientId: landlord.id }],
    });
  });

  it('can be deleted when someone becomes a reviewer', async () => {
    const { expectOnServer } = await openDraft(server, both);

    await tap('Example Tenant');
    await tap('Reviewer');
    await tap('Save');
    await tap('Delete the fields');

    await expectOnServer({
      recipients: [{ role: 'reviewer' }, { role: 'signer' }],
      fields: [{ recipientId: landlord.id }],
    });
  });

  it('can go to the sender with "Only me"', async () => {
    const { account, expectOnServer } = await openDraft(server);

    await tap('Only me', 'switch');
    await tap(`Give them to ${account.name}`);

    await expectOnServer({
      recipients: [{ email: account.email }],
      fields: [{ type: 'signature' }],
    });
  });
});

describe('the draft', () => {
  it('is deleted from the header', async () => {
    const { account } = await openDraft(server);

    await tap('Delete draft');
    await screen.findByText('Delete this draft?');
    await tap('Delete draft');

    await waitFor(async () =>
      expect((await account.get('/documents')).items).toEqual([]),
    );
  });

  it('offers edits that met a sent document as a new draft', async () => {
    const { app, account, draft } = await openDraft(server);
    await act(app.network.goOffline);
    await tap('Add me');
    await account.post(`/documents/${draft.id}/send`);

    await act(app.network.restore);
    await tap('Keep as a new draft');

    await waitFor(async () =>
      expect(
        (await account.get('/documents?statuses=draft')).items,
      ).toMatchObject([
        { recipients: [{ name: 'Example Tenant' }, { email: account.email }] },
      ]),
    );
  });

  it('tells of a conflict, and opens the copy', async () => {
    const { app, account, draft } = await openDraft(server);
    await act(app.network.goOffline);
    await tap('Add me');
    await account.put(`/documents/${draft.id}`, {
      ...draft,
      title: 'Renamed elsewhere',
      updatedAt: new Date().toISOString(),
    });

    await act(app.network.restore);
    await tap('Open the copy');

    expect(await screen.findByText(`${account.name} (you)`)).toBeOnTheScreen();
  });
});

describe('a server with no SMS gateway', () => {
  const withoutSms = useServer({ sms: false });

  it('offers no SMS code', async () => {
    await openDraft(withoutSms, {
      recipients: [recipient({ authType: 'sms_otp', phone: '+12025550100' })],
    });

    await tap('Example Tenant');

    await screen.findByRole('radio', { name: 'Email code' });
    await waitFor(() =>
      expect(screen.queryByRole('radio', { name: 'SMS code' })).toBeNull(),
    );
  });
});
