import { screen } from '@testing-library/react-native';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { clientFor, createAccount } from '../../../../e2e/app/support/accounts';
import { fillIn, tap } from '../../../../e2e/app/support/actions';
import { sendDocument } from '../../../../e2e/app/support/documents';
import { launchApp } from '../../../../e2e/app/support/launchApp';
import { useServer } from '../../../../e2e/app/support/server';

const server = useServer();

async function openSetting(account, name) {
  const phone = await launchApp(server, { account });
  await tap('Settings');
  await tap(name);
  return phone;
}

const listWith = key => clientFor(server, () => key).get('/documents');

describe('API keys', () => {
  async function createAndCopyKey() {
    const phone = await openSetting(await createAccount(server), 'API keys');
    await tap('New API key');
    await fillIn('Name', 'Billing');
    await tap('Create key');
    await tap('Copy');
    return phone.copied[0];
  }

  it('copies a new key that the server accepts', async () => {
    const key = await createAndCopyKey();

    await expect(listWith(key)).resolves.toHaveProperty('items');
  });

  it('shows only the end of a key afterwards', async () => {
    const key = await createAndCopyKey();

    await tap('Done');

    expect(
      await screen.findByText(`Ends in ${key.slice(-4)}`, { exact: false }),
    ).toBeVisible();
    expect(screen.queryByText(key)).toBeNull();
  });

  it('revokes a key', async () => {
    const account = await createAccount(server);
    const { key } = await account.post('/api-keys', { name: 'Billing' });
    await openSetting(account, 'API keys');

    await tap('Revoke Billing');
    await tap('Revoke key');

    await screen.findByText('No API keys');
    await expect(listWith(key)).rejects.toThrow('401');
  });
});

describe('Webhooks', () => {
  const receiver = createServer((_request, response) =>
    response.writeHead(204).end(),
  );
  let url;

  beforeAll(async () => {
    await once(receiver.listen(0, '127.0.0.1'), 'listening');
    url = `http://127.0.0.1:${receiver.address().port}/hooks`;
  });
  afterAll(() => receiver.close());

  it('adds a webhook for the chosen events', async () => {
    const account = await createAccount(server);
    await openSetting(account, 'Webhooks');

    await tap('New webhook');
    await fillIn('Address', url);
    await tap('Viewed');
    await tap('Add webhook');

    await screen.findByText(/^whsec_/);
    const [{ events }] = (await account.get('/webhooks')).items;
    expect(events).toContain('document.sent');
    expect(events).not.toContain('document.viewed');
  });

  it('asks for the whole address', async () => {
    await openSetting(await createAccount(server), 'Webhooks');

    await tap('New webhook');
    await fillIn('Address', url.replace('http://', ''));
    await tap('Add webhook');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /^Enter a full address/,
    );
  });

  it('lists a delivery with the answer that it got', async () => {
    const account = await createAccount(server);
    await account.post('/webhooks', { url, events: ['document.sent'] });
    await sendDocument(server, account);
    await server.idle();
    await openSetting(account, 'Webhooks');

    await tap(url);

    expect(
      await screen.findByRole('button', { name: 'document.sent' }),
    ).toHaveTextContent(/HTTP 204 · 1 attempt/);
  });

  it('deletes a webhook', async () => {
    const account = await createAccount(server);
    await account.post('/webhooks', { url });
    await openSetting(account, 'Webhooks');

    await tap(`Delete ${url}`);
    await tap('Delete webhook');

    expect(await screen.findByText('No webhooks')).toBeVisible();
  });
});
