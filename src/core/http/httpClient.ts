import type { DeviceServices } from '../device/types';
import { toApiError } from './apiError';
import { createTokens, type Tokens } from './tokens';
import {
  createTransport,
  type DownloadCall,
  type JsonCall,
  type Transport,
  type UploadCall,
} from './transport';

export interface Authorised {
  /**
   * Left out, the call is the signed-in account's. A string is a signing
   * session's token, and null makes the call with no token at all.
   */
  bearer?: string | null;
}

export type ApiCall = JsonCall & Authorised;

/** Every method rejects with a `RequestFailure`. */
export interface HttpClient {
  request: <Reply>(call: ApiCall) => Promise<Reply>;
  upload: <Reply>(call: UploadCall) => Promise<Reply>;
  download: (call: DownloadCall & Authorised) => Promise<void>;
  probe: Transport['probe'];
  tokens: Tokens;
}

export interface HttpEvents {
  onReachable: (reachable: boolean) => void;
  /** The server has refused the refresh token. */
  onLapse: () => void;
}

export function createHttpClient(
  device: DeviceServices,
  { onReachable, onLapse }: HttpEvents,
): HttpClient {
  const transport = createTransport(device, onReachable);
  const tokens = createTokens(device.keychain, transport, onLapse);

  async function sendAsAccount<Reply>(
    send: (token: string) => Promise<Reply>,
  ): Promise<Reply> {
    const token = await tokens.current();
    try {
      return await send(token);
    } catch (error) {
      if (toApiError(error).status !== 401) {
        throw error;
      }
      return send(await tokens.replace(token));
    }
  }

  function authorise<Reply>(
    { bearer }: Authorised,
    send: (token: string | null) => Promise<Reply>,
  ): Promise<Reply> {
    if (bearer !== undefined) {
      return send(bearer);
    }
    // A call that outlives its sign-in must not be repeated as the next
    // account, and its reply must not reach that account either.
    const assertSignedIn = tokens.watchSignIn();
    return sendAsAccount(token => {
      assertSignedIn();
      return send(token);
    }).finally(assertSignedIn);
  }

  return {
    request: call => authorise(call, token => transport.request(call, token)),
    upload: call => authorise({}, token => transport.upload(call, token)),
    download: call => authorise(call, token => transport.download(call, token)),
    probe: transport.probe,
    tokens,
  };
}
