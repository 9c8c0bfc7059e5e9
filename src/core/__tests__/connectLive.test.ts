import { waitFor } from '@testing-library/react-native';

import { createAccount } from '../../../e2e/app/support/accounts';
import { sendDocument } from '../../../e2e/app/support/documents';
import { createPhone } from '../../../e2e/app/support/phone';
import { useServer } from '../../../e2e/app/support/server';
import { createHttpClient } from '../http/httpClient';
import { connectLive } from '../live/connectLive';

const server = useServer();

let stop;
afterEach(() => {
  stop();
  jest.useRealTimers();
});

async function prepareListener() {
  const account = await createAccount(server);
  const { device, network } = await createPhone(server);
  const { tokens } = createHttpClient(device, {
    onReachable: jest.fn(),
    onLapse: jest.fn(),
  });
  await tokens.keep(await account.logIn());
  const handlers = {
    onDocumentUpdated: jest.fn(),
    onNotification: jest.fn(),
    onTeamUpdated: jest.fn(),
    onGap: jest.fn(),
  };
  const connect = () => {
    stop = connectLive(device.config.apiUrl, tokens, handlers);
  };
  return { account, network, connect, ...handlers };
}

it('hears of a change, though its first token had lapsed', async () => {
  const { account, connect, onGap, onDocumentUpdated } =
    await prepareListener();
  await server.advanceClock({ hours: 2 });
  connect();
  await waitFor(() => expect(onGap).toHaveBeenCalled());

  await account.logIn();
  const { id } = await sendDocument(server, account);

  await waitFor(() =>
    expect(onDocumentUpdated).toHaveBeenCalledWith({ documentId: id }),
  );
});

it('polls every 60 seconds while the socket is down', async () => {
  const { network, connect, onGap } = await prepareListener();
  network.loseServer();
  jest.useFakeTimers();
  connect();

  jest.advanceTimersByTime(120_000);

  expect(onGap).toHaveBeenCalledTimes(2);
});
