import { act, screen } from '@testing-library/react-native';

import { createAccount } from '../../../../../e2e/app/support/accounts';
import { tap } from '../../../../../e2e/app/support/actions';
import {
  createDraft,
  recipient,
} from '../../../../../e2e/app/support/documents';
import { launchApp } from '../../../../../e2e/app/support/launchApp';
import { layOutReader } from '../../../../components/pages/__tests__/support/pageGestures';

export const twoSigners = () => [
  recipient({ name: 'Example Landlord' }),
  recipient({ name: 'Example Tenant' }),
];

/** Opens a new account's one draft. Unless `fields` is given, it has none. */
export async function openEditor(server, details = {}) {
  const account = await createAccount(server);
  const { id } = await createDraft(server, account, { fields: [], ...details });
  const app = await launchApp(server, { account });
  await act(() => app.script.openLink(`paraph://open/documents/${id}`));
  await tap('Continue editing');
  await tap('Next');
  await layOutReader();

  return {
    app,
    account,
    draftId: id,
    /** What the server holds, once the editor says that it has saved. */
    savedFields: async () => {
      await screen.findByText('Saved');
      return (await account.get(`/documents/${id}`)).fields;
    },
  };
}

export const fieldsOnScreen = () =>
  screen.queryAllByLabelText(/^(Signature|Initials|Checkbox) for /);
