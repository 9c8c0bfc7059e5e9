import { errorReplySchema } from '@paraph/domain/schemas/common';
import axios from 'axios';

import type {
  DeviceServices,
  LocalFile,
  Transfer,
  TransferReply,
} from '../device/types';
import { noReply, RequestFailure } from './apiError';

export const TIMEOUT_MS = 15_000;

export interface JsonCall {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  data?: unknown;
  params?: Record<string, string | number | boolean | null | undefined>;
}

export interface UploadCall {
  url: string;
  files: LocalFile[];
  onProgress?: (fraction: number) => void;
}

export interface DownloadCall {
  url: string;
  path: string;
}

/** Makes single calls with the token that it is given. */
export interface Transport {
  request: <Reply>(call: JsonCall, token: string | null) => Promise<Reply>;
  upload: <Reply>(call: UploadCall, token: string | null) => Promise<Reply>;
  download: (call: DownloadCall, token: string | null) => Promise<void>;
  /** Finds out whether the server is reachable. */
  probe: () => void;
}

export function createTransport(
  { config, transfers }: DeviceServices,
  onReachable: (reachable: boolean) => void,
): Transport {
  // Android refuses a header that holds anything but printable ASCII.
  const userAgent =
    `Paraph/${config.appVersion} (${config.deviceName})`.replace(/[^ -~]/g, '');

  async function exchange<Reply>(
    { url, onProgress }: Pick<UploadCall, 'url' | 'onProgress'>,
    token: string | null,
    send: (transfer: Transfer) => Promise<TransferReply>,
    onNoReply: () => void,
  ): Promise<Reply> {
    const silence = watchForSilence();
    const outcome = await send({
      url: config.apiUrl + url,
      headers: {
        'User-Agent': userAgent,
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      signal: silence.signal,
      onProgress: fraction => {
        silence.restart();
        onProgress?.(fraction);
      },
    })
      .then(readReply)
      .catch(() => null)
      .finally(silence.stop);

    if (!outcome) {
      onNoReply();
      throw noReply(silence.signal.aborted ? 'timeout' : 'unreachable');
    }
    onReachable(true);
    if (outcome instanceof RequestFailure) {
      throw outcome;
    }
    return outcome.data as Reply;
  }

  const request: Transport['request'] = (call, token) =>
    exchange(
      call,
      token,
      transfer => sendJson(call, transfer),
      () => onReachable(false),
    );

  function probe(): void {
    request({ url: '/health' }, null).catch(() => undefined);
  }

  // A file can fail by itself, as on a full disk, while the server is there.
  return {
    request,
    probe,
    upload: (call, token) =>
      exchange(
        call,
        token,
        transfer => transfers.upload(transfer, call.files),
        probe,
      ),
    download: (call, token) =>
      exchange(
        call,
        token,
        transfer => transfers.download(transfer, call.path),
        probe,
      ),
  };
}

async function sendJson(
  { method = 'GET', data, params }: JsonCall,
  { url, headers, signal, onProgress }: Transfer,
): Promise<TransferReply> {
  const response = await axios.request<string>({
    url,
    method,
    // Without a body, axios would label a POST as a form.
    data: data ?? (method === 'POST' ? {} : undefined),
    params,
    headers,
    signal,
    responseType: 'text',
    validateStatus: null,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return { status: response.status, body: response.data };
}

/** Throws on a reply that is not ours, such as a proxy's or a hotel's page. */
function readReply({
  status,
  body,
}: TransferReply): { data: unknown } | RequestFailure {
  const data: unknown = body === '' ? null : JSON.parse(body);
  return status < 300
    ? { data }
    : new RequestFailure({ status, ...errorReplySchema.parse(data) });
}

interface SilenceWatch {
  signal: AbortSignal;
  restart: () => void;
  stop: () => void;
}

/** The timeout counts silence, so that it never cuts a moving upload. */
function watchForSilence(): SilenceWatch {
  const controller = new AbortController();
  const start = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => controller.abort(), TIMEOUT_MS);
  let timer = start();

  return {
    signal: controller.signal,
    restart: () => {
      clearTimeout(timer);
      timer = start();
    },
    stop: () => clearTimeout(timer),
  };
}
