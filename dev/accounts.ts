import type { Session, User } from '@paraph/domain/schemas/accounts';
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';

import { ApiClient, type Reply } from './apiClient';
import type { Inbox } from './standIns/inbox';

/** A signed-in client that, like the app, refreshes once on a 401. */
export class Account extends ApiClient {
  declare accessToken: string;
  refreshToken: string;
  user: User;
  readonly email: string;

  constructor(
    url: string,
    session: Session,
    readonly password: string,
  ) {
    super(url, session.accessToken);
    this.refreshToken = session.refreshToken;
    this.user = session.user;
    this.email = session.user.email;
  }

  override async request<Body>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<Reply<Body>> {
    const reply = await super.request<Body>(method, path, body);
    return reply.status === 401 && (await this.refresh())
      ? super.request(method, path, body)
      : reply;
  }

  private async refresh(): Promise<boolean> {
    const { refreshToken } = this;
    const { status, body } = await super.request<Session>(
      'POST',
      '/auth/refresh',
      { refreshToken },
    );
    if (status === 200) {
      this.accessToken = body.accessToken;
      this.refreshToken = body.refreshToken;
    }
    return status === 200;
  }
}

export function uniqueEmail(role = 'person'): string {
  return `${role}-${randomBytes(5).toString('hex')}@example.com`;
}

/** The body of a reply that had to succeed. */
export async function bodyOf<Body>(
  request: Promise<Reply<Body>>,
): Promise<Body> {
  const { status, body, bytes } = await request;
  assert.equal(status, 200, `The server answered ${status}: ${String(bytes)}`);
  return body;
}

interface NewAccount {
  name?: string;
  email?: string;
  password?: string;
  confirmed?: boolean;
}

/** Signs up, and confirms the address with the code from its mail. */
export async function signUp(
  { url, inbox }: { url: string; inbox: Inbox },
  {
    name = 'Example Sender',
    email = uniqueEmail('sender'),
    password = 'correct horse battery',
    confirmed = true,
  }: NewAccount = {},
): Promise<Account> {
  const session = await bodyOf(
    new ApiClient(url).post<Session>('/auth/signup', { name, email, password }),
  );
  const account = new Account(url, session, password);

  if (confirmed) {
    const { code } = await inbox.next(account.email, /confirmation code/);
    account.user = await bodyOf(
      account.post<User>('/auth/verify-email', { code }),
    );
  }
  return account;
}
