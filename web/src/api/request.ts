import type { ErrorReply } from '@paraph/domain/schemas/common';

const TIMEOUT_MS = 15_000;

const NO_REPLY: ErrorReply = {
  code: 'no_reply',
  message: 'Paraph could not be reached. Check your connection and try again.',
};
const UNEXPECTED: ErrorReply = {
  code: 'unexpected',
  message: 'Something went wrong. Try again.',
};

export class RequestError extends Error {
  constructor(
    /** Null when no reply came. */
    readonly status: number | null,
    readonly reply: ErrorReply,
  ) {
    super(reply.message);
  }
}

export interface RequestOptions {
  /** With a body the request is a POST. */
  body?: object;
  bearer?: string;
  signal?: AbortSignal;
}

export function statusOf(error: unknown): number | null {
  return error instanceof RequestError ? error.status : null;
}

export function toErrorReply(error: unknown): ErrorReply {
  return error instanceof RequestError ? error.reply : UNEXPECTED;
}

/** The server checks its replies against the schemas that give these types. */
export function readJson<Reply>(response: Response): Promise<Reply> {
  return response.json() as Promise<Reply>;
}

async function send(path: string, init: RequestInit): Promise<Response> {
  const response = await fetch(path, init).catch(() => {
    throw new RequestError(null, NO_REPLY);
  });
  if (!response.ok) {
    const reply = await readJson<ErrorReply>(response).catch(() => UNEXPECTED);
    throw new RequestError(response.status, reply);
  }
  return response;
}

/** Gives up if no reply begins in time. A download may then take its time. */
export async function request(
  path: string,
  { body, bearer, signal }: RequestOptions = {},
): Promise<Response> {
  const waiting = new AbortController();
  const timeout = setTimeout(() => waiting.abort(), TIMEOUT_MS);
  signal?.addEventListener('abort', () => waiting.abort());

  try {
    return await send(path, {
      method: body ? 'POST' : 'GET',
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(bearer && { authorization: `Bearer ${bearer}` }),
      },
      body: body && JSON.stringify(body),
      signal: waiting.signal,
    });
  } finally {
    clearTimeout(timeout);
  }
}

export function upload(path: string, file: File): Promise<Response> {
  const body = new FormData();
  body.append('file', file);
  return send(path, { method: 'POST', body });
}
