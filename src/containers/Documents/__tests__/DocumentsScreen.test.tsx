import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { createAccount } from '../../../../e2e/app/support/accounts';
import { fillIn, pickDate, tap } from '../../../../e2e/app/support/actions';
import {
  createDraft,
  recipient,
  sendDocument,
} from '../../../../e2e/app/support/documents';
import { launchApp } from '../../../../e2e/app/support/launchApp';
import { useServer } from '../../../../e2e/app/support/server';
import { expectRows, makeTeam } from '../../../../e2e/app/support/tracking';

const server = useServer();

async function openDocuments(account) {
  const phone = await launchApp(server, { account });
  await tap('Documents');
  return phone;
}

describe('with a sent lease, a sent contract and a draft', () => {
  const TITLES = /^(Harbour lease|Roof contract|Garden quote)$/;
  const NEWEST_FIRST = ['Garden quote', 'Roof contract', 'Harbour lease'];
  let owner;
  let phone;

  beforeAll(async () => {
    owner = await createAccount(server);
    const lease = await sendDocument(server, owner, {
      title: 'Harbour lease',
      recipients: [recipient({ name: 'Exémple Locataire' })],
    });
    await server.sql(
      "update documents set created_at = '2026-03-10T12:00Z' where id = $1",
      [lease.id],
    );
    await sendDocument(server, owner, { title: 'Roof contract' });
    await createDraft(server, owner, { title: 'Garden quote' });
  });

  beforeEach(async () => {
    phone = await openDocuments(owner);
    await expectRows(TITLES, NEWEST_FIRST);
  });

  it('searches names whatever their case and accents', async () => {
    await fillIn('Search documents', 'EXEMPLE LOCATAIRE');

    await expectRows(TITLES, ['Harbour lease']);
  });

  it('finds a misspelt title among the rows on the phone', async () => {
    await fillIn('Search documents', 'contrcat');

    await expectRows(TITLES, ['Roof contract']);
    expect(screen.getByText('Closest matches on this phone')).toBeVisible();
  });

  it('offers the whole list again when nothing matches', async () => {
    await fillIn('Search documents', 'zzzzzz');

    await tap('Show all documents');

    await expectRows(TITLES, NEWEST_FIRST);
  });

  it('sorts the other way round', async () => {
    await tap('Sort');
    await tap('Created, oldest first', 'radio');

    await expectRows(TITLES, [
      'Harbour lease',
      'Roof contract',
      'Garden quote',
    ]);
  });

  it('filters by recipient', async () => {
    await tap('Filter');
    await fillIn('Recipient', ' locataire ');
    await tap('Show documents');

    await expectRows(TITLES, ['Harbour lease']);
  });

  it('includes the last day of a date range', async () => {
    await tap('Filter');
    await tap('End date');
    await pickDate(new Date(2026, 2, 10));
    await tap('Show documents');

    await expectRows(TITLES, ['Harbour lease']);
  });

  it('drops one part of a filter by its chip', async () => {
    await tap('Filter');
    await tap('In progress');
    await tap('Last 7 days');
    await tap('Show documents');
    await expectRows(TITLES, ['Roof contract']);

    await tap('Last 7 days');

    await expectRows(TITLES, ['Roof contract', 'Harbour lease']);
  });

  it('filters the rows on the phone while offline', async () => {
    await act(phone.network.goOffline);

    await tap('Filter');
    await tap('Draft');
    await tap('Show documents');

    await expectRows(TITLES, ['Garden quote']);
  });
});

describe('in a team', () => {
  it('shows an admin what members sent, but not their drafts', async () => {
    const { admin, member } = await makeTeam(server);
    await sendDocument(server, member, { title: 'Lease, sent' });
    await createDraft(server, member, { title: 'Lease, unsent' });
    await openDocuments(admin);

    await tap('Team');

    await expectRows(/^Lease/, ['Lease, sent']);
  });

  it('gives a member no Team tab', async () => {
    const { member } = await makeTeam(server);

    await openDocuments(member);

    await screen.findByText('No documents yet');
    expect(screen.queryByRole('button', { name: 'Team' })).toBeNull();
  });
});

describe('with more documents than one page holds', () => {
  const COUNT = 60;
  const list = () => screen.getByTestId('paged-list');
  const loadedTitles = () => list().props.data?.map(({ title }) => title) ?? [];

  async function scrollToEnd() {
    const before = loadedTitles().length;
    await fireEvent(list(), 'endReached');
    await waitFor(() => expect(loadedTitles().length).toBeGreaterThan(before));
  }

  let owner;

  beforeAll(async () => {
    owner = await createAccount(server);
    for (let number = 1; number <= COUNT; number += 1) {
      await owner.put(`/documents/${randomUUID()}`, {
        title: `Lease ${number}`,
        fileId: null,
        updatedAt: new Date(2026, 0, 1, 0, number).toISOString(),
        recipients: [],
        fields: [],
      });
    }
  });

  beforeEach(async () => {
    await openDocuments(owner);
    await screen.findByRole('button', { name: `Lease ${COUNT}` });
    await scrollToEnd();
    await scrollToEnd();
  });

  it('pages to the end with no row repeated or missed', () => {
    expect(loadedTitles()).toEqual(
      Array.from({ length: COUNT }, (_, index) => `Lease ${COUNT - index}`),
    );
  });

  it('mounts only the rows near the screen', () => {
    expect(
      screen.getAllByRole('button', { name: /^Lease/ }).length,
    ).toBeLessThanOrEqual(20);
  });
});
