import { expect, it } from 'vitest';

import { startReceiver } from '../../__tests__/support/receiver';
import { createHttpSmsGateway } from '../sms';

const sms = { to: '+15555550100', text: '123456 is your code' };

it('posts the message as JSON, with the token as Bearer', async () => {
  const { url, requests } = await startReceiver();

  await createHttpSmsGateway({ url, token: 'secret' }).send(sms);

  expect(requests).toMatchObject([
    { headers: { authorization: 'Bearer secret' }, body: JSON.stringify(sms) },
  ]);
});

it('fails if the gateway does not take the message', async () => {
  const { url, answer } = await startReceiver();
  answer.status = 503;

  await expect(
    createHttpSmsGateway({ url, token: 'secret' }).send(sms),
  ).rejects.toThrow('The SMS gateway answered 503.');
});
