import { recipientColour } from '@paraph/domain/look/palette';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import {
  nextTo,
  openDraft,
} from '../../src/components/drafts/__tests__/support/sendFlow';
import { placeField } from '../../src/containers/FieldEditor/__tests__/support/placeField';
import { createAccount } from '../app/support/accounts';
import { fillIn, tap } from '../app/support/actions';
import { contractFile, recipient } from '../app/support/documents';
import { launchApp } from '../app/support/launchApp';
import { useServer } from '../app/support/server';

const server = useServer();

const lacksOffice =
  spawnSync('soffice', ['--version']).error && !process.env.CI;
const itWithOffice = lacksOffice ? it.skip : it;

async function pickFile(file) {
  const app = await launchApp(server, { account: await createAccount(server) });
  app.willPick(file);
  await tap('New document');
  await tap('Choose a file');
}

itWithOffice(
  'Word conversion: the editor shows the pages of a DOCX (needs LibreOffice)',
  async () => {
    await pickFile({
      name: 'Agreement.docx',
      bytes: readFileSync(`${__dirname}/fixtures/threePages.docx`),
    });

    await nextTo('Recipients');
    await tap('Only me', 'switch');
    await nextTo('Place fields');

    await screen.findByTestId('page-1');
    expect(
      await screen.findAllByRole('button', { name: /^Page \d+$/ }),
    ).toHaveLength(3);
  },
);

it('Drag reorder: the third goes to the top, and fields keep their colours', async () => {
  const [first, second, third] = ['Tenant', 'Landlord', 'Guarantor'].map(
    (role, colourIndex) => recipient({ name: `Example ${role}`, colourIndex }),
  );
  const { expectOnServer } = await openDraft(server, {
    recipients: [first, second, third],
  });
  await tap('Enforce signing order', 'switch');

  // Jest lays nothing out, so the drag is given as the list reports it.
  await fireEvent(screen.getByTestId('reorder-list'), 'dragEnd', {
    from: 2,
    to: 0,
  });
  await nextTo('Place fields');

  await expectOnServer({
    recipients: [
      { ...third, order: 1 },
      { ...first, order: 2 },
      { ...second, order: 3 },
    ],
  });
  for (const { name, colourIndex } of [first, second, third]) {
    const field = await screen.findByRole('button', {
      name: `Signature for ${name}`,
    });
    const [outline] = field.queryAll(part => part.props.style?.borderColor);
    expect(outline).toHaveStyle({ borderColor: recipientColour(colourIndex) });
  }
});

it('Quota: at 300 sends, Send shows the limit and the draft stays', async () => {
  const { account, expectOnServer } = await openDraft(server);
  // Next year's too, in case it begins during the test.
  await server.sql(
    'insert into usage (user_id, year, sent_count) values ($1, $2::int, 300), ($1, $2::int + 1, 300)',
    [account.user.id, new Date().getUTCFullYear()],
  );
  await nextTo('Place fields');
  await nextTo('Review & send');

  await tap('Send');

  expect(await screen.findByText('Free plan limit reached')).toBeOnTheScreen();
  await expectOnServer({ status: 'draft' });
});

it('Offline draft: a field edit survives a restart, and syncs when the network returns', async () => {
  const { app, expectOnServer } = await openDraft(server);
  await nextTo('Place fields');
  await act(app.network.goOffline);
  await placeField('Initials');

  await app.restart();
  await screen.findByText('On this phone');
  await tap('Lease');
  await nextTo('Place fields');
  await screen.findByRole('button', { name: 'Initials for Example Tenant' });
  await expectOnServer({ fields: [{ type: 'signature' }] });

  await act(app.network.restore);
  await expectOnServer({
    fields: [{ type: 'signature' }, { type: 'initials' }],
  });
});

it('sends a contract to two new people in 11 taps from the picked file', async () => {
  let taps = 0;
  const countedTap = name => {
    taps += 1;
    return tap(name);
  };
  const type = async (label, text) => {
    const { autoFocus } = (await screen.findByLabelText(label)).props;
    taps += autoFocus ? 0 : 1;
    await fillIn(label, text);
  };
  await pickFile(await contractFile(server));

  await countedTap('Next');
  for (const party of ['Landlord', 'Tenant']) {
    await countedTap('Add recipient');
    await type('Name', `Example ${party}`);
    await type('Email', `${party}@example.com`);
    await countedTap('Save');
  }
  for (const name of ['Next', 'Add all', 'Next', 'Send']) {
    await countedTap(name);
  }

  await screen.findByText(/^Waiting for Example Landlord/);
  expect(taps).toBe(11);
});
