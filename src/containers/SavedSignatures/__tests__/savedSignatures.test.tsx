import { screen, waitFor } from '@testing-library/react-native';

import { createAccount } from '../../../../e2e/app/support/accounts';
import { drawStroke, tap } from '../../../../e2e/app/support/actions';
import { launchApp } from '../../../../e2e/app/support/launchApp';
import { useServer } from '../../../../e2e/app/support/server';

const server = useServer();

async function openWithSaved(...texts) {
  const account = await createAccount(server, { name: 'Example Tenant' });
  for (const text of texts) {
    await account.post('/saved-signatures', {
      kind: 'signature',
      signature: { kind: 'typed', text },
    });
  }
  await launchApp(server, { account });
  await tap('Settings');
  await tap('Saved signatures');
}

const theDefault = name => screen.findByRole('radio', { name, checked: true });

it('makes the first signature the default', async () => {
  await openWithSaved();

  await tap('Add a signature');
  await drawStroke();
  await tap('Save');

  expect(await theDefault(/^Drawn/)).toBeOnTheScreen();
});

it("suggests initials from the account's name", async () => {
  await openWithSaved();

  await tap('Add initials');
  await tap('Type');
  await tap('Save');

  expect(await theDefault('Typed, ET')).toBeOnTheScreen();
});

it('sets another default', async () => {
  await openWithSaved('First', 'Second');

  await tap('Typed, Second', 'radio');

  expect(await theDefault('Typed, Second')).toBeOnTheScreen();
});

it('deletes a signature', async () => {
  await openWithSaved('First');

  await tap('Delete: Typed, First');
  await tap('Delete');

  await waitFor(() => expect(screen.getByText(/^Save one/)).toBeOnTheScreen());
});
