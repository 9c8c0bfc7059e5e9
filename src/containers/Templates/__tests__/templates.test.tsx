import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { createAccount } from '../../../../e2e/app/support/accounts';
import { fillIn, tap } from '../../../../e2e/app/support/actions';
import {
  contractFile,
  field,
  upload,
} from '../../../../e2e/app/support/documents';
import { launchApp } from '../../../../e2e/app/support/launchApp';
import { useServer } from '../../../../e2e/app/support/server';
import { nextTo } from '../../../components/drafts/__tests__/support/sendFlow';
import { placeField } from '../../FieldEditor/__tests__/support/placeField';

const server = useServer();
let account;

beforeEach(async () => {
  account = await createAccount(server);
});

async function createTemplate() {
  const file = await upload(account, await contractFile(server));
  await server.idle();
  const roles = ['Landlord', 'Tenant'];
  return account.put(`/templates/${randomUUID()}`, {
    title: 'Standard lease',
    fileId: file.id,
    roles: roles.map((name, index) => ({
      name,
      role: 'signer',
      order: index + 1,
    })),
    fields: roles.map((_name, roleIndex) => field({}, { roleIndex })),
  });
}

async function openTemplates() {
  const app = await launchApp(server, { account });
  await tap('Templates');
  return app;
}

async function fillRole(role, email) {
  await fillIn(`Name of ${role}`, `Example ${role}`);
  await fillIn(`Email of ${role}`, email);
}

function expectListed(path, expected) {
  return waitFor(async () =>
    expect((await account.get(path)).items).toMatchObject(expected),
  );
}

it('goes from Use to sent with the people and two taps', async () => {
  await createTemplate();
  await openTemplates();
  await tap('Use');

  await fillRole('Landlord', 'landlord@example.com');
  await fillRole('Tenant', 'Tenant@Example.com ');
  await tap('Next');
  await tap('Send');

  await expectListed('/documents', [
    {
      title: 'Standard lease',
      status: 'in_progress',
      recipients: [
        { email: 'landlord@example.com' },
        { email: 'tenant@example.com' },
      ],
    },
  ]);
});

it('refuses one person in two roles', async () => {
  await createTemplate();
  await openTemplates();
  await tap('Use');

  await fillRole('Landlord', 'same@example.com');
  await fillRole('Tenant', 'SAME@example.com');
  await tap('Next');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /already has this email/,
  );
});

it('creates a template in the editor, with a role in place of a person', async () => {
  const app = await openTemplates();
  app.willPick(await contractFile(server));
  await screen.findByText('No templates yet');

  await tap('New template');
  await tap('Choose a file');
  await nextTo('Roles');
  await tap('Add role');
  await fillIn('Name of the role', 'Tenant');
  await tap('Save');
  await nextTo('Place fields');
  await placeField('Signature');
  await nextTo('Template details');
  await tap('Save template');

  expect(await screen.findByText('2 pages · Tenant')).toBeOnTheScreen();
  const { items } = await account.get('/templates');
  const { fields } = await account.get(`/templates/${items[0].id}`);
  expect(fields).toMatchObject([{ type: 'signature', roleIndex: 0 }]);
});

it('edits a template', async () => {
  await createTemplate();
  await openTemplates();

  await tap('Standard lease');
  await tap('Edit template');
  await tap('Tenant');
  await fillIn('Name of the role', 'Lodger');
  await tap('Save');

  await expectListed('/templates', [
    { roles: [{ name: 'Landlord' }, { name: 'Lodger' }] },
  ]);
});

it('deletes a template', async () => {
  await createTemplate();
  await openTemplates();

  await tap('Standard lease');
  await tap('Delete template');
  await screen.findByText('Delete this template?');
  await tap('Delete template');

  await screen.findByText('No templates yet');
  await expectListed('/templates', []);
});
