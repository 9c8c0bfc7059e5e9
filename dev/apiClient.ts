export interface Reply<Body = unknown> {
  status: number;
  headers: Headers;
  /** Undefined unless the reply is JSON. */
  body: Body;
  bytes: Buffer;
}

export interface UploadPart {
  name: string;
  bytes: Uint8Array | Blob;
  type?: string;
}

export function toForm(parts: UploadPart[]): FormData {
  const form = new FormData();
  for (const { name, bytes, type } of parts) {
    const content = bytes instanceof Blob ? bytes : new Uint8Array(bytes);
    form.append('file', new Blob([content], { type }), name);
  }
  return form;
}

/** A small client of the API. It gives every reply back, refusals too. */
export class ApiClient {
  constructor(
    readonly url: string,
    public accessToken?: string,
    private readonly headers: Record<string, string> = {},
  ) {}

  get<Body>(path: string): Promise<Reply<Body>> {
    return this.request('GET', path);
  }

  post<Body>(path: string, body?: unknown): Promise<Reply<Body>> {
    return this.request('POST', path, body);
  }

  put<Body>(path: string, body: unknown): Promise<Reply<Body>> {
    return this.request('PUT', path, body);
  }

  patch<Body>(path: string, body: unknown): Promise<Reply<Body>> {
    return this.request('PATCH', path, body);
  }

  delete<Body>(path: string): Promise<Reply<Body>> {
    return this.request('DELETE', path);
  }

  upload<Body>(path: string, parts: UploadPart[]): Promise<Reply<Body>> {
    return this.request('POST', path, toForm(parts));
  }

  withHeaders(headers: Record<string, string>): ApiClient {
    return new ApiClient(this.url, this.accessToken, {
      ...this.headers,
      ...headers,
    });
  }

  async request<Body>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<Reply<Body>> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(path, this.url), {
      method,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(this.accessToken && {
          authorization: `Bearer ${this.accessToken}`,
        }),
        ...this.headers,
      },
      body: body instanceof FormData ? body : JSON.stringify(body),
    });

    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const gotJson = headers.get('content-type')?.includes('json');
    return {
      status,
      headers,
      bytes,
      body: (gotJson ? JSON.parse(String(bytes)) : undefined) as Body,
    };
  }
}
