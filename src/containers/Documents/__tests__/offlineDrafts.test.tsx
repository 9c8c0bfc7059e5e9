import { act, screen } from '@testing-library/react-native';

import { createAccount } from '../../../../e2e/app/support/accounts';
import { tap } from '../../../../e2e/app/support/actions';
import {
  createDraft,
  sendDocument,
} from '../../../../e2e/app/support/documents';
import { launchApp } from '../../../../e2e/app/support/launchApp';
import { useServer } from '../../../../e2e/app/support/server';
import { expectRows } from '../../../../e2e/app/support/tracking';

const server = useServer();

const TITLES = /^(Harbour lease|Garden quote)$/;

it('lists offline a synced draft that is newer than the saved list', async () => {
  const account = await createAccount(server);
  await sendDocument(server, account, { title: 'Harbour lease' });
  const phone = await launchApp(server, { account });
  await tap('Documents');
  await expectRows(TITLES, ['Harbour lease']);
  await screen.unmount();
  await createDraft(server, account, { title: 'Garden quote' });
  await phone.restart();
  await tap('Garden quote');
  await tap('Continue editing');
  await screen.findByRole('button', { name: 'Add recipient' });

  await act(() => phone.network.goOffline());
  await phone.restart();
  await tap('Documents');

  await expectRows(TITLES, ['Garden quote', 'Harbour lease']);
});
