import { centreOf } from '@paraph/domain/rules/fieldGeometry';
import { act, screen } from '@testing-library/react-native';

import { choose, fillIn, tap } from '../../../../e2e/app/support/actions';
import { field } from '../../../../e2e/app/support/documents';
import { useServer } from '../../../../e2e/app/support/server';
import { performAction } from '../../../components/pages/__tests__/support/pageGestures';
import { fieldsOnScreen, openEditor, twoSigners } from './support/openEditor';
import { placeField } from './support/placeField';

const server = useServer();

describe('suggested fields', () => {
  it('reach Review in two taps, each block with its own signer', async () => {
    const recipients = twoSigners();
    const { savedFields } = await openEditor(server, { recipients });

    await tap('Add all');
    await tap('Next');

    expect(
      await screen.findByRole('button', { name: 'Send' }),
    ).toBeOnTheScreen();
    const signatures = (await savedFields()).filter(
      ({ type }) => type === 'signature',
    );
    expect(signatures.map(({ recipientId }) => recipientId)).toEqual(
      recipients.map(({ id }) => id),
    );
  });

  it('are not placed unasked', async () => {
    const { savedFields } = await openEditor(server);

    await tap('Dismiss suggestions');

    expect(await savedFields()).toEqual([]);
  });

  it('are all taken back by one undo', async () => {
    const { savedFields } = await openEditor(server, {
      recipients: twoSigners(),
    });
    await tap('Add all');

    await tap('Undo');

    expect(await savedFields()).toEqual([]);
  });

  it('let a lone signer take the second block', async () => {
    const { savedFields } = await openEditor(server);
    await tap('3 suggested fields');

    await choose('Block 1, page 2', 'Leave out');
    await choose('Block 2, page 2', 'Example Tenant');
    await tap('Add 3 fields');

    expect((await savedFields()).map(({ x }) => x > 0.5)).toEqual([
      true,
      true,
      true,
    ]);
  });
});

describe('a selected field', () => {
  it('gets its recipient, label and required flag from the sheet', async () => {
    const recipients = twoSigners();
    const { savedFields } = await openEditor(server, { recipients });
    await placeField('Text');

    await tap('Edit');
    await choose('Recipient', 'Example Tenant');
    await fillIn('Label', ' Employer ');
    await tap('Required', 'switch');
    await tap('Save');

    await screen.findByLabelText('Employer, Text for Example Tenant');
    expect(await savedFields()).toMatchObject([
      { recipientId: recipients[1].id, label: 'Employer', required: false },
    ]);
  });

  it('can be duplicated', async () => {
    const { savedFields } = await openEditor(server);
    await placeField('Checkbox');

    await tap('Duplicate');

    const [original, copy] = await savedFields();
    expect(copy.y).toBeGreaterThan(original.y + original.h);
  });

  it('can be deleted, brought back and deleted again by redo', async () => {
    await openEditor(server);
    await placeField('Signature');
    const counts = [];

    for (const control of ['Delete', 'Undo', 'Redo']) {
      await tap(control);
      counts.push(fieldsOnScreen().length);
    }

    expect(counts).toEqual([0, 1, 0]);
  });

  it('can be repeated on every page', async () => {
    const { savedFields } = await openEditor(server, { pages: 4 });
    await placeField('Initials', { x: 0.9, y: 0.95 });

    await tap('Repeat on every page');

    expect((await savedFields()).map(({ page }) => page)).toEqual([1, 2, 3, 4]);
  });
});

describe('fields that need typing', () => {
  it("takes a dropdown's options as people paste them", async () => {
    const { savedFields } = await openEditor(server);
    await placeField('Dropdown');

    await fillIn('Label', 'Term');
    await fillIn('Options', ' Monthly\r\n\r\nYearly \nMonthly\n');
    await tap('Save');

    await screen.findByLabelText(/^Term, /);
    expect(await savedFields()).toMatchObject([
      { options: ['Monthly', 'Yearly'] },
    ]);
  });

  it('refuses a dropdown with no options', async () => {
    await openEditor(server);
    await placeField('Dropdown');

    await tap('Save');

    expect(
      await screen.findByText('Enter at least one option.'),
    ).toBeOnTheScreen();
  });

  it("stores the sender's own text with no recipient", async () => {
    const { savedFields } = await openEditor(server);
    await placeField('My text');

    await fillIn('Your text', '$1,450');
    await tap('Save');

    await screen.findByText('$1,450');
    expect(await savedFields()).toMatchObject([
      { type: 'text', recipientId: null, value: '$1,450' },
    ]);
  });
});

it('has Next bring an unfinished field on page 60 into view', async () => {
  const [tenant] = twoSigners();
  const fields = [field(tenant), field(tenant, { type: 'dropdown', page: 60 })];
  await openEditor(server, { pages: 80, recipients: [tenant], fields });

  await tap('Next');

  expect(await screen.findByText('Page 60 of 80')).toBeOnTheScreen();
  expect(
    screen.getByText(/on page 60 needs at least one option/),
  ).toBeOnTheScreen();
});

describe('signers', () => {
  it('has Next lead to the signer who has no signature field', async () => {
    const recipients = twoSigners();
    await openEditor(server, { recipients, fields: [field(recipients[0])] });

    await tap('Next');

    expect(
      screen.getByText(
        'Example Tenant needs at least one required signature field.',
      ),
    ).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /Example Tenant/ })).toBeChecked();
  });

  it('marks on a thumbnail whose fields the page holds', async () => {
    await openEditor(server, { recipients: twoSigners() });

    await tap('Place fields for Example Tenant', 'radio');
    await placeField('Signature');

    expect(
      screen.getByLabelText('Page 1, with fields for Example Tenant'),
    ).toBeOnTheScreen();
  });
});

it('adds, moves and resizes a field through accessibility actions', async () => {
  const { savedFields } = await openEditor(server);

  await performAction(
    screen.getByRole('button', { name: 'Signature' }),
    'activate',
  );
  await performAction(fieldsOnScreen()[0], 'right');
  await performAction(fieldsOnScreen()[0], 'taller');

  const [saved] = await savedFields();
  expect(centreOf(saved).x * 612).toBeCloseTo(306 + 12);
  expect(saved.h * 792).toBeCloseTo(40 + 12);
});

it("offers no undo that would drop another device's edit", async () => {
  const { app, account, draftId, savedFields } = await openEditor(server);
  await placeField('Signature');
  const fields = await savedFields();
  await act(() => app.network.goOffline());
  const draft = await account.get(`/documents/${draftId}`);
  await account.put(`/documents/${draftId}`, {
    ...draft,
    updatedAt: new Date().toISOString(),
    fields: [...fields, field(draft.recipients[0], { type: 'initials' })],
  });

  await act(() => app.network.restore());
  await screen.findByLabelText('Initials for Example Tenant');

  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});
