import { waitFor } from '@testing-library/react-native';

import { createAccount } from '../../../e2e/app/support/accounts';
import { createPhone } from '../../../e2e/app/support/phone';
import { useServer } from '../../../e2e/app/support/server';
import { toApiError } from '../http/apiError';
import { createHttpClient } from '../http/httpClient';

const server = useServer();

const ME = { url: '/me' };
const UPLOAD = { url: '/files', files: [] };

async function signedInClient() {
  const account = await createAccount(server);
  const phone = await createPhone(server);
  const events = { onReachable: jest.fn(), onLapse: jest.fn() };
  const http = createHttpClient(phone.device, events);
  await http.tokens.keep(await account.logIn());
  return { http, account, ...phone, ...events };
}

describe('a lapsed access token', () => {
  it('is refreshed once for all the calls that it fails', async () => {
    const { http, device } = await signedInClient();
    const storeToken = jest.spyOn(device.keychain, 'set');
    await server.advanceClock({ hours: 2 });

    await Promise.all([http.request(ME), http.request(ME), http.request(ME)]);

    expect(storeToken).toHaveBeenCalledTimes(1);
  });

  it('ends the session if the refresh is refused', async () => {
    const { http, keychain, onLapse } = await signedInClient();
    keychain.set('refresh-token', 'no longer valid');
    await server.advanceClock({ hours: 2 });

    await expect(http.request(ME)).rejects.toThrow('Sign in again');

    expect(onLapse).toHaveBeenCalledTimes(1);
  });

  it('survives a refresh whose reply was lost', async () => {
    const { http, network, account } = await signedInClient();
    network.loseReplies();
    await expect(
      http.tokens.replace(await http.tokens.current()),
    ).rejects.toThrow('cannot reach');

    network.restore();

    expect(await http.request(ME)).toMatchObject({ email: account.email });
  });

  it('is not stored again by a refresh that outlives the sign-out', async () => {
    const { http, keychain } = await signedInClient();
    const refresh = http.tokens.replace(await http.tokens.current());

    await http.tokens.forget();

    await expect(refresh).rejects.toThrow('Sign in again');
    expect(keychain.size).toBe(0);
  });
});

it("passes on the server's own refusal", async () => {
  const { http } = await signedInClient();

  const error = await http
    .request({ ...ME, method: 'PATCH', data: { name: ' ' } })
    .catch(toApiError);

  expect(error).toMatchObject({ status: 400, message: 'Enter a name.' });
});

describe('a call that outlives its sign-in', () => {
  async function answerAfterSwitch(reply) {
    const { http, device } = await signedInClient();
    const next = await (await createAccount(server)).logIn();
    const upload = jest
      .spyOn(device.transfers, 'upload')
      .mockImplementation(async () => {
        await http.tokens.forget();
        await http.tokens.keep(next);
        return reply;
      });
    const outcome = await http.upload(UPLOAD).catch(toApiError);
    return { upload, outcome };
  }

  it('is not repeated as the next account', async () => {
    const body = '{"code":"not_signed_in","message":"Sign in."}';

    const { upload } = await answerAfterSwitch({ status: 401, body });

    expect(upload).toHaveBeenCalledTimes(1);
  });

  it('gives the next account no reply', async () => {
    const { outcome } = await answerAfterSwitch({ status: 200, body: '{}' });

    expect(outcome).toMatchObject({ code: 'sign_in_needed' });
  });
});

it("takes a proxy's error page for no reply", async () => {
  const { http, device } = await signedInClient();
  device.transfers.upload = async () => ({
    status: 502,
    body: '<h1>Bad Gateway</h1>',
  });

  await expect(http.upload(UPLOAD)).rejects.toThrow('cannot reach');
});

it('stays online when only a download fails', async () => {
  const { http, device, onReachable } = await signedInClient();
  device.transfers.download = () => Promise.reject(new Error('Disk full'));

  await http.download({ ...ME, path: 'file' }).catch(toApiError);

  await waitFor(() => expect(onReachable.mock.calls).toEqual([[true]]));
});

describe('the timeout', () => {
  afterEach(() => jest.useRealTimers());

  async function startEndlessUpload() {
    const { http, device } = await signedInClient();
    jest.useFakeTimers();
    const started = new Promise(resolve => {
      device.transfers.upload = transfer => {
        resolve(transfer);
        return new Promise((_, reject) =>
          transfer.signal.addEventListener('abort', reject),
        );
      };
    });
    const outcome = http.upload(UPLOAD).catch(toApiError);
    return { transfer: await started, outcome };
  }

  it('ends a call after 15 seconds of silence', async () => {
    const { outcome } = await startEndlessUpload();

    jest.advanceTimersByTime(15_000);

    expect(await outcome).toMatchObject({ status: null, code: 'timeout' });
  });

  it('never cuts an upload that is moving', async () => {
    const { transfer } = await startEndlessUpload();

    jest.advanceTimersByTime(14_000);
    transfer.onProgress(0.5);
    jest.advanceTimersByTime(14_000);

    expect(transfer.signal.aborted).toBe(false);
  });
});
