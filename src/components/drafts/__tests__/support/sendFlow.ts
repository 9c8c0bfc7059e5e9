import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAccount } from '../../../../../e2e/app/support/accounts';
import { fillIn, tap } from '../../../../../e2e/app/support/actions';
import { createDraft } from '../../../../../e2e/app/support/documents';
import { launchApp } from '../../../../../e2e/app/support/launchApp';

/** Makes a draft on the server and opens it in the app, at Recipients. */
export async function openDraft(server, { owner, ...details } = {}) {
  const account = await createAccount(server, owner);
  const draft = await createDraft(server, account, details);
  const app = await launchApp(server, { account });
  await tap(draft.title);
  await tap('Continue editing');
  await screen.findByRole('button', { name: 'Add recipient' });

  return {
    app,
    account,
    draft,
    expectOnServer: expected =>
      waitFor(async () =>
        expect(await account.get(`/documents/${draft.id}`)).toMatchObject(
          expected,
        ),
      ),
  };
}

export function arriveAt(heading) {
  return screen.findByRole('heading', { name: heading });
}

export async function nextTo(heading) {
  await tap('Next');
  await arriveAt(heading);
}

export async function startRecipient(name, email) {
  await tap('Add recipient');
  await fillIn('Name', name);
  await fillIn('Email', email);
}

/** Reorders a card as a screen reader does. */
export async function moveUp(name) {
  await fireEvent(
    await screen.findByRole('button', { name: `Reorder ${name}` }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'moveUp' } },
  );
}
